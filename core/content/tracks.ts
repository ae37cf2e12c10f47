export const TRACKS = ['RBT', 'BCBA'] as const;
export type Track = (typeof TRACKS)[number];

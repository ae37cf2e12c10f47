export interface GradientProps {
  stops: readonly { offset: number; color: string }[];
  diagonal?: boolean;
}

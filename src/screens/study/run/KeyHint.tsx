/** Phones have no shortcuts. */
export const KeyHint: (props: { hint: string }) => React.ReactNode = () => null;

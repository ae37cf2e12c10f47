import type { ReactNode } from 'react';

/** Phones have no shortcuts. */
export const KeyHint: (props: { hint: string }) => ReactNode = () => null;

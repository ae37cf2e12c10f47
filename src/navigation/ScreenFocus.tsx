import type { PropsWithChildren } from 'react';

/** A phone's own navigation moves the focus, and hides the screens behind. */
export const ScreenFocus = ({ children }: PropsWithChildren) => children;

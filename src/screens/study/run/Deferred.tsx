import { useDeferredValue, type PropsWithChildren } from 'react';

/** Draws its changes just after the frame that answers a tap. */
export function Deferred({ children }: PropsWithChildren) {
  return useDeferredValue(children);
}

import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, type FocusEvent, type PropsWithChildren } from 'react';

const FRAME = {
  display: 'flex',
  flex: 1,
  flexDirection: 'column',
  minHeight: 0,
  outline: 0,
} as const;

/** Gives the focus to the screen in front, where it was left if it can, and keeps Tab out of those behind. */
export function ScreenFocus({ children }: PropsWithChildren) {
  const inFront = useIsFocused();
  const frame = useRef<HTMLDivElement>(null);
  const leftAt = useRef<HTMLElement>(null);

  useEffect(() => {
    if (!inFront) return;
    for (const place of [leftAt.current, frame.current]) {
      if (!frame.current?.contains(document.activeElement)) place?.focus({ preventScroll: true });
    }
  }, [inFront]);

  // Returning to a field would raise a touch keyboard.
  const remember = ({ target }: FocusEvent<HTMLElement>) => {
    leftAt.current = target.matches('input, textarea') ? null : target;
  };

  return (
    <div ref={frame} inert={!inFront} tabIndex={-1} onFocus={remember} style={FRAME}>
      {children}
    </div>
  );
}

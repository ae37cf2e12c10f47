import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent } from 'react';
import { noteStroke } from './tapGuard';
import type { UseShortcuts } from './useShortcuts';

const FIELDS = 'input, textarea, select, [contenteditable]';
const CONTROLS = 'button, a, [role=link], [role=radio], [role=checkbox], [role=tab]';

function keyName({ key }: KeyboardEvent) {
  if (key === ' ') return 'Space';
  return /^[A-Z]$/.test(key) ? key.toLowerCase() : key;
}

function belongsElsewhere(event: KeyboardEvent) {
  const pressesControl = event.key === 'Enter' || event.key === ' ';
  return (
    event.ctrlKey ||
    event.metaKey ||
    event.altKey ||
    document.querySelector('[aria-modal=true]') ||
    document.activeElement?.closest(pressesControl ? `${FIELDS}, ${CONTROLS}` : FIELDS)
  );
}

export const useShortcuts: UseShortcuts = (shortcuts, { guarded } = {}) => {
  const screen = useContext(NavigationContext);

  const onKeyDown = useEffectEvent((event: KeyboardEvent) => {
    const key = keyName(event);
    const action = shortcuts[key];
    if (!action || screen?.isFocused() === false || belongsElsewhere(event)) return;
    event.preventDefault();
    if (event.repeat || (noteStroke(key, event.timeStamp) === 'echo' && guarded)) return;
    action();
  });

  useEffect(() => {
    const listener = (event: KeyboardEvent) => onKeyDown(event);
    document.addEventListener('keydown', listener);
    return () => document.removeEventListener('keydown', listener);
  }, []);
};

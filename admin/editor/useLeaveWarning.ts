import { useTranslate } from 'react-admin';
import { useBeforeUnload, useBlocker } from 'react-router-dom';

/** Asks at once. React-admin's own warning asks in an effect, and crashes if a save soon follows a "no". */
export function useLeaveWarning(unsaved: boolean): void {
  const t = useTranslate();
  useBlocker(
    ({ currentLocation, nextLocation }) =>
      unsaved &&
      nextLocation.pathname !== currentLocation.pathname &&
      !window.confirm(t('ra.message.unsaved_changes')),
  );
  useBeforeUnload(event => {
    if (unsaved) event.preventDefault();
  });
}

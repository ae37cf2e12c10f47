import { useSyncExternalStore } from 'react';
import { SECOND } from '../../../core/time/dates';
import { now } from '../../store/LearnerSession';

function onTick(listener: () => void) {
  const timer = setInterval(listener, SECOND / 4);
  return () => clearInterval(timer);
}

/** Read from the clock and never counted down, so a sleeping device loses no time. */
export const useSecondsLeft = (deadline: number) =>
  useSyncExternalStore(onTick, () => Math.max(0, Math.ceil((deadline - now()) / SECOND)));

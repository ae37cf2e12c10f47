import { Mutex } from 'es-toolkit';
import type { Reminders } from '../../services/reminders/Reminders';
import { openSystemSettings, permission, requestPermission } from './permission';
import { schedule } from './schedule';
import { watchTaps } from './taps';

/** Call it while the entry file loads: Android delivers background taps with no screen mounted. */
export function notifeeReminders(): Reminders {
  const turn = new Mutex();
  return {
    permission,
    requestPermission,
    openSystemSettings,
    onOpen: watchTaps(),
    async replaceAll(reminders) {
      await turn.acquire();
      return schedule(reminders).finally(() => turn.release());
    },
  };
}

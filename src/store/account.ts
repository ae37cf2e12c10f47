import { noop } from 'es-toolkit';
import { isRefusal } from '../../core/refusal';
import { environment } from './environment';
import { useLearner } from './learner';
import { learnerSession } from './LearnerSession';

/** A failure shows in `useLearner`. */
export const syncNow = () => void learnerSession().sync().catch(noop);

export async function exportData(): Promise<void> {
  const session = learnerSession();
  await session.sync();
  const data = await session.backend.exportData();
  const name = `celerate-${useLearner.getState().today}.json`;
  await environment().saveFile(name, JSON.stringify(data, null, 2));
}

/** Discards whatever is unsent. */
export const signOut = () => learnerSession().end('signedOut');

export async function deleteAccount(): Promise<void> {
  const session = learnerSession();
  await session.backend.deleteAccount().catch((error: unknown) => {
    // The reply to an earlier try was lost, or another device came first.
    if (!isRefusal(error, 'account_deleted')) throw error;
  });
  await session.end('deleted');
}

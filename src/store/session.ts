import { noop } from 'es-toolkit';
import { create } from 'zustand';
import type { Account } from '../../core/wire/auth';
import { LINK_LIFE } from '../../core/wire/limits';
import { ALL_CACHES, COURSES, KEYS } from '../services/storage/keys';
import { documents, environment } from './environment';

/** `expired` keeps the outbox for the learner's return. The others erase it. */
export type SessionEnd = 'signedOut' | 'expired' | 'deleted';

export interface MailedLink {
  email: string;
  at: number;
}

interface SessionState {
  account: Account | null;
  /** From a sign-in link that was opened. Only the learner's tap spends it, never a mail scanner. */
  linkToken: string | null;
  /** The last link asked for, whose code can be entered here. */
  mailed: MailedLink | null;
  lastEnd: SessionEnd | null;
}

export const useSession = create<SessionState>(() => ({
  account: null,
  linkToken: null,
  mailed: null,
  lastEnd: null,
}));

export const dismissLink = () => useSession.setState({ linkToken: null });

/** Drops the caches of older formats, and the logs of whoever used this device before. */
export async function dropStaleCaches(account: Account | null): Promise<void> {
  const kept = account
    ? [COURSES, KEYS.log(account.userId), KEYS.digest(account.userId)]
    : [COURSES];
  const keys = await documents().keysIn(ALL_CACHES);
  await documents().remove(keys.filter(key => !kept.some(folder => key.startsWith(folder))));
}

/** Storage decides who is signed in, so a sign-out holds offline, after a reload and in other tabs. */
export async function restoreSession(): Promise<void> {
  const account = await documents().read<Account>(KEYS.account);
  if (account?.userId !== useSession.getState().account?.userId) useSession.setState({ account });
  dropStaleCaches(account).catch(noop);
}

/** A sign-out made offline reaches the server later. */
export async function deliverSignOut(): Promise<void> {
  if (!(await documents().read(KEYS.signOutOwed))) return;
  await environment().backend.signOut();
  await documents().remove([KEYS.signOutOwed]);
}

/** A phone may close the app, or a browser the page, while the learner reads their mail. */
export async function restoreMailedLink(): Promise<void> {
  const mailed = await documents().read<MailedLink>(KEYS.mailedLink);
  if (!mailed) return;
  if (environment().clock.now() - mailed.at < LINK_LIFE) useSession.setState({ mailed });
  else documents().remove([KEYS.mailedLink]).catch(noop);
}

/** The learner's replica must be closed first. */
export async function endSession(userId: string, end: SessionEnd): Promise<void> {
  const stored = await documents().read<Account>(KEYS.account);
  // Another tab may have signed someone else in meanwhile.
  const successor = stored?.userId === userId ? null : stored;
  if (!successor) await documents().remove([KEYS.account]);
  await documents().removeFolder(KEYS.log(userId));
  await documents().remove([KEYS.digest(userId)]);
  if (end !== 'expired') {
    await documents().removeFolder(KEYS.learner(userId));
    if (!successor) await documents().write(KEYS.signOutOwed, true);
    deliverSignOut().catch(noop);
  }
  useSession.setState({ account: successor, mailed: null, lastEnd: end });
}

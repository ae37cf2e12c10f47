import type { AxiosRequestConfig } from 'axios';
import * as z from 'zod';
import { create } from 'zustand';
import { isRefusal } from '../../core/refusal';
import { MINUTE } from '../../core/time/dates';
import type { Account } from '../../core/wire/auth';
import type { SignInProof } from '../../src/services/backend/Backend';
import { createHttpSession } from '../../src/services/backend/httpSession';
import { tokensInMemory } from '../../src/services/backend/TokenStore';

const http = createHttpSession({
  baseUrl: location.origin,
  tokens: tokensInMemory(),
  cookie: true,
});

interface Session {
  /** Undefined until the server has said who is signed in. */
  account?: Account | null;
  /** The session ended while the editor was working. */
  lapsed: boolean;
  /** From the mail's link. Only a press on Continue spends it, since mail scanners open links too. */
  linkToken: string | null;
}

export const useSession = create<Session>(() => ({
  lapsed: false,
  linkToken: new URLSearchParams(location.search).get('token'),
}));

const isSignedOut = (error: unknown) => isRefusal(error, 'unauthorized', 'account_deleted');

export async function resumeSession(): Promise<Account | null> {
  try {
    useSession.setState({ account: await http.resume(), lapsed: false });
  } catch (error) {
    if (!isSignedOut(error)) throw error;
    useSession.setState(({ account = null }) => ({ account }));
  }
  return useSession.getState().account ?? null;
}

export function dropLink(): void {
  history.replaceState(history.state, '', location.pathname + location.hash);
  useSession.setState({ linkToken: null });
}

export const requestLink = (email: string) =>
  http.send(
    { method: 'post', url: '/auth/magic-link', data: { email, opens: 'admin' } },
    z.object({ sent: z.literal(true) }),
  );

export async function signIn(proof: SignInProof): Promise<void> {
  const account = await http.signIn(proof);
  dropLink();
  useSession.setState({ account, lapsed: false });
}

/** Reloads, so that nothing of the editor's stays in memory. */
export async function signOut(): Promise<void> {
  await http.signOut();
  location.assign(location.pathname);
}

export async function sendAsEditor<Reply>(
  path: string,
  request: AxiosRequestConfig,
  reply: z.ZodType<Reply>,
): Promise<Reply> {
  const send = http.sendAs(useSession.getState().account?.userId ?? '');
  try {
    return await send({ url: `/admin/api/${path}`, timeout: 2 * MINUTE, ...request }, reply);
  } catch (error) {
    if (isSignedOut(error)) useSession.setState({ lapsed: true });
    throw error;
  }
}

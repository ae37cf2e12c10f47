import { isRetryableError } from 'axios-retry';
import { Mutex } from 'es-toolkit';
import * as z from 'zod';
import { isRefusal, Refusal } from '../../../core/refusal';
import { sessionReplySchema, type Account, type SessionReply } from '../../../core/wire/auth';
import type { SignInProof } from './Backend';
import { createHttpClient, type Send } from './httpClient';
import type { Tokens, TokenStore } from './TokenStore';

export interface HttpOptions {
  baseUrl: string;
  tokens: TokenStore;
  /** Asks for the refresh token in an HttpOnly cookie. */
  cookie?: boolean;
}

export const noContent = z.literal('');

const SIGN_IN_ROUTES = { link: '/auth/verify', code: '/auth/code', apple: '/auth/apple' };

export function createHttpSession({ baseUrl, tokens, cookie }: HttpOptions) {
  const send = createHttpClient(baseUrl);

  // Changes to the tokens take turns, so a slow refresh cannot undo a sign-out or a newer sign-in.
  const mutex = new Mutex();
  async function inTurn<Result>(change: () => Promise<Result>): Promise<Result> {
    await mutex.acquire();
    return change().finally(() => mutex.release());
  }

  async function keep({ account, ...secrets }: SessionReply): Promise<Account> {
    await tokens.write({ userId: account.userId, ...secrets });
    return account;
  }

  async function refresh(): Promise<Account> {
    const data = { refreshToken: (await tokens.read())?.refreshToken, cookie };
    // Retried at once: if only the reply was lost, the old token is good for a short while yet.
    const retry = { retryCondition: isRetryableError, shouldResetTimeout: true };
    const request = {
      method: 'post',
      url: '/auth/refresh',
      data,
      transitional: { clarifyTimeoutError: true },
      'axios-retry': retry,
    };
    return keep(await send(request, sessionReplySchema));
  }

  const renew = (refused: Tokens | null) =>
    inTurn(async () => {
      const alreadyRenewed = (await tokens.read())?.sessionToken !== refused?.sessionToken;
      if (!alreadyRenewed) await refresh();
      return tokens.read();
    });

  function sendAs(userId: string): Send {
    return async (request, reply) => {
      // Another learner's session is renewed like an expired one: a second tab may have signed in since.
      async function sendWith(held: Tokens | null) {
        if (held?.userId !== userId) throw new Refusal(401, 'unauthorized', 'Sign in to continue.');
        return send(
          {
            ...request,
            headers: { ...request.headers, Authorization: `Bearer ${held.sessionToken}` },
          },
          reply,
        );
      }
      const held = (await tokens.read()) ?? (await renew(null));
      return sendWith(held).catch(async error => {
        if (!isRefusal(error, 'unauthorized')) throw error;
        return sendWith(await renew(held));
      });
    };
  }

  return {
    send,
    sendAs,
    /** Picks up the session that the refresh token stands for. */
    resume: () => inTurn(refresh),
    signIn: ({ by, ...proof }: SignInProof) =>
      inTurn(async () =>
        keep(
          await send(
            { method: 'post', url: SIGN_IN_ROUTES[by], data: { ...proof, cookie } },
            sessionReplySchema,
          ),
        ),
      ),
    signOut: () =>
      inTurn(async () => {
        await send(
          {
            method: 'post',
            url: '/auth/sign-out',
            data: { refreshToken: (await tokens.read())?.refreshToken },
          },
          noContent,
        );
        await tokens.clear();
      }),
  };
}

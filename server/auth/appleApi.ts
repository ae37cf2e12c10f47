import { noop } from 'es-toolkit';
import { decodeJwt, SignJWT } from 'jose';
import * as z from 'zod';
import { SECOND } from '../../core/time/dates';
import { APPLE_RETURN_PATH } from '../../core/wire/paths';
import type { Settings } from '../settings';
import { APPLE_ISSUER, BUNDLE_ID } from './apple';

/** A learner waits this long at most, at sign-in or deletion. */
const TIME_LIMIT = 3 * SECOND;

export interface AppleApi {
  tradeCode(clientId: string, code: string): Promise<{ subject?: string; refreshToken: string }>;
  /** Also succeeds for a token that is already void. */
  revoke(clientId: string, refreshToken: string): Promise<void>;
}

const tokensSchema = z.object({ id_token: z.string(), refresh_token: z.string().min(1) });
const refusalSchema = z.object({ error: z.string() }).catch({ error: 'no reason given' });

/** The Sign in with Apple REST API at `origin`, if the settings hold a key for it. */
export function appleApiAt(origin: string, settings: Settings): AppleApi | undefined {
  const { APPLE_TEAM_ID: teamId, APPLE_KEY_ID: keyId, APPLE_PRIVATE_KEY: key } = settings;
  if (!teamId || !keyId || !key) return undefined;

  const secretFor = (clientId: string) =>
    new SignJWT({ iss: teamId, sub: clientId, aud: APPLE_ISSUER })
      .setProtectedHeader({ alg: 'ES256', kid: keyId })
      .setIssuedAt()
      .setExpirationTime('5 minutes')
      .sign(key);

  async function post(path: string, clientId: string, fields: Record<string, string>) {
    const client = { client_id: clientId, client_secret: await secretFor(clientId) };
    const response = await fetch(origin + path, {
      method: 'POST',
      body: new URLSearchParams({ ...client, ...fields }),
      signal: AbortSignal.timeout(TIME_LIMIT),
    });
    // A revocation has no body, and a parser's error would quote a token.
    const body: unknown = await response.json().catch(noop);
    if (response.ok) return body;
    throw new Error(`Apple answered ${response.status}: ${refusalSchema.parse(body).error}`);
  }

  return {
    async tradeCode(clientId, code) {
      const tokens = tokensSchema.parse(
        await post('/auth/token', clientId, {
          grant_type: 'authorization_code',
          code,
          // Apple wants the return address only if the sign-in named one, as the web's does.
          ...(clientId !== BUNDLE_ID && { redirect_uri: settings.PUBLIC_URL + APPLE_RETURN_PATH }),
        }),
      );
      // This token comes straight from Apple, so its signature needs no check.
      return { subject: decodeJwt(tokens.id_token).sub, refreshToken: tokens.refresh_token };
    },

    async revoke(clientId, token) {
      await post('/auth/revoke', clientId, { token, token_type_hint: 'refresh_token' });
    },
  };
}

import { createRemoteJWKSet, errors, jwtVerify } from 'jose';
import * as z from 'zod';
import { Refusal } from '../../core/refusal';
import { SECOND } from '../../core/time/dates';
import { emailSchema } from '../../core/wire/auth';
import { spentNonces } from '../database/schema';
import type { World } from '../services';
import { findOrCreateLearner } from './identities';
import { hashOf } from './secrets';
import type { Identity } from './tokens';

export const APPLE_ISSUER = 'https://appleid.apple.com';
export const BUNDLE_ID = 'app.celerate';

export const applePublicKeys = () => createRemoteJWKSet(new URL('/auth/keys', APPLE_ISSUER));

/** The phone's client id is its bundle id; any other is the Services ID of the web flow. */
export const appleWebClientId = ({ settings }: World) =>
  settings.APPLE_CLIENT_IDS.find(id => id !== BUNDLE_ID) ?? null;

const claimsSchema = z.object({
  sub: z.string().min(1),
  aud: z.string(),
  exp: z.number(),
  nonce: z.string(),
  email: emailSchema.optional(),
  // Apple sends a boolean or its spelling.
  email_verified: z.union([z.boolean(), z.stringbool()]).default(false),
});

const notConfirmed = () =>
  new Refusal(401, 'invalid_apple_token', 'Apple did not confirm this sign-in. Try again.');

async function verifiedClaims({ settings, appleKeys, now }: World, identityToken: string) {
  try {
    const { payload } = await jwtVerify(identityToken, appleKeys, {
      algorithms: ['RS256'],
      issuer: APPLE_ISSUER,
      audience: settings.APPLE_CLIENT_IDS,
      currentDate: new Date(now()),
    });
    return claimsSchema.parse(payload);
  } catch (error) {
    const tokenAtFault =
      error instanceof z.ZodError ||
      (error instanceof errors.JOSEError && !(error instanceof errors.JWKSTimeout));
    throw tokenAtFault
      ? notConfirmed()
      : new Refusal(
          503,
          'apple_unreachable',
          'Apple could not be reached. Try again, or sign in by email.',
        );
  }
}

export interface ConfirmedSignIn {
  learner: Identity;
  subject: string;
  clientId: string;
}

export async function signInWithApple(
  world: World,
  identityToken: string,
  nonce: string,
): Promise<ConfirmedSignIn> {
  if (world.settings.APPLE_CLIENT_IDS.length === 0) {
    throw new Refusal(
      403,
      'apple_unavailable',
      'Sign in with Apple is not set up on this server. Sign in by email.',
    );
  }
  const claims = await verifiedClaims(world, identityToken);
  if (claims.nonce !== hashOf(nonce)) throw notConfirmed();
  const firstUse = await world.database
    .insert(spentNonces)
    .values({ hash: claims.nonce, expiresAt: new Date(claims.exp * SECOND) })
    .onConflictDoNothing()
    .returning();
  if (firstUse.length === 0) throw notConfirmed();

  const appleSubject = claims.sub;
  const learner = await findOrCreateLearner(
    world,
    claims.email && claims.email_verified
      ? { appleSubject, email: claims.email }
      : { appleSubject },
  );
  return { learner, subject: appleSubject, clientId: claims.aud };
}

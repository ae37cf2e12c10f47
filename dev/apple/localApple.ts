import { createLocalJWKSet, exportJWK, generateKeyPair, SignJWT, type JWTPayload } from 'jose';
import { SECOND } from '../../core/time/dates';
import { APPLE_ISSUER } from '../../server/auth/apple';
import { hashOf } from '../../server/auth/secrets';

export const LOCAL_APPLE_CLIENT = 'app.celerate';

/** Signs identity tokens as Apple does, with a key of its own. */
export async function createLocalApple(now: () => number) {
  const { publicKey, privateKey } = await generateKeyPair('RS256');
  return {
    keys: createLocalJWKSet({ keys: [await exportJWK(publicKey)] }),
    identityToken: (nonce: string, claims: JWTPayload = {}) =>
      new SignJWT({
        iss: APPLE_ISSUER,
        aud: LOCAL_APPLE_CLIENT,
        sub: 'local-apple-user',
        exp: Math.floor(now() / SECOND) + 600,
        nonce: hashOf(nonce),
        email: 'apple@celerate.test',
        email_verified: true,
        ...claims,
      })
        .setProtectedHeader({ alg: 'RS256' })
        .sign(privateKey),
  };
}

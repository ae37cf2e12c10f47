import { randomUUID } from 'node:crypto';
import fastify from 'fastify';
import { decodeJwt, exportPKCS8, generateKeyPair, jwtVerify, type JWTPayload } from 'jose';
import { APPLE_ISSUER } from '../../server/auth/apple';
import { createLocalApple } from './localApple';

const TEAM_ID = 'LOCALTEAM1';
const KEY_ID = 'LOCALKEY01';

type Form = { Body: Partial<Record<string, string>> };

export type LocalAppleServer = Awaited<ReturnType<typeof openLocalApple>>;

/** Adds Apple's token and revoke endpoints, as documented, on a free local port. */
export async function openLocalApple(now: () => number) {
  const apple = await createLocalApple(now);
  const teamKey = await generateKeyPair('ES256', { extractable: true });
  const codes = new Map<string, { identityToken: string; redirectUri?: string }>();
  /** The client id of each live refresh token. */
  const grants = new Map<string, string>();

  const isKnownClient = ({ client_id = '', client_secret = '' }: Form['Body']) =>
    jwtVerify(client_secret, teamKey.publicKey, {
      issuer: TEAM_ID,
      audience: APPLE_ISSUER,
      requiredClaims: ['iat', 'exp'],
    }).then(
      ({ payload, protectedHeader }) => payload.sub === client_id && protectedHeader.kid === KEY_ID,
      () => false,
    );

  const app = fastify({ forceCloseConnections: true });
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<string>(
    'application/x-www-form-urlencoded',
    { parseAs: 'string' },
    (_, text, done) => done(null, Object.fromEntries(new URLSearchParams(text))),
  );
  app.addHook<Form>('preHandler', async ({ body }, reply) => {
    if (!(await isKnownClient(body))) await reply.status(400).send({ error: 'invalid_client' });
  });
  app.post<Form>('/auth/token', ({ body }, reply) => {
    const { code = '', client_id = '' } = body;
    const issued = codes.get(code);
    codes.delete(code);
    if (
      !issued ||
      body.grant_type !== 'authorization_code' ||
      body.redirect_uri !== issued.redirectUri ||
      client_id !== decodeJwt(issued.identityToken).aud
    )
      return reply.status(400).send({ error: 'invalid_grant' });
    const refreshToken = randomUUID();
    grants.set(refreshToken, client_id);
    return reply.send({ id_token: issued.identityToken, refresh_token: refreshToken });
  });
  app.post<Form>('/auth/revoke', ({ body: { token = '', client_id } }, reply) => {
    if (grants.get(token) === client_id) grants.delete(token);
    return reply.send();
  });

  return {
    ...apple,
    grants,
    url: await app.listen({ port: 0, host: '127.0.0.1' }),
    /** The server's settings for the one team that is known here. */
    settings: {
      APPLE_TEAM_ID: TEAM_ID,
      APPLE_KEY_ID: KEY_ID,
      APPLE_PRIVATE_KEY: await exportPKCS8(teamKey.privateKey),
    },
    /** What Apple's sheet or pop-up hands to the app. */
    async authorize(claims?: JWTPayload, redirectUri?: string) {
      const [nonce, authorizationCode] = [randomUUID(), randomUUID()];
      const identityToken = await apple.identityToken(nonce, claims);
      codes.set(authorizationCode, { identityToken, redirectUri });
      return { identityToken, nonce, authorizationCode };
    },
    close: () => app.close(),
  };
}

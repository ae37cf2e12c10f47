import { randomUUID } from 'node:crypto';
import { afterAll, describe, expect, onTestFinished, test } from 'vitest';
import { DAY, HOUR, MINUTE } from '../../core/time/dates';
import { createLocalApple } from '../../dev/apple/localApple';
import { issueLink } from '../../server/auth/links';
import { tidy } from '../../server/housekeeping';
import { newEmail, startTestServer } from '../support/testServer';

const server = await startTestServer();
afterAll(server.close);
const { call, clock } = server;

async function mailFor(email: string) {
  expect((await call('POST /auth/magic-link', { email })).status).toBe(202);
  const [{ link, code }] = server.mailbox.received;
  return { code, token: new URL(link).searchParams.get('token') };
}
const statusWith = async (token: string) =>
  (await call('POST /sync', {}, { authorization: `Bearer ${token}` })).status;
const tryCode = async (email: string, code: string) =>
  (await call('POST /auth/code', { email, code })).status;

describe('links', () => {
  test('concurrent taps spend a link once', async () => {
    const { token } = await mailFor(newEmail());
    const replies = await Promise.all([1, 2, 3].map(() => call('POST /auth/verify', { token })));
    expect(replies.map(reply => reply.status).sort()).toEqual([200, 401, 401]);
  });

  test('an address gets 5 in 15 minutes, even when asked at once', async () => {
    const email = newEmail();
    const replies = await Promise.all(
      Array.from({ length: 8 }, () => call('POST /auth/magic-link', { email })),
    );
    expect(replies.map(reply => reply.status).sort()).toEqual([
      202, 202, 202, 202, 202, 429, 429, 429,
    ]);
    clock.advance(15 * MINUTE);
    await mailFor(email);
  });

  test('an IP address gets 100', async () => {
    for (let count = 0; count < 100; count++)
      await issueLink(server.services, newEmail(), '127.0.0.9');
    await expect(issueLink(server.services, newEmail(), '127.0.0.9')).rejects.toMatchObject({
      status: 429,
    });
  });

  test('a mail failure is reported, uses up no link, and logs no address', async () => {
    const mailer = { send: ({ to }) => Promise.reject(new Error(`550 No such user ${to}`)) };
    const broken = await startTestServer({
      settings: { DATABASE_URL: server.services.settings.DATABASE_URL },
      world: { mailer },
    });
    onTestFinished(broken.close);
    const email = newEmail();
    for (let count = 0; count < 6; count++) {
      expect(await broken.call('POST /auth/magic-link', { email })).toMatchObject({
        status: 503,
        body: { code: 'mail_failed' },
      });
    }
    expect(broken.logLines.join()).not.toContain(email);
  });
});

describe('codes', () => {
  test('a code works as people type it, and spends its link', async () => {
    const email = newEmail();
    const { code, token } = await mailFor(email);
    const typed = ` ${code.slice(0, 4)}-${code.slice(4)} `
      .toLowerCase()
      .replaceAll('0', 'o')
      .replaceAll('1', 'l');
    expect(await tryCode(newEmail(), code)).toBe(401);
    expect(await tryCode(email, typed)).toBe(200);
    expect((await call('POST /auth/verify', { token })).status).toBe(401);
  });

  test.each([
    [4, 200],
    [5, 401],
  ])('after %i wrong tries the right code gets %i', async (tries, status) => {
    const email = newEmail();
    const { code } = await mailFor(email);
    await Promise.all(Array.from({ length: tries }, () => tryCode(email, 'ZZZZZZZZ')));
    expect(await tryCode(email, code)).toBe(status);
  });

  test('an address gets 20 wrong tries and 20 codes a day, and its links still work', async () => {
    const email = newEmail();
    for (let count = 0; count < 20; count++) {
      clock.advance(4 * MINUTE);
      expect((await mailFor(email)).code).toMatch(/^[0-9A-Z]{8}$/);
      expect(await tryCode(email, 'ZZZZZZZZ')).toBe(401);
    }
    expect(await tryCode(email, server.mailbox.received[0].code)).toBe(429);
    const { code, token } = await mailFor(email);
    expect([code, (await call('POST /auth/verify', { token })).status]).toEqual([undefined, 200]);
  });
});

describe('tokens', () => {
  test('expired, forged and misused tokens are refused', async () => {
    const { sessionToken, refreshToken } = await (await server.account()).session();
    expect(
      await Promise.all([sessionToken, refreshToken, `${sessionToken}x`].map(statusWith)),
    ).toEqual([200, 401, 401]);
    expect((await call('POST /auth/refresh', { refreshToken: sessionToken })).status).toBe(401);
    clock.advance(HOUR);
    expect(await statusWith(sessionToken)).toBe(401);
    clock.advance(180 * DAY);
    expect((await call('POST /auth/refresh', { refreshToken })).status).toBe(401);
  });

  test('a refresh token can be retried for a moment; reused later, it ends the sign-in', async () => {
    const { refreshToken } = await (await server.account()).session();
    await call('POST /auth/refresh', { refreshToken });
    const { body: retried } = await call('POST /auth/refresh', { refreshToken });
    expect(await statusWith(retried.sessionToken)).toBe(200);
    clock.advance(3 * MINUTE);
    expect((await call('POST /auth/refresh', { refreshToken })).status).toBe(401);
    expect(await statusWith(retried.sessionToken)).toBe(401);
  });

  test('a browser’s refresh token stays in an HttpOnly cookie, whatever a script asks for', async () => {
    const signedIn = await call('POST /auth/verify', {
      ...(await mailFor(newEmail())),
      cookie: true,
    });
    expect(signedIn.headers.get('set-cookie')).toMatch(/Path=\/auth; HttpOnly; SameSite=Strict/);
    const [cookie] = signedIn.headers.get('set-cookie').split(';');
    const refreshed = await call('POST /auth/refresh', { cookie: false }, { cookie });
    for (const { body } of [signedIn, refreshed])
      expect(Object.keys(body).sort()).toEqual(['account', 'sessionToken']);

    await call('POST /auth/sign-out', undefined, { cookie });
    expect(await statusWith(refreshed.body.sessionToken)).toBe(401);
  });

  test('housekeeping sweeps what has expired, and nothing else', async () => {
    const learner = await server.account();
    await learner.session();
    await mailFor(learner.email);
    clock.advance(200 * DAY);
    const { sessionToken } = await learner.session();
    await tidy(server.services);
    const { rows } = await server.services.database.$client.query(
      'select (select count(*)::int from tokens) as tokens, (select count(*)::int from sign_in_links) as links',
    );
    expect([rows[0], await statusWith(sessionToken)]).toEqual([{ tokens: 2, links: 0 }, 200]);
  });
});

describe('Apple', () => {
  async function signIn(claims, apple = server.apple) {
    const nonce = randomUUID();
    const request = {
      nonce,
      identityToken: await apple.identityToken(nonce, { sub: randomUUID(), ...claims }),
    };
    return { request, ...(await call('POST /auth/apple', request)) };
  }

  test.each([
    { iss: 'https://apple.test' },
    { aud: 'other.app' },
    { exp: 1 },
    { exp: undefined },
    { nonce: 'other' },
    { nonce: undefined },
  ])('refuses a token with %o', async claims => {
    expect((await signIn(claims)).status).toBe(401);
  });

  test('refuses another key’s signature, and a token that was used before', async () => {
    expect((await signIn({}, await createLocalApple(clock.now))).status).toBe(401);
    const { status, request } = await signIn({});
    expect([status, (await call('POST /auth/apple', request)).status]).toEqual([200, 401]);
  });

  test('joins an account only on a verified address, and then knows it without one', async () => {
    const { email, userId } = await server.account();
    const stranger = (await signIn({ email, email_verified: 'false' })).body.account;
    expect([stranger.userId === userId, stranger.email]).toEqual([false, null]);
    expect(
      (await signIn({ sub: 'one', email: email.toUpperCase(), email_verified: 'true' })).body
        .account.userId,
    ).toBe(userId);
    expect((await signIn({ sub: 'one', email: undefined })).body.account.userId).toBe(userId);
  });
});

test('no token, code or address reaches the log', async () => {
  const { token, code } = await mailFor(newEmail());
  const { body } = await call(`POST /auth/verify?token=${token}`, { token });
  await statusWith(body.sessionToken);
  const log = server.logLines.join();
  expect(log).toContain('/auth/verify');
  for (const secret of [token, code, body.sessionToken, body.refreshToken, '@celerate.test'])
    expect(log).not.toContain(secret);
});

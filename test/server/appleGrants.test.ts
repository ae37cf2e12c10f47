import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { afterAll, beforeEach, expect, onTestFinished, test } from 'vitest';
import { appleApiAt } from '../../server/auth/appleApi';
import { appleGrants } from '../../server/database/schema';
import { tidy } from '../../server/housekeeping';
import { newEmail, startTestServer } from '../support/testServer';

const [PHONE, WEB] = ['app.celerate', 'app.celerate.web'];
const server = await startTestServer({ settings: { APPLE_CLIENT_IDS: `${PHONE},${WEB}` } });
afterAll(server.close);
const { apple, services } = server;
const { appleApi, database, settings } = services;

beforeEach(async () => {
  services.appleApi = appleApi;
  server.logLines.length = 0;
  apple.grants.clear();
  await database.delete(appleGrants);
});

const someone = () => ({ sub: randomUUID(), email: newEmail() });
const stored = () => database.select().from(appleGrants);
const log = () => server.logLines.join();

async function signIn(credential?) {
  const { status, body } = await server.call(
    'POST /auth/apple',
    credential ?? (await apple.authorize(someone())),
  );
  expect(status).toBe(200);
  const call = route =>
    server.call(route, undefined, { authorization: `Bearer ${body.sessionToken}` });
  return {
    call,
    async leave() {
      expect((await call('DELETE /account')).status).toBe(204);
      expect((await call('GET /account/export')).status).toBe(410);
    },
  };
}

/** Puts a local server that misbehaves in Apple's place. */
async function breakApple(respond) {
  const broken = createServer((_, response) => respond(response)).listen(0, '127.0.0.1');
  await once(broken, 'listening');
  onTestFinished(() => broken.close().closeAllConnections());
  services.appleApi = appleApiAt(`http://127.0.0.1:${broken.address().port}`, settings);
}

test('deletion revokes the phone’s grant and the web’s, and no one else’s', async () => {
  await signIn();
  const others = await stored();
  const person = someone();
  await signIn(await apple.authorize(person));
  const { leave } = await signIn(
    await apple.authorize({ ...person, aud: WEB }, `${server.url}/welcome`),
  );
  await tidy(services);
  expect([...apple.grants.values()]).toEqual([PHONE, PHONE, WEB]);

  await leave();
  expect([...apple.grants.keys()]).toEqual([others[0].refreshToken]);
  expect(await stored()).toEqual(others);
});

test('neither the export nor the log holds the code or the token', async () => {
  const credential = await apple.authorize(someone());
  const { call, leave } = await signIn(credential);
  const [{ refreshToken }] = await stored();
  const exported = await call('GET /account/export');
  expect(exported.status).toBe(200);
  await leave();
  for (const secret of [refreshToken, credential.authorizationCode])
    expect(JSON.stringify(exported.body) + log()).not.toContain(secret);
});

test('a request with no code signs in, and keeps nothing', async () => {
  await signIn({ ...(await apple.authorize(someone())), authorizationCode: undefined });
  expect(await stored()).toEqual([]);
  expect(log()).not.toContain('Apple grant');
});

test('a code that Apple refuses is logged, and does not stop the sign-in', async () => {
  await signIn({ ...(await apple.authorize(someone())), authorizationCode: 'expired' });
  expect(await stored()).toEqual([]);
  expect(log()).toContain('Apple answered 400: invalid_grant');
});

test('another Apple account’s code is neither kept nor revoked', async () => {
  const { authorizationCode } = await apple.authorize(someone());
  const { leave } = await signIn({ ...(await apple.authorize(someone())), authorizationCode });
  expect(await stored()).toEqual([]);
  expect(log()).toContain('another Apple account');
  await leave();
  expect(apple.grants.size).toBe(1);
});

test('a reply that cannot be read is not quoted in the log', async () => {
  await breakApple(response => response.end('r1.hidden'));
  await signIn();
  expect(log()).toContain('The Apple grant was not kept');
  expect(log()).not.toContain('r1.hidden');
});

test.each([
  ['answers 503', () => breakApple(response => response.writeHead(503).end('<h1>Down</h1>'))],
  ['drops the connection', () => breakApple(response => response.destroy())],
  ['never answers', () => breakApple(() => {})],
  [
    'refuses our key',
    () => (services.appleApi = appleApiAt(apple.url, { ...settings, APPLE_KEY_ID: 'RETIREDKEY' })),
  ],
])('while Apple %s, sign-in and deletion work, and a later sweep revokes', async (_, fail) => {
  const person = someone();
  await signIn(await apple.authorize(person));
  const [grant] = await stored();

  await fail();
  await (await signIn(await apple.authorize(person))).leave();
  await expect(tidy(services)).rejects.toThrow();
  expect(await stored()).toEqual([{ ...grant, learnerId: null }]);
  expect(apple.grants.size).toBe(1);
  expect(log()).toContain('stays queued');
  expect(log()).not.toContain(grant.refreshToken);

  services.appleApi = appleApi;
  await tidy(services);
  expect([await stored(), apple.grants.size]).toEqual([[], 0]);
});

test('a grant that arrives after its account was deleted is queued', async () => {
  const person = someone();
  const otherDevice = await server.account(person.email);
  services.appleApi = {
    ...appleApi,
    async tradeCode(clientId, code) {
      await otherDevice.call('DELETE /account');
      return appleApi.tradeCode(clientId, code);
    },
  };
  await signIn(await apple.authorize(person));
  expect(await stored()).toMatchObject([{ learnerId: null }]);
});

test('a server with no Apple key signs in and deletes, and leaves earlier grants queued', async () => {
  const person = someone();
  await signIn(await apple.authorize(person));
  const noKey = { APPLE_TEAM_ID: undefined, APPLE_KEY_ID: undefined, APPLE_PRIVATE_KEY: undefined };
  services.appleApi = appleApiAt(apple.url, { ...settings, ...noKey });

  await (await signIn(await apple.authorize(person))).leave();
  await tidy(services);
  expect([await stored(), apple.grants.size]).toMatchObject([[{ learnerId: null }], 1]);
  expect(log()).not.toContain('Apple grant');
});

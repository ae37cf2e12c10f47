import { randomUUID } from 'node:crypto';
import { LOCAL_APPLE_CLIENT } from '../../dev/apple/localApple';
import { openLocalApple } from '../../dev/apple/localAppleServer';
import { localReceipts } from '../../dev/billing/localReceipts';
import { onServer, siblingUrl } from '../../dev/databases';
import { addDevPage } from '../../dev/devPage';
import { seedLearner, type LearnerSeed } from '../../dev/logins/seedLearner';
import { EDITOR_EMAIL } from '../../dev/logins/testLogins';
import { openMailbox } from '../../dev/mailbox/mailbox';
import { appleApiAt } from '../../server/auth/appleApi';
import { findOrCreateLearner } from '../../server/auth/identities';
import { openSession } from '../../server/auth/tokens';
import { buildServer } from '../../server/buildServer';
import { servePages } from '../../server/http/pages';
import type { World } from '../../server/services';
import { readSettings } from '../../server/settings';
import { prepare, realWorld } from '../../server/startup';

export async function createTestDatabase() {
  const name = `celerate_test_${randomUUID().replaceAll('-', '')}`;
  await onServer(`create database ${name} encoding 'UTF8' template template0`);
  return { url: siblingUrl(name), drop: () => onServer(`drop database ${name} with (force)`) };
}

/** Runs like a real clock from wherever it is set. */
export function testClock() {
  let offset = 0;
  return {
    now: () => Date.now() + offset,
    set: (time: string | number) => void (offset = new Date(time).getTime() - Date.now()),
    advance: (milliseconds: number) => void (offset += milliseconds),
  };
}

export const newEmail = () => `${randomUUID().slice(0, 8)}@celerate.test`;

interface Options {
  /** Pass another server's DATABASE_URL for a second instance. */
  settings?: Record<string, string>;
  world?: Partial<World>;
  /** A folder with the built `web` and `admin`. */
  pages?: string;
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
export type TestLearner = Awaited<ReturnType<TestServer['account']>>;

/** The real server on a throwaway database with the whole course, listening on a free port. */
export async function startTestServer({ settings: given = {}, world, pages }: Options = {}) {
  const database = given.DATABASE_URL ? undefined : await createTestDatabase();
  const clock = testClock();
  const mailbox = await openMailbox();
  const apple = await openLocalApple(clock.now);
  const settings = readSettings({
    DATABASE_URL: database?.url,
    PUBLIC_URL: 'http://127.0.0.1',
    SMTP_URL: mailbox.url,
    MAIL_FROM: 'hello@celerate.test',
    EDITOR_EMAILS: EDITOR_EMAIL,
    APPLE_CLIENT_IDS: LOCAL_APPLE_CLIENT,
    ...apple.settings,
    ...given,
  });
  const services = await prepare({
    ...realWorld(settings),
    now: clock.now,
    receipts: localReceipts,
    appleKeys: apple.keys,
    appleApi: appleApiAt(apple.url, settings),
    ...world,
  });

  const logLines: string[] = [];
  const app = buildServer(services, { stream: { write: line => logLines.push(line) } });
  if (pages) {
    servePages(app, pages);
    addDevPage(app, mailbox, apple);
  }
  const url = await app.listen({ port: 0, host: '127.0.0.1' });
  settings.PUBLIC_URL = given.PUBLIC_URL ?? url;

  /** `route` is as in "POST /sync". */
  async function call(route: string, body?: unknown, headers: Record<string, string> = {}) {
    const [method, path] = route.split(' ');
    const json = body === undefined ? undefined : JSON.stringify(body);
    const response = await fetch(url + path, {
      method,
      body: json,
      headers: { ...(json && { 'content-type': 'application/json' }), ...headers },
    });
    const isJson = response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: await (isJson ? response.json() : response.text()),
    };
  }

  /** A signed-in caller with no profile yet. Its token is fresh on each call, so the clock can move. */
  async function account(email = newEmail()) {
    const identity = await findOrCreateLearner(services, { email });
    const session = () => openSession(services, identity);
    return {
      email,
      userId: identity.id,
      session,
      call: async (route: string, body?: unknown) =>
        call(route, body, { authorization: `Bearer ${(await session()).sessionToken}` }),
    };
  }

  return {
    url,
    app,
    services,
    clock,
    mailbox,
    apple,
    logLines,
    call,
    account,
    /** A learner who has picked a track, with a simulated past if `days` is given. */
    async learner({ email = newEmail(), track = 'RBT', ...seed }: Partial<LearnerSeed> = {}) {
      await seedLearner(services, { email, track, ...seed });
      return account(email);
    },
    catalog: async () => (await services.course.current(services.database)).catalog,
    async close() {
      const closing = app.close();
      app.server.closeAllConnections();
      await closing;
      await Promise.all([services.database.$client.end(), mailbox.close(), apple.close()]);
      await database?.drop();
    },
  };
}

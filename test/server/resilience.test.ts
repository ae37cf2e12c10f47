import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { Agent, request } from 'node:http';
import { setTimeout as pause } from 'node:timers/promises';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { isoTime } from '../../core/time/dates';
import { authenticate } from '../../server/auth/tokens';
import { readLog } from '../../server/learners/readLog';
import { withJournal } from '../../server/learners/withJournal';
import { syncLearner } from '../../server/sync/syncLearner';
import { course } from '../support/course';
import { attemptAt } from '../support/entries';
import { freePort, startServerProcess } from '../support/serverProcess';
import { createTestDatabase, startTestServer } from '../support/testServer';
import { untilWaiting } from './locks';

const database = await createTestDatabase();
const instances = await Promise.all(
  [1, 2].map(() => startTestServer({ settings: { DATABASE_URL: database.url } })),
);
afterAll(async () => {
  await Promise.all(instances.map(instance => instance.close()));
  await database.drop();
});
const [server] = instances;
const sql = (text: string) => server.services.database.$client.query(text);

test('two instances that start at once migrate and load the course once', async () => {
  expect((await sql('select 1 from content_versions')).rowCount).toBe(
    Object.values(course).flat().length,
  );
});

test('50 concurrent answers from one free learner, over two instances, count exactly 20', async () => {
  for (const { clock } of instances) {
    clock.set('2027-06-10T12:00:00Z');
    onTestFinished(() => clock.set(Date.now()));
  }
  const { email } = await server.learner();
  const callers = await Promise.all(instances.map(instance => instance.account(email)));
  const replies = await Promise.all(
    course.questions.slice(0, 50).map((question, index) =>
      callers[index % 2].call('POST /sync', {
        attempts: [attemptAt(server.clock.now(), question)],
      }),
    ),
  );
  expect(
    ['accepted', 'notCounted'].map(verdict => replies.flatMap(({ body }) => body[verdict]).length),
  ).toEqual([20, 30]);

  const mocks = await Promise.all(
    [0, 1, 0, 1].map(index => callers[index].call('POST /mocks', { kind: 'full' })),
  );
  expect(new Set(mocks.map(({ body }) => body.id)).size).toBe(1);
  expect((await callers[1].call('POST /sync', {})).body).toMatchObject({
    profile: { xp: 200 },
    counters: { questionsUsed: 20, fullMocksUsed: 1 },
  });
});

test('two devices that report an empty outbox at once both keep their floors', async () => {
  const { userId, call } = await server.learner();
  const deviceIds = [randomUUID(), randomUUID()].sort();
  const emptiedAt = isoTime(server.clock.now());
  let syncs;
  await withJournal(server.services, userId, {}, async () => {
    syncs = deviceIds.map(id => call('POST /sync', { device: { id, emptiedAt } }));
    await untilWaiting(server, 2);
  });
  await Promise.all(syncs);
  const floors = await withJournal(
    server.services,
    userId,
    {},
    (_, { learner }) => learner.deviceFloors,
  );
  expect(Object.keys(floors).sort()).toEqual(deviceIds);
});

test('requests that share a statement each get their own learner, or their own refusal', async () => {
  const [first, deleted, last] = await Promise.all([1, 2, 3].map(() => server.learner()));
  const sessions = await Promise.all([first, deleted, last].map(({ session }) => session()));
  await deleted.call('DELETE /account');
  const outcomes = lookUps =>
    Promise.all(
      lookUps.map(found =>
        found.then(
          ({ userId }) => userId,
          ({ code }) => code,
        ),
      ),
    );
  const expected = [first.userId, 'account_deleted', last.userId];

  const tokens = ['unknown', ...sessions.map(({ sessionToken }) => sessionToken)];
  expect(await outcomes(tokens.map(token => authenticate(server.services, token)))).toEqual([
    'unauthorized',
    ...expected,
  ]);
  const profileOf = async ({ userId }) => (await syncLearner(server.services, userId, {})).profile;
  expect(await outcomes([first, deleted, last].map(profileOf))).toEqual(expected);
});

test(
  'killing the server mid-sync, or cutting its database connections, loses no acknowledged answer',
  { timeout: 180_000 },
  async () => {
    const settings = {
      DATABASE_URL: database.url,
      PGAPPNAME: 'victim',
      PORT: String(await freePort()),
    };
    const start = () => startServerProcess(['--import', 'tsx', 'server/main.ts'], settings);
    let victim = await start();
    onTestFinished(() => victim.stop('SIGKILL'));

    const learner = await server.learner({ paid: true });
    const headers = {
      authorization: `Bearer ${(await learner.session()).sessionToken}`,
      'content-type': 'application/json',
    };
    const send = attempts =>
      fetch(`${victim.url}/sync`, { method: 'POST', headers, body: JSON.stringify({ attempts }) })
        .then(response => response.json())
        .then(
          reply => reply.accepted ?? [],
          () => [],
        );
    const storedIds = async () =>
      (await readLog(server.services.database, learner.userId))
        .filter(record => record.type === 'attempt')
        .map(record => record.id);

    const faults = [
      () =>
        sql(
          "select pg_terminate_backend(pid) from pg_stat_activity where application_name = 'victim' and datname = current_database()",
        ),
      async () => {
        await victim.stop('SIGKILL');
        victim = await start();
      },
    ];
    for (const strike of faults) {
      const batches = Array.from({ length: 60 }, () =>
        course.questions.slice(0, 10).map(question => attemptAt(Date.now(), question)),
      );
      const underWay = batches.map(send);
      await Promise.race(underWay);
      await strike();
      const acknowledged = (await Promise.all(underWay)).flat();
      // A fault that came after the last sync proves nothing, so it must be tried again.
      if (acknowledged.length === 600) faults.push(strike);
      expect(acknowledged.length).toBeGreaterThan(0);
      expect(await storedIds()).toEqual(expect.arrayContaining(acknowledged));
      expect((await storedIds()).length % 10).toBe(0);
      expect((await Promise.all(batches.map(send))).flat()).toHaveLength(600);
    }

    expect(await storedIds()).toHaveLength(600 * faults.length);
    expect((await learner.call('POST /sync', {})).body.profile.xp).toBe(6000 * faults.length);
    expect(await victim.stop('SIGTERM')).toBe(0);
  },
);

test('SIGTERM finishes a request under way, and does not wait on its kept-alive connection', async () => {
  const { url, stop } = await startServerProcess(['--import', 'tsx', 'server/main.ts'], {
    DATABASE_URL: database.url,
  });
  onTestFinished(() => stop('SIGKILL'));
  const { userId, session } = await server.learner();
  const headers = {
    authorization: `Bearer ${(await session()).sessionToken}`,
    'content-type': 'application/json',
  };
  const isUp = () =>
    fetch(`${url}/health`).then(
      ({ ok }) => ok,
      () => false,
    );

  let answered, exited;
  await withJournal(server.services, userId, {}, async () => {
    const sent = request(`${url}/mocks`, {
      method: 'POST',
      headers,
      agent: new Agent({ keepAlive: true }),
    });
    answered = once(sent.end(JSON.stringify({ kind: 'quick' })), 'response');
    await untilWaiting(server, 1);
    exited = stop();
    await expect.poll(isUp, { timeout: 10_000 }).toBe(false);
  });
  const [response] = await answered;
  expect(response.resume().statusCode).toBeLessThan(300);
  expect(await Promise.race([exited, pause(10_000, 'stalled', { ref: false })])).toBe(0);
});

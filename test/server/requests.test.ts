import { randomUUID } from 'node:crypto';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { DAY, HOUR, isoTime } from '../../core/time/dates';
import { LIMITS } from '../../core/wire/limits';
import { readLog } from '../../server/learners/readLog';
import { attemptAt } from '../support/entries';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
afterAll(server.close);
const catalog = await server.catalog();
const learner = await server.learner();
const { body: mock } = await learner.call('POST /mocks', { kind: 'quick' });

const good = () => attemptAt(server.clock.now(), catalog.questions[0]);
const withProfile = fields => ({
  attempts: [good()],
  profile: { updatedAt: isoTime(server.clock.now()), ...fields },
});
const keysFor = ids => Object.fromEntries(ids.map(id => [id, catalog.question(id).correctId]));

test.each([
  ['POST /sync', 400, 'profile.timezone', withProfile({ timezone: 'Mars/Olympus' })],
  ['POST /sync', 400, 'profile.timezone', withProfile({ timezone: 'constructor' })],
  ['POST /sync', 400, 'profile.examDate', withProfile({ examDate: '2027-02-30' })],
  ['POST /sync', 400, 'profile.notifyHour', withProfile({ notifyHour: 24 })],
  ['POST /sync', 400, 'cursor', { cursor: '1; drop table records', attempts: [good()] }],
  ['POST /sync', 400, 'attempts', { attempts: 'many' }],
  [
    'POST /sync',
    400,
    'at most 2000 items',
    { attempts: Array.from({ length: LIMITS.syncItems + 1 }, good) },
  ],
  [
    'POST /sync',
    413,
    'at most 1048576 bytes',
    { attempts: [good()], padding: 'x'.repeat(LIMITS.requestBytes) },
  ],
  ['POST /mocks', 400, 'kind', { kind: 'huge' }],
  ['POST /mocks/12/submit', 400, 'id', { answers: {} }],
  [`POST /mocks/${randomUUID()}/submit`, 404, 'no such mock', { answers: {} }],
  [
    `POST /mocks/${mock.id}/submit`,
    400,
    'has no option z',
    { answers: { ...keysFor(mock.questionIds), [mock.questionIds[24]]: 'z' } },
  ],
  [`POST /mocks/${mock.id}/submit`, 400, 'not in this mock', { answers: { 'bcba-a1-q01': 'a' } }],
  ['GET /content?since=yesterday', 400, 'since', undefined],
  ['GET /content?track=MD', 400, 'track', undefined],
  ['GET /content/%E0', 400, 'url', undefined],
])('%s gets %i naming “%s”, and changes nothing', async (route, status, cause, body) => {
  const before = await readLog(server.services.database, learner.userId);
  expect(await learner.call(route, body)).toMatchObject({
    status,
    body: { code: expect.any(String), message: expect.stringContaining(cause) },
  });
  expect(await readLog(server.services.database, learner.userId)).toEqual(before);
});

test('bad items are rejected one by one, and a learner’s text is kept as typed', async () => {
  const report = note => ({
    id: randomUUID(),
    itemId: catalog.questions[0].id,
    reason: 'other',
    note,
    reportedAt: isoTime(server.clock.now()),
  });
  const note = `'); <b>“é” \\u0000 😀`;
  const twice = good();
  const { body } = await (
    await server.learner()
  ).call('POST /sync', {
    attempts: [
      twice,
      { ...twice, id: twice.id.toUpperCase() },
      { ...good(), id: 'seven' },
      { ...good(), answeredAt: 'noon' },
      { ...good(), chosenId: 'z' },
    ],
    reports: [report('nul \0'), report('half \ud83d'), report(note)],
  });
  expect(body.rejected.map(item => item.code).sort()).toEqual([
    ...Array(4).fill('invalid_item'),
    'unknown_option',
  ]);
  expect([body.accepted.length, body.profile.xp, body.records.at(-1).note]).toEqual([2, 10, note]);
});

test('nothing is dated before the account existed, so a past date holds no spare quota', async () => {
  const attempts = catalog.questions
    .slice(0, 21)
    .map((question, days) => attemptAt(server.clock.now() - (days + 1) * DAY, question));
  const { body } = await (await server.account()).call('POST /sync', { attempts });
  expect(body.notCounted).toHaveLength(1);
  expect(isoTime(body.records[0].at)).toBe(body.profile.createdAt);
});

test('a mock submitted over the API is scored once, with late answers left out', async () => {
  const inTime = mock.questionIds.slice(0, 17);
  const answeredAt = Object.fromEntries(inTime.map(id => [id, mock.startedAt]));
  server.clock.advance(HOUR);
  const first = await learner.call(`POST /mocks/${mock.id}/submit`, {
    answers: keysFor(mock.questionIds),
    answeredAt,
  });
  expect(first.body).toMatchObject({ state: 'expired', score: 68, answered: 17 });
  expect((await learner.call(`POST /mocks/${mock.id}/submit`, { answers: {} })).body).toEqual(
    first.body,
  );
  expect((await learner.call('POST /sync', {})).body).toMatchObject({
    profile: { xp: 170 },
    counters: { questionsUsed: 0 },
  });
});

test('a mock’s answers sent as attempts after it closed are neither doubled nor charged', async () => {
  const sitter = await server.learner();
  const start = async kind => (await sitter.call('POST /mocks', { kind })).body;
  const sendAsAttempts = async ({ questionIds }, time) => {
    const attempts = questionIds.map(id =>
      attemptAt(time, catalog.question(id), { source: 'mock' }),
    );
    return (await sitter.call('POST /sync', { attempts })).body;
  };
  const [submitted, expired] = [await start('quick'), await start('starter')];
  await sitter.call(`POST /mocks/${submitted.id}/submit`, {
    answers: keysFor(submitted.questionIds),
  });
  server.clock.advance(HOUR);
  await sitter.call(`POST /mocks/${expired.id}/submit`, {});

  expect(await sendAsAttempts(submitted, submitted.startedAt)).toMatchObject({
    profile: { xp: 250 },
    notCounted: [],
  });
  const late = await sendAsAttempts(expired, expired.startedAt);
  expect([late.profile.xp, late.records.at(-1).score]).toEqual([500, 100]);
  // Given after the mock, they are practice.
  expect((await sendAsAttempts(expired, server.clock.now())).notCounted).toHaveLength(5);
});

test('a client that labels every request as JSON needs no body where none is asked for', async () => {
  const { sessionToken } = await (await server.account()).session();
  const headers = { authorization: `Bearer ${sessionToken}`, 'content-type': 'application/json' };
  expect((await server.call('POST /mocks', undefined, headers)).status).toBe(400);
  const broken = await server.app.inject({ method: 'POST', url: '/sync', headers, body: '{' });
  expect(broken.statusCode).toBe(400);
  expect((await server.call('DELETE /account', undefined, headers)).status).toBe(204);
  expect((await server.call('POST /auth/sign-out', undefined, headers)).status).toBe(204);
});

test('a receipt unlocks one account, and none where no verifier is installed', async () => {
  const receipt = JSON.stringify({
    id: randomUUID(),
    period: 'yearly',
    until: server.clock.now() + DAY,
  });
  const release = await startTestServer({
    settings: { DATABASE_URL: server.services.settings.DATABASE_URL },
    world: { receipts: undefined },
  });
  onTestFinished(release.close);
  const statuses = [];
  for (const at of [release, server, server])
    statuses.push((await (await at.account()).call('POST /billing/receipt', { receipt })).status);
  expect(statuses).toEqual([403, 200, 409]);
});

test('past the rate limit a learner gets 429, and others carry on', async () => {
  const { sessionToken } = await (await server.account()).session();
  const ask = () =>
    server.app.inject({
      url: '/content?limit=0',
      headers: { authorization: `Bearer ${sessionToken}` },
    });
  const allowed = await Promise.all(Array.from({ length: LIMITS.requestsAMinute }, ask));
  expect(allowed.filter(reply => reply.statusCode === 429)).toEqual([]);
  const refused = await ask();
  expect([refused.statusCode, refused.json().code]).toEqual([429, 'rate_limited']);
  expect(Number(refused.headers['retry-after'])).toBeGreaterThan(0);
  expect((await learner.call('POST /sync', {})).status).toBe(200);
});

test('a mock id that names another kind of record is refused by itself', async () => {
  const { call } = await server.learner({ days: 1 });
  const [id, time] = [randomUUID(), isoTime(server.clock.now())];
  const itemRefs = [{ type: 'question', id: catalog.questions[0].id }];
  const set = { id, date: '0000-01-01', track: 'RBT', itemRefs, createdAt: time };
  expect((await call('POST /sync', { dailySets: [set] })).body.accepted).toEqual([id]);
  const mockSubmits = [{ id: randomUUID(), mockId: id, submittedAt: time }];
  const { body } = await call('POST /sync', { mockSubmits });
  expect(body.rejected).toMatchObject([{ code: 'unknown_mock' }]);
});

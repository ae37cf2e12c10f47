import { randomUUID } from 'node:crypto';
import { range, sumBy } from 'es-toolkit';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { DAY, isoTime } from '../../core/time/dates';
import { EDITOR_EMAIL } from '../../dev/logins/testLogins';
import { withJournal } from '../../server/learners/withJournal';
import { catalog } from '../support/course';
import { attemptAt, wrongOptionOf } from '../support/entries';
import { startTestServer } from '../support/testServer';

let server, editor;
beforeAll(async () => {
  server = await startTestServer();
  editor = await server.account(EDITOR_EMAIL);
});
afterAll(() => server.close());

const read = async path => (await editor.call(`GET /admin/api/${path}`)).body;
const rbt = catalog.forTrack('RBT');

test('statistics count first attempts, and flag a distractor that strong learners prefer', async () => {
  const [suspect, ...others] = rbt.questions.slice(0, 20);
  for (const strong of range(12).map(place => place < 5)) {
    const learner = await server.learner({ paid: true });
    const answer = (question, right) => attemptAt(server.clock.now(), question, { right });
    await learner.call('POST /sync', {
      attempts: [answer(suspect, !strong), ...others.map(each => answer(each, strong))],
    });
    server.clock.advance(1000);
    await learner.call('POST /sync', { attempts: [answer(suspect, true)] });
  }
  const { data } = await read('statistics?flagged=true');
  expect(data).toMatchObject([{ id: suspect.id, answers: 12, shareRight: 7 / 12 }]);
  expect(data[0].options.find(({ id }) => id === wrongOptionOf(suspect).id)).toMatchObject({
    picks: 5,
    strongPicks: 5,
  });
  expect([(await read('statistics')).total, (await read('statistics?track=BCBA')).total]).toEqual([
    20, 0,
  ]);
});

test('coverage sets each task’s items against its weight', async () => {
  const { data } = await read('coverage?track=RBT&perPage=100&sort=place');
  expect(sumBy(data, task => task.weight)).toBeCloseTo(1);
  expect(sumBy(data, task => task.questions)).toBe(rbt.questions.length);
  expect(data[0]).toMatchObject({
    id: 'rbt-a1',
    lessons: 1,
    expected: Math.round((13 / 75 / 8) * rbt.questions.length),
  });
});

test('reports on a question, a card and a lesson queue up without naming the learner', async () => {
  const learner = await server.learner();
  const reports = [rbt.questions[0], rbt.flashcards[0], rbt.lessons[0]].map(({ id: itemId }) => ({
    id: randomUUID(),
    itemId,
    reason: 'typo',
    reportedAt: isoTime(server.clock.now()),
  }));
  await learner.call('POST /sync', { reports });
  const { data } = await read('reports?status=open');
  expect(data.map(report => report.kind).sort()).toEqual(['flashcards', 'lessons', 'questions']);
  expect(JSON.stringify(data)).not.toContain(learner.userId);

  await editor.call(`PUT /admin/api/reports/${data[0].id}`, { status: 'resolved' });
  expect((await read('reports?status=open')).total).toBe(2);
});

test('an editor grants a plan to the end of the learner’s day, ends it, and leaves a record', async () => {
  server.clock.set('2031-03-01T12:00:00Z');
  const learner = await server.learner({ timezone: 'America/New_York' });
  const path = `learners/${learner.userId}/plan-changes`;
  const change = (through, note = 'Invoice 12') =>
    editor.call(`POST /admin/api/${path}`, { through, note });
  const notCounted = async some =>
    (
      await learner.call('POST /sync', {
        attempts: some.map(question => attemptAt(server.clock.now(), question)),
      })
    ).body.notCounted.length;

  for (const [through, status] of [
    ['2031-02-28', 400],
    ['9999-12-31', 400],
    [null, 409],
  ])
    expect((await change(through)).status).toBe(status);
  await change('2031-06-30');
  expect((await read(`learners?q=+${learner.email.toUpperCase()}`)).data).toMatchObject([
    { plan: 'pro', paidThrough: '2031-06-30', expiresAt: '2031-07-01T04:00:00.000Z' },
  ]);
  expect(await notCounted(rbt.questions.slice(0, 21))).toBe(0);

  expect((await change(null, 'Refunded')).body.plan).toBe('free');
  expect(await notCounted(rbt.questions.slice(21, 22))).toBe(1);
  expect(await read(path)).toMatchObject([
    { through: null, note: 'Refunded', editor: EDITOR_EMAIL },
    { through: '2031-06-30', note: 'Invoice 12', editor: EDITOR_EMAIL },
  ]);

  await learner.call('DELETE /account');
  expect([await read(path), (await change('2031-06-30')).status]).toEqual([[], 404]);
});

test('a grant gives the mocks that were scored on the free plan their rows for each task', async () => {
  const { userId, call } = await server.learner({ days: 8 });
  const scoredFree = () =>
    withJournal(server.services, userId, { mocks: 'scoredFree' }, ({ books }) => books.mocks.size);
  expect(await scoredFree()).toBe(2);
  const through = isoTime(server.clock.now() + DAY).slice(0, 10);
  await editor.call(`POST /admin/api/learners/${userId}/plan-changes`, { through, note: 'Trial' });
  const { records } = (await call('POST /sync', {})).body;
  expect([records.filter(record => record.tasks).length, await scoredFree()]).toEqual([2, 0]);
});

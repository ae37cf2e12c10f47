// SCHEDULES=2000 npx vitest run convergence
import { countBy, groupBy, sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { isRefusal } from '../../core/refusal';
import { DAY, HOUR, MINUTE } from '../../core/time/dates';
import { readLog } from '../../server/learners/readLog';
import { startTestServer } from '../support/testServer';
import { device, dropReply, dropRequest } from './device';

const SCHEDULES = Number(process.env.SCHEDULES ?? 30);
const server = await startTestServer();
afterAll(server.close);
const catalog = (await server.catalog()).forTrack('RBT');
const sql = (text, ...values) =>
  server.services.database.$client.query(text, values).then(({ rows }) => rows);

const step = (kind: string, weight: number, fields = {}) => ({
  weight,
  arbitrary: fc.record({ kind: fc.constant(kind), on: fc.nat(2), ...fields }),
});
const run = { from: fc.nat(20), count: fc.integer({ min: 1, max: 14 }) };
const schedule = fc.array(
  fc.oneof(
    step('answer', 5, {
      ...run,
      right: fc.boolean(),
      source: fc.constantFrom('practice', 'daily', 'coach'),
    }),
    step('rate', 2, {
      ...run,
      grade: fc.constantFrom(0, 3, 4, 5),
      source: fc.constantFrom('review', 'daily'),
    }),
    step('sync', 6, {
      fault: fc.constantFrom('none', 'dropRequest', 'dropReply', 'repeat', 'delay'),
    }),
    step('syncAllAtOnce', 1),
    step('deliverDelayed', 1),
    step('restart', 2),
    step('wait', 2, { time: fc.constantFrom(MINUTE, 20 * MINUTE, 7 * HOUR, DAY) }),
    step('setClock', 1, { error: fc.constantFrom(0, -10 * MINUTE, 5 * HOUR, -3 * DAY, 400 * DAY) }),
    step('travel', 1, {
      zone: fc.constantFrom(
        'America/New_York',
        'Pacific/Kiritimati',
        'Pacific/Pago_Pago',
        'Asia/Kolkata',
      ),
    }),
    step('startMock', 1),
    step('answerMock', 3, { ...run, option: fc.nat(3) }),
    step('submitMock', 1),
  ),
  { minLength: 15, maxLength: 50, size: 'max' },
);

async function play(steps) {
  server.clock.set('2027-11-06T03:00:00Z');
  server.logLines.length = 0;
  const learner = await server.learner();
  await learner.call('POST /mocks', { kind: 'quick' });
  const devices = await Promise.all([0, 1, 2].map(() => device(server, learner)));
  const given = [];
  const delayed = [];
  const networks = {
    none: send => send(),
    dropRequest,
    dropReply,
    repeat: async send => (await Promise.all([send(), send()]))[1],
    delay: send => (delayed.push(send), dropRequest()),
  };
  const lastMockOn = at => [...at.ledger.mocks.values()].at(-1);

  const actions = {
    answer: (at, { from, count, ...how }) =>
      given.push(
        ...catalog.questions.slice(from, from + count).map(question => at.answer(question, how)),
      ),
    rate: (at, { from, count, grade, source }) =>
      given.push(
        ...catalog.flashcards.slice(from, from + count).map(card => at.rate(card, grade, source)),
      ),
    sync: (at, { fault }) => at.syncOver(networks[fault]),
    syncAllAtOnce: () => Promise.all(devices.map(each => each.sync())),
    async deliverDelayed() {
      while (delayed.length > 0) await delayed.pop()();
    },
    restart: at => at.restart(),
    wait: (_, { time }) => server.clock.advance(time),
    setClock: (at, { error }) => (at.clockError = error),
    travel(at, { zone }) {
      at.zone = zone;
      at.replica.checkZone();
    },
    startMock: at => learner.call('POST /mocks', { kind: 'quick' }).then(at.sync),
    answerMock(at, { from, count, option }) {
      const { id: mockId, questionIds } = lastMockOn(at);
      try {
        for (const questionId of questionIds.slice(from, from + count))
          given.push(at.enter('mockSteps', { mockId, questionId, chosenId: 'abcd'[option] }));
      } catch (error) {
        // The device itself knows that the mock is over.
        if (!isRefusal(error, 'past_deadline', 'mock_submitted')) throw error;
      }
    },
    submitMock: at =>
      at.enter('mockSubmits', { mockId: lastMockOn(at).id, timeUp: false }, 'submittedAt'),
  };

  for (const { kind, on, ...details } of steps) await actions[kind](devices[on], details);
  await actions.syncAllAtOnce();
  await actions.deliverDelayed();
  await actions.syncAllAtOnce();
  await devices[0].restart();
  return { learner, devices, given };
}

/** The XP rule, summed from the log without the app's own bookkeeping. */
function xpByTheRule(log) {
  const { attempt = [], rating = [], mockResult = [] } = groupBy(log, record => record.type);
  const finalResults = new Map(mockResult.map(result => [result.mockId, result]));
  const answers = [
    ...attempt.filter(each => each.counted),
    ...[...finalResults.values()].flatMap(result => result.answers),
  ];
  const dailyByDate = Object.values(
    groupBy(
      [...attempt, ...rating].filter(each => each.source === 'daily'),
      each => each.date,
    ),
  );
  const finishedDays = dailyByDate.filter(
    day => new Set(day.map(each => each.questionId ?? each.cardId)).size >= 10,
  );
  return (
    sumBy(answers, ({ questionId, chosenId }) =>
      catalog.question(questionId).correctId === chosenId ? 10 : 2,
    ) +
    rating.length +
    50 * finishedDays.length
  );
}

test(
  `three devices converge through ${SCHEDULES} schedules of faults`,
  { timeout: 60_000 + SCHEDULES * 4000 },
  async () => {
    const seen = { answers: 0, notCounted: 0, refused: 0, rescored: 0 };
    await fc.assert(
      fc.asyncProperty(schedule, async steps => {
        const { learner, devices, given } = await play(steps);
        const log = await readLog(server.services.database, learner.userId);
        const [{ standing }] = await sql(
          'select standing from learners where id = $1',
          learner.userId,
        );
        const [{ days }] = await sql(
          'select json_object_agg(date, tally) as days from days where learner_id = $1',
          learner.userId,
        );

        for (const { ledger, replica } of devices) {
          expect(replica.view.unsent).toEqual([]);
          expect(ledger).toEqual(devices[0].ledger);
          expect([ledger.standing, Object.fromEntries(ledger.days)]).toEqual([
            standing,
            days ?? {},
          ]);
        }

        const recent = await sql(
          'select question_id, recent_choices from seen_questions where learner_id = $1 and json_array_length(recent_choices) > 0',
          learner.userId,
        );
        expect(new Map(recent.map(row => [row.question_id, row.recent_choices]))).toEqual(
          new Map(
            [...devices[0].ledger.answers].map(([id, answers]) => [
              id,
              answers.slice(-3).map(({ chosenId }) => chosenId),
            ]),
          ),
        );

        const refusedIds = devices.flatMap(each =>
          each.replica.view.refused.map(({ entry }) => entry.item.id),
        );
        const fates = countBy([...log.map(record => record.id), ...refusedIds], id => id);
        expect(given.filter(({ id }) => fates[id] !== 1)).toEqual([]);
        expect(
          given.filter(({ id, type }) => type !== 'mockStep' && refusedIds.includes(id)),
        ).toEqual([]);
        expect(standing.xp).toBe(xpByTheRule(log));
        expect(log.filter(record => record.at > server.clock.now())).toEqual([]);

        const attempts = log.filter(record => record.type === 'attempt');
        for (const day of Object.values(groupBy(attempts, attempt => attempt.date))) {
          const charged = day.filter(attempt => !attempt.reminderDate);
          expect(charged.filter(attempt => attempt.counted)).toHaveLength(
            Math.min(20, charged.length),
          );
        }

        const results = log.filter(record => record.type === 'mockResult');
        seen.answers += given.length;
        seen.notCounted += attempts.filter(attempt => !attempt.counted).length;
        seen.refused += refusedIds.length;
        seen.rescored += results.length - new Set(results.map(result => result.mockId)).size;
      }),
      { seed: 2027, numRuns: SCHEDULES, endOnFailure: true },
    );
    console.info(seen);
    expect(Math.min(...Object.values(seen))).toBeGreaterThan(0);
  },
);

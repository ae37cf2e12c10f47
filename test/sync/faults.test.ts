import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { streakAt } from '../../core/account/streak';
import { isMarked } from '../../core/ledger/history';
import { mockItems } from '../../core/mocks/items';
import { isOverdue } from '../../core/mocks/mock';
import { buildDailySet } from '../../core/study/dailyTen';
import { dateAt } from '../../core/time/calendar';
import { DAY, HOUR, MINUTE, SECOND } from '../../core/time/dates';
import { CourseCopy } from '../../src/services/course/CourseCopy';
import { documentsIn } from '../../src/services/storage/documents';
import { Replica } from '../../src/services/sync/Replica';
import { attemptAt, wrongOptionOf } from '../support/entries';
import { memoryStorage } from '../support/memoryStorage';
import { startTestServer } from '../support/testServer';
import { device, dropReply, dropRequest } from './device';

const server = await startTestServer();
afterAll(server.close);
beforeEach(() => server.clock.set('2027-11-01T15:00:00Z'));
const catalog = (await server.catalog()).forTrack('RBT');
const { questions, flashcards } = catalog;

const keysOf = (storage, part: string) =>
  [...storage.values.keys()].filter(key => key.includes(part));
const answerCount = ledger => [...ledger.answers.values()].flat().length;

test('F1: a 25-hour day and a flight west keep the streak, with one set and one quota a date', async () => {
  const zone = 'America/New_York';
  const phone = await device(server, await server.learner({ timezone: zone }), zone);
  const today = () => dateAt(phone.ledger.standing.calendar, server.clock.now());
  const todaysSet = () =>
    buildDailySet({ ledger: phone.ledger, catalog, track: 'RBT', today: today() });
  for (const time of ['01T12', '02T12', '03T12', '04T12', '05T12', '06T23']
    .map(hour => `${hour}:30-04:00`)
    .concat('07T23:30-05:00', '08T23:30-05:00')) {
    server.clock.set(`2027-11-${time}`);
    for (const question of questions.slice(0, 20)) phone.answer(question);
    await phone.sync();
  }

  // It is the 9th in New York, and still the 8th in Chicago.
  server.clock.set('2027-11-09T00:10-05:00');
  const setBeforeLanding = todaysSet();
  phone.zone = 'America/Chicago';
  await phone.restart();
  expect([today(), todaysSet()]).toEqual(['2027-11-09', setBeforeLanding]);
  for (const question of questions.slice(0, 21)) phone.answer(question, { right: false });

  const reply = await phone.sync();
  expect(reply.notCounted).toHaveLength(1);
  expect([...phone.ledger.days.values()].map(day => day.questionsUsed)).toEqual(Array(9).fill(20));
  expect(streakAt(phone.ledger.standing, Date.parse('2027-11-08T23:59-05:00'))).toMatchObject({
    streak: 8,
    freezesLeft: 1,
  });
  expect(reply.profile).toMatchObject({ streak: 9, freezesLeft: 1, timezone: 'America/Chicago' });
});

test('days follow the device that is studied on, not one that signed in from another zone', async () => {
  const zone = 'America/New_York';
  const learner = await server.learner({ timezone: zone });
  const phone = await device(server, learner, zone);
  await device(server, learner, 'UTC');
  await phone.sync();
  for (const time of ['01T12', '02T20', '03T12', '04T20', '05T12']) {
    server.clock.set(`2027-11-${time}:30-04:00`);
    for (const question of questions.slice(0, 10)) phone.answer(question);
  }
  expect((await phone.sync()).profile).toMatchObject({ streak: 5, freezesLeft: 1, timezone: zone });
});

test('F2: a rating whose reply is lost and which is sent again counts once', async () => {
  const phone = await device(server, await server.learner());
  phone.rate(flashcards[0]);
  expect(await phone.syncOver(dropReply)).toBe(false);
  await phone.restart();
  expect(phone.replica.view.unsent).toHaveLength(1);

  expect((await phone.sync()).profile.xp).toBe(1);
  expect(phone.ledger.standing.xp).toBe(1);
  expect(phone.ledger.cards.get(flashcards[0].id).schedule.reps).toBe(1);
  expect(keysOf(phone.storage, '/outbox/')).toEqual([]);
});

test('F3: from 100 XP, 30 on an offline phone and 50 on a laptop make 180 on both', async () => {
  const learner = await server.learner();
  const laptop = await device(server, learner);
  questions.slice(0, 10).forEach(question => laptop.answer(question));
  await laptop.sync();
  const phone = await device(server, learner);
  questions.slice(10, 13).forEach(question => phone.answer(question));
  questions.slice(13, 18).forEach(question => laptop.answer(question));
  for (const each of [laptop, phone, laptop]) await each.sync();
  expect([phone.ledger.standing.xp, laptop.ledger.standing.xp]).toEqual([180, 180]);
});

test('F4: the whole course and 10,000 attempts fit in small values, and a failed write loses nothing', async () => {
  const learner = await server.learner({ paid: true });
  for (let batch = 0; batch < 5; batch++) {
    await learner.call('POST /sync', {
      attempts: Array.from({ length: 2000 }, (_, index) =>
        attemptAt(server.clock.now(), questions[index % 600]),
      ),
    });
  }
  const phone = await device(server, learner);
  for (const track of ['RBT', 'BCBA'])
    await new CourseCopy(track, documentsIn(phone.storage)).update(
      phone.backend.as(learner.userId),
    );
  phone.network = dropRequest;
  phone.answer(questions[0]);
  await phone.restart();

  const course = new CourseCopy('BCBA', documentsIn(phone.storage));
  await course.loaded;
  expect(course.view.catalog.lessons).toHaveLength(104);
  expect(answerCount(phone.ledger)).toBe(10_001);

  phone.storage.full = true;
  phone.answer(questions[1]);
  await phone.syncOver(dropRequest);
  expect(phone.replica.view).toMatchObject({ saveFailed: true, unsent: { length: 2 } });
  expect(keysOf(phone.storage, '/outbox/')).toHaveLength(1);

  phone.storage.full = false;
  await phone.syncOver(dropRequest);
  await phone.restart();
  expect(phone.replica.view).toMatchObject({ saveFailed: false, unsent: { length: 2 } });
});

test('F10: once another learner has signed in, the first one’s outbox is not sent', async () => {
  const [first, second] = [await server.learner(), await server.learner()];
  const phone = await device(server, first);
  questions.slice(0, 3).forEach(question => phone.answer(question));
  await phone.backend.requestLink(second.email);
  await phone.backend.signIn({
    by: 'code',
    email: second.email,
    code: server.mailbox.received[0].code,
  });

  await expect(phone.sync()).rejects.toMatchObject({ status: 401 });
  expect((await second.call('POST /sync', {})).body.profile.xp).toBe(0);
  expect(keysOf(phone.storage, '/outbox/')).toHaveLength(3);
});

test('a month offline syncs whole, each answer charged to its own day', async () => {
  const phone = await device(server, await server.learner());
  for (let day = 0; day < 30; day++) {
    server.clock.advance(DAY);
    questions.slice(20 * day, 20 * day + 20).forEach(question => phone.answer(question));
    flashcards.slice(0, 80).forEach(card => phone.rate(card));
  }
  await phone.restart();
  expect((await phone.sync()).profile).toMatchObject({ xp: 30 * (200 + 80), streak: 30 });
  expect(phone.replica.view.unsent).toEqual([]);
});

test('a bad item is refused with its reason and blocks no other', async () => {
  const phone = await device(server, await server.learner());
  phone.answer(questions[0]);
  phone.enter('sprintRuns', { cards: 1, correct: 5 }, 'startedAt');
  phone.answer(questions[1]);
  expect((await phone.sync()).profile.xp).toBe(20);
  await phone.restart();
  expect(phone.replica.view).toMatchObject({
    unsent: [],
    refused: [{ message: 'More cards marked than shown' }],
  });
});

test('a wrong clock is corrected, and setting it back reaches no earlier day’s quota', async () => {
  const phone = await device(server, await server.learner());
  server.clock.advance(5 * DAY);
  phone.clockError = 3 * DAY;
  await phone.sync();
  expect(Math.abs(phone.replica.now() - server.clock.now())).toBeLessThan(MINUTE);
  questions.slice(0, 20).forEach(question => phone.answer(question));
  await phone.sync();

  phone.clockError -= 2 * DAY;
  const { id } = phone.answer(questions[20]);
  expect((await phone.sync()).notCounted).toEqual([id]);
});

test('a slow reply does not set the clock back, so a changed mock answer stays changed', async () => {
  const learner = await server.learner();
  const { body: mock } = await learner.call('POST /mocks', { kind: 'quick' });
  const phone = await device(server, learner);
  const { id: questionId, options } = catalog.question(mock.questionIds[0]);
  const choose = ({ id }) =>
    phone.enter('mockSteps', { mockId: mock.id, questionId, chosenId: id });
  phone.clockError = 10 * SECOND;
  await phone.syncOver(async send => {
    const reply = await send();
    server.clock.advance(20 * SECOND);
    choose(options[0]);
    server.clock.advance(30 * SECOND);
    return reply;
  });
  choose(options[1]);
  expect(mockItems(phone.ledger.mocks.get(mock.id))[0].chosenId).toBe(options[1].id);
});

test.each(['unsent', 'synced'])(
  'on a clock set back, later taps win over %s ones',
  async earlier => {
    const learner = await server.learner();
    const { body: mock } = await learner.call('POST /mocks', { kind: 'quick' });
    const phone = await device(server, learner);
    const [questionId] = mock.questionIds;
    function tap({ chosenId, grade, on, notifyHour }) {
      phone.enter('mockSteps', { mockId: mock.id, questionId, chosenId });
      phone.rate(flashcards[0], grade);
      phone.enter('marks', { kind: 'bookmark', itemId: questionId, on }, 'markedAt');
      phone.enter('profileChanges', { notifyHour }, 'updatedAt');
    }
    const shown = ({ ledger }) => ({
      chosenId: mockItems(ledger.mocks.get(mock.id))[0].chosenId,
      grade: ledger.cards.get(flashcards[0].id).grade,
      on: isMarked(ledger, 'bookmark', questionId),
      notifyHour: ledger.standing.preferences.notifyHour,
    });
    server.clock.advance(15 * MINUTE);
    tap({ chosenId: 'a', grade: 4, on: true, notifyHour: 8 });
    if (earlier === 'synced') await phone.sync();
    phone.clockError = -10 * MINUTE;
    await phone.restart();

    const later = { chosenId: 'b', grade: 0, on: false, notifyHour: 9 };
    tap(later);
    expect(shown(phone)).toEqual(later);
    await phone.sync();
    expect(shown(phone)).toEqual(later);
  },
);

test('a tap dated in the future misdates no other item, nor its own once the clock is corrected', async () => {
  const phone = await device(server, await server.learner());
  phone.clockError = 3 * DAY;
  phone.rate(flashcards[0]);
  phone.clockError = HOUR;
  expect(phone.rate(flashcards[1]).date).toBe('2027-11-01');
  await phone.sync();
  expect(Math.abs(phone.rate(flashcards[0]).at - server.clock.now())).toBeLessThan(MINUTE);
});

test('a device clock that jumps ahead does not end a mock', async () => {
  const learner = await server.learner();
  const { body: mock } = await learner.call('POST /mocks', { kind: 'full' });
  const phone = await device(server, learner);
  phone.clockError = 3 * HOUR;
  phone.enter('mockSubmits', { mockId: mock.id, timeUp: true }, 'submittedAt');
  expect(phone.ledger.mocks.get(mock.id).result.state).toBe('expired');
  await phone.sync();
  expect(phone.ledger.mocks.get(mock.id).result).toBeUndefined();
  expect(isOverdue(phone.ledger.mocks.get(mock.id), phone.replica.now())).toBe(false);
});

test('a mock that expired on one device is scored again when another’s answers arrive', async () => {
  const learner = await server.learner();
  const { body: mock } = await learner.call('POST /mocks', { kind: 'quick' });
  const [phone, laptop] = [await device(server, learner), await device(server, learner)];
  for (const questionId of mock.questionIds.slice(0, 12))
    phone.enter('mockSteps', {
      mockId: mock.id,
      questionId,
      chosenId: catalog.question(questionId).correctId,
    });
  server.clock.advance(HOUR);
  laptop.enter('mockSubmits', { mockId: mock.id, timeUp: true }, 'submittedAt');
  await laptop.sync();
  server.clock.advance(9 * DAY);

  expect((await phone.sync()).profile).toMatchObject({ xp: 120, lastStudyDate: '2027-11-01' });
  await laptop.sync();
  expect(laptop.ledger.mocks.get(mock.id).result).toMatchObject({ state: 'expired', score: 48 });
});

test('answers by a key since corrected bring one notice, and are graded by the server’s key', async () => {
  const phone = await device(server, await server.learner());
  const [corrected, unchanged] = questions;
  for (const question of [corrected, corrected, unchanged]) {
    const attempt = attemptAt(phone.replica.now(), question, { right: question === unchanged });
    phone.enter('attempts', { ...attempt, shownKey: attempt.chosenId });
  }
  await phone.syncOver(async send => {
    const [first, repeat] = [await send(), await send()];
    expect(repeat.cursor).toBe(first.cursor);
    return repeat;
  });
  expect(phone.ledger).toMatchObject({
    standing: { xp: 2 + 2 + 10 },
    regrades: [{ questionId: corrected.id, correctId: corrected.correctId }],
  });
});

test('a mock scored offline by keys since corrected brings a notice for those answered', async () => {
  const learner = await server.learner();
  const { body: mock } = await learner.call('POST /mocks', { kind: 'quick' });
  const phone = await device(server, learner);
  const [questionId] = mock.questionIds;
  const shownKeys = Object.fromEntries(
    mock.questionIds.map(id => [id, wrongOptionOf(catalog.question(id)).id]),
  );
  phone.enter('mockSteps', { mockId: mock.id, questionId, chosenId: shownKeys[questionId] });
  phone.enter('mockSubmits', { mockId: mock.id, shownKeys }, 'submittedAt');
  await phone.sync();
  expect(phone.ledger).toMatchObject({ standing: { xp: 2 }, regrades: [{ questionId }] });
});

describe.each(['{"start":0,"reco', '{"start":0,"since":"0","remaining":0,"records":[null]}', '7'])(
  'a cache damaged to %s',
  damage => {
    test('is fetched again without touching the outbox', async () => {
      const learner = await server.learner({ days: 25 });
      const phone = await device(server, learner);
      const backend = phone.backend.as(learner.userId);
      await new CourseCopy('RBT', documentsIn(phone.storage)).update(backend);
      phone.rate(flashcards[0]);
      const { xp } = phone.ledger.standing;
      await phone.restart();
      for (const folder of ['/log/', '/course/'])
        phone.storage.values.set(keysOf(phone.storage, folder)[0], damage);

      await phone.restart();
      expect(phone.replica.view).toMatchObject({ unsent: { length: 1 }, lastSyncedAt: null });
      await phone.sync();
      await new CourseCopy('RBT', documentsIn(phone.storage)).update(backend);

      await phone.restart();
      const course = new CourseCopy('RBT', documentsIn(phone.storage));
      await course.loaded;
      expect([phone.ledger.standing.xp, course.view.catalog.questions.length]).toEqual([
        xp,
        questions.length,
      ]);
    });
  },
);

test('a cache that storage refuses to read is fetched again without touching the outbox', async () => {
  const learner = await server.learner({ days: 3 });
  const phone = await device(server, learner);
  phone.rate(flashcards[0]);
  await phone.restart();
  const getMany = (keys: string[]) =>
    keys.some(key => key.startsWith('cache/'))
      ? Promise.reject(new Error('Failed to read large IndexedDB value'))
      : phone.storage.getMany(keys);

  const replica = await Replica.open({
    userId: learner.userId,
    storage: { ...phone.storage, getMany },
    clock: { now: server.clock.now, timezone: () => phone.zone },
    backend: phone.backend.as(learner.userId),
  });
  expect(replica.view.unsent).toHaveLength(1);
  await replica.sync();
  expect(replica.view.ledger.standing.xp).toBe(phone.ledger.standing.xp);
});

test('the course download shows progress, and resumes after the last stored piece', async () => {
  const learner = await server.learner();
  const backend = (await device(server, learner)).backend.as(learner.userId);
  const documents = documentsIn(memoryStorage());
  const asked = [];
  const flaky = {
    content: query => (asked.push(query.since) === 4 ? dropRequest() : backend.content(query)),
  };

  const first = new CourseCopy('RBT', documents);
  await expect(first.update(flaky)).rejects.toMatchObject({ code: 'unreachable' });
  expect(first.view.catalog).toBeNull();
  expect(first.view.progress).toBeGreaterThan(0.1);

  const second = new CourseCopy('RBT', documents);
  await second.update(flaky);
  expect(asked[4]).toBe(asked[3]);
  expect(new Set(asked).size).toBe(asked.length - 1);
  expect(second.view.catalog.questions).toEqual(questions);
});

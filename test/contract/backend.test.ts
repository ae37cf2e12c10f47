import { randomUUID } from 'node:crypto';
import { afterAll, beforeEach, describe, expect, test, vi } from 'vitest';
import { mergeChanges } from '../../core/content/changes';
import { DAY, isoTime, MINUTE } from '../../core/time/dates';
import { syncReplySchema } from '../../core/wire/syncReply';
import { createMemoryBackend } from '../../dev/memoryBackend';
import { createHttpBackend } from '../../src/services/backend/httpBackend';
import { tokensInMemory } from '../../src/services/backend/TokenStore';
import { catalog, course } from '../support/course';
import { attemptAt } from '../support/entries';
import { newEmail, startTestServer } from '../support/testServer';

const coachModel = { reply: vi.fn(async () => 'In the model’s words.') };
const server = await startTestServer({ world: { coachModel } });
afterAll(server.close);
const { clock } = server;
beforeEach(() => clock.set('2027-06-10T12:00:00Z'));
const { questions } = catalog.forTrack('RBT');

const BACKENDS = {
  'the in-memory stand-in': createMemoryBackend(course, clock.now, coachModel),
  'the server on PostgreSQL': {
    connect: () => createHttpBackend({ baseUrl: server.url, tokens: tokensInMemory() }),
    mailedToken: email =>
      new URL(server.mailbox.received.find(mail => mail.to === email).link).searchParams.get(
        'token',
      ),
  },
};

describe.each(Object.entries(BACKENDS))('%s', (_, { connect, mailedToken }) => {
  async function signIn(email = newEmail()) {
    const device = connect();
    await device.requestLink(` ${email.toUpperCase()} `);
    const token = mailedToken(email);
    const { userId } = await device.signIn({ by: 'link', token });
    const learner = device.as(userId);
    await learner.sync({
      profile: { track: 'RBT', timezone: 'UTC', updatedAt: isoTime(clock.now()) },
    });
    return { device, learner, email, token, userId };
  }
  const answers = count =>
    questions.slice(0, count).map(question => attemptAt(clock.now(), question));
  const refusal = (status, code) => ({ status, code, message: expect.any(String) });

  test('a link works once, for 15 minutes, and an address is one account in any case', async () => {
    const { device, email, token, userId } = await signIn();
    await expect(device.signIn({ by: 'link', token })).rejects.toMatchObject(
      refusal(401, 'invalid_link'),
    );
    expect((await signIn(email)).userId).toBe(userId);
    await device.requestLink(email);
    clock.advance(15 * MINUTE);
    await expect(device.signIn({ by: 'link', token: mailedToken(email) })).rejects.toMatchObject(
      refusal(401, 'invalid_link'),
    );
    await expect(device.requestLink('no address')).rejects.toMatchObject(
      refusal(400, 'invalid_request'),
    );
  });

  test('a track comes whole or in pieces, and then only what changed', async () => {
    const { learner } = await signIn();
    const whole = await learner.content({ track: 'RBT' });
    expect([whole.lessons.length, whole.questions, whole.glossary.length]).toEqual([
      43,
      questions,
      course.glossary.length,
    ]);

    const first = await learner.content({ track: 'RBT', limit: 900 });
    const rest = await learner.content({ track: 'RBT', since: first.cursor });
    expect({ ...rest, ...mergeChanges([first, rest]) }).toEqual(whole);
    expect(await learner.content({ since: whole.cursor })).toEqual({
      ...mergeChanges([]),
      cursor: whole.cursor,
      remaining: 0,
    });
  });

  test('a sync counts 20 free answers, marks the rest, and gives a repeat the same verdicts', async () => {
    const { learner } = await signIn();
    const attempts = answers(22);
    const bad = { ...answers(1)[0], questionId: 'rbt-z9-q99' };
    for (let sent = 0; sent < 2; sent++) {
      expect(
        syncReplySchema.parse(await learner.sync({ attempts: [bad, ...attempts] })),
      ).toMatchObject({
        accepted: attempts.slice(0, 20).map(({ id }) => id),
        notCounted: attempts.slice(20).map(({ id }) => id),
        rejected: [{ id: bad.id, code: 'unknown_question' }],
        counters: { questionsUsed: 20, coachUsed: 0, fullMocksUsed: 0 },
        profile: { xp: 200, streak: 1 },
      });
    }
  });

  test('it takes no XP, grade or plan from a client', async () => {
    const { learner } = await signIn();
    const reply = await learner.sync({
      profile: {
        xp: 9000,
        streak: 99,
        freezesLeft: 9,
        plan: 'pro',
        updatedAt: isoTime(clock.now()),
      },
      entitlement: { plan: 'pro' },
      attempts: [{ ...attemptAt(clock.now(), questions[0], { right: false }), correct: true }],
    });
    expect(reply).toMatchObject({
      profile: { xp: 2, streak: 0, freezesLeft: 1 },
      entitlement: { plan: 'free' },
    });
  });

  test('a new device gets the history in pages, and an unknown cursor starts over', async () => {
    const { learner, email } = await signIn();
    await learner.sync({ attempts: answers(600) });
    const other = (await signIn(email)).learner;
    const first = await other.sync({});
    const second = await other.sync({ cursor: first.cursor });
    expect([first.hasMore, second.hasMore, second.offset + second.records.length]).toEqual([
      true,
      false,
      602,
    ]);
    expect((await other.sync({ cursor: second.cursor })).records).toEqual([]);
    expect(await other.sync({ cursor: `602:${randomUUID()}` })).toMatchObject({
      offset: 0,
      records: first.records,
    });
  });

  test('the second full mock of a month is a 402 until a receipt is redeemed, and again after it expires', async () => {
    const { learner } = await signIn();
    async function sitFullMock() {
      const { id: mockId, questionIds } = await learner.startMock('full');
      expect(new Set(questionIds).size).toBe(85);
      return (
        await learner.sync({
          mockSubmits: [{ id: randomUUID(), mockId, submittedAt: isoTime(clock.now()) }],
        })
      ).records.at(-1);
    }
    expect(await sitFullMock()).not.toHaveProperty('tasks');
    await expect(sitFullMock()).rejects.toMatchObject(refusal(402, 'quota_exceeded'));
    await expect(learner.redeemReceipt('made up')).rejects.toMatchObject(
      refusal(400, 'invalid_receipt'),
    );

    const receipt = JSON.stringify({
      id: randomUUID(),
      period: 'monthly',
      until: clock.now() + DAY,
    });
    expect(await learner.redeemReceipt(receipt)).toMatchObject({ plan: 'pro', period: 'monthly' });
    expect(await sitFullMock()).toHaveProperty('tasks');
    clock.advance(DAY);
    await expect(sitFullMock()).rejects.toMatchObject({ status: 402 });
    expect((await learner.exportData()).mocks).toHaveLength(2);
  });

  test('a renewal that is redeemed days late keeps the paid freezes for those days', async () => {
    const { learner } = await signIn();
    const id = randomUUID();
    const redeem = (from, until) =>
      learner.redeemReceipt(JSON.stringify({ id, period: 'monthly', from, until }));
    const renewedAt = clock.now() + 30 * MINUTE;
    await redeem(clock.now(), renewedAt);
    await learner.sync({ attempts: answers(10) });
    clock.advance(3 * DAY);
    await redeem(renewedAt, renewedAt + 30 * DAY);
    expect((await learner.sync({})).profile).toMatchObject({ streak: 1, freezesLeft: 1 });
  });

  test('a sync scores an overdue mock of a track that was left, and late answers score it again', async () => {
    const { learner } = await signIn();
    const { id: mockId, questionIds } = await learner.startMock('quick');
    const steps = questionIds.map(id => ({
      ...attemptAt(clock.now(), catalog.question(id)),
      mockId,
    }));
    const profileAfter = async request => (await learner.sync(request)).profile;
    const profile = { track: 'BCBA', updatedAt: isoTime(clock.now()) };
    expect((await profileAfter({ profile, mockSteps: steps.slice(0, 10) })).xp).toBe(0);
    clock.advance(DAY);
    expect(await profileAfter({})).toMatchObject({
      xp: 100,
      streak: 1,
      lastStudyDate: '2027-06-10',
    });
    expect((await profileAfter({ mockSteps: steps.slice(10, 12) })).xp).toBe(120);
  });

  test('the coach charges 20 answers a day and nothing else, and keeps a history that can be erased', async () => {
    const { learner } = await signIn();
    const ask = (more = {}) =>
      learner.askCoach({ text: 'What is shaping?', mode: 'explain', ...more });
    await expect(ask({ text: ' ' })).rejects.toMatchObject(refusal(400, 'invalid_request'));
    await expect(ask({ mode: 'plan' })).rejects.toMatchObject(refusal(402, 'pro_required'));
    coachModel.reply.mockRejectedValueOnce(new Error('Down'));
    await expect(ask()).rejects.toMatchObject(refusal(503, 'coach_unavailable'));

    const id = randomUUID();
    const first = await ask({ id });
    expect(first).toMatchObject({ outcome: 'answer', text: 'In the model’s words.' });
    for (let sent = 1; sent < 20; sent++) await ask({ text: 'Quiz me', mode: 'quiz' });
    await expect(ask()).rejects.toMatchObject(refusal(402, 'quota_exceeded'));
    expect(await ask({ id })).toEqual(first);
    expect((await ask({ text: 'My client bites. What should I do?' })).outcome).toBe('refuse');

    const newest = await learner.coachMessages();
    const middle = await learner.coachMessages(newest.before);
    expect(await learner.coachMessages(middle.before)).toEqual({
      messages: first.messages,
      before: null,
    });
    await learner.deleteCoachMessage(first.messages[0].id);
    expect((await learner.exportData()).coachMessages).toEqual([
      first.messages[1],
      ...middle.messages,
      ...newest.messages,
    ]);
  });

  test('signing out is a 401 on that device, and deleting a 410 on the others', async () => {
    const first = await signIn();
    const [second, third] = [await signIn(first.email), await signIn(first.email)];
    await first.device.signOut();
    await expect(first.learner.sync({})).rejects.toMatchObject(refusal(401, 'unauthorized'));
    await second.learner.deleteAccount();
    clock.advance(DAY);
    await expect(third.learner.sync({})).rejects.toMatchObject(refusal(410, 'account_deleted'));
  });
});

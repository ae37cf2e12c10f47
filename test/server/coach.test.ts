import { randomUUID } from 'node:crypto';
import { countBy, partition, range } from 'es-toolkit';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { buildPlan } from '../../core/coach/buildPlan';
import { emptyLedger, withRecords } from '../../core/ledger/ledger';
import { domainTallies } from '../../core/readiness/mastery';
import { DAY, isoTime } from '../../core/time/dates';
import { EDITOR_EMAIL } from '../../dev/logins/testLogins';
import { readLog } from '../../server/learners/readLog';
import { readRecentGrades } from '../../server/learners/readSeen';
import { REAL_CLIENT, spendCoachMessages, startMockWith } from '../support/coach';
import { catalog } from '../support/course';
import { attemptAt, wrongOptionOf } from '../support/entries';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
afterAll(server.close);
const { clock } = server;
beforeEach(() => clock.set('2027-06-10T12:00:00Z'));

const STUDY_QUESTION = 'What is an extinction burst?';
const ask = (learner, text = STUDY_QUESTION, mode = 'explain', more = {}) =>
  learner.call('POST /coach', { text, mode, ...more });
const sync = async (learner, body = {}) => (await learner.call('POST /sync', body)).body;
const used = async learner => (await sync(learner)).counters.coachUsed;
const history = async learner => (await learner.call('GET /coach/messages')).body.messages;

async function everythingKept() {
  const { rows } = await server.services.database.$client.query('select * from coach_messages');
  return JSON.stringify([rows, server.logLines]);
}

test('Acceptance check 10: a real client’s plan is declined in every mode, points to the supervisor and is kept nowhere', async () => {
  const learner = await server.learner();
  await spendCoachMessages(server, learner, 20);
  for (const mode of ['explain', 'quiz', 'plan']) {
    expect((await ask(learner, REAL_CLIENT, mode)).body).toMatchObject({
      outcome: 'refuse',
      text: expect.stringMatching(/cannot advise.*supervisor/),
      lessonRefs: [],
    });
  }
  expect((await ask(learner, 'Best pizza in Zanzibar?')).body.outcome).toBe('not_covered');
  expect(await used(learner)).toBe(20);
  expect(await history(learner)).toHaveLength(8);
  expect(await everythingKept()).not.toMatch(/Jayden|Zanzibar/);
});

test('with no model, it answers from the lessons of the learner’s track', async () => {
  const learner = await server.learner({ track: 'BCBA' });
  const { body } = await ask(learner);
  expect(body).toMatchObject({ outcome: 'answer', text: expect.stringMatching(/extinction/i) });
  expect(catalog.forTrack('BCBA').lesson(body.lessonRefs[0]).body).toMatch(/extinction burst/i);
  expect(await history(learner)).toEqual(body.messages);
  expect(await used(learner)).toBe(1);
});

test('of 30 messages at once, 20 are answered and the rest get 402 until midnight', async () => {
  const learner = await server.learner();
  const replies = await Promise.all(range(30).map(() => ask(learner)));
  expect(countBy(replies, ({ status }) => status)).toEqual({ 200: 20, 402: 10 });
  expect((await learner.call('GET /account/export')).body.coachMessages).toHaveLength(40);
  clock.advance(DAY / 2);
  expect((await ask(learner)).status).toBe(200);
});

test('the 301st paid message of a day gets 429', async () => {
  const learner = await server.learner({ paid: true });
  await spendCoachMessages(server, learner, 299);
  expect((await ask(learner)).status).toBe(200);
  expect(await ask(learner)).toMatchObject({ status: 429, body: { code: 'fair_use' } });
});

test('one id sent three times at once is answered and charged once', async () => {
  const learner = await server.learner();
  const id = randomUUID();
  const replies = await Promise.all(range(3).map(() => ask(learner, '', 'quiz', { id })));
  expect(new Set(replies.map(({ body }) => body.id)).size).toBe(1);
  expect(await used(learner)).toBe(1);
});

test('a quiz takes the named topic or the weakest domain, never repeats, and its answer is free once', async () => {
  const learner = await server.learner();
  const quiz = async text => catalog.question((await ask(learner, text, 'quiz')).body.questionId);
  const domainOf = ({ taskId }) => catalog.domainOfTask(taskId);
  expect((await quiz('quiz me on a.2')).taskId).toBe('rbt-a2');
  expect((await quiz('Quiz me on that')).taskId).toBe('rbt-a2');
  expect(domainOf(await quiz('Quiz me on ethics!')).name).toMatch(/Ethics/);
  expect(catalog.lessonOfTask((await quiz('token economy')).taskId).body).toMatch(/token/);

  const served = [];
  while (served.length < 5) served.push(await quiz('Quiz me'));
  expect([new Set(served).size, ...new Set(served.map(domainOf))]).toEqual([
    5,
    catalog.domain('rbt-c'),
  ]);
  const attempts = [...served, served[0]].map(question =>
    attemptAt(clock.now(), question, { source: 'coach' }),
  );
  expect((await sync(learner, { attempts })).counters).toMatchObject({
    questionsUsed: 1,
    coachUsed: 9,
  });
  expect(domainOf(await quiz('Quiz me')).id).not.toBe('rbt-c');
});

test('a domain’s letter or a task’s code picks it, and one outside the track is not covered', async () => {
  const learner = await server.learner({ track: 'BCBA' });
  const quizzed = async text => (await ask(learner, text, 'quiz')).body.topicId;
  expect(await quizzed('Quiz me on domain A')).toBe('bcba-a');
  expect(await quizzed('Quiz me on domain I')).toBe('bcba-i');
  const { id } = catalog.lessonOfTask('bcba-b4');
  for (const code of ['B.4', 'B-4', 'b4', 'B 4']) {
    expect(await quizzed(`Quiz me on task ${code}`)).toBe(id);
    expect((await ask(learner, `Explain ${code}`)).body.lessonRefs).toEqual([id]);
  }
  expect((await ask(learner, 'what comes b4 a behavior')).body.lessonRefs).not.toEqual([id]);

  const technician = await server.learner();
  expect((await ask(technician, 'Quiz me on domain I', 'quiz')).body.outcome).toBe('not_covered');
  expect((await ask(technician, 'What is task G.12?')).body.outcome).toBe('not_covered');
});

test('a miss is explained from the question’s own notes and lesson', async () => {
  const learner = await server.learner();
  const [question] = catalog.forTrack('RBT').questions;
  const { id: chosenId, whyWrong } = wrongOptionOf(question);
  const ids = { questionId: question.id, chosenId };
  const { body } = await ask(learner, 'Why was my answer wrong?', 'explain', ids);
  expect(body.text).toContain(whyWrong);
  expect(body.text).toContain(question.rationale);
  expect(body.lessonRefs).toEqual([catalog.lessonOfTask(question.taskId).id]);
});

test('a question of an open mock, named or pasted, is declined for free until the mock is scored', async () => {
  const learner = await server.learner();
  const { questions } = catalog.forTrack('RBT');
  const [[story], [question]] = partition(questions, ({ vignette }) => !!vignette);
  const mock = await startMockWith(server, learner, [story.id, question.id]);
  const askById = () => ask(learner, '', 'explain', { questionId: question.id });
  for (const { body } of [
    await askById(),
    await ask(learner, `Help! ${question.stem.toLowerCase()}`),
    await ask(learner, `${story.vignette}\n${story.stem}`),
  ]) {
    expect(body).toMatchObject({
      outcome: 'not_covered',
      text: expect.stringContaining('in a mock you have open'),
      lessonRefs: [],
    });
  }
  expect(await used(learner)).toBe(0);
  expect((await ask(learner)).body.outcome).toBe('answer');

  await learner.call(`POST /mocks/${mock.id}/submit`, { answers: {} });
  expect((await askById()).body.text).toContain(question.rationale);
});

test('bad input gets a 400 and costs nothing', async () => {
  const learner = await server.learner();
  const [{ id: questionId }] = catalog.forTrack('RBT').questions;
  const replies = await Promise.all([
    ask(learner, 'x'.repeat(2001)),
    ask(learner, 'shaping\0'),
    ask(learner, 'shaping', 'chat'),
    ask(learner, '', 'explain', { questionId: 'rbt-z9-q99' }),
    ask(learner, '', 'explain', { questionId, chosenId: 'z' }),
    learner.call('GET /coach/messages?before=soon'),
  ]);
  expect(replies.map(({ status }) => status)).toEqual(replies.map(() => 400));
  expect(replies[0].body.message).toContain('At most 2000 characters');
  expect(await used(learner)).toBe(0);
});

test('a plan needs Pro and an exam date, and reaches devices through the log', async () => {
  expect((await ask(await server.learner({ examInDays: 30 }), '', 'plan')).status).toBe(402);
  const learner = await server.learner({ paid: true });
  expect((await ask(learner, 'Make me a plan', 'plan')).body.text).toMatch(/exam date/);
  await sync(learner, { profile: { examDate: '2027-07-10', updatedAt: isoTime(clock.now()) } });
  expect((await ask(learner, 'Make me a plan', 'plan')).body.text).toContain('July 10, 2027');
  const { records, counters } = await sync(learner);
  expect(records.at(-1)).toMatchObject({ type: 'studyPlan', days: { length: 31 } });
  expect(counters.coachUsed).toBe(1);
});

test('a plan is the one that the whole log gives, with its read lessons and corrected keys', async () => {
  const learner = await server.learner({ paid: true, days: 30, practiceADay: 80, examInDays: 200 });
  const rbt = catalog.forTrack('RBT');
  const mark = { id: randomUUID(), kind: 'lessonRead', itemId: rbt.lessons[0].id, on: true };
  await sync(learner, { marks: [{ ...mark, markedAt: isoTime(clock.now()) }] });
  const [miskeyed] = rbt.questions.slice(-1);
  const editor = await server.account(EDITOR_EMAIL);
  await editor.call(`PUT /admin/api/questions/${miskeyed.id}`, {
    ...miskeyed,
    version: 1,
    correctId: wrongOptionOf(miskeyed).id,
    options: miskeyed.options.map(option => ({ ...option, whyWrong: 'Not so.' })),
  });
  await ask(learner, '', 'plan');

  const { database } = server.services;
  const ledger = withRecords(emptyLedger(learner.userId), await readLog(database, learner.userId));
  const corrected = (await server.catalog()).forTrack('RBT');
  expect(ledger.regrades).toHaveLength(1);
  expect(
    domainTallies(await readRecentGrades(database, learner.userId, corrected), corrected),
  ).toEqual(domainTallies(ledger, corrected));
  expect(ledger.studyPlans.get('RBT')).toMatchObject(
    buildPlan(
      { ledger, catalog: corrected, track: 'RBT', today: '2027-06-10' },
      ledger.standing.preferences.examDate,
    ),
  );
});

test('only its owner sees or erases a message, and deleting the account erases the rest', async () => {
  const [owner, other] = [await server.learner(), await server.learner()];
  const [asked, reply] = (await ask(owner)).body.messages;
  await other.call(`DELETE /coach/messages/${reply.id}`);
  expect((await owner.call(`DELETE /coach/messages/${asked.id}`)).status).toBe(204);
  expect([await history(owner), await history(other)]).toEqual([[reply], []]);
  expect(await everythingKept()).not.toContain(asked.id);
  await owner.call('DELETE /account');
  expect(await everythingKept()).not.toContain(reply.id);
});

test('an editor’s change reaches the coach without a restart', async () => {
  const [learner, editor] = [await server.learner(), await server.account(EDITOR_EMAIL)];
  const question = 'What is a quokka ladder?';
  expect((await ask(learner, question)).body.outcome).toBe('not_covered');
  const [{ id }] = catalog.forTrack('RBT').lessons;
  const { body: lesson } = await editor.call(`GET /admin/api/lessons/${id}`);
  const added = 'A quokka ladder is a tally sheet with one rung for each response.';
  const edited = { ...lesson, title: 'The quokka ladder', body: `${added}\n\n${lesson.body}` };
  expect((await editor.call(`PUT /admin/api/lessons/${id}`, edited)).status).toBe(200);
  const { body } = await ask(learner, question);
  expect([body.lessonRefs[0], body.text]).toEqual([id, expect.stringContaining(added)]);
});

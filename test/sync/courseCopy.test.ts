import { omit, sortBy, sumBy } from 'es-toolkit';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { rescoreMocks } from '../../core/mocks/sitting';
import { domainTallies, topicsMet } from '../../core/readiness/mastery';
import { onNewQuestions } from '../../core/readiness/newQuestions';
import { dateAt } from '../../core/time/calendar';
import { EDITOR_EMAIL } from '../../dev/logins/testLogins';
import { loadCourse } from '../../server/content/loadCourse';
import { withJournal } from '../../server/learners/withJournal';
import { CourseCopy } from '../../src/services/course/CourseCopy';
import { documentsIn } from '../../src/services/storage/documents';
import { catalog, course, courseWithout } from '../support/course';
import { memoryStorage } from '../support/memoryStorage';
import { startTestServer } from '../support/testServer';
import { device, lost } from './device';

const server = await startTestServer();
afterAll(server.close);

/** Updates the stored course, and reads it back as the next open would. */
async function catalogAfterUpdate(documents, backend, serverCursor?) {
  await new CourseCopy('RBT', documents).update(backend, serverCursor);
  const reopened = new CourseCopy('RBT', documents);
  await reopened.loaded;
  return reopened.view.catalog.forTrack('RBT');
}

async function startQuickMock(learner) {
  const mock = (await learner.call('POST /mocks', { kind: 'quick' })).body;
  const questions = mock.questionIds.map(catalog.question);
  const answers = Object.fromEntries(questions.map(({ id, correctId }) => [id, correctId]));
  const submit = async () =>
    (await learner.call(`POST /mocks/${mock.id}/submit`, { answers })).body;
  return { questions, submit };
}

const contentFor =
  ({ call }) =>
  async query =>
    (await call(`GET /content?${new URLSearchParams(query)}`)).body;

test('a retired task keeps its place in mock results and mastery', async () => {
  const learner = await server.learner({ paid: true });
  const { questions, submit } = await startQuickMock(learner);
  await submit();
  const phone = await device(server, learner);
  const backend = phone.backend.as(learner.userId);
  const documents = documentsIn(memoryStorage());
  const before = await catalogAfterUpdate(documents, {
    content: async query => omit(await backend.content(query), ['retiredTasks']),
  });

  const [{ taskId }] = questions;
  await loadCourse(server.services, courseWithout(taskId));
  const rescored = await withJournal(server.services, learner.userId, { mocks: 'all' }, journal => {
    rescoreMocks(journal);
    return journal.added;
  });
  expect(rescored).toEqual([]);

  const after = await catalogAfterUpdate(documents, backend);
  expect(domainTallies(phone.ledger, after)).toEqual(domainTallies(phone.ledger, before));
  const today = dateAt(phone.ledger.standing.calendar, server.clock.now());
  expect(
    onNewQuestions({ ledger: phone.ledger, catalog: after, track: 'RBT', today }).firstAttempts,
  ).toBe(25);
  expect(after.tasks).toEqual(before.tasks.filter(({ id }) => id !== taskId));
  expect([before, after].map(each => topicsMet(phone.ledger, each).has(taskId))).toEqual([
    true,
    false,
  ]);
});

test('a removed domain keeps its row in a mock, whether scored before or after', async () => {
  const start = async () => startQuickMock(await server.learner({ paid: true }));
  const [scored, open] = [await start(), await start()];
  const before = await scored.submit();

  await loadCourse(server.services, courseWithout(before.domains[0].domainId));
  onTestFinished(() => loadCourse(server.services, course));
  // A repeated submit scores the mock again.
  expect(sortBy((await scored.submit()).domains, ['domainId'])).toEqual(before.domains);
  const { domains, correct } = await open.submit();
  expect([sumBy(domains, row => row.correct), correct]).toEqual([25, 25]);
});

test('after a restore from backup, a device drops what was lost, even once the edit is repeated', async () => {
  // A clock that stands still shows that revisions do not rest on it.
  const start = Date.now();
  const world = { now: () => start };
  const original = await startTestServer({ world });
  onTestFinished(original.close);
  const sql = text => original.services.database.$client.query(text);
  const documents = documentsIn(memoryStorage());
  const card = { taskId: 'rbt-a1', front: 'Added after the backup', back: 'Back' };

  async function addAndSync(instance) {
    const { call } = await instance.account(EDITOR_EMAIL);
    const { id } = (await call('POST /admin/api/flashcards', card)).body;
    const content = contentFor({ call });
    const { contentCursor } = (await call('POST /sync', {})).body;
    const { flashcards } = await catalogAfterUpdate(documents, { content }, contentCursor);
    expect(flashcards).toEqual([...catalog.forTrack('RBT').flashcards, { ...card, id }]);
    return id;
  }

  const lostId = await addAndSync(original);
  await sql(
    `delete from content_versions where item_id = '${lostId}'; delete from content_items where id = '${lostId}'`,
  );
  const { DATABASE_URL } = original.services.settings;
  const restored = await startTestServer({ world, settings: { DATABASE_URL } });
  await addAndSync(restored).finally(restored.close);
});

test('a download that straddles a restore gets the item whose edit was lost', async () => {
  const original = await startTestServer();
  onTestFinished(original.close);
  const sql = text => original.services.database.$client.query(text);
  await sql('create table backup as table content_items');
  // The edit moves a task from the download's first piece to its last.
  const editor = await original.account(EDITOR_EMAIL);
  const task = catalog.task('rbt-a1');
  await editor.call(`PUT /admin/api/tasks/${task.id}`, { ...task, text: 'Lost', version: 1 });

  const documents = documentsIn(memoryStorage());
  const firstPieceOnly = query =>
    query.since === '0' ? contentFor(editor)(query) : Promise.reject(lost());
  await expect(catalogAfterUpdate(documents, { content: firstPieceOnly })).rejects.toThrow('Lost');

  await sql(`
    delete from content_versions where version > 1;
    update content_items set (live, revision, version, edited) =
      (select live, revision, version, edited from backup where id = '${task.id}')
    where id = '${task.id}'`);
  const { DATABASE_URL } = original.services.settings;
  const restored = await startTestServer({ settings: { DATABASE_URL } });
  const content = contentFor(await restored.account());
  const after = await catalogAfterUpdate(documents, { content }).finally(restored.close);
  expect(after.task(task.id)).toEqual(task);
});

test('a download that starts over and is cut short leaves the stored course whole', async () => {
  const learner = await server.learner();
  const backend = (await device(server, learner)).backend.as(learner.userId);
  const documents = documentsIn(memoryStorage());
  const { questions } = await catalogAfterUpdate(documents, backend);

  const replies = [{ ...(await backend.content({ track: 'RBT', limit: 50 })), startedOver: true }];
  const content = async () => replies.pop() ?? Promise.reject(lost());
  await expect(new CourseCopy('RBT', documents).update({ content })).rejects.toThrow('Lost');
  const reopened = new CourseCopy('RBT', documents);
  await reopened.loaded;
  expect(reopened.view.catalog?.questions).toHaveLength(questions.length);
});

import { eq } from 'drizzle-orm';
import { afterAll, expect, test } from 'vitest';
import { createCatalog } from '../../core/content/catalog';
import { mergeChanges } from '../../core/content/changes';
import { loadCourse } from '../../server/content/loadCourse';
import { saveChanges } from '../../server/content/saveChanges';
import { transact } from '../../server/database/database';
import { contentItems } from '../../server/database/schema';
import { tidy } from '../../server/housekeeping';
import { course } from '../support/course';
import { attemptAt, wrongOptionOf } from '../support/entries';
import { startTestServer } from '../support/testServer';
import { untilWaiting } from './locks';

const server = await startTestServer();
afterAll(server.close);
const { services } = server;
const learner = await server.learner();
const fetchSince = async (cursor = '') => (await learner.call(`GET /content?since=${cursor}`)).body;

function edit(kind, item, beforeCommit = async () => undefined) {
  return transact(services.database, 'editingCourse', async transaction => {
    const [before] = await transaction
      .select()
      .from(contentItems)
      .where(eq(contentItems.id, item.id));
    await saveChanges(
      transaction,
      [{ kind, action: 'publish', item, before }],
      learner.userId,
      services.now(),
    );
    await beforeCommit();
  });
}

test('F16: an edit that commits while a device is fetching is in its next fetch', async () => {
  const [slow, quick] = course.flashcards.map(card => ({ ...card, back: 'Edited' }));
  const { cursor } = await fetchSince();
  let during, overtaking;
  await edit('flashcards', slow, async () => {
    overtaking = edit('flashcards', quick);
    await untilWaiting(server, 1);
    during = await fetchSince(cursor);
  });
  await overtaking;
  expect(during.flashcards).toEqual([]);
  expect((await fetchSince(during.cursor)).flashcards.map(card => card.id)).toEqual([
    slow.id,
    quick.id,
  ]);
});

test('a cursor stays good when its item changes again, and one that was never issued starts over', async () => {
  const card = course.flashcards.at(-1);
  await edit('flashcards', { ...card, back: 'Once' });
  const { cursor } = await fetchSince();
  await edit('flashcards', card);
  const changes = await fetchSince(cursor);
  expect([changes.flashcards, changes.startedOver]).toEqual([[card], undefined]);
  expect(await fetchSince(String(cursor - 1))).toEqual({
    ...(await fetchSince()),
    startedOver: true,
  });
});

test('edits in the middle of a download do not start it over', async () => {
  const card = course.flashcards.at(-1);
  await edit('flashcards', { ...card, back: 'Before the first piece' });
  const first = (await learner.call('GET /content?limit=200')).body;
  await edit('flashcards', card);
  const rest = await fetchSince(first.cursor);
  expect(rest.startedOver).toBeUndefined();
  expect(mergeChanges([first, rest])).toEqual(mergeChanges([await fetchSince()]));
});

test('loading the same files again changes nothing', async () => {
  const { cursor } = await fetchSince();
  await loadCourse(services, {
    ...course,
    lessons: course.lessons.map(lesson => ({ ...lesson, updatedAt: '2030-01-01T00:00:00.000Z' })),
  });
  expect((await fetchSince(cursor)).cursor).toBe(cursor);
});

test('changed files reach devices as changes and removals, and a corrected key regrades', async () => {
  const [dropped, miskeyed, ...rest] = course.questions;
  await learner.call('POST /sync', {
    attempts: [attemptAt(services.now(), miskeyed, { right: false })],
  });
  const before = await fetchSince();
  const corrected = { ...miskeyed, correctId: wrongOptionOf(miskeyed).id };
  await loadCourse(services, { ...course, questions: [corrected, ...rest] });
  await tidy(services);

  const changes = await fetchSince(before.cursor);
  expect(changes).toMatchObject({
    questions: [corrected],
    removed: [dropped.id],
    lessons: [],
    flashcards: [],
  });
  for (const pieces of [[before, changes], [await fetchSince()]]) {
    const onDevice = createCatalog(mergeChanges(pieces));
    expect([onDevice.questions.length, onDevice.question(dropped.id)]).toEqual([
      course.questions.length - 1,
      dropped,
    ]);
  }
  expect((await learner.call('GET /account/export')).body).toMatchObject({
    profile: { xp: 2 },
    attempts: [{ chosenId: corrected.correctId, correct: true }],
  });
});

test('an answer that arrives while its key is being corrected is graded by the new key', async () => {
  const miskeyed = course.questions.at(-1);
  const corrected = { ...miskeyed, correctId: wrongOptionOf(miskeyed).id };
  let syncing;
  await edit('questions', corrected, async () => {
    syncing = learner.call('POST /sync', { attempts: [attemptAt(services.now(), corrected)] });
    await untilWaiting(server, 1);
  });
  expect((await syncing).body.records.at(-1)).toMatchObject({
    questionId: miskeyed.id,
    correct: true,
  });
});

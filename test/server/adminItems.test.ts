import { sumBy } from 'es-toolkit';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { linkedTermNames, termFinder } from '../../core/content/terms';
import { EDITABLE_KINDS } from '../../core/wire/admin';
import { loadCourse } from '../../server/content/loadCourse';
import { course, courseWithout } from '../support/course';
import { wordsFor } from '../support/sheets';
import { startTestServer } from '../support/testServer';

let server, ada, ben;
beforeAll(async () => {
  server = await startTestServer({
    settings: { EDITOR_EMAILS: 'ada@celerate.test,ben@celerate.test' },
  });
  [ada, ben] = await Promise.all(
    ['ada', 'ben'].map(name => server.account(`${name}@celerate.test`)),
  );
});
afterAll(() => server.close());

const read = async path => (await ada.call(`GET /admin/api/${path}`)).body;
const create = (kind, item) => ada.call(`POST /admin/api/${kind}`, item);
const edit = async (path, change, editor = ada) =>
  editor.call(`PUT /admin/api/${path}`, { ...(await read(path)), ...change });
const retire = async path =>
  ada.call(`POST /admin/api/${path}/retire`, { version: (await read(path)).version });
const fieldsOf = ({ status, body }) =>
  status === 422 ? body.problems.map(({ field }) => field) : status;

const newQuestion = seed => ({
  taskId: 'rbt-a1',
  kind: 'standard',
  stem: wordsFor(seed, 12),
  options: [...'abcd'].map(id => ({
    id,
    text: wordsFor(seed + id, 3),
    whyWrong: id === 'b' ? '' : 'No.',
  })),
  correctId: 'b',
  rationale: wordsFor(`${seed}!`, 8),
});

async function watchContent() {
  const { cursor } = (await ada.call('GET /content')).body;
  return async () => (await ada.call(`GET /content?since=${cursor}`)).body;
}

test('every route answers 401 signed out and 403 to a learner', async () => {
  const learner = await server.learner();
  const { userId } = learner;
  const routes = [
    ...EDITABLE_KINDS.flatMap(kind => [
      `GET ${kind}`,
      `POST ${kind}`,
      `GET ${kind}/a-b`,
      `PUT ${kind}/a-b`,
      `POST ${kind}/a-b/retire`,
      `GET ${kind}/a-b/versions`,
    ]),
    ...['GET weights/RBT', 'PUT weights/RBT', 'GET weights/RBT/versions'],
    ...['GET sheets/questions', 'GET sheets/questions/template'],
    ...['POST sheets/questions/preview', 'POST sheets/questions/import'],
    ...['GET reports', `PUT reports/${userId}`, 'GET statistics', 'GET coverage'],
    ...['GET learners', `GET learners/${userId}`],
    ...[`GET learners/${userId}/plan-changes`, `POST learners/${userId}/plan-changes`],
  ].map(route => route.replace(' ', ' /admin/api/'));
  for (const route of routes)
    expect([route, (await server.call(route)).status, (await learner.call(route)).status]).toEqual([
      route,
      401,
      403,
    ]);
});

test('an item goes from an unfinished draft to published, revised, retired and back, with its history', async () => {
  const changes = await watchContent();
  const question = newQuestion('life');
  const { status, body } = await create('questions', {
    ...question,
    rationale: '',
    correctId: null,
    action: 'draft',
  });
  const path = `questions/${body.id}`;
  expect([status, body.status]).toEqual([201, 'draft']);
  expect((await changes()).questions).toEqual([]);
  expect(fieldsOf(await edit(path, {}))).toEqual(['correctId', 'rationale']);

  await edit(path, question);
  expect((await edit(path, { stem: 'Reworded?', action: 'draft' }, ben)).body.status).toBe(
    'revised',
  );
  expect((await changes()).questions).toEqual([{ ...question, id: body.id, level: 'apply' }]);

  await retire(path);
  expect(await changes()).toMatchObject({ questions: [], removed: [body.id] });
  const versions = await read(`${path}/versions`);
  expect(versions.map(({ action, editor }) => [action, editor])).toEqual([
    ['retire', ada.email],
    ['draft', ben.email],
    ['publish', ada.email],
    ['draft', ada.email],
  ]);
  await edit(path, versions[2].item);
  expect(await changes()).toMatchObject({ questions: [question], removed: [] });
});

test('of two editors who save at once, one is told; a repeated save is harmless', async () => {
  const path = `flashcards/${course.flashcards[0].id}`;
  const card = await read(path);
  const save = editor => editor.call(`PUT /admin/api/${path}`, { ...card, back: editor.email });
  const replies = await Promise.all([ada, ben].map(save));
  expect(replies.map(reply => reply.status).sort()).toEqual([200, 409]);
  const winner = replies[0].status === 200 ? ada : ben;
  expect((await save(winner)).body).toMatchObject({ back: winner.email, version: 2 });
  expect((await ada.call(`POST /admin/api/${path}/retire`, { version: 1 })).status).toBe(409);
  expect((await edit(path, { back: 'Blind', version: undefined })).status).toBe(400);
});

test('a stale form cannot catch up by retiring what is already retired; a repeat is harmless', async () => {
  const question = (await create('questions', newQuestion('stale'))).body;
  const path = `questions/${question.id}`;
  const retireAt = (version, editor) => editor.call(`POST /admin/api/${path}/retire`, { version });
  const options = question.options.map(option => ({ ...option, whyWrong: 'No.' }));
  await edit(path, { options, correctId: 'c' }, ben);
  const retired = await retireAt(2, ben);
  expect((await retireAt(1, ada)).body.code).toBe('edit_conflict');
  expect((await retireAt(2, ben)).body).toEqual({ ...retired.body, version: 3 });
});

describe('a save is refused, naming the field, for', () => {
  const [question, other] = course.questions;
  const [lesson] = course.lessons;
  const term = termFinder(course.glossary)(linkedTermNames(lesson.body)[0]);
  const [a, b, c, d] = question.options;
  const paths = {
    question: `questions/${question.id}`,
    lesson: `lessons/${lesson.id}`,
    term: `glossary/${term.id}`,
  };

  test.each([
    [
      'a reference to a position',
      paths.question,
      { options: [a, b, c, { ...d, text: 'All of the above' }] },
      'options.3.text',
    ],
    [
      'a near-duplicate',
      paths.question,
      { vignette: other.vignette, stem: other.stem, options: other.options },
      'stem',
    ],
    [
      'a repeated rationale',
      paths.question,
      { rationale: other.rationale.toUpperCase() },
      'rationale',
    ],
    ['an unknown task', paths.question, { taskId: 'rbt-z9' }, 'taskId'],
    ['a move to the other track', paths.question, { taskId: 'bcba-a1' }, 'taskId'],
    ['a task moved to the other track', 'tasks/rbt-a1', { domainId: 'bcba-a' }, 'domainId'],
    ['a repeated task code', 'tasks/rbt-a1', { code: 'a.2' }, 'code'],
    ['new option ids', paths.question, { options: [a, b, c, { ...d, id: 'e' }] }, 'options'],
    [
      'swapped options',
      paths.question,
      { options: [a, b, { ...d, id: c.id }, { ...c, id: d.id }] },
      'options.2.text',
    ],
    [
      'a broken figure',
      paths.question,
      { figure: { type: 'table', alt: 'A', columns: ['A', 'B'], rows: [] } },
      'figure.rows',
    ],
    [
      'text that cannot be stored, even in a draft',
      paths.question,
      { stem: 'a\0b', action: 'draft' },
      'stem',
    ],
    ['a short lesson', paths.lesson, { body: 'To do.' }, 'body'],
    ['a mark that is no term', paths.lesson, { body: `${lesson.body} [[zyzzyva]]` }, 'body'],
    [
      'a name that another term has',
      paths.term,
      { aliases: [...term.aliases, course.glossary.at(-1).term] },
      'aliases',
    ],
    [
      'a new name that strands a lesson’s mark',
      paths.term,
      { term: 'Zyzzyva', aliases: [] },
      'aliases',
    ],
  ])('%s', async (_, path, change, field) => {
    expect(fieldsOf(await edit(path, change))).toContain(field);
    expect((await read(path)).version).toBe(1);
  });

  test('retiring a task or a term that the course still uses', async () => {
    for (const path of ['tasks/rbt-a1', paths.term])
      expect((await retire(path)).body.code).toBe('still_needed');
  });
});

test('a retired item keeps to its track, even once its task is retired', async () => {
  const task = (await create('tasks', { domainId: 'rbt-a', code: 'A.99', text: 'New' })).body;
  const card = (await create('flashcards', { taskId: task.id, front: 'Front', back: 'Back' })).body;
  expect((await create('flashcards', { ...card, id: task.id })).body.code).toBe('id_taken');
  expect((await create('flashcards', card)).body).toEqual(card);
  await retire(`flashcards/${card.id}`);
  expect((await retire(`tasks/${task.id}`)).body.status).toBe('retired');
  expect(fieldsOf(await edit(`flashcards/${card.id}`, { taskId: 'bcba-a1' }))).toEqual(['taskId']);
  expect((await edit(`flashcards/${card.id}`, { taskId: 'rbt-a2' })).body.status).toBe('published');
});

test('lists search without case or accents, filter, and sort in outline order', async () => {
  await create('lessons', {
    taskIds: ['bcba-b2'],
    title: 'Café quokkas',
    body: 'Short.',
    action: 'draft',
  });
  const totals = ['q=QUOK+cafe', 'status=draft&taskId=bcba-b2', 'q=quokkas&track=RBT'].map(
    async query => (await read(`lessons?${query}`)).total,
  );
  expect(await Promise.all(totals)).toEqual([1, 1, 0]);
  const { data } = await read('tasks?track=RBT&status=published&sort=place&order=DESC&perPage=2');
  expect(data.map(task => task.code)).toEqual(['F.10', 'F.9']);
});

test('weights are saved for a whole track, and must sum to 1', async () => {
  const { domains, version } = await read('weights/BCBA');
  const weighing = weight => ({ domains: domains.map(({ id }) => ({ id, weight })) });
  expect(fieldsOf(await edit('weights/BCBA', weighing(0.11)))).toEqual(['domains']);
  expect(fieldsOf(await edit('weights/BCBA', { domains: [{ ...domains[0], weight: 1 }] }))).toEqual(
    ['domains'],
  );
  expect((await edit('weights/BCBA', weighing(0.1111))).status).toBe(200);
  expect(
    sumBy((await server.catalog()).forTrack('BCBA').domains, domain => domain.weight),
  ).toBeCloseTo(1, 12);
  expect((await edit('weights/BCBA', { domains, version }, ben)).status).toBe(409);
  expect(await read('weights/BCBA/versions')).toMatchObject([
    { editor: ada.email },
    { fromFiles: true, item: { domains } },
  ]);
});

test('restarting with changed course files keeps the editors’ changes', async () => {
  const [edited, retired, untouched] = course.flashcards.slice(-3);
  await edit(`flashcards/${edited.id}`, { back: 'From the editor' });
  await retire(`flashcards/${retired.id}`);
  const added = (await create('questions', newQuestion('kept'))).body;
  const { domains } = (await edit('weights/RBT', {})).body;

  const files = structuredClone(course);
  for (const card of files.flashcards.slice(-3)) card.back = 'From the files';
  files.domains[0].weight = 0.5;
  await loadCourse(server.services, files);

  const catalog = await server.catalog();
  expect([edited, retired, untouched].map(({ id }) => catalog.flashcard(id)?.back)).toEqual([
    'From the editor',
    undefined,
    'From the files',
  ]);
  expect(catalog.questions.map(({ id }) => id)).toContain(added.id);
  expect(catalog.forTrack('RBT').domains).toEqual(domains);
});

test('a task that leaves the files stays while an editor’s published item is under it', async () => {
  const taskId = 'rbt-b2';
  const { id } = (await create('questions', { ...newQuestion('stranded'), taskId })).body;
  await loadCourse(server.services, courseWithout(taskId));
  const { questions } = (await server.catalog()).forTrack('RBT');
  expect(questions.filter(each => each.taskId === taskId)).toMatchObject([{ id }]);
  expect((await read(`tasks/${taskId}`)).status).toBe('published');

  await edit(`questions/${id}`, { taskId: 'rbt-b1' });
  await loadCourse(server.services, courseWithout(taskId));
  expect((await read(`tasks/${taskId}`)).status).toBe('retired');
});

test('the files remove and bring back a domain whose weight was edited; editors’ items under it show as retired', async () => {
  const card = `flashcards/${course.flashcards.find(({ taskId }) => taskId === 'rbt-e1').id}`;
  await edit(card, { back: 'From the editor' });
  const moved = `flashcards/${course.flashcards.find(({ taskId }) => taskId === 'rbt-d1').id}`;
  await edit(moved, { taskId: 'rbt-e1' });
  await edit('weights/RBT', {});
  const codes = async () => (await read('weights/RBT')).domains.map(({ code }) => code).join('');

  const files = courseWithout('rbt-e');
  await loadCourse(server.services, files);
  expect(await codes()).toBe('ABCDF');
  for (const path of [card, moved, 'tasks/rbt-e1'])
    expect((await read(path)).status).toBe('retired');
  const domains = files.domains
    .filter(({ track }) => track === 'RBT')
    .map(({ id }) => ({ id, weight: 0.2 }));
  expect((await edit('weights/RBT', { domains })).status).toBe(200);

  await loadCourse(server.services, course);
  expect([await codes(), (await read(card)).back]).toEqual(['ABCDEF', 'From the editor']);
});

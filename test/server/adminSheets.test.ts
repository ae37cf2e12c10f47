import { parse } from 'csv-parse/sync';
import { mapKeys, omit } from 'es-toolkit';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { SHEET_KINDS, SHEET_LIMITS } from '../../core/wire/admin';
import { EDITOR_EMAIL } from '../../dev/logins/testLogins';
import { csvOf, questionRows, sheetsFor } from '../support/sheets';
import { startTestServer } from '../support/testServer';

let server, editor, questions, cards;
beforeAll(async () => {
  server = await startTestServer();
  editor = await server.account(EDITOR_EMAIL);
  questions = sheetsFor(server, editor);
  cards = sheetsFor(server, editor, 'flashcards');
});
afterAll(() => server.close());

const rowsOf = text => parse(text, { columns: true, bom: true });
const causesOf = ({ refused }) => refused.map(({ row, problems }) => [row, problems[0].field]);
const NOTHING_NEW = { added: 0, updated: [], refused: [] };

async function editCard(id, change) {
  const { body } = await editor.call(`GET /admin/api/flashcards/${id}`);
  expect(
    (await editor.call(`PUT /admin/api/flashcards/${id}`, { ...body, ...change })).status,
  ).toBe(200);
}

test('F14: the preview names row 57, and importing twice adds nothing', async () => {
  const rows = questionRows(200, 'F14');
  // The header is row 1.
  rows[55].key = '';
  const file = csvOf(rows, { bom: true });
  const count = async () => (await server.catalog()).questions.length;
  const before = await count();

  const preview = await questions.preview(file);
  expect([preview.added, causesOf(preview), await count()]).toEqual([199, [[57, 'key']], before]);
  expect(await questions.commit(file, preview)).toMatchObject({ added: 199 });
  expect(await questions.commit(file, preview)).toMatchObject({ added: 0, unchanged: 199 });
  expect(await questions.import(file)).toMatchObject({ added: 0, unchanged: 199 });
  expect(await count()).toBe(before + 199);
  expect((await server.catalog()).questions.at(-1)).toMatchObject({
    vignette: rows[199].vignette,
    kind: 'scenario',
    taskId: 'rbt-a1',
    correctId: 'b',
  });

  rows[55].key = 'b)';
  expect(await questions.import(csvOf(rows))).toMatchObject({ added: 1, refused: [] });
});

test.each(SHEET_KINDS)(
  'the template of %s imports, and an export imports back unchanged',
  async kind => {
    const sheets = sheetsFor(server, editor, kind);
    const template = await sheets.export('/template');
    expect(await sheets.preview(template.replace('"draft"', '"published"'))).toMatchObject({
      added: 1,
      refused: [],
    });
    expect(await sheets.import(template)).toMatchObject({ added: 1 });
    const unchanged = (await server.catalog())[kind].length + 1;
    expect(await sheets.preview(await sheets.export())).toMatchObject({
      ...NOTHING_NEW,
      unchanged,
      ignoredColumns: [],
    });
  },
);

test('exported cells never run as formulas, and come back as they were', async () => {
  const fronts = ['=1+1', '+1', '-2 a day', '@home', "'=quoted", "'tis"];
  for (const front of fronts)
    await editor.call('POST /admin/api/flashcards', { taskId: 'rbt-a1', front, back: 'Formulaic' });
  const file = await cards.export('?q=formulaic');
  expect(rowsOf(file).map(({ front }) => front[0])).toEqual(fronts.map(() => "'"));
  expect(await cards.preview(file)).toMatchObject({ ...NOTHING_NEW, unchanged: fronts.length });
});

test('exported text that a spreadsheet would convert is guarded, and comes back as it was', async () => {
  const numbers = ['.15', '.80', '62.5%', '007', '1e3', '$5', '(4)', '1,000', "'1.0"];
  const guarded = [...numbers, '3:1', '1/2', '3-5', 'May 5', '3 PM', 'True', '#N/A'];
  const plain = ['12', '3 marks', 'May'];
  for (const front of [...guarded, ...plain])
    await editor.call('POST /admin/api/flashcards', {
      taskId: 'rbt-a1',
      front,
      back: 'Convertible',
    });
  const file = await cards.export('?q=convertible');
  expect(
    rowsOf(file)
      .map(({ front }) => front)
      .sort(),
  ).toEqual([...guarded.map(front => `'${front}`), ...plain].sort());
  expect(await cards.preview(file)).toMatchObject(NOTHING_NEW);
});

test('a spreadsheet’s error values are refused, with their row and column', async () => {
  const errors = ['#NAME?', '#REF!', '#DIV/0!', '#N/A', '#¡VALOR!', '#####', 'Err:509'];
  const rows = [...errors, '#1', '# of responses?'].map(back => ({
    task: 'rbt-a1',
    front: `Is it ${back}`,
    back,
  }));
  const preview = await cards.preview(csvOf(rows));
  expect([preview.added, causesOf(preview)]).toEqual([
    2,
    errors.map((_, place) => [place + 2, 'back']),
  ]);
});

describe('a file', () => {
  const rows = [
    { task: 'rbt-a1', front: 'Zoë says, "Wait; no".\nWhy?', back: '1,5' },
    { task: 'bcba-b2', front: 'Second', back: 'Row' },
  ];
  const clean = csvOf(rows);

  test.each([
    ['no-break spaces and decomposed accents', clean.replaceAll(' ', '\u00a0').normalize('NFD')],
    ['a status as people type it', csvOf(rows.map(row => ({ ...row, status: 'Published.' })))],
    ['semicolons', csvOf(rows, { delimiter: ';' })],
    ['tabs', csvOf(rows, { delimiter: '\t' })],
    [
      'tabs and an empty first cell',
      csvOf(
        rows.map(row => ({ id: '', ...row })),
        { delimiter: '\t' },
      ),
    ],
    ['a byte-order mark and CRLF', `\uFEFF${clean.replaceAll('\n', '\r\n')}`],
    [
      'other header case and order',
      csvOf(
        rows.map(({ task, ...rest }) =>
          mapKeys({ ...rest, 'task id': task }, (_, name) => ` ${name.toUpperCase()}`),
        ),
      ),
    ],
    [
      'a title and blank rows',
      `sep=;\nCards, "week" 1;;\n\n${csvOf([{ task: '', front: '', back: '' }, ...rows], { delimiter: ';' })};;\n\n`,
    ],
    [
      'tasks as people write them',
      clean.replace('rbt-a1', 'RBT A.1 ').replace('bcba-b2', 'bcba B-2'),
    ],
  ])('with %s gives the same result as a clean one', async (_, file) => {
    expect(await cards.preview(file)).toEqual({ ...(await cards.preview(clean)), added: 2 });
  });

  test.each([
    ['in Windows-1252', Buffer.from(clean, 'latin1'), 400, 'UTF-8'],
    ['in UTF-16', Buffer.from('task,front,back', 'utf16le'), 400, 'UTF-8'],
    ['with no header', 'rbt-a1,One,Two', 400, 'task, front, back'],
    ['with a column twice', 'task,front,back,Back', 400, 'twice'],
    ['with an open quotation mark', `${clean}rbt-a1,"Open,End\n`, 400, 'Row 4'],
    ['with too many rows', clean + 'rbt-a1,a,b\n'.repeat(SHEET_LIMITS.rows), 413, '5000 rows'],
  ])('%s is refused with the cause', async (_, file, status, cause) => {
    expect(await cards.preview(file)).toMatchObject({
      status,
      message: expect.stringContaining(cause),
    });
  });
});

test('each bad row is named with its column', async () => {
  const lines = [
    'id,task,front,back,notes',
    ',rbt-a1,Good,Row',
    '',
    ',rbt-a1,GOOD,Again',
    ',RBT Z.1,No,Task',
    ',rbt-a1,No back',
    'rbt-a1,rbt-a1,A task’s,Id',
    ',rbt-a1,Stray, comma,Back,Note',
  ];
  const preview = await cards.preview(lines.join('\n'));
  expect(preview).toMatchObject({ added: 1, ignoredColumns: ['notes'] });
  expect(causesOf(preview)).toEqual([
    [4, 'id'],
    [5, 'task'],
    [6, 'back'],
    [7, 'id'],
    [8, ''],
  ]);

  const [row] = questionRows(1, 'twins');
  const figures = ['A line graph', JSON.stringify({ type: 'table', alt: '\0' })];
  const { refused } = await questions.preview(
    csvOf([
      { ...row, figure: '' },
      { ...row, stem: `Now: ${row.stem}` },
      ...figures.map(figure => ({ ...row, figure })),
    ]),
  );
  expect(refused.map(({ problems }) => problems[0].message)).toEqual(
    ['wording with row 2', 'Not a figure', 'not text'].map(cause => expect.stringContaining(cause)),
  );
});

test('a sheet without a column leaves that field alone', async () => {
  const [row] = rowsOf(await questions.export('?has=figure'));
  const { updated } = await questions.import(
    csvOf([{ ...omit(row, ['figure']), rationale: 'A fresh reason.' }]),
  );
  expect(updated).toEqual([
    { row: 2, id: row.id, fields: ['rationale'], action: 'publish', regrades: false },
  ]);
  expect((await server.catalog()).question(row.id).figure).toEqual(JSON.parse(row.figure));
});

test('an import never overwrites an edit made since the export, the preview or an earlier import', async () => {
  const rows = rowsOf(await cards.export('?taskId=rbt-b1')).slice(0, 3);
  const file = csvOf(rows.map(row => ({ ...row, back: 'From the sheet' })));
  await editCard(rows[0].id, { back: 'Since the export' });
  const preview = await cards.preview(file);
  expect(causesOf(preview)).toEqual([[2, 'version']]);

  await editCard(rows[1].id, { back: 'Since the preview' });
  const backs = async () => {
    const catalog = await server.catalog();
    return rows.map(({ id }) => catalog.flashcard(id).back);
  };
  const before = await backs();
  expect(await cards.commit(file, preview)).toMatchObject({ status: 409, code: 'stale_preview' });
  expect(await backs()).toEqual(before);
  await cards.import(file);
  expect(await backs()).toEqual(['Since the export', 'Since the preview', 'From the sheet']);

  const withoutIds = 'task,front,back\nrbt-a1,Wtih a typo,Back';
  await cards.import(withoutIds);
  await editCard((await server.catalog()).flashcards.at(-1).id, { front: 'With no typo' });
  expect(await cards.import(withoutIds)).toMatchObject({
    added: 0,
    updated: [],
    refused: [{ row: 2 }],
  });
});

test('a copied row that keeps its id is refused, above or below the original', async () => {
  const [original] = rowsOf(await cards.export('?taskId=rbt-c1'));
  const copy = { ...original, front: 'A copied row' };
  const problems = [{ field: 'id', message: expect.stringMatching(/Rows 2 and 3.*Empty the id/) }];
  for (const rows of [
    [original, copy],
    [copy, original],
  ])
    expect(await cards.import(csvOf(rows))).toMatchObject({
      ...NOTHING_NEW,
      refused: [2, 3].map(row => ({ row, problems })),
    });
  expect(
    await cards.preview(csvOf([original, original, { ...copy, id: '', version: '' }])),
  ).toMatchObject({ ...NOTHING_NEW, added: 1, unchanged: 2 });
});

test('a copied row does not replace an original whose own row is damaged', async () => {
  const [original] = rowsOf(await cards.export('?taskId=rbt-c2'));
  const file = csvOf([
    { ...original, back: '#NAME?' },
    { ...original, front: 'A copied row' },
  ]);
  const preview = await cards.preview(file);
  expect(preview.updated).toEqual([]);
  expect(causesOf(preview)).toEqual([
    [2, 'back'],
    [3, 'id'],
  ]);
});

test.each([
  ['draft', 'rbt-c3'],
  ['published', 'rbt-c4'],
])(
  'a %s row can take back a draft’s change, but only from a current export',
  async (status, task) => {
    const exported = async () => rowsOf(await cards.export(`?taskId=${task}`));
    const [old] = await exported();
    const current = async () => (await exported()).find(({ id }) => id === old.id);
    await editCard(old.id, { back: 'Second thoughts', action: 'draft' });
    expect(await cards.import(csvOf([{ ...old, status }]))).toMatchObject(NOTHING_NEW);

    const file = csvOf([{ ...(await current()), back: old.back, status }]);
    await cards.import(file);
    expect(await current()).toMatchObject({ back: old.back, status });
    expect(await cards.preview(file)).toMatchObject(NOTHING_NEW);
  },
);

test('a corrected key is said to regrade only when its row is published', async () => {
  await questions.import(csvOf(questionRows(1, 'pending')));
  const question = (await server.catalog()).questions.at(-1);
  await editor.call(`PUT /admin/api/questions/${question.id}`, {
    ...question,
    rationale: 'A pending draft.',
    version: 1,
    action: 'draft',
  });
  async function correct(change = {}) {
    const [row] = rowsOf(await questions.export(`?q=${question.id}`));
    const report = await questions.import(
      csvOf([{ ...row, key: 'C', 'why wrong B': 'Miskeyed.', ...change }]),
    );
    return { ...report, key: (await server.catalog()).question(question.id).correctId };
  }

  expect(await correct()).toMatchObject({
    key: 'b',
    drafts: 1,
    updated: [{ action: 'draft', regrades: false }],
  });
  expect(await correct({ status: 'published' })).toMatchObject({
    key: 'c',
    drafts: 0,
    updated: [{ action: 'publish', regrades: true }],
  });
});

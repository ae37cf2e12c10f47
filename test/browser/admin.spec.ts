import { readFileSync } from 'node:fs';
import { parse } from 'csv-parse/sync';
import { DAY, isoTime } from '../../core/time/dates';
import { EDITOR_EMAIL } from '../../dev/logins/testLogins';
import { csvOf, questionRows } from '../support/sheets';
import { controlsOf, DESK, openAdmin, test } from './support/admin';
import { expect, expectAccessible } from './support/fixtures';

test.use(DESK);

const leaveByMistake = page =>
  Promise.all([
    page.waitForEvent('dialog').then(dialog => dialog.dismiss()),
    page.getByRole('link', { name: 'Coverage' }).click(),
  ]);

test('editors sign in by link or code, learners are turned away, and no other host is called', async ({
  page,
  server,
  otherBrowser,
}) => {
  const { press, field } = controlsOf(page);
  const origins = new Set();
  page.on('request', request => origins.add(new URL(request.url()).origin));
  async function askForMail(email) {
    await field('Email').fill(email);
    await press('Send link');
    await expect(field('Code')).toBeVisible();
    return server.mailbox.received[0];
  }

  await page.goto('/admin');
  const { code } = await askForMail((await server.learner()).email);
  await expectAccessible(page);
  await field('Code').fill(code.toLowerCase());
  await press('Sign in');
  await expect(page.getByRole('heading', { name: 'This is for editors' })).toBeVisible();
  await press('Sign out');

  const { link } = await askForMail(EDITOR_EMAIL);
  const scanner = await otherBrowser();
  await scanner.goto(link);
  await expect(scanner.getByRole('button', { name: 'Continue' })).toBeVisible();
  await page.goto(link);
  await press('Continue');
  await expect(page.getByRole('table')).toBeVisible();
  expect(page.url()).not.toContain('token');

  await page.reload();
  await page.getByRole('link', { name: 'Coverage' }).click();
  await expect(page.getByRole('heading', { name: 'Coverage' })).toBeVisible();
  await page.getByRole('searchbox').fill('rbt a.2');
  await page
    .getByRole('row', { name: /^RBT A\.2/ })
    .getByRole('link')
    .click();
  await expect(page.getByRole('combobox', { name: 'Task' })).toHaveValue(/^RBT A\.2/);
  await expect(page.getByRole('row').last()).toContainText('RBT A.2');
  await expectAccessible(page);
  expect([...origins]).toEqual([server.url]);
});

test('an editor drafts a question with a figure, publishes, restores, duplicates and retires it', async ({
  page,
  server,
}) => {
  const { press, field } = controlsOf(page);
  const aside = page.getByRole('tabpanel');
  const saved = version => expect(page.getByText(`· version ${version}`)).toBeVisible();
  await openAdmin(server, page, 'questions/create');

  await field('Stem').fill('What did the quokka do?');
  await press('Line graph');
  await expect(aside.getByRole('figure')).toContainText('Baseline');
  await field('Data').first().fill('8, -, 1o');
  await press('Save draft');
  await expect(field('Data').first()).toHaveAccessibleDescription(/numbers only/);
  await expect(page.getByText('Not saved. Figure')).toBeVisible();
  await field('Data').first().fill('8, -, 10');
  await press('Save draft');
  await saved(1);
  const id = page.url().split('/').at(-1);

  await page.getByRole('combobox', { name: 'Task' }).fill('RBT A.4');
  await page.getByRole('option', { name: /^RBT A\.4/ }).click();
  await page.getByRole('radio', { name: 'A', exact: true }).first().check();
  for (const letter of 'ABCD') await field(`Option ${letter}`).fill(`Hop ${letter}`);
  for (const letter of 'BCD') await field(`Why ${letter} is wrong`).fill('It did not.');
  await field('Rationale').fill('Option A is right.');
  await press('Publish');
  await expect(field('Rationale')).toHaveAccessibleDescription(/Options are shuffled/);
  await expect(field('Rationale')).toBeFocused();
  await expectAccessible(page);
  await field('Rationale').fill('Quokkas hop.');
  await press('Publish');
  await saved(2);
  const published = (await server.catalog()).question(id);
  expect(published.figure.panels[0].phases[0].values).toEqual([8, null, 10]);

  await field('Vignette').fill('A quokka sits by a door.');
  await press('Remove figure');
  await press('Remove figure');
  await press('Publish');
  await saved(3);
  expect((await server.catalog()).question(id).kind).toBe('scenario');
  await page.getByRole('tab', { name: 'History' }).click();
  await expect(aside).toContainText('Now: A quokka sits by a door.');
  await press('Restore version 2');
  await press('Publish');
  await saved(4);
  expect((await server.catalog()).question(id)).toEqual(published);

  await field('Stem').fill('Where did the quokka go?');
  await press('Retire');
  await press('Retire');
  await saved(5);
  await press('Duplicate');
  await expect(page.getByRole('heading', { name: 'New question' })).toBeVisible();
  await press('Publish');
  await saved(1);
  const catalog = await server.catalog();
  expect([catalog.isRetired(id), catalog.questions.at(-1).stem]).toEqual([
    true,
    'Where did the quokka go?',
  ]);
});

test('typing survives leaving by mistake, a lost connection, a lapsed session and another editor’s save', async ({
  page,
  context,
  server,
}) => {
  const { press, field } = controlsOf(page);
  const [lesson] = (await server.catalog()).forTrack('RBT').lessons;
  const path = `lessons/${lesson.id}`;
  const editor = await openAdmin(server, page, path);
  const body = `**Mine.** ${lesson.body}`;
  await field('Body').fill(body);
  await expect(page.getByRole('tabpanel').getByText('Mine.', { exact: true })).toBeVisible();

  await leaveByMistake(page);

  await context.setOffline(true);
  await press('Publish');
  await expect(page.getByText('Not saved. Celerate cannot be reached')).toBeVisible();
  await context.setOffline(false);

  await page.request.post('/auth/sign-out');
  await press('Publish');
  await field('Email').fill(EDITOR_EMAIL);
  await press('Send link');
  await expect(field('Code')).toBeVisible();
  await field('Code').fill(server.mailbox.received[0].code);
  await press('Sign in');

  await editor.call(`PUT /admin/api/${path}`, { ...lesson, title: 'Theirs', version: 1 });
  await press('Publish');
  await expect(page.getByRole('dialog')).toContainText('Now: Theirs');
  await expectAccessible(page);
  await press('Combine');
  await press('Publish');
  await expect(page.getByText('· version 3')).toBeVisible();
  expect((await server.catalog()).lesson(lesson.id)).toMatchObject({ title: 'Theirs', body });
});

test('what is typed while a save is under way stays in the form, for a new item and a saved one', async ({
  page,
  server,
}) => {
  const { press, field } = controlsOf(page);
  async function typeDuringSave(text, version) {
    const held = new Promise(resolve =>
      page.route(/api\/flashcards(\/[^/]+)?$/, resolve, { times: 1 }),
    );
    await press('Save draft');
    const request = await held;
    await field('Back').press('End');
    await page.keyboard.type(text);
    await request.continue();
    await expect(page.getByText(`· version ${version}`)).toBeVisible();
    // No click first: the cursor has stayed where it was.
    await page.keyboard.type('!');
    await expect(page.getByText('Unsaved changes')).toBeVisible();
    await leaveByMistake(page);
    await press('Save draft');
    await expect(page.getByText(`· version ${version + 1}`)).toBeVisible();
    await expect(page.getByText('No changes')).toBeVisible();
  }

  await openAdmin(server, page, 'flashcards/create');
  await field('Front').fill(' What a quokka does ');
  await typeDuringSave('Hops', 1);
  await expect(page).not.toHaveURL(/create/);
  await field('Front').fill(' What quokkas do ');
  await typeDuringSave(' Smiles', 3);
  await expect(field('Front')).toHaveValue('What quokkas do');
  await page.reload();
  await expect(field('Back')).toHaveValue('Hops! Smiles!');
});

test('Back and closing the tab ask about unsaved typing, and a yes leaves', async ({
  page,
  server,
}) => {
  const { field } = controlsOf(page);
  const replyTo = async (leave, reply) => {
    const [type] = await Promise.all([
      page.waitForEvent('dialog').then(dialog => dialog[reply]().then(() => dialog.type())),
      leave(),
    ]);
    return type;
  };
  await openAdmin(server, page, 'flashcards');
  await page.locator('tbody').getByRole('link').first().click();
  await field('Front').fill('Not saved yet');
  await expect(page.getByText('Unsaved changes')).toBeVisible();
  const address = page.url();

  expect(await replyTo(() => page.evaluate(() => history.back()), 'dismiss')).toBe('confirm');
  await page.waitForFunction(wanted => location.href === wanted, address);
  expect(await replyTo(() => page.close({ runBeforeUnload: true }), 'dismiss')).toBe(
    'beforeunload',
  );
  await expect(field('Front')).toHaveValue('Not saved yet');
  await replyTo(() => page.getByRole('link', { name: 'Coverage' }).click(), 'accept');
  await expect(page.getByRole('heading', { name: 'Coverage' })).toBeVisible();
});

test('F14: the import page names row 57, a repeat adds nothing, and an export imports back', async ({
  page,
  server,
}) => {
  const { press } = controlsOf(page);
  const choose = (name, buffer) =>
    page.locator('input[type=file]').setInputFiles({ name, mimeType: 'text/csv', buffer });
  const rows = questionRows(200, 'browser');
  rows[55].key = '';
  const file = Buffer.from(csvOf(rows, { bom: true }));
  await openAdmin(server, page, 'questions/import');

  await choose('first.csv', file);
  await expect(page.getByRole('row')).toHaveText(['Row 57key: Choose the right answer']);
  await expectAccessible(page);
  await press('Import 199 rows');
  await expect(page.getByText('Imported 199 rows.')).toBeVisible();
  await choose('again.csv', file);
  await expect(page.getByRole('region', { name: 'again.csv' })).toContainText('nothing new');

  await page.getByRole('link', { name: 'Cards' }).click();
  await expect(page.getByRole('heading', { name: 'Cards' })).toBeVisible();
  const [download] = await Promise.all([page.waitForEvent('download'), press('Export')]);
  const exported = readFileSync(await download.path());
  expect(exported.toString().slice(0, 5)).toBe('\uFEFF"id"');
  await page.getByRole('link', { name: 'Import', exact: true }).click();
  await choose('export.csv', exported);
  await expect(page.getByRole('region', { name: 'export.csv' })).toContainText(
    /0left out.*nothing new/,
  );

  const cards = parse(exported, { columns: true, bom: true });
  const card = cards.find(({ status }) => status === 'published');
  await choose('edited.csv', Buffer.from(csvOf([{ ...card, front: 'Edited', back: 'Too' }])));
  await expect(page.getByRole('cell')).toHaveText(
    `Changes “front” and “back” in ${card.id}. Goes to learners.`,
  );
});

test('weights publish only when they add up to 100%', async ({ page, server }) => {
  const { press, field } = controlsOf(page);
  await openAdmin(server, page, 'weights');
  await field('Weight of A').fill('20');
  await press('Publish');
  await expect(page.getByText('must add up to 100%, not 102.67%')).toBeVisible();
  await field('Weight of B').fill('8,0 %');
  await press('Publish');
  await expect(page.getByRole('tabpanel')).toContainText('Now: 8.00%');
  await expectAccessible(page);
  expect((await server.catalog()).domain('rbt-a').weight).toBeCloseTo(0.2);
});

test('an editor grants and ends a paid plan, with a record of both', async ({ page, server }) => {
  const { press, field } = controlsOf(page);
  const { email } = await server.learner();
  await openAdmin(server, page, 'learners');
  await press('Dark theme');
  await page.getByRole('link', { name: email }).click();
  await press('Grant a paid plan');
  await page.getByLabel('Paid through').fill(isoTime(Date.now() + 30 * DAY).slice(0, 10));
  await press('Grant');
  await expect(field('Reason')).toHaveAccessibleDescription('Required');
  await field('Reason').fill('Invoice 12');
  await press('Grant');
  await press('End the paid plan');
  await field('Reason').fill('Refunded');
  await press('End plan');
  await expect(page.getByRole('region', { name: 'Record' })).toContainText(/Refunded.*Invoice 12/);
  await expect(page.getByRole('region', { name: 'Plan' })).toContainText('Free');
  await expectAccessible(page);
});

test('a list that its filters leave empty offers to clear them, on a phone too', async ({
  page,
  server,
}) => {
  await page.setViewportSize({ width: 390, height: 844 });
  await openAdmin(server, page, `glossary?filter=${JSON.stringify({ q: 'qqqq' })}`);
  await page.getByText('Clear filters').click();
  await expect(page.getByRole('row')).toHaveCount(26);
});

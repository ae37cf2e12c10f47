import { linkedTermNames, termFinder } from '../../core/content/terms';
import { expect, expectAccessible, test } from './support/fixtures';
import { pressEscape } from './support/layout';
import { logged } from './support/mocks';

test('a lesson opens its terms in place, leads on, and its read mark syncs', async ({
  page,
  server,
  signIn,
  otherBrowser,
}) => {
  const learner = await server.learner();
  const { lessons, glossary, domains } = (await server.catalog()).forTrack('RBT');
  const [first, second] = lessons;
  await signIn(page, learner);
  await page.goto('/lessons');
  await expect(page.getByRole('heading', { name: `A · ${domains[0].name}` })).toBeVisible();
  await expect(page.getByText('17% of the exam')).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('button', { name: `A.1 ${first.title}` }).click();
  const keyTerm = page.getByRole('main').getByRole('link').first();
  await keyTerm.press('Enter');
  const term = termFinder(glossary)(linkedTermNames(first.body)[0]);
  await expect(page.getByRole('dialog')).toContainText(String(term?.definition));
  await pressEscape(page);
  await expect(keyTerm).toBeFocused();
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Next lesson' }).click();
  await expect(page).toHaveURL(`/lessons/${second.id}`);
  await page.getByRole('checkbox', { name: 'Mark read' }).click();
  await page.getByRole('button', { name: 'Practice this topic' }).click();
  await expect(page).toHaveURL(`/practice/run?taskId=${second.taskIds[0]}`);

  await expect.poll(() => logged(learner, 'mark')).toHaveLength(2);
  const laptop = await otherBrowser();
  await signIn(laptop, learner);
  await laptop.goto('/lessons/bcba-a1-lesson');
  await laptop.getByRole('button', { name: 'See all lessons' }).click();
  await expect(laptop.getByText(/^2 of \d+ read$/)).toBeVisible();
  await laptop.getByRole('searchbox').fill('a2');
  await expect(laptop.getByRole('main').getByRole('button')).toHaveText([`A.2${second.title}Read`]);
});

test('a table has columns in a wide window, and fits a small phone as labeled rows', async ({
  page,
  server,
  signIn,
}) => {
  const { lessons } = (await server.catalog()).forTrack('RBT');
  const lesson = lessons.find(({ body, figures }) => !figures && /^(\| -+ ){3}\|$/m.test(body));
  await signIn(page, await server.learner());
  await page.setViewportSize({ width: 1280, height: 800 });
  await page.goto(`/lessons/${lesson?.id}`);
  const columns = page.getByRole('columnheader');
  await expect(columns).toHaveCount(3);
  const headings = await columns.allTextContents();
  const cells = await page.getByRole('row').nth(1).getByRole('cell').allTextContents();
  await expectAccessible(page);

  await page.setViewportSize({ width: 320, height: 568 });
  const labeled = headings.map((heading, column) => heading + cells[column]).join('');
  await expect(page.getByRole('listitem').filter({ hasText: labeled })).toBeVisible();
});

test('the glossary forgives case, hyphens, abbreviations and a typo', async ({
  page,
  server,
  signIn,
}) => {
  const catalog = (await server.catalog()).forTrack('RBT');
  const findTerm = termFinder(catalog.glossary);
  await signIn(page, await server.learner());
  await page.goto('/glossary');
  const search = page.getByRole('searchbox');
  const best = page.getByRole('main').getByRole('button').first();
  await expect(best).toBeVisible();
  await expectAccessible(page);

  await search.fill('qqqq');
  await expect(page.getByText('No term matches that')).toBeVisible();
  const [analystsOnly] = catalog.glossary.filter(
    ({ lessonIds }) => !lessonIds.some(catalog.lesson),
  );
  await search.fill(analystsOnly.term);
  await best.click();
  await expect(page.getByRole('dialog')).toContainText('No RBT lesson covers this term');
  await pressEscape(page);

  const meant = { 'd.r.o.': 'DRO', 'INTER-RESPONSE time': 'IRT', extintcion: 'extinction' };
  for (const [typed, name] of Object.entries(meant)) {
    await search.fill(typed);
    await expect(best).toContainText(String(findTerm(name)?.definition));
  }
  await best.click();
  await expectAccessible(page);
  const lesson = findTerm('extinction')?.lessonIds.map(catalog.lesson).find(Boolean);
  await page.getByRole('dialog').getByRole('button', { name: lesson?.title }).click();
  await expect(page).toHaveURL(`/lessons/${lesson?.id}`);
});

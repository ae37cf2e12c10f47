import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { inScope } from '../../core/content/catalog';
import { DAY, isoTime } from '../../core/time/dates';
import { attemptAt } from '../support/entries';
import { button, words } from './support/find';
import { expect, expectAccessible, test } from './support/fixtures';
import { openMock } from './support/mocks';
import { answerShown, learnerWithSweep, setToNoon } from './support/study';

const segment = (page: Page, name: string) => page.getByRole('radio', { name });
const chart = (page: Page, name: string) => page.getByRole('img', { name });

/** Answers a domain's first questions, as another device would. */
async function answerIn(server, learner, domainId: string, right: number, count: number) {
  const catalog = await server.catalog();
  const attempts = inScope(catalog.questions, { domainId }, catalog)
    .slice(0, count)
    .map((each, index) => attemptAt(server.clock.now(), each, { right: index < right }));
  await learner.call('POST /sync', { attempts });
}

test.beforeEach(({ server, baseURL: _ }) => setToNoon(server));

test('the Mastery Map names each band, opens Practice from a tile, and follows an offline answer', async ({
  page,
  context,
  server,
  signIn,
}) => {
  const learner = await server.learner();
  await answerIn(server, learner, 'rbt-a', 3, 5);
  await answerIn(server, learner, 'rbt-b', 2, 5);
  await answerIn(server, learner, 'rbt-c', 4, 5);
  await answerIn(server, learner, 'rbt-d', 4, 4);
  await signIn(page, learner);
  await button(page, 'Mastery Map').click();
  const tile = (code: string) => page.getByRole('button', { name: ` ${code} · ` });
  await expect(tile('A')).toContainText('60%Developing');
  await expect(tile('B')).toContainText('40%Needs work');
  await expect(tile('C')).toContainText('80%Strong');
  await expect(tile('D')).toContainText(/^Study next.*Not rated yet4 of 5 answers/);
  await expectAccessible(page);

  await tile('D').click();
  await expect(page).toHaveURL('/practice/run?domainId=rbt-d');
  await expect(page.getByRole('radio')).toHaveCount(4);
  await context.setOffline(true);
  await answerShown(page, await server.catalog());
  await page.goBack();
  await expect(tile('D')).toContainText('100%Strong');
  await expect(tile('F')).toContainText('Study next');
});

test('Readiness shows that repeats have raised the Ready Score above the score on new questions', async ({
  page,
  server,
  signIn,
}) => {
  const learner = await server.learner({ paid: true });
  for (const right of [10, 20, 20, 20]) await answerIn(server, learner, 'rbt-a', right, 20);
  await signIn(page, learner);
  await button(page, /^Ready Score 100 out of 100/).click();
  await expect(words(page, /^On new questions: [45]\d% \(\d\d–\d\d\)$/)).toBeVisible();
  await expect(words(page, /points higher, most likely because of repeats/)).toBeVisible();
  await expect(words(page, /only your 20 first tries/)).toBeVisible();
  await expect(button(page, 'Set exam date')).toBeVisible();
  await expectAccessible(page);
});

test('Pace counts the topics left and leads to the next', async ({ page, server, signIn }) => {
  await signIn(page, await server.learner({ examInDays: 21 }));
  await page.goto('/readiness');
  await expect(words(page, /^3 new topics a day cover the rest/)).toBeVisible();
  await button(page, '43 topics not yet practiced').click();
  await expect(button(page, /^[A-F]\.\d+ /)).toHaveCount(43);
  await expectAccessible(page);

  await button(page, 'Practice it').click();
  await answerShown(page, await server.catalog());
  await page.goBack();
  await expect(words(page, '1 of 43 topics practiced')).toBeVisible();
  await expect(words(page, /^2 new topics a day cover the rest/)).toBeVisible();
});

test('in the last week, Pace offers a sweep of what falls due after the exam', async ({
  page,
  server,
  signIn,
}) => {
  const { learner, card } = await learnerWithSweep(server);
  await signIn(page, learner);
  await button(page, /Based on 0 answers/).click();
  await button(page, /^Exam sweep: 1 item/).click();
  await expect(page).toHaveURL('/review/sweep');
  await expect(words(page, card.front).first()).toBeVisible();
});

test('a free learner sees what Progress offers, and after buying, a trend from their first day', async ({
  page,
  server,
  signIn,
}) => {
  await signIn(page, await server.learner({ days: 3 }));
  await page.getByRole('tab', { name: 'Progress' }).click();
  await expect(words(page, 'A celeration chart of your sprints')).toBeVisible();
  await expect(chart(page, 'Ready Score trend')).toBeHidden();
  await expectAccessible(page);
  await button(page, 'Upgrade to Pro').click();
  await button(page, /^Get Pro for/).click();
  await expect(chart(page, 'Ready Score trend with 4 points')).toBeVisible();
});

test('paid Progress charts each day, each mock and each sprint day, offline too', async ({
  page,
  context,
  server,
  signIn,
}) => {
  const learner = await server.learner({ paid: true, days: 30, practiceADay: 0 });
  await signIn(page, learner);
  await page.getByRole('tab', { name: 'Progress' }).click();
  await expect(chart(page, 'Ready Score trend with 29 points')).toBeVisible();
  const mock = await openMock(server, learner, 'full');
  await learner.call(`POST /mocks/${mock.id}/submit`, { answers: {} });
  await page.reload();
  await expect(chart(page, 'Ready Score trend with 30 points')).toBeVisible();

  await context.setOffline(true);
  await segment(page, 'All time').click();
  await expect(chart(page, 'Ready Score trend with 33 points')).toBeVisible();
  await button(page, 'The numbers').click();
  await expect(words(page, /, after a full mock$/)).toHaveCount(2);
  await expectAccessible(page);
  await segment(page, 'Mocks').click();
  await expect(chart(page, 'Mock history with 6 mocks')).toBeVisible();
  await segment(page, 'Fluency').click();
  await expect(chart(page, 'Celeration chart with 28 days')).toBeVisible();
});

test('the celeration chart takes each day’s best run, marks a zero and gives the weekly multipliers', async ({
  page,
  server,
  signIn,
}) => {
  const learner = await server.learner({ paid: true });
  const run = (correct, errors) => ({
    id: randomUUID(),
    cards: correct + errors,
    correct,
    startedAt: isoTime(server.clock.now()),
  });
  for (const [week, errors] of [8, 4, 2, 1, 0].entries()) {
    server.clock.advance(7 * DAY);
    await learner.call('POST /sync', { sprintRuns: [run(3 * 2 ** week, errors), run(1, 9)] });
  }
  await signIn(page, learner);
  await page.getByRole('tab', { name: 'Progress' }).click();
  await expect(words(page, 'Your trend starts with your first score')).toBeVisible();
  await segment(page, 'Fluency').click();
  await segment(page, '12 weeks').click();
  const drawn = chart(page, 'Celeration chart with 5 days, from 3 right per minute');
  await expect(drawn.locator('svg').first().getByText('?')).toHaveCount(1);
  await expect(words(page, '×2.00')).toBeVisible();
  await expect(words(page, '÷2.00')).toBeVisible();
  await expectAccessible(page);
});

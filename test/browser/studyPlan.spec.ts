import { DAY, isoTime } from '../../core/time/dates';
import { button } from './support/find';
import { expect, expectAccessible, test } from './support/fixtures';
import { tap } from './support/study';

test('a study plan is built, ticked, shared, spread after missed days and rebuilt for a new date', async ({
  page,
  server,
  signIn,
  otherBrowser,
}) => {
  server.clock.set('2027-06-10T12:00:00Z');
  await page.clock.install({ time: server.clock.now() });
  const learner = await server.learner({ paid: true });
  await signIn(page, learner);
  await page.goto('/plan');
  await button(page, 'Build my plan').click();
  await expect(page.getByText('Choose your exam date first.')).toBeVisible();
  await page.getByLabel('Exam date', { exact: true }).fill('2028-06-10');
  await tap(button(page, 'Build my plan'));

  const ticks = page.getByRole('checkbox', { name: /^Done: / });
  await ticks.nth(1).click();
  await expect(page.getByText(/^1 of \d+ steps done/)).toBeVisible();
  expect(await ticks.count(), 'a year is drawn a few days at a time').toBeLessThan(100);
  await expectAccessible(page);
  await button(page, /Read the lesson$/)
    .first()
    .click();
  await expect(page).toHaveURL(/\/lessons\/rbt-/);
  await expect
    .poll(async () => (await learner.call('POST /sync', {})).body.records)
    .toContainEqual(expect.objectContaining({ kind: 'planStep' }));

  server.clock.advance(2 * DAY);
  const profile = { examDate: '2027-07-01', updatedAt: isoTime(server.clock.now()) };
  await learner.call('POST /sync', { profile });
  const laptop = await otherBrowser();
  await signIn(laptop, learner);
  await laptop.goto('/plan');
  await expect(laptop.getByText(/^1 of \d+ steps done/)).toBeVisible();
  await expect(laptop.getByText('3 missed steps are spread over the days ahead.')).toBeVisible();
  await expect(laptop.getByText(/exam date has changed/)).toBeVisible();
  await button(laptop, 'Rebuild plan').click();
  await tap(button(laptop, 'Rebuild'));
  await expect(laptop.getByText('Exam on July 1, 2027')).toBeVisible();
  await expect(laptop.getByText(/exam date has changed|missed steps/)).toHaveCount(0);
});

test('a new exam date is kept only by a rebuild that succeeds', async ({
  page,
  server,
  signIn,
}) => {
  server.clock.set('2027-06-10T12:00:00Z');
  await page.clock.install({ time: server.clock.now() });
  const learner = await server.learner({ paid: true, examInDays: 30 });
  await learner.call('POST /coach', { mode: 'plan' });
  await signIn(page, learner);
  await page.goto('/plan');
  const date = page.getByLabel('Exam date', { exact: true });
  async function changeTheOldDate() {
    await tap(button(page, 'Rebuild plan'));
    await expect(date).toHaveValue('2027-07-10');
    await date.fill('2027-08-01');
  }

  await changeTheOldDate();
  await tap(button(page, 'Cancel'));

  await changeTheOldDate();
  await page.route('**/coach', route => route.abort());
  await tap(button(page, 'Rebuild'));
  await expect(page.getByText(/cannot be reached/)).toBeVisible();
  await page.unroute('**/coach');
  await tap(button(page, 'Cancel'));

  await changeTheOldDate();
  await tap(button(page, 'Rebuild'));
  await expect(page.getByText('Exam on August 1, 2027')).toBeVisible();
});

test('a free learner is offered Pro for a plan', async ({ page, server, signIn }) => {
  await signIn(page, await server.learner());
  await page.goto('/plan');
  await button(page, 'Upgrade to Pro').click();
  await expect(page.getByRole('dialog')).toContainText('day-by-day plan');
});

import { SECOND } from '../../core/time/dates';
import { button, heading, rowsOf } from './support/find';
import { expect, expectAccessible, test } from './support/fixtures';
import { letPass, logged, openMock, submit } from './support/mocks';

test('Acceptance check 3: with the month’s full mock used, the quota message appears and a quick mock still starts', async ({
  page,
  server,
  signIn,
}) => {
  await signIn(page, await server.learner());
  await page.goto('/exams');
  await expect(page.getByText('1 full mock left this month')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Start full mock').click();
  await expect(page.getByRole('dialog')).toContainText('Starting uses this month’s free full mock');
  await button(page, 'Start now').click();
  await expect(heading(page, 'Question 1 of 85')).toBeVisible();
  await submit(page);
  await expect(heading(page, 'See where the points went')).toBeVisible();
  await expect(heading(page, 'By topic')).toBeHidden();
  await button(page, 'Back').click();

  await expect(page.getByText('0 full mocks left this month')).toBeVisible();
  await button(page, 'Start full mock').click();
  await expect(page.getByRole('dialog')).toContainText('used this month’s free full mock');
  await button(page, 'Close').click();
  await button(page, 'Start quick mock').click();
  await expect(heading(page, 'Question 1 of 25')).toBeVisible();

  await button(page, 'Back').click();
  await expect(button(page, 'Resume quick mock')).toBeVisible();
  await button(page, 'Start full mock').click();
  await page.getByRole('button', { name: /^Get Pro/ }).click();
  await button(page, 'Start now').click();
  await expect(heading(page, 'Question 1 of 85')).toBeVisible();
});

test('a full mock spent on another device meanwhile opens the paywall', async ({
  page,
  server,
  signIn,
}) => {
  const learner = await server.learner();
  await signIn(page, learner);
  await page.goto('/exams');
  await button(page, 'Start full mock').click();
  const { id } = await openMock(server, learner, 'full');
  await learner.call(`POST /mocks/${id}/submit`, {});
  await button(page, 'Start now').click();
  await expect(page.getByRole('button', { name: /^Get Pro/ })).toBeVisible();
  expect(await logged(learner, 'mockStart')).toHaveLength(1);
});

test('an unknown mock leads to the hub, which cannot start one offline', async ({
  page,
  context,
  server,
  signIn,
}) => {
  await signIn(page, await server.learner());
  await page.goto('/exams/nothing/result');
  await button(page, 'See your mocks').click();
  await expect(heading(page, 'Past results')).toBeVisible();
  await context.setOffline(true);
  await expect(page.getByText('Starting a mock needs a connection')).toBeVisible();
  await button(page, 'Start quick mock').click();
  await expect(page.getByRole('main').getByRole('alert')).toBeVisible();
  await context.setOffline(false);
  await button(page, 'Start quick mock').press('Enter');
  await expect(heading(page, 'Question 1 of 25')).toBeVisible();
});

test('mock insight shows pace, accuracy by quarter and changed answers', async ({
  page,
  server,
  signIn,
}) => {
  const learner = await server.learner({ paid: true });
  const mock = await openMock(server, learner, 'quick');
  await page.clock.install();
  await signIn(page, learner);
  await page.goto(mock.url);
  await mock.expectOn(page, 1);
  await letPass(page, server, 480 * SECOND);
  await page.keyboard.press(mock.keyFor(1, false));
  await mock.answer(page, 1, 5);
  for (const number of [6, 7, 8]) {
    await page.keyboard.press(mock.keyFor(number, true));
    await mock.answer(page, number, number, () => false);
  }
  await submit(page);

  await expect(rowsOf(page, 'Time per question')).toContainText([/average1 min/, /pace1 min 4 s/]);
  await expect(page.getByText('1 answer took longer than the exam’s pace.')).toBeVisible();
  await expect(rowsOf(page, 'Accuracy')).toContainText(['2/2', '2/2', '1/2', '0/2']);
  await expect(rowsOf(page, 'Changed answers')).toHaveText([
    'Wrong to right1',
    'Right to wrong3',
    'Wrong to wrong0',
  ]);
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Practice your misses' }).click();
  await expect(page).toHaveURL(`/review/mock?mockId=${mock.id}`);
});

test('Acceptance check 12: a paid learner’s full mock lists per-task rows and adds a point to the trend', async ({
  page,
  server,
  signIn,
}) => {
  const learner = await server.learner({ paid: true, days: 10 });
  async function trendPoints() {
    await page.goto('/progress');
    const summary = await page
      .getByRole('img', { name: /^Ready Score trend/ })
      .getAttribute('aria-label');
    return Number(summary?.match(/(\d+) points/)?.[1]);
  }
  await signIn(page, learner);
  const before = await trendPoints();
  expect(before).toBeGreaterThan(0);

  await page.goto('/exams');
  await button(page, 'Start full mock').click();
  await button(page, 'Start now').click();
  const mock = await openMock(server, learner, 'full');
  const [{ taskId: missedTaskId }] = mock.questions;
  await mock.answer(page, 1, 85, number => mock.questions[number - 1].taskId !== missedTaskId);
  await button(page, 'Submit').click();

  const taskCount = new Set(mock.questions.map(question => question.taskId)).size;
  await button(page, `Show all ${taskCount}`).click();
  const rows = page.getByRole('region', { name: 'By topic' }).getByRole('button');
  await expect(rows).toHaveCount(taskCount);
  await expect(rows.first()).toContainText(
    `${(await server.catalog()).task(missedTaskId)?.text}0/`,
  );
  expect(await trendPoints()).toBe(before + 1);
});

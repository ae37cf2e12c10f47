import type { Page } from '@playwright/test';
import { MINUTE } from '../../core/time/dates';
import type { TestServer } from '../support/testServer';
import { button, heading, rowsOf } from './support/find';
import { expect, expectAccessible, test } from './support/fixtures';
import { pressEscape } from './support/layout';
import { letPass, logged, openMock, submit } from './support/mocks';

async function hideFor(page: Page, server: TestServer, time: number) {
  const become = (state: string) =>
    page.evaluate(value => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }, state);
  await become('hidden');
  await letPass(page, server, time);
  await become('visible');
}

test('Acceptance check 6: a mock whose time ran out while the app was closed is expired and scored', async ({
  page,
  context,
  server,
  signIn,
}) => {
  const learner = await server.learner();
  const mock = await openMock(server, learner, 'quick');
  await context.clock.install();
  await signIn(page, learner);
  await page.goto(mock.url);
  await mock.answer(page, 1, 5, number => number < 5);
  await expect.poll(async () => (await logged(learner, 'mockStep')).length).toBe(10);
  await letPass(page, server, 25 * MINUTE);
  await expect(page.getByRole('timer')).toHaveText(/^[34]:\d\d$/);
  await page.close();

  const reopened = await context.newPage();
  await letPass(reopened, server, 10 * MINUTE);
  await reopened.goto('/');
  await expect
    .poll(() => logged(learner, 'mockResult'))
    .toMatchObject([{ state: 'expired', score: 16, correct: 4, total: 25 }]);
  await reopened.goto(mock.url);
  await expect(heading(reopened, '4 of 25 correct')).toBeVisible();
  await expect(reopened.getByText('Time expired')).toBeVisible();
  await expect(reopened.getByText('20 unanswered questions count as wrong.')).toBeVisible();
});

test('F11: the timer runs on in a hidden tab, and the mock is scored once', async ({
  page,
  server,
  signIn,
}) => {
  const learner = await server.learner({ paid: true });
  await page.clock.install();
  await signIn(page, learner);
  await page.goto('/exams');
  await button(page, 'Start quick mock').click();
  const mock = await openMock(server, learner, 'quick');
  await mock.expectOn(page, 1);

  await hideFor(page, server, 10 * MINUTE);
  await expect(page.getByRole('timer')).toHaveText(/^(20:00|19:\d\d)$/);
  await mock.answer(page, 1, 1);
  await hideFor(page, server, 25 * MINUTE);
  await expect(heading(page, '1 of 25 correct')).toBeVisible();
  await expect.poll(() => logged(learner, 'mockResult')).toMatchObject([{ state: 'expired' }]);
  await expect(page.getByText('No answer took longer than the exam’s pace.')).toBeVisible();
});

test('F15: Submit mock asks in a dialog that works by keyboard, and leads to the review', async ({
  page,
  server,
  signIn,
}) => {
  const learner = await server.learner();
  const mock = await openMock(server, learner, 'quick');
  await signIn(page, learner);
  await page.goto(mock.url);
  await mock.answer(page, 1, 2);
  await page.keyboard.press('f');
  await page.keyboard.press('k');
  await page.keyboard.type('12/40*100\n');
  await expect(page.getByRole('group', { name: 'Calculator' }).getByRole('status')).toHaveText(
    '30',
  );
  await expect(page.getByRole('radio', { checked: true })).toHaveCount(0);
  await expectAccessible(page);
  await pressEscape(page);
  const asAnswered = await page.getByRole('radio').allTextContents();
  await mock.answer(page, 3, 3, () => false);

  await page.keyboard.press('q');
  await page.getByRole('radio', { name: 'Blank (22)' }).press('Space');
  await expect(page.getByRole('button', { name: /^Question \d+, / })).toHaveCount(22);
  await page.getByRole('radio', { name: 'Flagged (1)' }).press('Space');
  await expectAccessible(page);
  await button(page, 'Question 3, answered, flagged').press('Enter');
  await mock.expectOn(page, 3);

  await page.keyboard.press('q');
  await button(page, 'Submit mock').press('Enter');
  const dialog = page.getByRole('dialog', { name: 'Submit your mock?' });
  await expect(dialog).toContainText('22 questions are blank');
  await expect(button(page, 'Keep going')).toBeFocused();
  await pressEscape(page);
  await expect(dialog).toBeHidden();
  await page.keyboard.press('s');
  await expect(button(page, 'Keep going')).toBeFocused();
  await page.keyboard.press('Tab');
  await page.keyboard.press('Enter');
  await expect(heading(page, '2 of 25 correct')).toBeVisible();
  await expect(rowsOf(page, 'By domain')).toContainText(['/4', '/3', '/6', '/5', '/3', '/4']);

  await button(page, 'Review answers').click();
  await page.getByRole('radio', { name: 'Missed (23)' }).click();
  await expect(page.getByRole('article').first()).toContainText(mock.questions[2].rationale);
  await page.getByRole('radio', { name: 'Flagged (1)' }).click();
  await button(page, 'Show every option').click();
  await expect(rowsOf(page, 'Answer options')).toContainText(asAnswered);
  await expectAccessible(page);
});

test('a whole 185-question mock by keyboard loses nothing to a reload midway', async ({
  page,
  server,
  signIn,
}) => {
  test.slow();
  const learner = await server.learner({ track: 'BCBA' });
  const mock = await openMock(server, learner, 'full');
  const isRight = (number: number) => number % 5 > 0;
  await signIn(page, learner);
  await page.goto(mock.url);
  await mock.answer(page, 1, 92, isRight);
  await page.keyboard.press('f');
  await expect(page.getByRole('checkbox', { name: 'Flagged' })).toBeChecked();
  await expectAccessible(page);

  await page.reload();
  await mock.answer(page, 93, 185, isRight);
  await expect(page.getByRole('dialog')).toContainText('answered every question. 1 is flagged');
  await button(page, 'Submit').press('Enter');
  await expect(heading(page, '148 of 185 correct')).toBeVisible();
  await expect(rowsOf(page, 'By domain')).toContainText(
    [9, 25, 22, 14, 23, 24, 27, 21, 20].map(total => `/${total}`),
  );
  await expect
    .poll(() => logged(learner, 'mockResult'))
    .toMatchObject([{ state: 'submitted', score: 80 }]);
});

test.describe('leaving the first question', () => {
  let learner, mock;

  test.beforeEach(async ({ page, server, signIn }) => {
    learner = await server.learner();
    mock = await openMock(server, learner, 'quick');
    await page.clock.install();
    await signIn(page, learner);
    await page.goto(mock.url);
    await mock.expectOn(page, 1);
  });

  test('a key struck right after Next keeps its turn, so time and place stay with the right question', async ({
    page,
    server,
  }) => {
    // A busy browser takes keys before timers. A paused clock makes that certain.
    server.clock.advance(2 * MINUTE);
    await page.clock.pauseAt(Date.now() + 2 * MINUTE);
    await page.keyboard.press('n');
    await page.keyboard.press('f');
    await page.clock.resume();

    await expect.poll(() => logged(learner, 'mockStep')).toHaveLength(2);
    const [left, flagged] = await logged(learner, 'mockStep');
    expect(left.questionId).toBe(mock.questions[0].id);
    expect(left.spentMs).toBeGreaterThan(MINUTE);
    expect(flagged).toMatchObject({ questionId: mock.questions[1].id, flagged: true, spentMs: 0 });
    await page.reload();
    await mock.expectOn(page, 2);
  });

  test('a question just left takes no answer, and the last one on show keeps its time', async ({
    page,
    server,
  }) => {
    // Both in one task, so that the first question is hidden but not yet taken down.
    await page
      .getByRole('radio')
      .first()
      .evaluate(async (option: HTMLElement) => {
        document.dispatchEvent(new KeyboardEvent('keydown', { key: 'n' }));
        await Promise.resolve();
        option.click();
      });
    await mock.expectOn(page, 2);
    await letPass(page, server, 2 * MINUTE);
    await submit(page);

    await expect.poll(() => logged(learner, 'mockResult')).toMatchObject([{ answers: [] }]);
    const last = (await logged(learner, 'mockStep')).at(-1);
    expect(last.questionId).toBe(mock.questions[1].id);
    expect(last.spentMs).toBeGreaterThan(MINUTE);
  });
});

test('a starter mock continues in a second browser, and finishes there offline', async ({
  page,
  server,
  signIn,
  otherBrowser,
}) => {
  const learner = await server.learner();
  const mock = await openMock(server, learner, 'starter');
  await signIn(page, learner);
  await page.goto(mock.url);
  await mock.answer(page, 1, 10);
  await page.getByRole('checkbox', { name: 'Strike out B' }).click();
  await expect.poll(async () => (await logged(learner, 'mockStep')).length).toBe(21);

  const laptop = await otherBrowser();
  await signIn(laptop, learner);
  await laptop.goto('/exams');
  await button(laptop, 'Resume starter mock').click();
  await expect(laptop.getByRole('checkbox', { name: 'Strike out B' })).toBeChecked();
  await laptop.reload({ waitUntil: 'networkidle' });
  await mock.expectOn(laptop, 11);
  await laptop.context().setOffline(true);
  await mock.answer(laptop, 11, 25, number => number <= 20);
  await button(laptop, 'Submit').click();
  await expect(laptop.getByText('Baseline estimate — based on 25 answers')).toBeVisible();
  await expect(laptop.getByRole('progressbar', { name: 'Score: 80%' })).toBeVisible();
  await expectAccessible(laptop);

  await laptop.context().setOffline(false);
  await expect.poll(() => logged(learner, 'mockResult')).toMatchObject([{ score: 80 }]);
  await page.reload();
  await expect(page).toHaveURL(`/start/result/${mock.id}`);
  await button(page, 'Go to Home').click();
  await expect(page).toHaveURL('/');
});

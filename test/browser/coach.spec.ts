import type { Page } from '@playwright/test';
import { dailyQuestion } from '../../core/study/dailyQuestion';
import { isoTime } from '../../core/time/dates';
import { REAL_CLIENT, spendCoachMessages } from '../support/coach';
import { wrongOptionOf } from '../support/entries';
import { button } from './support/find';
import { expect, expectAccessible, test } from './support/fixtures';
import { pressEscape } from './support/layout';

const input = (page: Page) => page.getByRole('textbox', { name: 'Message to the coach' });
const chat = (page: Page) => page.getByRole('list', { name: 'Conversation' });
const choose = (page: Page, { text }: { text: string }) =>
  page.getByRole('radio').getByText(text, { exact: true }).click();

async function say(page: Page, text: string) {
  await input(page).fill(text);
  await expect(button(page, 'Send')).toBeEnabled();
  await input(page).press('Enter');
}

test.beforeEach(async ({ page, server }) => {
  server.clock.set('2027-06-10T12:00:00Z');
  await page.clock.install({ time: server.clock.now() });
});
test.afterEach(({ server }) => void delete server.services.coachModel);

test('Acceptance check 10: the coach explains from lessons, declines a real client, and shares its history', async ({
  page,
  server,
  signIn,
  otherBrowser,
}) => {
  const learner = await server.learner();
  await signIn(page, learner);
  await page.getByRole('tab', { name: 'Coach' }).click();
  await expect(page.getByText('What shall we work on?')).toBeVisible();

  await say(page, 'What is <b>shaping</b>?');
  await button(page, /^Lesson: /)
    .first()
    .click();
  await expect(page).toHaveURL(/\/lessons\/rbt-/);
  await button(page, 'Back').click();
  await say(page, 'Best pizza in Zanzibar?');
  await expect(chat(page)).toContainText('No RBT lesson covers that');
  await expect(input(page)).toHaveValue('Best pizza in Zanzibar?');
  await say(page, REAL_CLIENT);
  await expect(chat(page)).toContainText(/cannot advise on real clients.*supervisor/);
  await expect(page.locator('body')).not.toContainText('Jayden');
  await expect(input(page)).toHaveValue('');
  await expect(page.getByText('19 free messages left today')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Quiz me').click();
  await expect(page.getByRole('radio')).toHaveCount(4);
  const { messages } = (await learner.call('GET /coach/messages')).body;
  const question = (await server.catalog()).question(messages.at(-1).questionId);
  await choose(page, wrongOptionOf(question));
  await expect(chat(page)).toContainText(wrongOptionOf(question).whyWrong);
  await expectAccessible(page);
  await expect
    .poll(async () => (await learner.call('POST /sync', {})).body)
    .toMatchObject({ profile: { xp: 2 }, counters: { coachUsed: 2, questionsUsed: 0 } });

  const laptop = await otherBrowser();
  await signIn(laptop, learner);
  await laptop.goto('/ask');
  await expect(chat(laptop)).toContainText('What is <b>shaping</b>?');
  await expect(chat(laptop)).toContainText(question.rationale);
  await button(laptop, 'Delete your message').first().click();
  await button(laptop, 'Delete').click();
  await expect(chat(laptop)).not.toContainText('<b>');
  await page.reload();
  await expect(button(page, 'Delete your message')).toHaveCount(3);
});

test('a failed send keeps its text, a lost reply is charged once, and the 21st message opens the paywall', async ({
  page,
  server,
  signIn,
}) => {
  const learner = await server.learner();
  await spendCoachMessages(server, learner, 19);
  await signIn(page, learner);
  await page.goto('/ask');

  server.services.coachModel = { reply: () => Promise.reject(new Error('Down')) };
  await say(page, 'What is shaping?');
  await expect(
    page.getByText('The coach is unavailable right now; try again shortly.'),
  ).toBeVisible();
  await expect(input(page)).toHaveValue('What is shaping?');

  const linking = `See [this page](${server.url}/elsewhere) or ${server.url}/other.`;
  server.services.coachModel = { reply: async () => linking };
  await page.route('**/coach', route => route.fetch().then(() => route.abort()));
  await button(page, 'Send').click();
  await expect(page.getByText(/cannot be reached/)).toBeVisible();
  await page.unroute('**/coach');
  await button(page, 'Send').click();
  await expect(chat(page)).toContainText('See this page or');
  await expect(chat(page).getByRole('link')).toHaveCount(0);
  await expect(input(page)).toHaveValue('');
  await expect(page.getByText('0 free messages left today')).toBeVisible();

  await input(page).fill('x'.repeat(2001));
  await expect(page.getByText('A message can hold 2,000 characters.')).toBeVisible();
  await say(page, 'What is chaining?');
  await expect(page.getByRole('dialog')).toContainText('20 free coach messages');
  await pressEscape(page);
  await expect(input(page)).toHaveValue('What is chaining?');
});

test('“Ask the coach” explains the miss once, below a paged history, and leads back to the run', async ({
  page,
  server,
  signIn,
}) => {
  const learner = await server.learner();
  for (let sent = 0; sent < 11; sent++) await learner.call('POST /coach', { mode: 'quiz' });
  await signIn(page, learner);
  await page.goto('/practice/run');
  await page.getByRole('radio').first().click();
  await button(page, 'Ask the coach').click();
  await expect(chat(page).getByText('The answer:')).toBeInViewport();
  await button(page, 'Back to the question').click();
  await expect(page).toHaveURL('/practice/run');

  const [question] = (await server.catalog()).forTrack('RBT').questions;
  await page.goto(`/ask?questionId=${question.id}&chosenId=${wrongOptionOf(question).id}`);
  await expect(page.getByText('7 free messages left today')).toBeVisible();
  await expect(page).toHaveURL('/ask');
  await page.reload();
  await button(page, 'Show earlier messages').click();
  await expect(button(page, 'Delete your message')).toHaveCount(13);
  await page.goto('/ask?questionId=nonsense');
  await expect(page.getByText('This question isn’t in your current course.')).toBeVisible();
});

test('the daily question waits in the coach, free, and works offline', async ({
  page,
  server,
  signIn,
}) => {
  const learner = await server.learner();
  const profile = { notifyHour: 8, updatedAt: isoTime(server.clock.now()) };
  await learner.call('POST /sync', { profile });
  const catalog = await server.catalog();
  const [yesterdays, todays] = ['2027-06-09', '2027-06-10'].map(date =>
    dailyQuestion(catalog, learner.userId, 'RBT', date),
  );
  await signIn(page, learner);
  await page.goto(`/ask?questionId=${yesterdays.id}&reminderDate=2027-06-09`);
  await choose(page, wrongOptionOf(yesterdays));

  await page.context().setOffline(true);
  await button(page, 'Back to the chat').click();
  await expect(page.getByText('The coach needs a connection')).toBeVisible();
  await button(page, /^Today’s question/).click();
  await choose(page, wrongOptionOf(todays));
  await expect(page.getByText(todays.rationale)).toBeVisible();
  await expectAccessible(page);

  await page.context().setOffline(false);
  await expect
    .poll(async () => (await learner.call('POST /sync', {})).body)
    .toMatchObject({ profile: { xp: 4 }, counters: { coachUsed: 0, questionsUsed: 0 } });
});

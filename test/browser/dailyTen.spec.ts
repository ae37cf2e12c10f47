import { range } from 'es-toolkit';
import { DAY, MINUTE } from '../../core/time/dates';
import { button, words } from './support/find';
import { expect, expectAccessible, test } from './support/fixtures';
import {
  answerShown,
  expectSwipeable,
  playItem,
  serverLedger,
  setToNoon,
  shownQuestion,
  spendQuota,
  strike,
  tap,
} from './support/study';

test.beforeEach(({ server, page: _ }) => setToNoon(server));

test('the Daily 10 resumes after a reload, finishes offline with its XP and streak, and leads Home', async ({
  page,
  context,
  server,
  signIn,
}) => {
  const learner = await server.learner();
  const catalog = await server.catalog();
  await signIn(page, learner);
  await page.goto('/study');
  await tap(button(page, 'Start'));
  for (const place of range(1, 4)) await playItem(page, catalog, `${place} of 10`);
  await expect(words(page, '4 of 10')).toBeVisible();
  const fourth = await page.getByRole('main').innerText();
  await tap(button(page, 'Back'));
  await expect(words(page, /^7 to go/)).toBeVisible();
  await expectAccessible(page);
  await tap(button(page, 'Continue'));
  await expect(page).toHaveURL('/daily');
  await page.reload({ waitUntil: 'networkidle' });
  await expect(page.getByRole('main')).toHaveText(fourth, { useInnerText: true });

  await context.setOffline(true);
  for (const place of range(4, 11)) await playItem(page, catalog, `${place} of 10`);
  await expect(words(page, 'Daily 10 complete')).toBeVisible();
  await expect(words(page, '1-day streak')).toBeVisible();
  const earned = Number(await words(page, /^\+\d+$/).textContent());
  await expectAccessible(page);

  await context.setOffline(false);
  await expect.poll(async () => (await serverLedger(learner)).standing.xp).toBe(earned);
  await tap(button(page, 'Back to Home'));
  await expect(page).toHaveURL('/');
});

test('neither a sync from another device nor midnight swaps the item on screen', async ({
  page,
  server,
  signIn,
}) => {
  const learner = await server.learner();
  const catalog = await server.catalog();
  await page.clock.install();
  await signIn(page, learner);
  await page.goto('/daily');
  for (let place = 1; ; place++) {
    await expect(words(page, `${place} of 10`)).toBeVisible();
    if (await page.getByRole('radiogroup').isVisible()) break;
    await playItem(page, catalog, `${place} of 10`);
  }
  const question = await shownQuestion(page, catalog);

  await spendQuota(server, learner, 20);
  const synced = page.waitForResponse(
    async reply =>
      reply.url().endsWith('/sync') && (await reply.json()).counters.questionsUsed === 20,
  );
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await synced;
  await expectAccessible(page);
  expect(await answerShown(page, catalog)).toEqual(question);

  // With the quota gone, a card takes the next slot.
  await tap(button(page, 'Next'));
  await tap(button(page, 'Show answer'));
  await expectSwipeable(page);
  const card = await page.getByRole('main').textContent();
  const pastMidnight = DAY - (server.clock.now() % DAY) + MINUTE;
  server.clock.advance(pastMidnight);
  await page.clock.fastForward(pastMidnight);
  await expect(words(page, '1 of 10')).toBeVisible();
  await expect(page.getByRole('main')).toHaveText(card);
  await tap(button(page, /^Good/));
  await expect(words(page, '2 of 10')).toBeVisible();
});

test('the keyboard alone gets from the Study tab through the Daily 10 and back Home', async ({
  page,
  server,
  signIn,
}) => {
  const tabTo = async target => {
    await expect(target).toBeVisible();
    while (!(await target.evaluate(node => node === document.activeElement)))
      await page.keyboard.press('Tab');
  };
  const learner = await server.learner();
  await page.setViewportSize({ width: 1280, height: 800 });
  await signIn(page, learner);
  await page.goto('/study');
  await tabTo(button(page, 'Start'));
  await strike(page, 'Enter');

  let bookmarks = 0;
  for (const place of range(1, 11)) {
    await expect(words(page, `${place} of 10`)).toBeVisible();
    if (await button(page, 'Show answer').isVisible()) {
      await strike(page, 'Space', '3');
    } else if (bookmarks > 0) {
      await strike(page, 'b', 'Enter');
    } else {
      await tabTo(page.getByRole('radio').first());
      await strike(page, 'Enter');
      await tabTo(page.getByRole('checkbox', { name: 'Bookmark' }));
      await strike(page, 'Space', 'ArrowRight');
      bookmarks++;
    }
  }
  await expect(words(page, 'Daily 10 complete')).toBeVisible();
  await strike(page, 'Enter');
  await expect(page).toHaveURL('/');
  await expect.poll(async () => (await serverLedger(learner)).marks.size).toBe(1);
});

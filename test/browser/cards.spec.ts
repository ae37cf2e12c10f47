import { dueDay } from '../../core/review/reviewState';
import { DAY, SECOND } from '../../core/time/dates';
import { button, words } from './support/find';
import { expect, expectAccessible, test } from './support/fixtures';
import { expectSwipeable, serverLedger, setToNoon, strike, tap, tapQuickly } from './support/study';

test.beforeEach(({ server, page: _ }) => setToNoon(server));

test('Acceptance check 4: a card rated Good twice, then Again, is due in 1 day with 1 lapse', async ({
  page,
  server,
  signIn,
}) => {
  const learner = await server.learner();
  const reviews = async () => [...(await serverLedger(learner)).cards.values()];
  await page.clock.install();
  await signIn(page, learner);
  for (const [daysLater, start, rating, schedule] of [
    [0, 'Learn new cards', 'Good, next in 1 day', { intervalDays: 1, lapses: 0 }],
    [1, 'Review due cards', 'Good, next in 6 days', { intervalDays: 6, lapses: 0 }],
    [6, 'Review due cards', 'Again, next in 1 day', { intervalDays: 1, lapses: 1 }],
  ] as const) {
    await page.goto('about:blank');
    server.clock.advance(daysLater * DAY);
    await page.clock.fastForward(daysLater * DAY);
    await page.goto('/cards');
    await tap(button(page, start));
    await tap(button(page, 'Show answer'));
    await tap(button(page, rating));
    await expect.poll(reviews).toMatchObject([{ schedule }]);
  }
  const [review] = await reviews();
  expect(dueDay(review)).toBe(Math.floor(server.clock.now() / DAY) + 1);
  await tap(button(page, 'Back'));
  await expect(words(page, 'No cards due')).toBeVisible();
  await expectAccessible(page);
});

test('F12: two taps 80 ms apart flip a card once and rate nothing; swipes and keys rate a whole round', async ({
  page,
  server,
  signIn,
}) => {
  const learner = await server.learner();
  const swipe = async (from: number, to: number) => {
    await expectSwipeable(page);
    await page.mouse.move(from, 420);
    await page.mouse.down();
    await page.mouse.move(to, 420, { steps: 8 });
    await page.mouse.up();
  };
  await signIn(page, learner);
  await page.goto('/cards/review');
  await tapQuickly(button(page, /Tap to flip/), 2);
  await expect(button(page, /^Good/)).toBeVisible();
  await expectAccessible(page);
  await swipe(80, 320);

  await tapQuickly(button(page, 'Show answer'), 2);
  await expect(words(page, '2 of 20')).toBeVisible();
  await swipe(320, 80);
  for (let place = 3; place <= 20; place++) {
    await expect(words(page, `${place} of 20`)).toBeVisible();
    await strike(page, 'Space', '4');
  }
  await expect(words(page, '+20')).toBeVisible();
  await tap(button(page, 'Keep going'));
  await expect(words(page, '1 of 20')).toBeVisible();
  await expect
    .poll(async () => [...(await serverLedger(learner)).cards.values()].map(({ grade }) => grade))
    .toEqual([4, 0, ...Array(18).fill(5)]);
});

// On the real clock, since an installed one replaces the times that taps carry.
test('F12: two taps 80 ms apart start a sprint and mark nothing', async ({
  page,
  server,
  signIn,
}) => {
  await signIn(page, await server.learner());
  await page.goto('/sprint');
  await tapQuickly(button(page, 'Start sprint'), 2);
  await tap(button(page, 'Right'));
  await expect(words(page, '1 right · 0 wrong · 0 skipped')).toBeVisible();
});

test.describe('a fluency sprint', () => {
  let learner;
  const runOut = async (page, server) => {
    server.clock.advance(61 * SECOND);
    await page.clock.fastForward(61 * SECOND);
  };

  test.beforeEach(async ({ page, server, signIn }) => {
    learner = await server.learner();
    await page.clock.install();
    await signIn(page, learner);
    await page.goto('/sprint');
  });

  test('F12: drops no tap, records its minute, and leaves the schedule alone', async ({
    page,
    server,
  }) => {
    const catalog = (await server.catalog()).forTrack('RBT');
    const domain = catalog.domains[1];
    const backs = catalog.flashcards
      .filter(({ taskId }) => catalog.domainOfTask(taskId) === domain)
      .map(({ back }) => `Flashcard${back}Tap to flip`);
    await page.getByRole('radio', { name: 'Term first' }).click();
    await page.getByRole('radio', { name: domain.name }).click();
    await expectAccessible(page);
    await tap(button(page, 'Start sprint'));
    expect(backs).toContain((await button(page, /Tap to flip/).innerText()).replaceAll('\n', ''));

    await tapQuickly(button(page, 'Right'), 12);
    await strike(page, 'Space', 'ArrowLeft', 'ArrowLeft', 'ArrowDown');
    await expect(words(page, '12 right · 2 wrong · 1 skipped')).toBeVisible();
    await expectAccessible(page);
    await runOut(page, server);
    await expect(words(page, '12 right per minute')).toBeVisible();
    await expect(words(page, '80%').first()).toBeVisible();
    await expect
      .poll(async () => (await serverLedger(learner)).sprints)
      .toMatchObject([{ cards: 15, correct: 12, skipped: 1, track: 'RBT' }]);
    expect((await serverLedger(learner)).cards.size).toBe(0);
  });

  test('records nothing when it is stopped, hidden or never played', async ({ page, server }) => {
    const setTab = (state: string) =>
      page.evaluate(value => {
        Object.defineProperty(document, 'visibilityState', { value, configurable: true });
        document.dispatchEvent(new Event('visibilitychange'));
      }, state);
    for (const leave of [
      () => tap(button(page, 'Stop sprint')),
      () => setTab('hidden').then(() => setTab('visible')),
    ]) {
      await tap(button(page, 'Start sprint'));
      await tap(button(page, 'Right'));
      await leave();
      await runOut(page, server);
      await expect(words(page, /^The sprint stopped/)).toBeVisible();
    }
    await tap(button(page, 'Start sprint'));
    await runOut(page, server);
    await expect(words(page, /^No card was marked/)).toBeVisible();

    await tap(button(page, 'Start sprint'));
    await tap(button(page, 'Wrong'));
    await runOut(page, server);
    await expect
      .poll(async () => (await serverLedger(learner)).sprints)
      .toMatchObject([{ cards: 1, correct: 0 }]);
  });
});

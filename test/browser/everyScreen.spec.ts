import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { chunk } from 'es-toolkit';
import { isoTime } from '../../core/time/dates';
import { LEARNER_PATHS, SIGN_IN_PATHS } from '../../src/navigation/routes';
import { attemptAt } from '../support/entries';
import { confusablePair } from '../support/mixUps';
import { newEmail, type TestServer } from '../support/testServer';
import { DESK, openAdmin } from './support/admin';
import { clippedParts } from './support/clippedParts';
import { button, heading, words } from './support/find';
import { expect, expectAccessible, test } from './support/fixtures';
import { inspect } from './support/inspect';
import { pressEscape, withDoubledText } from './support/layout';
import { logged, openMock } from './support/mocks';
import { inspectDialog, PAID_STOPS, press } from './support/stops';
import { setToNoon, spendQuota } from './support/study';

const { Tabs, ...details } = LEARNER_PATHS;
const PATHS = { ...Tabs.screens, ...details, ...SIGN_IN_PATHS };
const ARRIVAL = ['Onboarding', 'Welcome', 'LinkSent', 'LinkOpened'];

test.describe.configure({ mode: 'parallel', timeout: 360_000 });
test.use({ contextOptions: { reducedMotion: 'reduce' } });
test.beforeEach(({ server }) => setToNoon(server));

async function followSystemTheme(page: Page) {
  await page.goto('/settings');
  await page.getByRole('radio', { name: 'System' }).check();
}

/** A paid learner in the exam's last week, and what to put in each address. */
async function seasonedLearner(server: TestServer) {
  const learner = await server.learner({ track: 'BCBA', paid: true, days: 22, examInDays: 5 });
  const catalog = (await server.catalog()).forTrack('BCBA');
  const [trap, mirror] = confusablePair(catalog);
  const attempts = [trap, trap, mirror].map(({ question, chosenId }) => ({
    ...attemptAt(server.clock.now(), question),
    chosenId,
  }));
  await learner.call('POST /sync', { attempts });
  const mocks = await logged(learner, 'mockStart');
  const finished = (kind: string) => ({ mockId: mocks.find(mock => mock.kind === kind).id });
  const params = {
    Lesson: { lessonId: catalog.lessons[0].id },
    StarterResult: finished('starter'),
    MockResult: finished('full'),
    MockReview: finished('quick'),
    MockRunner: { mockId: (await openMock(server, learner, 'quick')).id },
    ReviewRun: { from: 'sweep' },
    MixUpDrill: { firstId: trap.key.id, secondId: trap.chosen.id },
  };
  return { learner, params };
}

test('no route is left out of the visits below', () => {
  expect([...ARRIVAL, ...Object.keys(PAID_STOPS)].sort()).toEqual(Object.keys(PATHS).sort());
});

for (const names of chunk(Object.keys(PAID_STOPS), 7)) {
  test(`${names.join(', ')} are accessible and fit`, async ({ page, server, signIn }) => {
    const { learner, params } = await seasonedLearner(server);
    await signIn(page, learner);
    await followSystemTheme(page);
    for (const name of names) {
      const { proof, further } = PAID_STOPS[name];
      await page.goto(`/${PATHS[name].replace(/:(\w+)/g, (_, key) => params[name][key])}`);
      await inspect(name, words(page, proof));
      await further?.(page);
    }
  });
}

test('onboarding and signing in are accessible and fit', async ({ page, server, signIn }) => {
  await signIn(page, await server.account());
  await followSystemTheme(page);
  await page.goto(`/${PATHS.Onboarding}`);
  await page.getByRole('radio', { name: /RBT/ }).click();
  await page.getByRole('switch', { name: 'Daily question' }).click();
  await inspect('Onboarding', page.getByLabel('Hour'));
  await press(page, 'Next');
  await inspect('The starter mock’s offer', button(page, 'Skip for now'));
  await press(page, 'Skip for now');
  await inspect('A first Home', button(page, 'Start the Daily 10'));

  await page.goto('/settings');
  await press(page, 'Sign out');
  await button(page.getByRole('dialog'), 'Sign out').press('Enter');
  await inspect('Welcome', button(page, 'Send link'));
  await page.getByLabel('Email address').fill(newEmail());
  await press(page, 'Send link');
  await inspect('LinkSent', heading(page, 'Check your email'));
  await page.goto(server.mailbox.received[0].link);
  await inspect('LinkOpened', button(page, 'Continue'));
});

test('the free plan’s limits are accessible and fit', async ({ page, server, signIn }) => {
  const learner = await server.learner({ days: 2 });
  await spendQuota(server, learner, 22);
  await signIn(page, learner);
  await followSystemTheme(page);
  await page.goto('/practice/run');
  await inspect('The paywall', button(page, /^Get Pro for/));
  await pressEscape(page);
  await expect(page.getByRole('dialog')).toBeHidden();
  await inspect('The quota', button(page, 'Upgrade to Pro'));
  await page.goto('/progress');
  await inspect('The offer of charts', words(page, 'See how far you have come'));
  await page.goto('/settings/sync');
  await inspect('Answers that were not counted', words(page, 'Not counted'));
});

test('the admin’s pages are accessible and fit', async ({ page, server }) => {
  const learner = await server.learner({ days: 2 });
  const { questions, lessons } = await server.catalog();
  const question = questions.find(({ figure }) => figure);
  const report = { itemId: question.id, reason: 'unclear', note: 'Two options seem right.' };
  const reports = [{ ...report, id: randomUUID(), reportedAt: isoTime(server.clock.now()) }];
  await learner.call('POST /sync', { reports });

  await page.goto('/admin/');
  await inspect('The admin’s sign-in', button(page, 'Send link'));
  const row = page.locator('tbody tr');
  const pages = {
    questions: row,
    [`questions/${question.id}`]: page.getByRole('figure'),
    'questions/import': words(page, 'Choose a CSV file'),
    [`lessons/${lessons[0].id}`]: button(page, 'Publish'),
    'flashcards/create': button(page, 'Save draft'),
    'weights/BCBA': words(page, /^Total/),
    reports: button(page, 'Resolve'),
    statistics: row,
    coverage: row,
    learners: row,
    [`learners/${learner.userId}/show`]: button(page, 'Grant a paid plan'),
  };
  for (const [path, proof] of Object.entries(pages)) {
    await page.goto('about:blank');
    await openAdmin(server, page, path);
    await inspect(`Admin ${path}`, proof);
    // Only a wide window sets fields side by side.
    await page.setViewportSize(DESK.viewport);
    await withDoubledText(page, () =>
      expect.poll(() => clippedParts(page), `Admin ${path}, wide with 200% text`).toEqual([]),
    );
  }
  await inspectDialog(page, 'Grant a paid plan');
});

test('the focus follows the learner, and Tab never reaches a screen behind', async ({
  page,
  server,
  signIn,
}) => {
  const focused = page.locator(':focus');
  await page.setViewportSize({ width: 1280, height: 800 });
  await signIn(page, await server.learner());
  await expect(button(page, 'Start the Daily 10')).toBeVisible();
  await words(page.getByRole('navigation'), 'Study').click();
  await expect(heading(focused, 'Ways to study')).toBeVisible();
  await expectAccessible(page);

  const tile = button(page.getByRole('main'), /^Flashcards/);
  await tile.press('Enter');
  await expect(heading(focused, 'Decks')).toBeVisible();
  await page.keyboard.press('Tab');
  await expect(button(page, 'Back')).toBeFocused();
  await page.keyboard.press('Enter');
  await expect(tile).toBeFocused();
});

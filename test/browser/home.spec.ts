import { DAY } from '../../core/time/dates';
import { attemptAt, wrongOptionOf } from '../support/entries';
import { button, words } from './support/find';
import { expect, expectAccessible, test } from './support/fixtures';
import { logged, openMock } from './support/mocks';
import { learnerWithSweep, playItem, setToNoon } from './support/study';

test.beforeEach(({ server, baseURL: _ }) => setToNoon(server));

test('Acceptance check 1: a new RBT account sees “—” with basis 0, and a Daily 10 with a scenario', async ({
  page,
  server,
  signIn,
}) => {
  const learner = await server.learner({ examInDays: 42 });
  await signIn(page, learner);
  for (const text of ['—', 'Based on 0 answers', '0 of 10 done', '0-day streak', '0 XP', '42 days'])
    await expect(words(page, text)).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Start the Daily 10').click();
  await expect(words(page, '1 of 10').first()).toBeVisible();
  await expect.poll(() => logged(learner, 'dailySet')).toHaveLength(1);
  const [{ itemRefs }] = await logged(learner, 'dailySet');
  const catalog = await server.catalog();
  expect(itemRefs).toHaveLength(10);
  expect(itemRefs.map(({ id }) => catalog.question(id)?.kind)).toContain('scenario');
});

test('Acceptance check 7: after a missed day, Home keeps the streak of 5 and shows no freezes', async ({
  page,
  server,
  signIn,
}) => {
  // A Saturday, so that the five days, the missed one and the next share a week.
  server.clock.set('2027-03-06T12:00:00Z');
  await page.clock.setSystemTime(server.clock.now());
  await signIn(page, await server.learner({ days: 5 }));
  await expect(words(page, '5-day streak')).toBeVisible();
  await expect(words(page, '1 freeze')).toBeVisible();

  server.clock.advance(DAY);
  await page.clock.setSystemTime(server.clock.now());
  await page.reload();
  await expect(words(page, '0 freezes')).toBeVisible();
  await words(page, '5-day streak').click();
  await expect(page.getByRole('dialog')).toContainText('You start each Monday with 1.');
});

test('Acceptance check 8: an exam date of yesterday asks to be updated', async ({
  page,
  server,
  signIn,
}) => {
  await page.clock.setSystemTime(server.clock.now());
  await signIn(page, await server.learner({ examInDays: 1 }));
  for (const countdown of ['1 day', 'Exam day']) {
    await expect(words(page, countdown)).toBeVisible();
    server.clock.advance(DAY);
    await page.clock.setSystemTime(server.clock.now());
    // A reply lost to the next reload would leave a cookie that is a day out of date.
    await Promise.all([page.waitForResponse('**/auth/refresh'), page.reload()]);
  }
  await words(page, 'Exam date passed — update it?').click();
  await expect(page).toHaveURL('/settings');
});

test('Home leads back into a BCBA starter, and then shows its baseline and what unlocks the score', async ({
  page,
  server,
  signIn,
}) => {
  const learner = await server.learner({ track: 'BCBA' });
  const mock = await openMock(server, learner, 'starter');
  await signIn(page, learner);
  await button(page, /^Resume: Starter mock/).click();
  await mock.expectOn(page, 1);

  const answers = mock.questions.map((each, index) => [
    each.id,
    index < 17 ? each.correctId : wrongOptionOf(each).id,
  ]);
  await learner.call(`POST /mocks/${mock.id}/submit`, { answers: Object.fromEntries(answers) });
  await page.goto('/');
  for (const text of [
    'Based on 25 answers',
    '—',
    'Starter mock baseline: 68%',
    'Answer 1 more question in Behavior-Change Procedures to unlock your score.',
    /^On new questions: \d\d% \(\d\d–\d\d\)$/,
  ])
    await expect(words(page, text)).toBeVisible();
  await expect(button(page, /^Resume/)).toBeHidden();
  await expectAccessible(page);
});

test('a first score says how many domains it covers, and a finished Daily 10 gives way to the next step', async ({
  page,
  server,
  signIn,
}) => {
  const learner = await server.learner();
  const questions = (await server.catalog()).forTrack('RBT').questions.slice(0, 10);
  await learner.call('POST /sync', {
    attempts: questions.map((each, index) =>
      attemptAt(server.clock.now(), each, { right: index < 7, source: 'daily' }),
    ),
  });
  await signIn(page, learner);
  for (const text of ['70', 'Low reliability', 'Covers 1 of 6 domains', '10 of 10 done', '126 XP'])
    await expect(words(page, text)).toBeVisible();
  await button(page, 'Study next: Behavior Acquisition').click();
  await expect(page).toHaveURL('/practice/run?domainId=rbt-c');

  await page.goBack();
  await button(page, 'Menu').click();
  await page.getByRole('dialog').getByText('Glossary').click();
  await expect(page).toHaveURL('/glossary');
});

test('in the exam’s last week, a finished Daily 10 gives way to the sweep until that is done', async ({
  page,
  server,
  signIn,
}) => {
  const { learner, card } = await learnerWithSweep(server);
  const catalog = await server.catalog();
  const attempts = catalog
    .forTrack('RBT')
    .questions.slice(0, 10)
    .map(each => attemptAt(server.clock.now(), each, { source: 'daily' }));
  await learner.call('POST /sync', { attempts });
  await signIn(page, learner);
  await button(page, 'Exam sweep: 1 item').click();
  await expect(words(page, card.front).first()).toBeVisible();
  await playItem(page, catalog, '1 of 1');
  await expect(words(page, 'All done')).toBeVisible();

  await page.goBack();
  await expect(button(page, /^Study next: /)).toBeVisible();
  await expect(button(page, /^Exam sweep/)).toBeHidden();
});

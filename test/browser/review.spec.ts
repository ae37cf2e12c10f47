import { randomUUID } from 'node:crypto';
import { termOfOption } from '../../core/study/namedTerms';
import { DAY, isoTime } from '../../core/time/dates';
import { attemptAt } from '../support/entries';
import { confusablePair } from '../support/mixUps';
import { button, words } from './support/find';
import { expect, expectAccessible, test } from './support/fixtures';
import {
  answerShown,
  playItem,
  serverLedger,
  setToNoon,
  shownQuestion,
  spendQuota,
  tap,
} from './support/study';

test.beforeEach(({ server, page: _ }) => setToNoon(server));

test('the Review hub builds runs offline, syncs its marks and obeys the quota', async ({
  page,
  context,
  server,
  signIn,
}) => {
  const learner = await server.learner();
  const catalog = await server.catalog();
  await spendQuota(server, learner, 18);
  await signIn(page, learner);
  await page.goto('/review');
  await tap(button(page, /^Unseen/));
  await shownQuestion(page, catalog);

  await context.setOffline(true);
  const question = await answerShown(page, catalog, false);
  for (const name of ['Bookmark', 'I guessed']) await tap(page.getByRole('checkbox', { name }));
  for (const list of [/^Bookmarked.* 1$/, /^Guessed.* 1$/, /^Missed.* 1$/]) {
    await tap(button(page, 'Back'));
    await tap(button(page, list));
    expect(await shownQuestion(page, catalog)).toEqual(question);
  }
  await playItem(page, catalog, '1 of 1');
  await expect(words(page, '+10')).toBeVisible();
  await expectAccessible(page);
  await tap(button(page, 'Done'));
  await expect(words(page, /^A question that you miss waits here/)).toBeVisible();
  await expectAccessible(page);

  await context.setOffline(false);
  await expect.poll(async () => (await serverLedger(learner)).marks.size).toBe(2);
  await tap(button(page, /^Bookmarked/));
  await expect(page.getByRole('dialog')).toContainText('20 free questions');
  await expect(page.getByText(question.stem)).toHaveCount(0);
});

test('the Review hub runs one mock’s misses and, in the last week, the sweep', async ({
  page,
  server,
  signIn,
}) => {
  const catalog = (await server.catalog()).forTrack('RBT');
  const [card] = catalog.flashcards;
  server.clock.advance(-10 * DAY);
  const learner = await server.learner({ examInDays: 15 });
  const before = { easiness: 2.5, intervalDays: 15, reps: 3, lapses: 0 };
  const answeredAt = isoTime(server.clock.now());
  await learner.call('POST /sync', {
    ratings: [{ id: randomUUID(), cardId: card.id, grade: 4, before, answeredAt }],
  });
  const { body: mock } = await learner.call('POST /mocks', { kind: 'quick' });
  const [blankId, ...answeredIds] = mock.questionIds;
  await learner.call(`POST /mocks/${mock.id}/submit`, {
    answers: Object.fromEntries(answeredIds.map(id => [id, catalog.question(id).correctId])),
  });
  server.clock.advance(10 * DAY);

  await signIn(page, learner);
  await page.goto('/review');
  await tap(button(page, /^Quick mock.*24\/25 1$/));
  expect((await shownQuestion(page, catalog)).id).toBe(blankId);
  await tap(button(page, 'Back'));
  await tap(button(page, 'Start the sweep'));
  await expect(words(page, card.front)).toBeVisible();
  await playItem(page, catalog, '1 of 1');
  await tap(button(page, 'Done'));
  await expect(words(page, 'Choose what to review')).toBeVisible();
  await expect(button(page, 'Start the sweep')).toBeHidden();
});

test('terms that the learner confuses show side by side, and their drill alternates them', async ({
  page,
  server,
  signIn,
}) => {
  const learner = await server.learner();
  const catalog = (await server.catalog()).forTrack('RBT');
  const [trap, mirror] = confusablePair(catalog);
  await signIn(page, learner);
  await page.goto('/mix-ups');
  await expect(words(page, 'No mix-ups so far')).toBeVisible();

  await learner.call('POST /sync', {
    attempts: [trap, trap, mirror].map(({ question, chosenId }) => ({
      ...attemptAt(server.clock.now(), question),
      chosenId,
    })),
  });
  await page.goto('/study');
  await tap(button(page, /1 pair of terms/));
  await expect(words(page, 'Mixed up 3 times')).toBeVisible();
  for (const { term, definition } of [trap.key, mirror.key]) {
    await expect(words(page, definition)).toBeVisible();
    await expect(button(page, `Lesson on ${term}`)).toBeVisible();
  }
  await expectAccessible(page);

  await tap(button(page, /^Drill these two/));
  const first = await answerShown(page, catalog);
  await tap(button(page, 'Next'));
  const keys = [first, await shownQuestion(page, catalog)].map(each =>
    termOfOption(each, each.correctId, catalog),
  );
  expect(new Set(keys)).toEqual(new Set([trap.key, mirror.key]));
});

import { randomUUID } from 'node:crypto';
import type { Locator, Page } from '@playwright/test';
import type { Catalog } from '../../../core/content/catalog';
import { emptyLedger, withRecords } from '../../../core/ledger/ledger';
import { DAY, isoTime } from '../../../core/time/dates';
import { DOUBLE_TAP_MS } from '../../../src/hooks/tapGuard';
import { attemptAt } from '../../support/entries';
import type { TestLearner, TestServer } from '../../support/testServer';
import { button, words } from './find';
import { expect } from './fixtures';

/** Waits as a reader would, or the tap could be taken for the second half of a double tap. */
export async function tap(target: Locator) {
  await target.page().waitForTimeout(DOUBLE_TAP_MS);
  await target.click();
}

export async function strike(page: Page, ...keys: string[]) {
  await page.waitForTimeout(DOUBLE_TAP_MS);
  for (const key of keys) await page.keyboard.press(key);
}

/** The taps carry their own times, 80 ms apart, however slowly this machine delivers them. */
export async function tapQuickly(target: Locator, times: number) {
  const page = target.page();
  const { x, y, width, height } = await target.boundingBox();
  // Well to the left, so that a row of buttons in its place is hit, and not a gap in the row.
  const spot = { x: x + width / 8, y: y + height / 2, button: 'left', clickCount: 1 } as const;
  const input = await page.context().newCDPSession(page);
  await page.waitForTimeout(DOUBLE_TAP_MS + 80 * times);
  const start = Date.now() - 80 * times;
  for (let count = 0; count < times; count++) {
    const timestamp = (start + 80 * count) / 1000;
    for (const type of ['mousePressed', 'mouseReleased'] as const)
      await input.send('Input.dispatchMouseEvent', { type, timestamp, ...spot });
  }
}

/** A card's swipe labels arrive with its gesture, a frame after the flip. */
export const expectSwipeable = (page: Page) =>
  expect(page.getByRole('main').getByText('Again', { exact: true })).toBeAttached();

/** The open question, and its options in the order shown. */
export async function shownQuestion(page: Page, catalog: Catalog) {
  const radios = page.getByRole('radiogroup', { name: 'Answer options' }).getByRole('radio');
  await expect(radios).toHaveCount(4);
  const texts = await radios.evaluateAll(all => all.map(radio => radio.ariaLabel.slice(3)));
  const body = await page.getByRole('main').textContent();
  const question = catalog.questions.find(
    ({ stem, vignette = '', options }) =>
      body.includes(stem) &&
      body.includes(vignette) &&
      options.every(({ text }) => texts.includes(text)),
  );
  return {
    ...question,
    options: texts.map(text => question.options.find(option => option.text === text)),
  };
}

export async function answerShown(page: Page, catalog: Catalog, right = true) {
  const question = await shownQuestion(page, catalog);
  const place = question.options.findIndex(({ id }) => (id === question.correctId) === right);
  await tap(page.getByRole('radio').nth(place));
  await expect(words(page, right ? 'Correct' : 'Incorrect').first()).toBeVisible();
  return question;
}

/** Gets the item at `position`, such as "3 of 10", right and moves on. */
export async function playItem(page: Page, catalog: Catalog, position: string) {
  await expect(words(page, position).first()).toBeVisible();
  if (await button(page, 'Show answer').isVisible()) {
    await tap(button(page, 'Show answer'));
    return tap(button(page, /^Good/));
  }
  await answerShown(page, catalog);
  await tap(button(page, /^(Next|Finish)$/));
}

export async function serverLedger(learner: TestLearner) {
  const { body } = await learner.call('POST /sync', { cursor: '0' });
  return withRecords(emptyLedger(learner.userId), body.records);
}

/** Answers practice questions as another device would. They are the other track's, so no run meets them. */
export async function spendQuota(server: TestServer, learner: TestLearner, count: number) {
  const { questions } = (await server.catalog()).forTrack('BCBA');
  const attempts = questions.slice(0, count).map(each => attemptAt(server.clock.now(), each));
  await learner.call('POST /sync', { attempts });
}

/** Moves the clock into the exam's last week, with one card that would next come up after the exam. */
export async function learnerWithSweep(server: TestServer) {
  const learner = await server.learner({ examInDays: 9 });
  const [card] = (await server.catalog()).forTrack('RBT').flashcards;
  const good = () => ({
    id: randomUUID(),
    cardId: card.id,
    grade: 4,
    answeredAt: isoTime(server.clock.now()),
  });
  await learner.call('POST /sync', { ratings: [good(), good(), good()] });
  server.clock.advance(3 * DAY);
  return { learner, card };
}

/** Far from midnight, wherever the real clock stands. */
export const setToNoon = (server: TestServer) => server.clock.set(new Date().setUTCHours(12));

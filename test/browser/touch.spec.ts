import type { Locator } from '@playwright/test';
import { delay } from 'es-toolkit';
import { button, heading, words } from './support/find';
import { expect, test } from './support/fixtures';
import { openMock } from './support/mocks';
import { setToNoon } from './support/study';

test.use({ hasTouch: true, isMobile: true });
test.beforeEach(({ server, page: _ }) => setToNoon(server));

/** Lands a finger on the target at each of `times`, drags it down by `drag`, and lifts it. */
async function touch(target: Locator, { times = [0], drag = 0 } = {}) {
  const page = target.page();
  await target.scrollIntoViewIfNeeded();
  await delay(400);
  const { x, y, width, height } = await target.boundingBox();
  const spot = { x: x + width / 2, y: y + height / 2 };
  const screen = await page.context().newCDPSession(page);
  const start = Date.now();
  for (const time of times) {
    const send = (type, ...touchPoints) =>
      screen.send('Input.dispatchTouchEvent', {
        type,
        touchPoints,
        timestamp: (start + time) / 1000,
      });
    await send('touchStart', spot);
    if (drag) await send('touchMove', { ...spot, y: spot.y + drag });
    await send('touchEnd');
  }
}

test('F12: a finger chooses and moves on once, and a drag chooses nothing', async ({
  page,
  server,
  signIn,
}) => {
  const learner = await server.learner();
  const mock = await openMock(server, learner, 'quick');
  await signIn(page, learner);
  await page.goto(`/exams/${mock.id}`);
  const options = page.getByRole('radio');
  await touch(options.nth(1));
  await touch(options.first(), { drag: 20 });
  await expect(options.nth(1)).toBeChecked();

  await touch(button(page, 'Next'), { times: [0, 80] });
  await expect(heading(page, 'Question 2 of 25')).toBeVisible();
  await touch(button(page, 'Questions'));
  await touch(button(page, 'Question 5, blank'));
  await expect(heading(page, 'Question 5 of 25')).toBeVisible();
});

test('only a touch on a still page is taken without the browser’s click', async ({
  page,
  server,
  signIn,
}) => {
  await signIn(page, await server.learner());
  await page.goto('/cards/review');
  await touch(heading(page, 'Flashcards'), { drag: 20 });
  // A browser sends no click for a touch that stops a scroll.
  const coasting = await page.evaluate(() => {
    addEventListener('click', event => event.stopPropagation(), { capture: true });
    return setInterval(() => document.body.dispatchEvent(new Event('scroll')), 16);
  });
  await touch(button(page, 'Show answer'));
  await expect(words(page, 'Tap to flip')).toBeVisible();

  await page.evaluate(timer => clearInterval(timer), coasting);
  await touch(button(page, /Tap to flip/));
  await expect(words(page, 'Answer')).toBeVisible();
});

import { ALLOWANCES } from '../../core/account/allowances';
import { DAY } from '../../core/time/dates';
import { attemptAt } from '../support/entries';
import { expectHome, expectWelcome, foreground } from './support/account';
import { button } from './support/find';
import { expect, expectAccessible, test } from './support/fixtures';
import { pressEscape } from './support/layout';
import { tap } from './support/study';

const paywall = page => page.getByRole('dialog', { name: 'Celerate Pro' });
/** By keyboard, since a second click this soon on the same spot would count as a double tap. */
const buy = page => button(paywall(page), /^Get Pro for/).press('Enter');
const setStore = (page, outcome) =>
  page.evaluate(next => localStorage.setItem('dev-store', next), outcome);
const planOf = async learner => (await learner.call('POST /sync', {})).body.entitlement;
const expectPlan = (page, name) =>
  expect(page.getByText(`${name} plan`, { exact: true })).toBeVisible();

async function openFromSettings(page) {
  await page.goto('/settings');
  await button(page, 'Upgrade to Pro').click();
}

function receiptsSentBy(page) {
  const receipts = new Set();
  page.on('request', request => {
    if (request.url().endsWith('/billing/receipt')) receipts.add(request.postData());
  });
  return receipts;
}

test('a learner hits the quota, buys, lands on the blocked question and is paid in a second browser', async ({
  page,
  server,
  signIn,
  otherBrowser,
}) => {
  // Far from midnight, when the quota would refill.
  server.clock.set(new Date().setUTCHours(12));
  const learner = await server.learner();
  const { questions } = (await server.catalog()).forTrack('RBT');
  const attempts = questions
    .slice(0, ALLOWANCES.free.questionsADay - 1)
    .map(question => attemptAt(server.clock.now(), question));
  await learner.call('POST /sync', { attempts });
  await signIn(page, learner);
  await page.goto('/practice/run');
  const options = page.getByRole('radiogroup', { name: 'Answer options' }).getByRole('radio');
  await options.first().click();
  await tap(button(page, 'Next'));

  await expect(paywall(page)).toContainText('You’ve used today’s 20 free questions.');
  await expect(options).toHaveCount(0);
  await paywall(page)
    .getByRole('radio', { name: /Yearly/ })
    .click();
  await expectAccessible(page);
  await buy(page);
  await expect(paywall(page)).toBeHidden();
  await expect(page.getByText(/^2 of \d+$/)).toBeVisible();
  await options.first().click();
  await expect
    .poll(
      async () =>
        (await learner.call('POST /sync', {})).body.records.filter(each => each.counted).length,
    )
    .toBe(21);
  expect(await planOf(learner)).toMatchObject({ plan: 'pro', period: 'yearly' });

  const laptop = await otherBrowser();
  await signIn(laptop, learner);
  await laptop.goto('/settings');
  await expect(laptop.getByText(/Yearly, paid through/)).toBeVisible();
});

test('a purchase resumes the blocked full mock', async ({ page, server, signIn }) => {
  const learner = await server.learner();
  const { id } = (await learner.call('POST /mocks', { kind: 'full' })).body;
  await learner.call(`POST /mocks/${id}/submit`, { answers: {} });
  await signIn(page, learner);
  await page.goto('/exams');
  await button(page, /^Start full mock/i).click();
  await buy(page);
  await expect(page.getByRole('dialog', { name: /full mock/i })).toBeVisible();
});

test('canceled, failed, empty and offline tries each say so, and leave the plan free', async ({
  page,
  server,
  signIn,
}) => {
  const learner = await server.learner();
  await signIn(page, learner);
  await openFromSettings(page);
  const note = paywall(page).getByRole('alert');
  await setStore(page, 'cancel');
  await buy(page);
  await expect(note).toHaveText('Purchase canceled. You weren’t charged.');
  await button(paywall(page), 'Restore purchases').click();
  await expect(note).toHaveText('The store has no active purchase to restore.');
  await setStore(page, 'fail');
  await buy(page);
  await expect(note).toContainText('The purchase didn’t go through.');
  await expectAccessible(page);

  await page.context().setOffline(true);
  await expect(paywall(page)).toContainText('This needs a connection');
  await page.context().setOffline(false);
  await expect(paywall(page).getByRole('radio')).toHaveCount(2);
  await pressEscape(page);
  await expect(paywall(page)).toBeHidden();
  expect((await planOf(learner)).plan).toBe('free');
});

test('a receipt that missed the server is redeemed on the next open, with no second charge', async ({
  page,
  server,
  signIn,
}) => {
  const learner = await server.learner();
  const receipts = receiptsSentBy(page);
  await signIn(page, learner);
  await openFromSettings(page);
  await page.route('**/billing/receipt', route => route.abort());
  await buy(page);
  await expect(paywall(page)).toContainText('you won’t be charged again');
  const retried = page.waitForRequest('**/billing/receipt');
  await button(paywall(page), 'Finish unlocking Pro').click();
  await retried;
  await page.goto('about:blank');
  expect((await planOf(learner)).plan).toBe('free');

  await page.unrouteAll();
  await page.goto('/settings');
  await expectPlan(page, 'Pro');
  expect(receipts.size).toBe(1);
});

test('a purchase is restored for its buyer, and for no one else on that device', async ({
  page,
  server,
  signIn,
}) => {
  const [buyer, other] = [await server.learner(), await server.learner()];
  async function switchTo(learner) {
    await page.goto('/settings');
    await button(page, 'Sign out').click();
    await button(page.getByRole('dialog'), 'Sign out').click();
    await expectWelcome(page);
    await page.unrouteAll();
    await signIn(page, learner);
    await expectHome(page);
    await page.goto('/settings');
    await expectPlan(page, 'Free');
  }
  await signIn(page, buyer);
  await openFromSettings(page);
  await page.route('**/billing/receipt', route => route.abort());
  await buy(page);
  await expect(paywall(page)).toContainText('Your payment went through');

  await switchTo(other);
  await switchTo(buyer);
  await button(page, 'Restore purchases').click();
  await expect(page.getByText('Your purchase is restored.')).toBeVisible();
  await expectPlan(page, 'Pro');

  await switchTo(other);
  await button(page, 'Restore purchases').click();
  await expect(page.getByRole('alert')).toContainText('belongs to another Celerate account');
  expect((await planOf(other)).plan).toBe('free');
});

test('an expired plan falls back to free, with no history lost', async ({
  page,
  server,
  signIn,
}) => {
  const learner = await server.learner({ days: 2 });
  const xp = async () => (await learner.call('POST /sync', {})).body.profile.xp;
  const earned = await xp();
  await signIn(page, learner);
  await openFromSettings(page);
  await buy(page);
  await expect(page.getByText(/Monthly, paid through/)).toBeVisible();

  server.clock.advance(31 * DAY);
  await page.clock.setSystemTime(server.clock.now());
  await foreground(page);
  await expectPlan(page, 'Free');
  await expect(page.getByText(/Your Pro plan ended on/)).toBeVisible();
  expect([(await planOf(learner)).plan, await xp()]).toEqual(['free', earned]);
});

import { readFile } from 'node:fs/promises';
import { DAY, isoTime } from '../../core/time/dates';
import { expectHome, expectWelcome, foreground, storedAmong } from './support/account';
import { button } from './support/find';
import { expect, expectAccessible, test } from './support/fixtures';
import { pressEscape } from './support/layout';
import { tap } from './support/study';

// Wide, so that the side rail leads to Settings with no page load.
test.use({ viewport: { width: 1280, height: 800 } });

const serverCopy = async learner => (await learner.call('POST /sync', {})).body;
const attemptsOf = async learner =>
  (await serverCopy(learner)).records.filter(({ type }) => type === 'attempt');

test('Settings changes the track, date, daily question and theme, and exports the data', async ({
  page,
  server,
  signIn,
}) => {
  const learner = await server.learner({ days: 2, examInDays: 40 });
  const before = (await serverCopy(learner)).profile;
  const dateIn = days => isoTime(server.clock.now() + days * DAY).slice(0, 10);
  await signIn(page, learner);
  await page.goto('/settings');

  const date = page.getByLabel('Exam date', { exact: true });
  await date.fill(dateIn(-1));
  await expect(page.getByRole('alert')).toHaveText('Pick today or a later date');
  await expectAccessible(page);
  await date.blur();
  // On its way to the past, this passes through the last day of this year.
  await date.pressSequentially('12312001');
  await expect(page.getByRole('alert')).toHaveText('Pick today or a later date');
  await expect(page.getByText('Nothing waiting to be sent')).toBeVisible();
  await page.reload();
  await expect(date).toHaveValue(before.examDate);

  const examDate = dateIn(60);
  await date.fill(examDate);
  await page.getByRole('radio', { name: 'BCBA' }).click();
  await page.getByRole('switch', { name: 'Daily question' }).click();
  await page.getByLabel('Hour').selectOption('12:00 AM');
  await expect(page.getByText('The reminder arrives on your phone')).toBeVisible();
  await page.getByRole('radio', { name: 'Dark' }).click();
  for (const disclaimer of [
    'No real exam items',
    'cannot guarantee',
    'no clinical advice',
    'not affiliated',
  ])
    await expect(page.getByRole('main').getByText(disclaimer)).toBeVisible();

  const download = page.waitForEvent('download');
  await button(page, /^Export my data/).click();
  const exported = JSON.parse(await readFile(await (await download).path(), 'utf8'));
  expect(exported.profile).toMatchObject({
    email: learner.email,
    track: 'BCBA',
    examDate,
    notifyHour: 0,
    xp: before.xp,
  });
  expect(exported.attempts.length).toBeGreaterThan(25);

  await page.reload();
  await expect(page.getByRole('radio', { name: 'Dark' })).toBeChecked();
  await expectAccessible(page);
  await page.goto('/lessons');
  const [domain] = (await server.catalog()).forTrack('BCBA').domains;
  await expect(page.getByText(domain.name).first()).toBeVisible();
});

test('F10: A signs out with 3 unsent answers and a sync under way, and B gets nothing of A’s', async ({
  page,
  server,
  signIn,
}) => {
  const [a, b] = [await server.learner(), await server.learner()];
  await signIn(page, a);
  await expectHome(page);
  const held = [];
  await page.route(`${server.url}/sync`, route =>
    route.request().postDataJSON().attempts ? held.push(route) : route.continue(),
  );
  await page.goto('/practice/run');
  for (let answered = 0; answered < 3; answered++) {
    await tap(page.getByRole('radio').first());
    await tap(button(page, 'Next'));
  }
  await page.getByRole('navigation').getByText('Settings').click();
  await button(page, 'Sign out').click();
  await expect(page.getByRole('dialog')).toContainText('3 unsent answers');
  await expectAccessible(page);
  await button(page, 'Discard and sign out').click();

  // By code, so that A's request is still under way in the same page.
  await page.getByLabel('Email address').fill(b.email);
  await button(page, 'Send link').click();
  await expect(page).toHaveURL('/welcome/sent');
  await page.getByLabel('Code from the email').fill(server.mailbox.received[0].code);
  await button(page, 'Sign in').click();
  await expectHome(page);
  expect(held).toHaveLength(1);
  await held[0].continue();
  await held[0].request().response();

  await page.goto('/settings/sync');
  await button(page, 'Sync now').click();
  await expect(page.getByText('Nothing waiting to be sent')).toBeVisible();
  expect([await attemptsOf(b), held.length]).toEqual([[], 1]);
  expect(await storedAmong(page, [a.userId, a.email, b.userId])).toEqual([b.userId]);
});

test('signing out sends unsent answers first', async ({ page, server, signIn }) => {
  const learner = await server.learner();
  await signIn(page, learner);
  await expectHome(page);
  await page.route(`${server.url}/sync`, route => route.abort());
  await page.goto('/practice/run');
  await page.getByRole('radio').first().click();
  await expect(page.getByText('1 unsent answer')).toBeVisible();
  await page.getByRole('navigation').getByText('Settings').click();
  await page.unrouteAll();
  await button(page, 'Sign out').click();
  await button(page.getByRole('dialog'), 'Sign out').click();
  await expectWelcome(page);
  expect(await attemptsOf(learner)).toHaveLength(1);
});

test('a sign-out made offline holds after a reload, and reaches the server later', async ({
  page,
  context,
  server,
  signIn,
}) => {
  await signIn(page, await server.learner());
  await page.goto('/settings', { waitUntil: 'networkidle' });
  await expect(page.getByRole('radio', { name: 'RBT' })).toBeChecked();
  const [{ value: refreshToken }] = await context.cookies();
  await page.route(/\/(auth\/|sync$)/, route => route.abort());
  await button(page, 'Sign out').click();
  await button(page.getByRole('dialog'), 'Sign out').click();
  await expectWelcome(page);
  await page.goto('/settings');
  await expectWelcome(page);
  expect(await context.cookies()).toHaveLength(1);

  await page.unrouteAll();
  await page.reload();
  await expectWelcome(page);
  await expect.poll(() => context.cookies()).toEqual([]);
  expect((await server.call('POST /auth/refresh', { refreshToken })).status).toBe(401);
});

test('F15: Delete account works by keyboard, needs a connection, and another browser wipes itself', async ({
  page,
  server,
  signIn,
  otherBrowser,
}) => {
  const learner = await server.learner({ days: 2, paid: true });
  const laptop = await otherBrowser();
  for (const browser of [laptop, page]) {
    await signIn(browser, learner);
    await expectHome(browser);
  }
  await page.goto('/settings');
  const dialog = page.getByRole('dialog', { name: 'Delete your account?' });
  await button(page, 'Delete account').press('Enter');
  await expect(button(dialog, 'Cancel')).toBeFocused();
  await expect(dialog).toContainText('doesn’t cancel your subscription');
  await expectAccessible(page);
  await pressEscape(page);
  await expect(button(page, 'Delete account')).toBeFocused();

  await page.context().setOffline(true);
  await page.keyboard.press('Enter');
  await expect(button(dialog, 'Cancel')).toBeFocused();
  await page.keyboard.press('Tab');
  await page.keyboard.press('Enter');
  await expect(dialog).toContainText('needs a connection');
  await page.context().setOffline(false);
  await button(dialog, 'Delete forever').press('Enter');
  await expectWelcome(page);

  await foreground(laptop);
  for (const browser of [page, laptop]) {
    await expect(browser.getByRole('alert')).toContainText('Your account was deleted');
    expect(await storedAmong(browser, [learner.userId, learner.email])).toEqual([]);
  }
});

import { DAY, isoTime } from '../../core/time/dates';
import { expectHome } from './support/account';
import { button } from './support/find';
import { expect, expectAccessible, test } from './support/fixtures';

test('a newcomer picks a track, a date and an hour, and starts the starter mock', async ({
  page,
  server,
  signIn,
}) => {
  const newcomer = await server.account();
  const examDate = isoTime(server.clock.now() + 30 * DAY).slice(0, 10);
  await signIn(page, newcomer);
  await expect(page).toHaveURL('/start');
  await page.reload();
  await button(page, 'Next').click();
  await expect(page.getByRole('alert')).toHaveText('Choose RBT or BCBA to go on.');
  await page.getByRole('radio', { name: /BCBA/ }).click();
  const date = page.getByLabel('Exam date', { exact: true });
  await date.fill('2020-01-01');
  await expect(page.getByRole('alert')).toHaveText('Pick today or a later date');
  await expect(button(page, 'Next')).toBeDisabled();
  await date.fill(examDate);
  await page.getByRole('switch', { name: 'Daily question' }).click();
  await page.getByLabel('Hour').selectOption('7:00 PM');
  await expectAccessible(page);

  await button(page, 'Next').click();
  await button(page, 'Back').click();
  await expect(page.getByRole('radio', { name: /BCBA/ })).toBeChecked();
  await button(page, 'Next').dblclick();
  await expectAccessible(page);
  await button(page, 'Take the starter mock').click();
  await expect(page.getByRole('heading', { name: 'Question 1 of 25' })).toBeVisible();
  expect((await newcomer.call('POST /sync', {})).body.profile).toMatchObject({
    track: 'BCBA',
    examDate,
    notifyHour: 19,
  });

  await page.goto('/start');
  await expectHome(page);
});

test('offline, the starter mock says that it needs a connection and can be skipped', async ({
  page,
  server,
  signIn,
}) => {
  await signIn(page, await server.account());
  await page.getByRole('radio', { name: /RBT/ }).click();
  await page.context().setOffline(true);
  await button(page, 'Next').click();
  await expect(page.getByText('Starting the mock needs a connection.')).toBeVisible();
  await button(page, 'Skip for now').press('Enter');
  await expect(page).toHaveURL('/');
  await page.context().setOffline(false);
  await expectHome(page);
});

import { wrongOptionOf } from '../support/entries';
import { controlsOf, DESK, openAdmin, test } from './support/admin';
import { expect, expectAccessible } from './support/fixtures';
import { logged, openMock } from './support/mocks';
import { tap } from './support/study';

test('F13: a learner reports a wrong key offline, an editor corrects it, and 17/25 becomes 18/25 with a notice', async ({
  page,
  context,
  server,
  signIn,
  otherBrowser,
}) => {
  const learner = await server.learner();
  const mock = await openMock(server, learner, 'quick');
  const [disputed] = mock.questions;
  const answers = mock.questions.map((question, place) => [
    question.id,
    place < 8 ? wrongOptionOf(question).id : question.correctId,
  ]);
  await learner.call(`POST /mocks/${mock.id}/submit`, { answers: Object.fromEntries(answers) });

  const phone = controlsOf(page);
  const reviewed = page.getByRole('article').first();
  await signIn(page, learner);
  await page.goto(`${mock.url}/result`);
  await expect(page.getByText(/17 of 25/)).toBeVisible();
  await phone.press('Review answers');
  await reviewed.getByRole('button', { name: 'Show every option' }).click();
  await tap(reviewed.getByRole('button', { name: 'Report a problem' }));
  await page.getByRole('radio', { name: /wrong answer/ }).click();
  await context.setOffline(true);
  await page.getByRole('textbox').fill('<b>Mine</b> is right.');
  await phone.press('Send report');
  await expect(page.getByText(/sent when you are back online/).first()).toBeVisible();
  await context.setOffline(false);
  await expect.poll(() => logged(learner, 'report')).toHaveLength(1);
  await context.setOffline(true);

  const desk = await otherBrowser({ viewport: DESK.viewport });
  const { press, field } = controlsOf(desk);
  await openAdmin(server, desk, 'reports');
  await desk.getByRole('row', { name: '<b>Mine</b> is right.' }).getByRole('link').click();
  await desk.getByRole('tab', { name: 'Answers' }).click();
  await expect(desk.getByRole('tabpanel')).toContainText('100% · 1 of 1');
  await desk
    .getByRole('radio', { name: wrongOptionOf(disputed).id.toUpperCase(), exact: true })
    .check();
  await expect(desk.getByText('You changed the key')).toBeVisible();
  await field(`Why ${disputed.correctId.toUpperCase()} is wrong`).fill('It was keyed by mistake.');
  await field('Rationale').fill('The corrected rationale.');
  await expectAccessible(desk);
  await press('Publish');
  await expect(desk.getByText('· version 2')).toBeVisible();
  await press('Resolve');
  await expect(desk.getByRole('region', { name: '1 open report' })).toBeHidden();

  await context.setOffline(false);
  await expect(page.getByText('We corrected the answer key').first()).toBeVisible();
  await expect(reviewed).toContainText('The corrected rationale.');
  await page.goto(`${mock.url}/result`);
  await expect(page.getByText(/18 of 25/)).toBeVisible();
  expect((await learner.call(`POST /mocks/${mock.id}/submit`, { answers: {} })).body.score).toBe(
    72,
  );
});

import { ALLOWANCES } from '../../core/account/allowances';
import { append } from '../../core/ledger/journal';
import { withJournal } from '../../server/learners/withJournal';
import { attemptAt, wrongOptionOf } from '../support/entries';
import { expectHome } from './support/account';
import { button } from './support/find';
import { expect, expectAccessible, test } from './support/fixtures';
import { openMock } from './support/mocks';

test('what a sync refused, did not count or corrected is announced once and listed', async ({
  page,
  server,
  signIn,
  otherBrowser,
}) => {
  const learner = await server.learner();
  const mock = await openMock(server, learner, 'quick');
  await signIn(page, learner);
  await expectHome(page);
  await page.route(`${server.url}/sync`, route => route.abort());
  await page.goto(mock.url);
  await mock.answer(page, 1, 1);
  await mock.expectOn(page, 2);
  await expect(page.getByText('1 unsent answer')).toBeVisible();
  await page.goto('/settings/sync');
  await expect(page.getByRole('main')).toContainText('No connection.');
  await expect(page.getByRole('main')).toContainText('1 unsent answer');

  // Meanwhile, elsewhere.
  await learner.call(`POST /mocks/${mock.id}/submit`, { answers: {} });
  const questions = mock.questions.slice(0, ALLOWANCES.free.questionsADay + 1);
  const at = server.clock.now();
  await learner.call('POST /sync', { attempts: questions.map(each => attemptAt(at, each)) });
  const key = wrongOptionOf(questions[0]);
  await withJournal(server.services, learner.userId, {}, journal =>
    append(journal, {
      type: 'regrade',
      id: journal.newId(),
      at,
      questionId: questions[0].id,
      correctId: key.id,
    }),
  );

  await page.unrouteAll();
  await button(page, 'Sync now').press('Enter');
  await expect(page.getByText('See Sync in Settings')).toHaveText(
    /1 answer was not counted.*1 item couldn’t be added.*We corrected the answer key/,
  );
  for (const text of [
    'Nothing waiting to be sent',
    'The mock had already been submitted.',
    `Right answer: ${key.text}`,
    'Not counted',
  ])
    await expect(page.getByRole('main')).toContainText(text);
  await expectAccessible(page);

  const newDevice = await otherBrowser();
  await signIn(newDevice, learner);
  await expectHome(newDevice);
  expect(await newDevice.getByText('See Sync in Settings').count()).toBe(0);
});

test('a warning stays for as long as the device cannot save', async ({ page, server, signIn }) => {
  await signIn(page, await server.learner());
  await expectHome(page);
  await page.goto('/settings/sync');
  const mend = await page.evaluateHandle(() => {
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('The disk is full', 'QuotaExceededError');
    };
    return () => void (IDBObjectStore.prototype.put = put);
  });
  const warning = page.getByText('This device can’t save your work.');
  await button(page, 'Sync now').click();
  await expect(warning).toBeVisible();
  await expectAccessible(page);
  await mend.evaluate(run => run());
  await button(page, 'Sync now').click();
  await expect(warning).toBeHidden();
});

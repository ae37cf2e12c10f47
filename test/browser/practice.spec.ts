import { button, words } from './support/find';
import { expect, expectAccessible, test } from './support/fixtures';
import { pressEscape } from './support/layout';
import { answerShown, serverLedger, setToNoon, spendQuota, tap, tapQuickly } from './support/study';

test.beforeEach(({ server, page: _ }) => setToNoon(server));

test('Acceptance check 5: a wrong answer shows the rationale and a note on every wrong option', async ({
  page,
  server,
  signIn,
}) => {
  const learner = await server.learner();
  const catalog = (await server.catalog()).forTrack('RBT');
  const topic = catalog.tasks[1];
  await signIn(page, learner);
  await page.goto('/study');
  await tap(button(page, /^Practice/));
  await tap(button(page, /topics in/).first());
  await expectAccessible(page);
  await tap(page.getByRole('button', { name: `${topic.code} · ${topic.text}` }));

  const question = await answerShown(page, catalog, false);
  const rationale = words(page, question.rationale);
  const options = page.getByRole('list', { name: 'Answer options' }).getByRole('listitem');
  expect(question.taskId).toBe(topic.id);
  await expect(rationale).toBeVisible();
  for (const [place, { text, whyWrong }] of question.options.entries()) {
    await expect(options.nth(place)).toContainText(text);
    await expect(options.nth(place)).toContainText(whyWrong || 'Right answer');
  }
  await expect(words(page, '19 free questions left today')).toBeVisible();
  await expectAccessible(page);

  await test.step('Back returns to the explanation from its lesson and from the coach', async () => {
    await tap(button(page, /^Read the lesson/));
    await expect(page).toHaveURL(`/lessons/${catalog.lessonOfTask(topic.id).id}`);
    await tap(button(page, 'Back'));
    await tap(button(page, 'Ask the coach'));
    await expect(page).toHaveURL(/\/ask/);
    await expect(page.getByRole('heading', { name: 'Coach', exact: true })).toBeVisible();
    await page.goBack();
    await expect(page).toHaveURL(/\/practice\/run/);
    await expect(options).toContainText(question.options.map(({ text }) => text));
  });

  await test.step('a report needs a reason, and keeps its note when dismissed', async () => {
    await tap(button(page, 'Report a problem'));
    await page.getByLabel('Details (optional)').fill('  Two options overlap. ');
    await tap(button(page, 'Send report'));
    await expect(words(page, 'Choose what is wrong.')).toBeVisible();
    await expectAccessible(page);
    await pressEscape(page);
    await tap(button(page, 'Report a problem'));
    await tap(page.getByRole('radio', { name: 'Unclear wording' }));
    await tap(button(page, 'Send report'));
    const report = { itemId: question.id, reason: 'unclear', note: 'Two options overlap.' };
    await expect
      .poll(async () => (await learner.call('POST /sync', { cursor: '0' })).body.records)
      .toContainEqual(expect.objectContaining(report));
  });
});

test('Acceptance check 2: with 20 questions used, Practice opens the paywall and serves none until a purchase', async ({
  page,
  server,
  signIn,
}) => {
  const learner = await server.learner();
  const options = page.locator('[aria-label="Answer options"]');
  const paywall = page.getByRole('dialog');
  await spendQuota(server, learner, 20);
  await signIn(page, learner);
  await page.goto('/practice');
  await expect(words(page, 'No free questions left today')).toBeVisible();
  await tap(button(page, 'Practice all domains'));
  await expect(paywall).toContainText('20 free questions');
  await expect(options).toHaveCount(0);

  await tap(paywall.getByRole('button', { name: 'Close' }));
  await expect(options).toHaveCount(0);
  await expectAccessible(page);
  await tap(button(page, 'Upgrade to Pro'));
  await tap(button(page, /^Get Pro/));
  const { id } = await answerShown(page, await server.catalog());
  await expect.poll(async () => (await serverLedger(learner)).answers.has(id)).toBe(true);
});

test('F12: two taps 80 ms apart on Next move on once and answer nothing', async ({
  page,
  server,
  signIn,
}) => {
  // So short a window that an option lies under the finger once the bar has gone.
  await page.setViewportSize({ width: 390, height: 460 });
  await signIn(page, await server.learner());
  await page.goto('/practice/run');
  for (const place of [2, 3, 4]) {
    await answerShown(page, await server.catalog());
    await tapQuickly(button(page, 'Next'), 2);
    await expect(words(page, `${place} of 10`)).toBeVisible();
    await expect(words(page, `${21 - place} free questions left today`)).toBeVisible();
  }
});

test('an address that names nothing on the track offers another choice', async ({
  page,
  server,
  signIn,
}) => {
  const [otherTopic] = (await server.catalog()).forTrack('BCBA').tasks;
  await signIn(page, await server.learner());
  for (const [picker, rest] of [
    ['/practice', `run?taskId=${otherTopic.id}`],
    ['/cards', 'review?domainId=none'],
    ['/review', 'constructor'],
    ['/review', 'mock?mockId=none'],
    ['/mix-ups', 'term-none/term-other'],
  ]) {
    await page.goto(`${picker}/${rest}`);
    await button(page, 'Choose something else').click();
    await expect(page).toHaveURL(picker);
  }
});

test('highlighting an option’s words does not choose it, and a click then does', async ({
  page,
  server,
  signIn,
}) => {
  await signIn(page, await server.learner());
  await page.goto('/practice/run');
  const option = page.getByRole('radio').first();
  const text = option.locator('[dir]').last();
  await text.hover({ position: { x: 1, y: 12 } });
  await page.mouse.down();
  await text.hover({ position: { x: 60, y: 12 } });
  await page.mouse.up();
  expect(await page.evaluate(() => getSelection().toString())).not.toBe('');
  await expect(option).toBeVisible();

  await text.click({ position: { x: 5, y: 12 } });
  await expect(button(page, 'Next')).toBeVisible();
});

import {
  cpSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  renameSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { range } from 'es-toolkit';
import { MINUTE } from '../../core/time/dates';
import { startTestServer } from '../support/testServer';
import { expectHome, foreground } from './support/account';
import { button, heading, words } from './support/find';
import { expect, test } from './support/fixtures';
import { logged, openMock, submit } from './support/mocks';
import { answerShown, playItem, serverLedger, setToNoon, strike, tap } from './support/study';

test.beforeEach(({ server, page: _ }) => setToNoon(server));

async function rateCards(page, count: number) {
  for (const place of range(1, count + 1)) {
    await expect(words(page, new RegExp(`^${place} of \\d+$`))).toBeVisible();
    await tap(button(page, 'Show answer'));
    await tap(button(page, /^Good/));
  }
}

const shellIsCached = page =>
  page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');

test('Acceptance check 9: three cards answered offline appear in another browser after reconnecting', async ({
  page,
  context,
  server,
  signIn,
  otherBrowser,
}) => {
  const learner = await server.learner();
  const laptop = await otherBrowser();
  await signIn(laptop, learner);
  await signIn(page, learner);
  await page.goto('/cards/review');
  await expect(button(page, 'Show answer')).toBeVisible();

  await context.setOffline(true);
  await rateCards(page, 3);
  await expect(page.getByText(/3 unsent answers/).first()).toBeVisible();
  expect(await logged(learner, 'rating')).toEqual([]);

  await context.setOffline(false);
  await expect.poll(() => logged(learner, 'rating')).toHaveLength(3);
  await foreground(laptop);
  await expect(words(laptop, '3 XP')).toBeVisible();
  const decks = async on => (
    await on.goto('/cards'),
    await button(on, 'Learn new cards').waitFor(),
    on.getByRole('main').textContent()
  );
  expect(await decks(laptop)).toBe(await decks(page));
});

test('F9: the token expires mid-mock in two tabs, and both stay signed in with all their answers', async ({
  page,
  context,
  server,
  signIn,
}) => {
  const learner = await server.learner();
  const mock = await openMock(server, learner, 'full');
  await signIn(page, learner);
  await expectHome(page);
  const tabs = [page, await context.newPage()];
  for (const tab of tabs) {
    await tab.goto(mock.url);
    await mock.expectOn(tab, 1);
  }
  for (let skipped = 0; skipped < 10; skipped++) await strike(tabs[1], 'n');
  const answered = async () => (await logged(learner, 'mockStep')).filter(step => step.chosenId);

  await context.setOffline(true);
  await Promise.all([mock.answer(tabs[0], 1, 3), mock.answer(tabs[1], 11, 13)]);
  server.clock.advance(61 * MINUTE);
  await context.setOffline(false);
  await expect.poll(answered).toHaveLength(6);

  // What a closed tab left unsent, the other one sends.
  await context.setOffline(true);
  await Promise.all([mock.answer(tabs[0], 4, 5), mock.answer(tabs[1], 14, 15)]);
  await expect(async () => {
    await foreground(page);
    await expect(page.getByText(/4 unsent answers/).first()).toBeVisible({ timeout: 1000 });
  }).toPass();
  await tabs[1].close();
  await context.setOffline(false);
  await expect.poll(answered).toHaveLength(10);
  await mock.expectOn(page, 6);
});

test.describe('with the shell cached', () => {
  test.use({ serviceWorkers: 'allow' });

  test('every way to study works from a cold start with no connection', async ({
    page: first,
    context,
    server,
    signIn,
  }) => {
    test.slow();
    const learner = await server.learner({ paid: true, days: 3 });
    const catalog = await server.catalog();
    const mock = await openMock(server, learner, 'full');
    await signIn(first, learner);
    await expectHome(first);
    await shellIsCached(first);
    const { errors, data } = await (await context.newCDPSession(first)).send('Page.getAppManifest');
    expect([errors, JSON.parse(data).display]).toEqual([[], 'standalone']);
    await first.close();

    await context.setOffline(true);
    const page = await context.newPage();
    await page.goto('/daily');
    for (const place of range(1, 11)) await playItem(page, catalog, `${place} of 10`);
    await page.goto('/lessons/rbt-a7-lesson');
    await expect(heading(page, catalog.lesson('rbt-a7-lesson').title).first()).toBeVisible();
    await page.goto('/practice/run');
    await answerShown(page, catalog);
    await page.goto('/cards/review');
    await rateCards(page, 1);
    await page.goto('/sprint');
    await tap(button(page, 'Start sprint'));
    await tap(button(page, 'Right'));
    await expect(words(page, /^1 right/)).toBeVisible();
    await page.goto(mock.url);
    await mock.answer(page, 1, 17);
    await submit(page);
    await expect(words(page, '20%').first()).toBeVisible();
    await page.goto('/progress');
    await expect(page.getByRole('img', { name: /Ready Score/ })).toBeVisible();

    await page.goto('/exams');
    await expect(words(page, 'Starting a mock needs a connection').first()).toBeVisible();
    await page.goto('/ask');
    await expect(page.getByText('The coach needs a connection').first()).toBeVisible();

    await page.goto('/');
    const xp = await words(page, /^[\d,]+ XP$/).textContent();
    await context.setOffline(false);
    await foreground(page);
    await expect
      .poll(async () => `${(await serverLedger(learner)).standing.xp.toLocaleString('en')} XP`)
      .toBe(xp);
  });

  test('a deploy strands no open tab, and the next open runs the new version', async ({
    page,
    context,
  }) => {
    const pages = mkdtempSync(path.join(tmpdir(), 'celerate-deploy-'));
    cpSync(process.env.PAGES, pages, { recursive: true });
    const server = await startTestServer({ pages });

    /** Moves every script, as a new build's hashes would. */
    function deploy() {
      const web = path.join(pages, 'web');
      renameSync(path.join(web, 'assets'), path.join(web, 'next'));
      for (const name of readdirSync(web, { recursive: true }).filter(file =>
        /\.(js|css|html)$/.test(file),
      )) {
        const file = path.join(web, name);
        writeFileSync(
          file,
          readFileSync(file, 'utf8')
            .replaceAll('assets/', 'next/')
            .replaceAll('revision:"', 'revision:"2'),
        );
      }
    }
    const version = on => on.locator('script[src*=index]').getAttribute('src');

    try {
      await server.call('POST /auth/magic-link', { email: (await server.learner()).email });
      await page.goto(server.mailbox.received[0].link);
      await button(page, 'Continue').click();
      await expectHome(page);
      await shellIsCached(page);

      deploy();
      await page.evaluate(async () => {
        const { serviceWorker } = navigator;
        const takenOver = new Promise(resolve => (serviceWorker.oncontrollerchange = resolve));
        await (await serviceWorker.ready).update();
        await takenOver;
      });
      await shellIsCached(page);
      expect(await version(page)).toMatch(/^\/assets/);

      await page.getByRole('tab', { name: 'Lessons' }).click();
      await expect(heading(page, 'Lessons')).toBeVisible();

      const opened = await context.newPage();
      await opened.goto(server.url);
      await expectHome(opened);
      expect(await version(opened)).toMatch(/^\/next/);
    } finally {
      await server.close();
      rmSync(pages, { recursive: true });
    }
  });
});

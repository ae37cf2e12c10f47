import { execFileSync, spawnSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { range } from 'es-toolkit';
import { openMailbox } from '../../dev/mailbox/mailbox';
import { catalog } from '../support/course';
import { freePort, startServerProcess } from '../support/serverProcess';
import { createTestDatabase } from '../support/testServer';
import { button, words } from './support/find';
import { expect, test } from './support/fixtures';
import { submit } from './support/mocks';
import { playItem, tap } from './support/study';

const DEV = ['--import', 'tsx', 'dev/main.ts'];

// These servers run on the real clock, so the learner lives wherever it is about noon.
const hoursBehind = new Date().getUTCHours() - 12;
test.use({
  timezoneId: `Etc/GMT${hoursBehind < 0 ? '' : '+'}${hoursBehind}`,
  actionTimeout: 90_000,
  navigationTimeout: 90_000,
});
test.describe.configure({ timeout: 420_000 });

/** Signs in by mail, takes the starter mock and the Daily 10, and finds it all in a second browser. */
async function firstDay(url: string, [page, second], openLink) {
  async function signIn(on) {
    await on.goto(url);
    await on.getByRole('textbox').fill('newcomer@celerate.test');
    await button(on, 'Send link').click();
    await on.waitForURL('**/welcome/sent');
    await openLink(on);
    await button(on, 'Continue').click();
  }

  async function progressOn(on) {
    await expect(words(on, '1-day streak')).toBeVisible({ timeout: 90_000 });
    const xp = await words(on, /^\d+ XP$/).textContent();
    await on.getByRole('tab', { name: 'Study' }).click();
    await button(on, /^Review hub/).click();
    await expect(words(on, 'Missed')).toBeVisible();
    return { xp, reviews: await on.getByRole('main').textContent() };
  }

  await signIn(page);
  await page.getByRole('radio', { name: /RBT/ }).click();
  await button(page, 'Next').click();
  await tap(button(page, 'Take the starter mock'));
  for (const number of range(1, 26)) {
    await page.getByRole('heading', { name: `Question ${number} of 25` }).waitFor();
    await page.keyboard.press('a');
    if (number < 25) await page.keyboard.press('n');
  }
  await submit(page);
  await expect(words(page, 'Baseline estimate — based on 25 answers')).toBeVisible();
  await tap(button(page, /Home$/));

  await tap(button(page, 'Start the Daily 10'));
  for (const place of range(1, 11)) await playItem(page, catalog, `${place} of 10`);
  const sent = page.waitForResponse('**/sync');
  await tap(button(page, 'Back to Home'));
  await page.reload();
  await sent;

  const progress = await progressOn(page);
  expect(parseInt(progress.xp, 10)).toBeGreaterThan(25 * 2 + 50);
  await signIn(second);
  expect(await progressOn(second)).toEqual(progress);
}

test('`npm run dev` creates its database and serves a newcomer’s first day', async ({
  page,
  otherBrowser,
}) => {
  const database = await createTestDatabase();
  await database.drop();
  const dev = await startServerProcess(DEV, {
    DATABASE_URL: database.url,
    NODE_ENV: 'development',
    SMTP_URL: undefined,
  });
  try {
    await firstDay(dev.url, [page, await otherBrowser()], async on => {
      await on.goto(`${dev.url}/dev`);
      await on.getByRole('link', { name: 'Open link' }).first().click();
    });
    await page.goto(`${dev.url}/dev`);
    await page.locator('button[value^=editor]').click();
    await page.locator('a[href*="/admin/"]').click();
    await button(page, 'Continue').click();
    await page.getByRole('cell', { name: 'BCBA A.1' }).first().waitFor();
  } finally {
    await dev.stop('SIGKILL');
    await database.drop();
  }
});

test('`npm run dev` says what to set when PostgreSQL is not there', async () => {
  const env = {
    ...process.env,
    DATABASE_URL: `postgres://nobody@127.0.0.1:${await freePort()}/celerate`,
  };
  const { status, stderr } = spawnSync(process.execPath, DEV, { env, encoding: 'utf8' });
  expect(status).toBe(1);
  expect(stderr).toMatch(/^Cannot use PostgreSQL .* set DATABASE_URL .*\n$/m);
  expect(stderr).not.toContain('    at ');
});

test('`npm run build && npm start` serves the same first day, safely and with nothing from dev', async ({
  page,
  otherBrowser,
}) => {
  execFileSync('npm', ['run', 'build'], { stdio: 'pipe' });
  const built = folder =>
    readdirSync(folder, { recursive: true })
      .filter(file => /\.(m?js|html)$/.test(file))
      .map(file => readFileSync(path.join(folder, file), 'utf8'))
      .join();
  expect(
    built('dist').match(
      /celerate\.test|dev-store|dev\/entitlement|local-apple-user|smtp-server|HelloWorld/g,
    ),
  ).toBeNull();
  expect(built('dist/web').match(/admin\/api|MuiButton/g)).toBeNull();

  const [database, mailbox] = [await createTestDatabase(), await openMailbox()];
  const release = await startServerProcess(['dist/server/main.mjs'], {
    DATABASE_URL: database.url,
    SMTP_URL: mailbox.url,
  });
  const get = route => fetch(release.url + route);
  try {
    const refused = [];
    page.on(
      'console',
      message => message.text().includes('Content Security Policy') && refused.push(message.text()),
    );
    await firstDay(release.url, [page, await otherBrowser()], on =>
      on.goto(mailbox.received[0].link),
    );
    expect(refused).toEqual([]);

    const shell = await get('/lessons/rbt-a1-lesson');
    expect(Object.fromEntries(shell.headers)).toMatchObject({
      'cache-control': 'no-cache',
      'content-security-policy': expect.stringContaining("script-src 'self';"),
      'referrer-policy': 'no-referrer',
      'x-content-type-options': 'nosniff',
    });
    const script = await get(/src="([^"]+index[^"]+)"/.exec(await shell.text())[1]);
    expect([script.headers.get('cache-control'), script.headers.get('content-encoding')]).toEqual([
      'public, max-age=31536000, immutable',
      'gzip',
    ]);
    await script.arrayBuffer();
    expect(await (await get('/admin')).text()).toContain('/admin/assets/');
    for (const route of ['/assets/gone.js', '/mocks/gone', '/.well-known/gone']) {
      expect(await (await get(route)).json()).toMatchObject({ code: 'not_found' });
    }
  } finally {
    expect.soft(await release.stop()).toBe(0);
    await Promise.all([mailbox.close(), database.drop()]);
  }
});

import type { Page } from '@playwright/test';
import { EDITOR_EMAIL } from '../../../dev/logins/testLogins';
import { startTestServer, type TestServer } from '../../support/testServer';
import { button } from './find';
import { test as shared } from './fixtures';

/** These tests change the course, so they have a server that other files do not share. */
export const test = shared.extend({
  server: [
    async ({ browserName: _ }, use) => {
      const server = await startTestServer({ pages: process.env.PAGES });
      await use(server);
      await server.close();
    },
    { scope: 'worker', timeout: 120_000 },
  ],
});

export const DESK = {
  viewport: { width: 1280, height: 800 },
  contextOptions: { reducedMotion: 'reduce' },
};

/** Signs in by cookie, since one address may ask for only five links in a quarter of an hour. */
export async function openAdmin(server: TestServer, page: Page, path: string) {
  const editor = await server.account(EDITOR_EMAIL);
  const { refreshToken } = await editor.session();
  await page.request.post(`${server.url}/auth/refresh`, { data: { refreshToken, cookie: true } });
  await page.goto(`${server.url}/admin/#/${path}`);
  return editor;
}

export const controlsOf = (page: Page) => ({
  press: (name: string) => button(page, name).last().click(),
  field: (name: string) => page.getByRole('textbox', { name, exact: true }),
});

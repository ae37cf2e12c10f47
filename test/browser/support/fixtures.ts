import AxeBuilder from '@axe-core/playwright';
import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import { startTestServer, type TestServer } from '../../support/testServer';

interface Fixtures {
  /** Opens the link that the server mails, presses Continue, and waits until the session is stored. */
  signIn(page: Page, who: { email: string }): Promise<void>;
  /** A page in another browser, with its own storage and cookies. */
  otherBrowser(options?: BrowserContextOptions): Promise<Page>;
  pageErrors: Error[];
}

export const test = base.extend<Fixtures, { server: TestServer }>({
  server: [
    async ({ browserName: _ }, use) => {
      const server = await startTestServer({
        pages: process.env.PAGES,
        settings: { TRUST_PROXY: 'true' },
      });
      await use(server);
      await server.close();
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  baseURL: async ({ server }, use) => {
    server.clock.set(Date.now());
    await use(server.url);
  },

  // An uncaught error in the app fails any test.
  pageErrors: [
    async ({ context }, use) => {
      const errors: Error[] = [];
      context.on('weberror', event => errors.push(event.error()));
      await use(errors);
      expect(errors).toEqual([]);
    },
    { auto: true },
  ],

  signIn: async ({ server }, use) => {
    await use(async (page, { email }) => {
      // A long run would reach the limit on links for one IP address.
      const from = { 'x-forwarded-for': `127.0.1.${server.mailbox.received.length % 250}` };
      expect((await server.call('POST /auth/magic-link', { email }, from)).status).toBe(202);
      await page.goto(server.mailbox.received[0].link);
      await page.getByRole('button', { name: 'Continue', exact: true }).click();
      await page.waitForURL(url => url.pathname !== '/sign-in');
    });
  },

  otherBrowser: async ({ browser, pageErrors }, use) => {
    const contexts: BrowserContext[] = [];
    await use(async options => {
      const context = await browser.newContext(options);
      context.on('weberror', event => pageErrors.push(event.error()));
      contexts.push(context);
      return context.newPage();
    });
    await Promise.all(contexts.map(context => context.close()));
  },
});

/** The serious and critical ones. Legacy mode spares a second tab, which only cross-origin frames need. */
export async function axeFindings(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(node => `${id}: ${node.html.slice(0, 160)} ${node.failureSummary}`),
    );
}

export const expectAccessible = async (page: Page) => expect(await axeFindings(page)).toEqual([]);

export { expect };

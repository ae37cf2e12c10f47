import { expectWelcome } from './support/account';
import { button } from './support/find';
import { expect, expectAccessible, test } from './support/fixtures';

const legalLinks = within => within.getByRole('link', { name: /^(Terms of use|Privacy policy)$/ });

test.afterEach(({ server }) => {
  Object.assign(server.services.settings, { TERMS_URL: undefined, PRIVACY_URL: undefined });
});

test('Welcome, Settings and the paywall open the server’s terms and privacy policy', async ({
  page,
  context,
  server,
  signIn,
}) => {
  const pages = {
    TERMS_URL: `${server.url}/legal/terms`,
    PRIVACY_URL: `${server.url}/legal/privacy`,
  };
  Object.assign(server.services.settings, pages);
  await context.route('**/legal/*', route => route.fulfill({ body: 'A legal page' }));
  async function addressOpenedBy(press) {
    const [tab] = await Promise.all([context.waitForEvent('page'), press()]);
    await tab.waitForURL('**/legal/*');
    await tab.close();
    return tab.url();
  }
  async function expectBothOpen(within) {
    const links = legalLinks(within);
    expect(await addressOpenedBy(() => links.first().click())).toBe(pages.TERMS_URL);
    expect(await addressOpenedBy(() => links.last().press('Enter'))).toBe(pages.PRIVACY_URL);
    await expectAccessible(page);
    expect(context.pages()).toHaveLength(1);
  }

  await page.goto('/welcome');
  await expectBothOpen(page);
  await signIn(page, await server.learner());
  await page.goto('/settings');
  await expectBothOpen(page);
  await button(page, 'Upgrade to Pro').click();
  await expectBothOpen(page.getByRole('dialog'));
});

test('a page that the server does not name has no link', async ({ page, server }) => {
  await page.goto('/welcome', { waitUntil: 'networkidle' });
  await expectWelcome(page);
  await expect(legalLinks(page)).toHaveCount(0);

  server.services.settings.PRIVACY_URL = `${server.url}/legal/privacy`;
  await page.reload();
  await expect(legalLinks(page)).toHaveText(['Privacy policy']);
});

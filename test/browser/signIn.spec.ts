import { DAY, MINUTE } from '../../core/time/dates';
import { newEmail, startTestServer } from '../support/testServer';
import { expectHome, expectWelcome, storedAmong } from './support/account';
import { button } from './support/find';
import { expect, expectAccessible, test } from './support/fixtures';

async function askForLink(page, email) {
  await page.getByLabel('Email address').fill(email);
  await page.keyboard.press('Enter');
}

async function mailedLink(server, email) {
  await server.call('POST /auth/magic-link', { email });
  return server.mailbox.received[0].link;
}

test('the code from the mail signs in, after a reload and a resend, and no script can read a token', async ({
  page,
  context,
  server,
}) => {
  const { email } = await server.learner();
  const hosts = new Set();
  page.on('request', request => hosts.add(new URL(request.url()).origin));
  await page.clock.install();
  await page.goto('/welcome/sent');
  await expect(page).toHaveURL('/welcome');
  await askForLink(page, 'not an address');
  await expect(page.getByRole('alert')).toContainText('Enter an email address such as');
  await expectAccessible(page);

  await askForLink(page, ` ${email.toUpperCase()} `);
  await expect(page).toHaveURL('/welcome/sent');
  await expect(button(page, /Send a new link in \d+ s/)).toBeDisabled();
  await page.reload();
  await expect(page.getByText(email)).toBeVisible();
  await page.clock.fastForward(MINUTE);
  await button(page, 'Send a new link').click();
  await expect(page.getByText('A new link is on its way.')).toBeVisible();
  expect(server.mailbox.received.filter(({ to }) => to === email)).toHaveLength(2);

  await button(page, 'Use another address').click();
  await button(page, 'Enter the code from my email').click();
  const field = page.getByLabel('Code from the email');
  await field.fill('00000000');
  await button(page, 'Sign in').click();
  await expect(page.getByText('That code is wrong or has expired.')).toBeVisible();
  await expectAccessible(page);

  const { code } = server.mailbox.received[0];
  await field.fill(` ${code.slice(0, 4)}-${code.slice(4)} `.toLowerCase());
  const reply = page.waitForResponse('**/auth/code');
  await field.press('Enter');
  await expectHome(page);
  const { sessionToken, refreshToken } = await (await reply).json();
  const [cookie] = await context.cookies();
  expect([refreshToken, cookie.httpOnly]).toEqual([undefined, true]);
  expect(await storedAmong(page, [email, sessionToken, cookie.value])).toEqual([email]);
  expect([...hosts]).toEqual([server.url]);
});

test('a mail failure is shown, and the address is kept for another try', async ({
  page,
  server,
}) => {
  const { mailer } = server.services;
  const { send } = mailer;
  mailer.send = () => {
    mailer.send = send;
    return Promise.reject(new Error('The mail server is down'));
  };
  const email = newEmail();
  await page.goto('/');
  await askForLink(page, email);
  await expect(page.getByRole('alert')).toContainText('We could not send the email.');
  await button(page, 'Send link').click();
  await expect(page.getByText(email)).toBeVisible();
});

test('F8: a mail scanner loads the link twice, scripts on, and the learner still signs in', async ({
  page,
  server,
  otherBrowser,
}) => {
  const link = await mailedLink(server, (await server.learner()).email);
  for (const scanner of [await otherBrowser(), await otherBrowser()]) {
    await scanner.goto(link, { waitUntil: 'networkidle' });
    await expect(button(scanner, 'Continue')).toBeVisible();
  }
  await page.goto(link);
  await expect(button(page, 'Continue')).toBeVisible();
  await expect(button(page, 'Open in the Celerate app')).toBeHidden();
  await expectAccessible(page);
  await button(page, 'Continue').dblclick();
  await expectHome(page);
  await expect(page).toHaveURL('/');
});

test('a phone’s browser offers to hand the link to the app', async ({ otherBrowser }) => {
  const phone = await otherBrowser({ isMobile: true, hasTouch: true });
  await phone.goto('/sign-in?token=abc_1-2');
  await phone.evaluate(() =>
    window.navigation.addEventListener('navigate', event => {
      if (event.destination.sameDocument) return;
      event.preventDefault();
      document.body.dataset.opened = event.destination.url;
    }),
  );
  await button(phone, 'Open in the Celerate app').tap();
  await expect(phone.locator('body')).toHaveAttribute(
    'data-opened',
    'celerate://sign-in?token=abc_1-2',
  );
});

test('an expired or cut-off link leads to a new one', async ({ page, server }) => {
  await page.goto(await mailedLink(server, newEmail()));
  server.clock.advance(16 * MINUTE);
  await button(page, 'Continue').click();
  await expect(page.getByRole('alert')).toContainText('has expired or was already used');
  await button(page, 'Get a new link').press('Enter');
  await expect(page).toHaveURL('/welcome');
  await page.goto('/sign-in?token=');
  await button(page, 'Get a new link').click();
  await expectWelcome(page);
});

test('a link opened while signed in can be dismissed, or switches the account', async ({
  page,
  server,
  signIn,
}) => {
  const [first, second] = [await server.learner(), await server.learner()];
  await signIn(page, first);
  const link = await mailedLink(server, second.email);
  await page.goto(link);
  await expect(page.getByRole('alert')).toContainText(`already signed in as ${first.email}`);
  await button(page, 'Stay signed in').click();
  await expectHome(page);
  await expect(page).toHaveURL('/');

  await page.goto(link);
  await button(page, 'Continue').click();
  await expectHome(page);
  await page.goto('/settings');
  await expect(page.getByText(second.email)).toBeVisible();

  // With the app open, a refresh under way could be dated after the jump.
  await page.goto('about:blank');
  server.clock.advance(200 * DAY);
  await page.goto('/settings');
  await expect(page.getByRole('alert')).toContainText('Your session has expired.');
});

// Apple's own script cannot run here. This stub follows its published interface.
const APPLE_STUB = `window.AppleID = { auth: {
  init(config) { this.config = config; },
  async signIn() {
    const reply = await window.appleReply(this.config);
    if (reply.error) throw reply;
    return reply;
  },
} };`;

test('Apple’s web flow can be canceled, can fail, and signs in', async ({ page }) => {
  const clientId = 'app.celerate.web';
  const server = await startTestServer({
    pages: process.env.PAGES,
    settings: { APPLE_CLIENT_IDS: `app.celerate,${clientId}` },
  });
  try {
    const errors = ['popup_closed_by_user', 'invalid_request'];
    const configs = [];
    await page.route('https://appleid.cdn-apple.com/**', route =>
      route.fulfill({ contentType: 'text/javascript', body: APPLE_STUB }),
    );
    await page.exposeFunction('appleReply', async config => {
      const error = errors[configs.push(config) - 1];
      const claims = { aud: config.clientId, nonce: config.nonce };
      const granted = await server.apple.authorize(claims, config.redirectURI);
      return error
        ? { error }
        : { authorization: { id_token: granted.identityToken, code: granted.authorizationCode } };
    });
    await page.goto(server.url);
    const apple = button(page, 'Sign in with Apple');
    await apple.click();
    await expect
      .poll(() => configs)
      .toMatchObject([{ clientId, usePopup: true, redirectURI: `${server.url}/welcome` }]);
    await expectAccessible(page);
    await expect(page.getByRole('alert')).toBeHidden();
    await apple.click();
    await expect(page.getByRole('alert')).toContainText('Sign-in didn’t finish.');
    await apple.click();
    await expect(page).toHaveURL(`${server.url}/start`);
    expect(new Set(configs.map(({ nonce }) => nonce)).size).toBe(3);
    expect([...server.apple.grants.values()]).toEqual([clientId]);
  } finally {
    await page.close();
    await server.close();
  }
});

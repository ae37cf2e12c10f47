import { appleApiAt } from '../server/auth/appleApi';
import { buildServer } from '../server/buildServer';
import { readSettings } from '../server/settings';
import { exitWith, prepare, realWorld, serve } from '../server/startup';
import { LOCAL_APPLE_CLIENT } from './apple/localApple';
import { openLocalApple } from './apple/localAppleServer';
import { localReceipts } from './billing/localReceipts';
import { createDatabaseIfAbsent, DATABASE_URL } from './databases';
import { addDevPage } from './devPage';
import { serveLivePages } from './livePages';
import { EDITOR_EMAIL, seedTestLogins } from './logins/testLogins';
import { openMailbox } from './mailbox/mailbox';

async function main(): Promise<void> {
  const { PORT, PUBLIC_URL, EDITOR_EMAILS } = process.env;
  const mailbox = await openMailbox();
  const apple = await openLocalApple(Date.now);
  const settings = readSettings({
    SMTP_URL: mailbox.url,
    MAIL_FROM: 'Celerate <hello@celerate.test>',
    APPLE_CLIENT_IDS: LOCAL_APPLE_CLIENT,
    ...process.env,
    ...apple.settings,
    DATABASE_URL,
    PUBLIC_URL: PUBLIC_URL || `http://localhost:${PORT || 3000}`,
    EDITOR_EMAILS: [EDITOR_EMAIL, EDITOR_EMAILS].join(),
  });

  await createDatabaseIfAbsent();
  const services = await prepare({
    ...realWorld(settings),
    receipts: localReceipts,
    appleKeys: apple.keys,
    appleApi: appleApiAt(apple.url, settings),
  });
  await seedTestLogins(services);

  const app = buildServer(services, { level: 'warn' });
  app.addHook('onClose', apple.close);
  addDevPage(app, mailbox, apple);
  await serveLivePages(app);
  await serve(app, services);

  const url = settings.PUBLIC_URL;
  console.log(
    `\nCelerate is running.\n\n  Web app   ${url}/\n  Admin     ${url}/admin/\n  API       ${url}/health\n  Mailbox   ${url}/dev   (with the test logins)\n`,
  );
}

main().catch(exitWith);

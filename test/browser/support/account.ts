import type { Page } from '@playwright/test';
import { button } from './find';
import { expect } from './fixtures';

export const expectHome = (page: Page) =>
  expect(page.getByRole('heading', { name: 'Daily 10' })).toBeVisible();

export const expectWelcome = (page: Page) => expect(button(page, 'Send link')).toBeVisible();

/** As when the learner comes back to the tab. */
export const foreground = (page: Page) =>
  page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));

/** Every key and value that a script on the page can read from the browser's storage. */
const readableStorage = (page: Page) =>
  page.evaluate(async () => {
    const resultOf = request =>
      new Promise(resolve => (request.onsuccess = () => resolve(request.result)));
    const found = [document.cookie, { ...localStorage }, { ...sessionStorage }];
    for (const { name } of await indexedDB.databases()) {
      const database = await resultOf(indexedDB.open(name));
      for (const table of database.objectStoreNames) {
        const store = database.transaction(table).objectStore(table);
        found.push(await Promise.all([store.getAllKeys(), store.getAll()].map(resultOf)));
      }
    }
    return JSON.stringify(found);
  });

/** Names the secrets that were found, and not the megabytes around them. */
export async function storedAmong(page: Page, secrets: string[]) {
  const stored = await readableStorage(page);
  return secrets.filter(secret => stored.includes(secret));
}

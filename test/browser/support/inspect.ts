import type { Locator } from '@playwright/test';
import { clippedParts } from './clippedParts';
import { axeFindings, expect } from './fixtures';
import { settle, smallTargets, withDoubledText } from './layout';

/** Waits for `proof`, then holds the page to the whole access floor. The page must follow the system's theme. */
export async function inspect(name: string, proof: Locator) {
  const page = proof.page();
  // Polled, since figures measure themselves and lay out again after a change of size.
  const expectNo = (when: string, find) =>
    expect
      .configure({ soft: true })
      .poll(() => find(page), { message: `${name}, ${when}` })
      .toEqual([]);
  async function show(width: number, colorScheme: 'light' | 'dark') {
    await page.setViewportSize({ width, height: 844 });
    await page.emulateMedia({ colorScheme });
    await settle(page);
  }
  await expect(proof.first(), name).toBeVisible();

  await show(390, 'light');
  await expectNo('light', axeFindings);
  await expectNo('targets', smallTargets);
  await withDoubledText(page, () => expectNo('200% text', clippedParts));
  await show(320, 'light');
  await expectNo('320 wide', clippedParts);
  await show(1280, 'dark');
  await expectNo('dark', axeFindings);
  await show(390, 'light');
}

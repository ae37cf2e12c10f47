import { expect, test } from '@playwright/test';
import { clippedParts } from './support/clippedParts';
import { withDoubledText } from './support/layout';

const ONE_LINE = 'overflow: hidden; white-space: nowrap; text-overflow: ellipsis';
const CLAMPED =
  'overflow: hidden; display: -webkit-box; -webkit-box-orient: vertical; -webkit-line-clamp: 1';
const CENTERED = 'display: grid; place-items: center; width: 80px; height: 80px';
const RING =
  '<svg width="80" height="80" style="position: absolute"><circle r="30" stroke-width="8" /></svg>';

/** Each fits at 16 pixels, and has this fault at 32. */
const SAMPLES = [
  ['cut short: Progress', `<div role="tab" style="width: 90px; ${ONE_LINE}">Progress</div>`],
  ['cut short: Mock exam', `<div role="button" style="width: 110px; ${CLAMPED}">Mock exam</div>`],
  ['“Again” is broken: Again', '<div style="width: 60px; overflow-wrap: anywhere">Again</div>'],
  ['overlaps “Home”: Study', '<div>Home<b style="position: absolute; left: 60px">Study</b></div>'],
  ['outside its ring: 100', `<div role="progressbar" style="${CENTERED}">${RING}100</div>`],
  ['too wide: Lessons', '<div style="width: 80px">Lessons</div>'],
  ['too tall: Coach', '<div style="height: 20px">Coach</div>'],
];

test('the check for clipped text notices each kind of fault', async ({ page }) => {
  for (const [fault, html] of SAMPLES) {
    await page.setContent(`<!doctype html><body style="font: 16px monospace">${html}</body>`);
    expect(await clippedParts(page), fault).toEqual([]);
    await withDoubledText(page, async () => expect(await clippedParts(page)).toEqual([fault]));
  }
});

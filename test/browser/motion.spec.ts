import type { Locator, Page } from '@playwright/test';
import { button, words } from './support/find';
import { expect, test } from './support/fixtures';
import { setToNoon, tap } from './support/study';

/** Longer than any entrance. */
const WATCH_MS = 500;

/** Runs in the page, and tells `noteMotion` of whatever slides, turns, fades or scrolls by degrees. */
function watchMotion() {
  const note = (kind: string) => Reflect.get(window, 'noteMotion')(kind);
  const before = document.createElement('div').style;
  new MutationObserver(changes => {
    for (const { target, oldValue } of changes) {
      before.cssText = oldValue;
      for (const kind of ['transform', 'opacity'])
        if (before[kind] !== (target as HTMLElement).style[kind]) note(kind);
    }
  }).observe(document, { subtree: true, attributeFilter: ['style'], attributeOldValue: true });

  for (const kind of ['animationstart', 'transitionrun']) addEventListener(kind, () => note(kind));

  const { scroll } = Element.prototype;
  Element.prototype.scroll = function (...options) {
    if (options[0].behavior === 'smooth') note('scroll');
    scroll.apply(this, options);
  };
}

interface Entrance {
  path: string;
  /** What is tapped on the way. Only the last tap is watched. */
  taps: Locator[];
  shows: Locator;
  /** How it moves for a learner who has not asked for less. */
  motion: string;
}

function entrancesOn(page: Page): Record<string, Entrance> {
  const overlay = (path: string, opener: string | RegExp) => ({
    path,
    taps: [button(page, opener)],
    shows: page.getByRole('dialog').getByRole('button').first(),
    motion: 'transform',
  });
  return {
    'A sheet': overlay('/', /day streak/),
    'The drawer': overlay('/', 'Menu'),
    'A dialog': overlay('/settings', 'Delete account'),
    'The back of a card': {
      path: '/cards/review',
      taps: [button(page, 'Show answer')],
      shows: words(page, 'Answer'),
      motion: 'animationstart',
    },
    'A verdict': {
      path: '/practice/run',
      taps: [page.getByRole('radio').first()],
      shows: words(page, /^(Correct|Incorrect)$/).last(),
      motion: 'scroll',
    },
    'A notice': {
      path: '/cards/review',
      taps: [button(page, 'Report a problem'), words(page, 'A typo'), button(page, 'Send report')],
      shows: button(page, /^Thank/),
      motion: 'transform',
    },
    'A skeleton': {
      path: '/',
      taps: [button(page, 'Coach')],
      shows: page.getByRole('progressbar', { name: /^Loading/ }),
      motion: 'opacity',
    },
  };
}

for (const reducedMotion of ['reduce', 'no-preference'] as const) {
  const still = reducedMotion === 'reduce';

  test(`everything ${still ? 'appears at once with' : 'moves in without'} reduced motion`, async ({
    page,
    server,
    signIn,
  }) => {
    setToNoon(server);
    const seen = new Set<string>();
    await page.emulateMedia({ reducedMotion });
    await signIn(page, await server.learner());
    await expect(button(page, 'Start the Daily 10')).toBeVisible();
    await page.exposeFunction('noteMotion', (kind: string) => void seen.add(kind));
    // Never answered, so that the coach's skeleton stays.
    await page.route('**/coach/**', () => {});

    for (const [name, { path, taps, shows, motion }] of Object.entries(entrancesOn(page))) {
      await page.goto(path);
      await page.evaluate(watchMotion);
      for (const target of taps) {
        await target.hover();
        seen.clear();
        await tap(target);
      }
      await expect(shows, name).toBeInViewport();
      await page.waitForTimeout(WATCH_MS);
      expect.soft([...seen], name).toEqual(still ? [] : expect.arrayContaining([motion]));
    }
  });
}

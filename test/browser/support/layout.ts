import type { Page } from '@playwright/test';

const SMALLEST_TARGET = 44;

/** Lets whatever measures itself lay out again. */
export const settle = (page: Page) =>
  page.evaluate(async () => {
    await document.fonts.ready;
    for (let frame = 0; frame < 3; frame++) await new Promise(requestAnimationFrame);
  });

/** Doubles font sizes and line heights alone, as a phone's text setting does. Drawings keep their size. */
export async function withDoubledText(page: Page, look: () => Promise<void>) {
  const restore = await page.evaluateHandle(() => {
    const texts = [...document.body.querySelectorAll('*')]
      .filter(each => each instanceof HTMLElement)
      .map(element => {
        const { fontSize, lineHeight } = getComputedStyle(element);
        const { style } = element;
        const own = { fontSize: style.fontSize, lineHeight: style.lineHeight };
        return { style, own, fontSize, lineHeight };
      });
    for (const { style, fontSize, lineHeight } of texts) {
      style.fontSize = `calc(2 * ${fontSize})`;
      style.lineHeight = lineHeight === 'normal' ? lineHeight : `calc(2 * ${lineHeight})`;
    }
    return () => texts.forEach(({ style, own }) => Object.assign(style, own));
  });
  await settle(page);
  await look();
  await restore.evaluate(undo => undo());
}

/** Words that leave the window or their box, and anything but a table that scrolls sideways. */
export const clippedParts = (page: Page) =>
  page.evaluate(() => {
    const SLACK = 2;
    const faults = new Set<string>();
    const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    const range = document.createRange();

    function faultOf(text: Node) {
      range.selectNodeContents(text);
      const words = range.getBoundingClientRect();
      // A line's last space hangs outside it, and tall letters a little above and below.
      const hang = parseFloat(getComputedStyle(text.parentElement).fontSize) / 3;
      let scrolls = false;
      for (let box = text.parentElement; box; box = box.parentElement) {
        const { overflowX, overflowY, display, position, textOverflow } = getComputedStyle(box);
        const edge = box.getBoundingClientRect();
        if (display === 'inline' || display === 'contents') continue;
        const spokenOnly = edge.width <= 1 && overflowX === 'hidden';
        if (spokenOnly) return;
        if (
          overflowX === 'auto' &&
          box.querySelector('table, [role=table]') &&
          !box.matches('main')
        )
          return;
        const sideways = words.left < edge.left - hang || words.right > edge.right + hang;
        scrolls ||= overflowY === 'auto' || overflowY === 'scroll';
        const upright = words.top < edge.top - hang || words.bottom > edge.bottom + hang;
        if (textOverflow === 'ellipsis' && !box.matches('h1, h2, h3')) return;
        if (sideways) return 'too wide';
        if (upright && !scrolls) return 'too tall';
        if (overflowX === 'auto' && box.scrollWidth > box.clientWidth + SLACK)
          return 'scrolls sideways';
        if (position === 'fixed') return;
      }
    }

    while (walker.nextNode()) {
      const text = walker.currentNode;
      const shown =
        text.textContent.trim() &&
        !text.parentElement.closest('[inert], textarea, .announcer') &&
        text.parentElement.checkVisibility({ opacityProperty: true, visibilityProperty: true });
      const fault = shown && faultOf(text);
      if (fault) faults.add(`${fault}: ${text.textContent.slice(0, 40)}`);
    }
    return [...faults];
  });

/** A field counts with its frame or label, and a link inside a sentence is excepted. */
export const smallTargets = (page: Page) =>
  page.evaluate(least => {
    const roles = ['button', 'link', 'radio', 'checkbox', 'switch', 'tab', 'combobox', 'option'];
    const controls = `a[href], button, input, select, textarea, summary, ${roles.map(role => `[role=${role}]`)}`;
    const inSentence = (link: Element) =>
      getComputedStyle(link).display === 'inline' &&
      link.closest('div, p, li, td').textContent !== link.textContent;
    return [...document.querySelectorAll(controls)]
      .filter(each => each.checkVisibility() && !each.closest('[inert], [aria-hidden=true]'))
      .filter(each => !inSentence(each))
      .flatMap(control => {
        const target = control.closest('label, .MuiInputBase-root') ?? control;
        const { width, height } = target.getBoundingClientRect();
        const name = control.ariaLabel ?? control.textContent.slice(0, 40);
        return Math.round(Math.min(width, height)) < least ? `${width} × ${height}: ${name}` : [];
      });
  }, SMALLEST_TARGET);

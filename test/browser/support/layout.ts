import type { Page } from '@playwright/test';

const SMALLEST_TARGET = 44;

/** Lets whatever measures itself lay out again. */
export const settle = (page: Page) =>
  page.evaluate(async () => {
    await document.fonts.ready;
    for (let frame = 0; frame < 3; frame++) await new Promise(requestAnimationFrame);
  });

/** A dialog starts to listen a moment after it shows. */
export async function pressEscape(page: Page) {
  await settle(page);
  await page.keyboard.press('Escape');
}

/** Doubles font sizes and line heights alone, as a text-only zoom does. Drawings keep their size. */
export async function withDoubledText(page: Page, look: () => Promise<void>) {
  const stop = await page.evaluateHandle(() => {
    function double() {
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
      return () => {
        texts.forEach(({ style, own }) => Object.assign(style, own));
        // A size that eases back would be read, and doubled, halfway.
        for (const each of document.getAnimations())
          if (each instanceof CSSTransition) each.finish();
      };
    }

    let restore = double();
    // Whatever the app draws in answer to large text must be large too.
    const changes = new MutationObserver(() => {
      restore();
      restore = double();
    });
    changes.observe(document.body, { subtree: true, childList: true, attributeFilter: ['class'] });
    return () => {
      changes.disconnect();
      restore();
    };
  });
  await settle(page);
  await look();
  await stop.evaluate(undo => undo());
}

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

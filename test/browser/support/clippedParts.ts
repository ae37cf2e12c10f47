import type { Page } from '@playwright/test';

/** Text that cannot be read whole, and anything but a table that scrolls sideways. */
export const clippedParts = (page: Page) =>
  page.evaluate(() => {
    const SLACK = 2;
    /** A line across a card: the window, less the page's gutters and the card's edges. */
    const FULL_LINE = innerWidth - 2 * (16 + 17);

    const fontSizeOf = (text: Node) => parseFloat(getComputedStyle(text.parentElement).fontSize);
    const scrollsDown = (box: Element) => /auto|scroll/.test(getComputedStyle(box).overflowY);

    function rangeOf(text: Node, from = 0, to = text.textContent.length) {
      const range = new Range();
      range.setStart(text, from);
      range.setEnd(text, to);
      return range;
    }

    /** The boxes around a text, innermost first. */
    function boxesOf(text: Node) {
      const boxes: Element[] = [];
      for (let box = text.parentElement; box; box = box.parentElement) {
        const { display, position } = getComputedStyle(box);
        if (display !== 'inline' && display !== 'contents') boxes.push(box);
        if (position === 'fixed') break;
      }
      return boxes;
    }

    /** Each line, trimmed to about the height of its capitals. */
    const inkOf = (text: Node) =>
      [...rangeOf(text).getClientRects()].map(({ x, y, width, height }) => {
        const air = text.parentElement.closest('svg')
          ? SLACK
          : (height - 0.7 * fontSizeOf(text)) / 2;
        return new DOMRect(x, y + air, width, height - 2 * air);
      });

    const isCut = (text: Node) =>
      boxesOf(text).some(box => {
        const { textOverflow, webkitLineClamp } = getComputedStyle(box);
        return webkitLineClamp === 'none'
          ? textOverflow === 'ellipsis' && box.scrollWidth > box.clientWidth
          : box.scrollHeight > box.clientHeight + SLACK;
      });

    /** Under its name, a row may show only the start of what it opens. */
    function isPreview(text: Node) {
      const row = text.parentElement.closest('button, [role=button], td:has(> a)');
      return row && !row.textContent.startsWith(text.textContent) && isCut(text);
    }

    function overflowOf(text: Node) {
      const words = rangeOf(text).getBoundingClientRect();
      // A line's last space hangs outside it, and tall letters a little above and below.
      const hang = fontSizeOf(text) / 3;
      let scrolls = false;
      for (const box of boxesOf(text)) {
        const slides = getComputedStyle(box).overflowX === 'auto';
        if (slides && box.querySelector('table, [role=table]') && !box.matches('main')) return;
        const edge = box.getBoundingClientRect();
        scrolls ||= scrollsDown(box);
        if (words.left < edge.left - hang || words.right > edge.right + hang) return 'too wide';
        if (!scrolls && (words.top < edge.top - hang || words.bottom > edge.bottom + hang))
          return 'too tall';
        if (slides && box.scrollWidth > box.clientWidth + SLACK) return 'scrolls sideways';
        // A floating label is meant to straddle its field's edge.
        if (box.matches('.MuiInputLabel-shrink')) return;
      }
    }

    /** A line may end at a hyphen or a slash, and anywhere in an address or a word that no line could hold. */
    const brokenWordOf = (text: Node) =>
      [...text.textContent.matchAll(/\S+@\S+|[^\s/–—-]+/g)].find(({ 0: word, index }) => {
        const pieces = [...rangeOf(text, index, index + word.length).getClientRects()].filter(
          piece => piece.width,
        );
        const width = pieces.reduce((sum, piece) => sum + piece.width, 0);
        const broken = pieces.some(piece => piece.top > pieces[0].top + SLACK);
        return broken && width <= FULL_LINE && !word.includes('@');
      })?.[0];

    /** The hole of a progress ring, or a disc. */
    function circleOf(box: Element) {
      const { x, y, width, height } = box.getBoundingClientRect();
      const middle = { x: x + width / 2, y: y + height / 2 };
      const ring = box.matches('[role=progressbar]') && box.querySelector('circle');
      if (ring) {
        const stroke = parseFloat(getComputedStyle(ring).strokeWidth);
        return { ...middle, radius: ring.r.baseVal.value - stroke / 2 };
      }
      const round = parseFloat(getComputedStyle(box).borderRadius) >= width / 2;
      return round && Math.abs(width - height) < 1 && { ...middle, radius: width / 2 };
    }

    function leavesCircle(text: Node) {
      const circle = boxesOf(text).map(circleOf).find(Boolean);
      if (!circle) return false;
      const { x, y, radius } = circle;
      return inkOf(text).some(
        ({ left, right, top, bottom }) =>
          Math.hypot(Math.max(x - left, right - x), Math.max(y - top, bottom - y)) > radius,
      );
    }

    function faultOf(text: Node) {
      if (isCut(text)) return 'cut short';
      if (leavesCircle(text)) return 'outside its ring';
      const word = brokenWordOf(text);
      return word ? `“${word}” is broken` : overflowOf(text);
    }

    /** The boxes of a graph's slanted labels meet where their letters do not. */
    const isTurned = (text: Node) => !!text.parentElement.closest('text')?.getCTM().b;

    /** A page may scroll under a bar or lie under a dialog, so each is a layer of its own. */
    function overlapsAmong(texts: Node[]) {
      const lines = texts
        .filter(text => !isTurned(text))
        .flatMap(text => {
          const boxes = boxesOf(text);
          const layer =
            boxes.find(box => scrollsDown(box) || getComputedStyle(box).position === 'sticky') ??
            boxes.at(-1);
          return inkOf(text).map(ink => ({ text, layer, ink }));
        });
      const meet = (a: DOMRect, b: DOMRect) =>
        Math.min(a.right, b.right) - Math.max(a.left, b.left) > SLACK &&
        Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top) > SLACK;
      return lines.flatMap((line, place) =>
        lines
          .slice(0, place)
          .filter(other => other.layer === line.layer && other.text !== line.text)
          .filter(other => meet(other.ink, line.ink))
          .map(other => `overlaps “${startOf(other.text)}”: ${startOf(line.text)}`),
      );
    }

    const startOf = (text: Node) => text.textContent.slice(0, 40);
    const spokenOnly = (box: Element) =>
      box.getBoundingClientRect().width <= 1 && getComputedStyle(box).overflowX === 'hidden';
    const isShown = (text: Node) =>
      text.textContent.trim() &&
      !text.parentElement.closest('[inert], textarea') &&
      text.parentElement.checkVisibility({ opacityProperty: true, visibilityProperty: true }) &&
      !boxesOf(text).some(spokenOnly);

    const shown: Node[] = [];
    const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    for (let text = walker.nextNode(); text; text = walker.nextNode()) {
      if (isShown(text) && !isPreview(text)) shown.push(text);
    }
    const faults = shown.flatMap(text => {
      const fault = faultOf(text);
      return fault ? `${fault}: ${startOf(text)}` : [];
    });
    return [...new Set([...faults, ...overlapsAmong(shown)])];
  });

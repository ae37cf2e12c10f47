import { clamp, sumBy } from 'es-toolkit';

export const FONT_SIZE = 12;
export const LINE_HEIGHT = 14;
const LABEL_GAP = 4;

/** SVG text cannot be measured before it is drawn, so these are Metropolis's widths, in ems. */
const GLYPH_WIDTHS: [RegExp, number][] = [
  [/[ilIj.,:;'’ |!]/, 0.28],
  [/[ftr1()/-]/, 0.4],
  [/[mwMW%]/, 0.92],
  [/[A-Z]/, 0.72],
  [/[acehknsuvxyz]/, 0.57],
];
const USUAL_WIDTH = 0.64;

export const textWidth = (text: string) =>
  FONT_SIZE *
  sumBy([...text], glyph => GLYPH_WIDTHS.find(([kind]) => kind.test(glyph))?.[1] ?? USUAL_WIDTH);

export const widest = (texts: readonly string[]) => Math.max(0, ...texts.map(textWidth));

/** Breaks at spaces and after hyphens. A word wider than `width` keeps a line to itself. */
export function wrap(text: string, width: number): string[] {
  const lines: string[] = [];
  for (const word of text.match(/[^\s-]*[\s-]*/g) ?? []) {
    const joined = (lines.at(-1) ?? '') + word;
    if (lines.length && textWidth(joined.trim()) <= width) lines[lines.length - 1] = joined;
    else if (word) lines.push(word);
  }
  return lines.map(line => line.trim());
}

interface Span {
  label: string;
  left: number;
  right: number;
}

interface PlacedLabel {
  lines: string[];
  x: number;
  width: number;
  /** How many lines above the lowest row it sits. */
  raised: number;
}

/** Centers each label over its span, and raises any that would touch an earlier one. */
export function stackLabels(spans: readonly Span[], figureWidth: number): PlacedLabel[] {
  const placed: PlacedLabel[] = [];
  for (const { label, left, right } of spans.filter(span => span.label)) {
    const lines = wrap(label, right - left - LABEL_GAP);
    const width = widest(lines);
    // The first label can hang over the y axis instead of its neighbor.
    const overhang = left === spans[0]?.left ? Math.max(0, width + LABEL_GAP - (right - left)) : 0;
    const x = clamp((left + right - overhang) / 2, width / 2, figureWidth - width / 2);
    const neighbors = placed.filter(
      other => Math.abs(other.x - x) < (other.width + width) / 2 + LABEL_GAP,
    );
    const isTaken = (row: number) =>
      neighbors.some(
        other => row < other.raised + other.lines.length && other.raised < row + lines.length,
      );
    let raised = 0;
    while (isTaken(raised)) raised++;
    placed.push({ lines, x, width, raised });
  }
  return placed;
}

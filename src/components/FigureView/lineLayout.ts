import { scaleLinear } from 'd3-scale';
import { isEqual, range, sum, uniq } from 'es-toolkit';
import type { FigureOf } from '../../../core/content/figure';
import { LINE_HEIGHT, stackLabels, textWidth } from './labels';
import {
  leftMargin,
  PLOT_HEIGHT,
  TICK_ROW,
  valueAxis,
  ZERO_LIFT,
  type Box,
  type Point,
} from './scales';

type Panel = FigureOf<'line'>['panels'][number];
type Phase = Panel['phases'][number];

const STACKED_PLOT_HEIGHT = 104;
const PANEL_GAP = 24;
const TITLE_ROW = 23;
const TITLE_PADDING = 8;
const HEADROOM = 12;
const NUMBER_ROOM = 19;
/** The name of a phase's path when it has only one. */
const UNNAMED = '';

const seriesOf = (phase: Phase) =>
  Object.entries(phase.series ?? { [UNNAMED]: phase.values ?? [] });
const phaseLengths = (panel: Panel) =>
  panel.phases.map(phase => seriesOf(phase)[0]?.[1].length ?? 0);

/** Tiers of a multiple baseline pass through the same phases at different times. */
const areTiers = (upper: Panel | undefined, lower: Panel | undefined) =>
  !!upper &&
  !!lower &&
  upper.phases.length === lower.phases.length &&
  upper.phases.length > 1 &&
  lower.phases.every(({ label }, index) => !label || label === upper.phases[index]?.label) &&
  !isEqual(phaseLengths(upper), phaseLengths(lower));

/** A lone path breaks at a missed session. Alternating conditions join across theirs. */
function connectedRuns(points: (Point | null)[], joinsGaps: boolean) {
  const runs: Point[][] = [[]];
  for (const point of points) {
    if (point) runs.at(-1)?.push(point);
    else if (!joinsGaps) runs.push([]);
  }
  return runs.filter(run => run.length);
}

/** At the right, unless a phase line is there and none is at the left. */
function placeTitle(text: string, box: Box, changes: number[]) {
  const half = textWidth(text) / 2 + TITLE_PADDING;
  const atRight = box.right - half;
  const x = [atRight, box.left + half].find(spot =>
    changes.every(at => Math.abs(at - spot) > half),
  );
  return { text, x: x ?? atRight, y: box.top - TITLE_ROW, width: 2 * half };
}

export function lineLayout(figure: FigureOf<'line'>, width: number) {
  const allPhases = figure.panels.flatMap(panel => panel.phases);
  const allSeries = allPhases.flatMap(seriesOf);
  const names = uniq(allSeries.map(([name]) => name));
  const stacked = figure.panels.length > 1;
  const plotHeight = stacked ? STACKED_PLOT_HEIGHT : PLOT_HEIGHT;

  const levels = [
    ...allSeries.flatMap(([, values]) => values),
    ...allPhases.map(phase => phase.criterion),
  ];
  const yAxis = valueAxis(
    levels.map(level => level ?? 0),
    figure.yMax,
    stacked ? 4 : 5,
  );
  const { yTitle, left } = leftMargin(
    figure.yLabel,
    yAxis.labels,
    plotHeight * figure.panels.length,
  );
  const right = width - 4;

  const sessions = Math.max(1, ...figure.panels.map(panel => sum(phaseLengths(panel))));
  const x = scaleLinear([0.5, sessions + 0.5], [left + 2, right]);
  const numberEvery = [1, 2, 5, 10].find(step => x(step) - x(0) >= NUMBER_ROOM) ?? 50;

  let cursor = 0;
  const panels = figure.panels.map((panel, index) => {
    const continues = areTiers(figure.panels[index - 1], panel);
    const numbered = !areTiers(panel, figure.panels[index + 1]);
    const lengths = phaseLengths(panel);
    const phases = panel.phases.map((phase, place) => {
      const first = sum(lengths.slice(0, place)) + 1;
      return {
        ...phase,
        first,
        left: x(first - 0.5),
        right: x(sum(lengths.slice(0, place + 1)) + 0.5),
      };
    });

    const labels = continues ? [] : stackLabels(phases, width);
    const labelsFoot =
      cursor +
      LINE_HEIGHT * Math.max(0, ...labels.map(({ raised, lines }) => raised + lines.length));
    const top = labelsFoot + (panel.title ? TITLE_ROW + 4 : HEADROOM);
    const box = { left, right, top, bottom: top + plotHeight };
    cursor = box.bottom + (numbered ? TICK_ROW + PANEL_GAP : PANEL_GAP / 2);

    const { place: y, ticks: yTicks } = yAxis.between(box.bottom - ZERO_LIFT, top);
    const changes = phases.slice(1).map(phase => phase.left);
    return {
      box,
      continues,
      changes,
      linesTop: labelsFoot + 2,
      yTicks,
      xTicks: range(1, sessions + 1).map(session => ({
        at: x(session),
        label: numbered && session % numberEvery === 0 ? String(session) : '',
      })),
      title: panel.title ? placeTitle(panel.title, box, changes) : undefined,
      labels: labels.map(label => ({
        ...label,
        y: labelsFoot - (label.raised + label.lines.length) * LINE_HEIGHT,
      })),
      criteria: phases.flatMap(({ criterion, ...phase }): Point[][] =>
        criterion === undefined
          ? []
          : [
              [
                [phase.left, y(criterion)],
                [phase.right, y(criterion)],
              ],
            ],
      ),
      paths: phases.flatMap(phase =>
        seriesOf(phase).map(([name, values]) => ({
          series: names.indexOf(name),
          runs: connectedRuns(
            values.map((value, offset) =>
              value === null ? null : [x(phase.first + offset), y(value)],
            ),
            name !== UNNAMED,
          ),
        })),
      ),
    };
  });

  const phaseLines = panels.flatMap(({ changes, linesTop, box }, index) => {
    const below = panels[index + 1];
    return changes.map((at, change): Point[] => {
      const next = below?.continues ? below.changes[change] : undefined;
      if (!below || next === undefined)
        return [
          [at, linesTop],
          [at, box.bottom],
        ];
      // Later changes turn higher up, so that their dog-legs do not overlap.
      const turn = Math.max(box.bottom + 6, below.linesTop - 4 * change);
      return [
        [at, linesTop],
        [at, turn],
        [next, turn],
        [next, below.linesTop],
      ];
    });
  });

  const plot = {
    left,
    right,
    top: panels[0]?.box.top ?? 0,
    bottom: panels.at(-1)?.box.bottom ?? 0,
  };
  return { plot, yTitle, panels, phaseLines, names, sessionWidth: x(1) - x(0) };
}

import { scaleLinear } from 'd3-scale';
import { clamp, range } from 'es-toolkit';
import moment from 'moment';
import { dateOfDay, dayNumber, daysSinceMonday, type LocalDate } from '../../../../core/time/dates';
import { SWATCH } from '../../../components/FigureView/Legend';
import { leftMargin, type Point } from '../../../components/FigureView/scales';

const WEEK = 7;
const DATE_LABEL_WIDTH = 56;
const TOP_MARGIN = 8;
/** Half of the last date's label hangs past the plot. */
const RIGHT_MARGIN = 20;

export const SWATCH_CENTER: Point = [SWATCH.width - 8, SWATCH.height / 2];

/** Markers shrink as they crowd. */
export const markerRadius = (spacing: number) => clamp(spacing / 3.5, 1, 3.5);

export const shortDate = (date: LocalDate) => moment(date).format('MMM D');

interface PlotOptions {
  dates: readonly LocalDate[];
  width: number;
  height: number;
  yLabel: string;
  yMarks: readonly number[];
}

/** A plot over calendar days. From two weeks on, its ticks fall on Sundays, as the field's do. */
export function dayPlot({ dates, width, height, yLabel, yMarks }: PlotOptions) {
  const days = dates.map(dayNumber);
  const start = Math.min(...days) - 1;
  const end = Math.max(start + WEEK, ...days) + 1;
  const firstSunday = start + WEEK - 1 - daysSinceMonday(start);
  const { yTitle, left } = leftMargin(yLabel, yMarks.map(String), height);
  const plot = { left, right: width - RIGHT_MARGIN, top: TOP_MARGIN, bottom: TOP_MARGIN + height };
  const scale = scaleLinear([start, end], [plot.left, plot.right]);
  const dayWidth = scale(1) - scale(0);
  const daysALabel = Math.ceil(DATE_LABEL_WIDTH / dayWidth);
  const tickDays =
    end - start < 2 * WEEK
      ? range(start + 1, end + 1, daysALabel)
      : range(firstSunday, end + 1, WEEK * Math.ceil(daysALabel / WEEK));
  return {
    plot,
    yTitle,
    dayWidth,
    xOf: (date: LocalDate) => scale(dayNumber(date)),
    xTicks: tickDays.map(day => ({
      at: scale(day),
      label: shortDate(dateOfDay(day)),
    })),
  };
}

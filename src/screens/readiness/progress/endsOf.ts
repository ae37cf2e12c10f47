import type { LocalDate } from '../../../../core/time/dates';
import { shortDate } from '../charts/dayPlot';

/** Where a series starts and ends, for the words that stand in for its chart. Null if it is empty. */
export function endsOf<Entry extends { date: LocalDate }>(
  series: readonly Entry[],
  valueOf: (entry: Entry) => number,
) {
  const [first] = series;
  const last = series.at(-1);
  if (!first || !last) return null;
  return {
    count: series.length,
    first: valueOf(first),
    from: shortDate(first.date),
    last: valueOf(last),
    to: shortDate(last.date),
  };
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { daysBetween, type LocalDate } from '../../../../core/time/dates';
import { Segments } from '../../../components/Segments';

const SHORT_WEEKS = 4;
const LONG_WEEKS = 12;

/** The latest weeks of a history, and their picker once there is more than fits the shortest. */
export function usePeriod<Entry extends { date: LocalDate }>(history: readonly Entry[]) {
  const { t } = useTranslation();
  const [weeks, setWeeks] = useState(SHORT_WEEKS);
  const within = (count: number) =>
    history.filter(({ date }) => daysBetween(date, history.at(-1)?.date ?? date) < 7 * count);
  const options = [
    ...[SHORT_WEEKS, LONG_WEEKS].map(count => ({
      value: count,
      label: t('progress.span.weeks', { count }),
    })),
    { value: Infinity, label: t('progress.span.all') },
  ];
  return {
    shown: within(weeks),
    picker: within(SHORT_WEEKS).length < history.length && (
      <Segments
        label={t('progress.span.label')}
        options={options}
        value={weeks}
        onChange={setWeeks}
      />
    ),
  };
}

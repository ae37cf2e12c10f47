import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { tallyOn } from '../../../core/ledger/books';
import { DAILY_GOAL } from '../../../core/ledger/post';
import { dailyTenProgress, dailyTenRemaining } from '../../../core/study/dailyTen';
import type { StudyDay } from '../../../core/study/studyDay';
import { notify } from '../../components/Notices/notify';
import { useStudyDay } from '../../hooks/useStudyDay';
import { fixDailySet } from '../../store/study';
import { DailyTenEnd } from './daily/DailyTenEnd';
import { RunPlayer } from './run/RunPlayer';
import { questionsLeftOn, useLatestDay } from './run/useLatestDay';
import { useRun, type RunProgress } from './run/useRun';

/** A set whose last answer came just before midnight still gets its ending. */
const isFinished = (day: StudyDay, { date }: RunProgress) =>
  dailyTenProgress({ ...day, today: date }) === DAILY_GOAL;

const nextItem = (day: StudyDay, progress: RunProgress) =>
  isFinished(day, progress) ? undefined : dailyTenRemaining(day, questionsLeftOn(day), 1)[0];

export default function DailyTenScreen() {
  const { t } = useTranslation();
  const day = useStudyDay();
  const latestDay = useLatestDay();
  const run = useRun('daily', nextItem);
  const [openedOn] = useState(day.today);
  const date = isFinished(day, run) ? run.date : day.today;

  const beginSet = useEffectEvent((isNewDay: boolean) => {
    fixDailySet(latestDay());
    if (isNewDay) notify(t('dailyTen.newDay'));
  });
  useEffect(() => beginSet(date !== openedOn), [date, openedOn]);

  if (!run.step) return <DailyTenEnd day={{ ...day, today: date }} />;
  return (
    <RunPlayer
      heading={{ title: t('navigation.DailyTen') }}
      run={run}
      step={run.step}
      doneIds={tallyOn(day.ledger, date).dailyTenIds}
      total={DAILY_GOAL}
    />
  );
}

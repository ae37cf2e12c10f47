import { useTranslation } from 'react-i18next';
import { nextInRound, type Round } from '../../../../core/study/rounds';
import { runResult } from '../../../../core/study/runResult';
import type { LocalDate } from '../../../../core/time/dates';
import { Button } from '../../../components/Button';
import { Header } from '../../../components/Header';
import { useGoBack } from '../../../components/Header/BackButton';
import { Page } from '../../../components/Page';
import { Row } from '../../../components/Stack';
import { useShortcuts } from '../../../hooks/useShortcuts';
import { useStudyDay } from '../../../hooks/useStudyDay';
import { useLearner } from '../../../store/learner';
import { QuotaReached } from './QuotaReached';
import type { RunHeading } from './RunHeader';
import { RunPlayer } from './RunPlayer';
import { RunSummary } from './RunSummary';
import { questionsLeftOn } from './useLatestDay';
import { useRun } from './useRun';

interface RoundProps {
  heading: RunHeading;
  round: Round;
  dealtOn: LocalDate;
  onMore: () => void;
}

export function RoundPlayer(props: RoundProps) {
  const { heading, round } = props;
  const questionsLeft = useLearner(questionsLeftOn);
  const run = useRun('practice', (day, { playedIds }) => nextInRound(day, round, playedIds));
  const { step, playedIds } = run;

  if (!step) return <RoundEnd {...props} playedIds={playedIds} />;
  if (step.type === 'question' && !step.chosenId && questionsLeft === 0) {
    return (
      <Page header={<Header {...heading} />}>
        <QuotaReached />
      </Page>
    );
  }
  return (
    <RunPlayer
      heading={heading}
      run={run}
      step={step}
      doneIds={playedIds}
      total={round.refs.length}
      questionsLeft={questionsLeft}
    />
  );
}

function RoundEnd({
  heading,
  round: { later },
  dealtOn,
  onMore,
  playedIds,
}: RoundProps & { playedIds: string[] }) {
  const { t } = useTranslation();
  const day = useStudyDay();
  const leave = useGoBack('/study');
  const hasMore = later > 0;
  useShortcuts({ Enter: hasMore ? onMore : leave }, { guarded: true });
  return (
    <Page
      header={<Header {...heading} />}
      actions={
        <Row align="stretch">
          <Button
            grow
            guarded
            variant={hasMore ? 'outlined' : 'main'}
            label={t('common.done')}
            onPress={leave}
          />
          {hasMore && <Button grow guarded label={t('run.result.more')} onPress={onMore} />}
        </Row>
      }
    >
      <RunSummary
        drawing={hasMore ? 'cards' : 'trophy'}
        title={t(hasMore ? 'run.result.title' : 'run.result.lastTitle')}
        message={t('run.result.later', { count: later })}
        result={runResult({ ...day, today: dealtOn }, playedIds, 'practice')}
      />
    </Page>
  );
}

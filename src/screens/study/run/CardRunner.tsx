import { memo, useDeferredValue, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import useLatestCallback from 'use-latest-callback';
import { applyGrade, GRADES, NEW_SCHEDULE } from '../../../../core/review/sm2';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { FlipCard } from '../../../components/FlipCard';
import { Page } from '../../../components/Page';
import { RatingButtons, ratingShortcuts } from '../../../components/RatingButtons';
import { ReportProblem } from '../../../components/ReportProblem';
import { Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useShortcuts } from '../../../hooks/useShortcuts';
import { useCourse } from '../../../hooks/useStudyDay';
import { Deferred } from './Deferred';
import { ItemFrame } from './ItemFrame';
import { KeyHint } from './KeyHint';
import type { CardStep, Run } from './useRun';

interface CardRunnerProps {
  header: ReactNode;
  step: CardStep;
  run: Pick<Run, 'flip' | 'rate'>;
}

export function CardRunner({ header, step, run }: CardRunnerProps) {
  const { t } = useTranslation();
  const { item: card, schedule, flipped } = step;
  const flip = useLatestCallback(run.flip);
  const rate = useLatestCallback(run.rate);
  // The answer is drawn first, and the ratings a frame later.
  const offersRatings = useDeferredValue(flipped) && flipped;
  const showAnswer = useLatestCallback(() => flipped || run.flip());
  const swipe = (name: keyof typeof GRADES) => ({
    label: t(`flashcard.rating.${name}`),
    onSwipe: () => rate(GRADES[name]),
  });

  useShortcuts(
    { Space: flip, Enter: flip, ...(flipped && ratingShortcuts(rate)) },
    { guarded: true },
  );

  return (
    <Page
      header={header}
      scrollKey={card.id}
      actions={
        <CardActions
          schedule={schedule}
          offersRatings={offersRatings}
          showAnswer={showAnswer}
          rate={rate}
        />
      }
    >
      <ItemFrame itemId={card.id}>
        <Caption isNew={!schedule} taskId={card.taskId} />
        <FlipCard
          front={card.front}
          back={card.back}
          flipped={flipped}
          onFlip={flip}
          swipes={flipped ? { left: swipe('again'), right: swipe('good') } : undefined}
        />
        <Deferred>
          <ReportProblem itemId={card.id} />
        </Deferred>
      </ItemFrame>
    </Page>
  );
}

const Caption = memo(function Caption({ isNew, taskId }: { isNew: boolean; taskId: string }) {
  const { t } = useTranslation();
  // Not the topic, whose name can give the answer away.
  const domain = useCourse().catalog.domainOfTask(taskId);
  return (
    <Row wrap gap="sm" justify="center">
      {isNew && <Badge tone="main" label={t('run.newCard')} />}
      <Text variant="label" color="secondary" center>
        {domain?.name}
      </Text>
    </Row>
  );
});

interface CardActionsProps extends Pick<Run, 'rate'>, Pick<CardStep, 'schedule'> {
  offersRatings: boolean;
  showAnswer: () => void;
}

const CardActions = memo(function CardActions({
  schedule = NEW_SCHEDULE,
  offersRatings,
  showAnswer,
  rate,
}: CardActionsProps) {
  const { t } = useTranslation();
  return (
    <>
      {offersRatings ? (
        <RatingButtons
          intervalDays={grade => applyGrade(schedule, grade).intervalDays}
          onRate={rate}
        />
      ) : (
        <Button guarded label={t('run.showAnswer')} onPress={showAnswer} />
      )}
      <KeyHint hint={t(offersRatings ? 'run.keys.rate' : 'run.keys.flip')} />
    </>
  );
});

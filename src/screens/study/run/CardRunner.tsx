import { useDeferredValue, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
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
  const { flip, rate } = run;
  // Not the topic, whose name can give the answer away.
  const domain = useCourse().catalog.domainOfTask(card.taskId);
  const swipe = (name: keyof typeof GRADES) => ({
    label: t(`flashcard.rating.${name}`),
    onSwipe: () => rate(GRADES[name]),
  });

  useShortcuts(
    { Space: flip, Enter: flip, ...(flipped && ratingShortcuts(rate)) },
    { guarded: true },
  );

  return (
    <Page header={header} scrollKey={card.id} actions={<CardActions step={step} run={run} />}>
      <ItemFrame itemId={card.id}>
        <Row wrap gap="sm" justify="center">
          {!schedule && <Badge tone="main" label={t('run.newCard')} />}
          <Text variant="label" color="secondary" center>
            {domain?.name}
          </Text>
        </Row>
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

function CardActions({
  step: { schedule = NEW_SCHEDULE, flipped },
  run,
}: Omit<CardRunnerProps, 'header'>) {
  const { t } = useTranslation();
  // The answer is drawn first, and the ratings a frame later.
  const offersRatings = useDeferredValue(flipped) && flipped;
  return (
    <>
      {offersRatings ? (
        <RatingButtons
          intervalDays={grade => applyGrade(schedule, grade).intervalDays}
          onRate={run.rate}
        />
      ) : (
        <Button guarded label={t('run.showAnswer')} onPress={run.flip} />
      )}
      <KeyHint hint={t(offersRatings ? 'run.keys.rate' : 'run.keys.flip')} />
    </>
  );
}

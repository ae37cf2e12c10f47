import type { ReactNode } from 'react';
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
import { ItemFrame } from './ItemFrame';
import { KeyHint } from './KeyHint';
import type { CardStep, Run } from './useRun';

interface CardRunnerProps {
  header: ReactNode;
  step: CardStep;
  run: Pick<Run, 'flip' | 'rate'>;
}

export function CardRunner({ header, step, run: { flip, rate } }: CardRunnerProps) {
  const { t } = useTranslation();
  const { item: card, schedule, flipped } = step;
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
    <Page
      header={header}
      scrollKey={card.id}
      actions={
        <>
          {flipped ? (
            <RatingButtons
              intervalDays={grade => applyGrade(schedule ?? NEW_SCHEDULE, grade).intervalDays}
              onRate={rate}
            />
          ) : (
            <Button guarded label={t('run.showAnswer')} onPress={flip} />
          )}
          <KeyHint hint={t(flipped ? 'run.keys.rate' : 'run.keys.flip')} />
        </>
      }
    >
      <ItemFrame itemId={card.id}>
        <Row gap="sm" justify="center">
          {!schedule && <Badge tone="main" label={t('run.newCard')} />}
          <Text variant="label" color="secondary">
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
        <ReportProblem itemId={card.id} />
      </ItemFrame>
    </Page>
  );
}

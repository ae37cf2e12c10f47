import { useTranslation } from 'react-i18next';
import { Header } from '../../../components/Header';
import { ProgressBar } from '../../../components/Progress';
import { Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { CardRunner } from './CardRunner';
import { Deferred } from './Deferred';
import { QuestionRunner } from './QuestionRunner';
import type { CardStep, QuestionStep, Run } from './useRun';

export interface RunHeading {
  title: string;
  subtitle?: string;
}

interface RunPlayerProps {
  heading: RunHeading;
  run: Run;
  step: QuestionStep | CardStep;
  doneIds: readonly string[];
  total: number;
  /** Shown as a counter, unless unlimited. */
  questionsLeft?: number;
}

/** The item on screen, under a header that says how far the run has come. */
export function RunPlayer({
  heading,
  run,
  step,
  doneIds,
  total,
  questionsLeft = Infinity,
}: RunPlayerProps) {
  const { t } = useTranslation();
  const done = doneIds.length;
  const place = Math.min(total, doneIds.includes(step.item.id) ? done : done + 1);
  const header = (
    <Deferred>
      <Header {...heading}>
        <ProgressBar label={t('run.progress', { done, total })} value={done} max={total} />
        <Row wrap gap="xs" justify="space-between">
          <Text variant="caption" weight="semiBold">
            {t('run.position', { place, total })}
          </Text>
          {step.type === 'question' && questionsLeft < Infinity && (
            <Text variant="caption">{t('run.left', { count: questionsLeft })}</Text>
          )}
        </Row>
      </Header>
    </Deferred>
  );
  return step.type === 'question' ? (
    <QuestionRunner header={header} step={step} run={run} isLast={done >= total} />
  ) : (
    <CardRunner header={header} step={step} run={run} />
  );
}

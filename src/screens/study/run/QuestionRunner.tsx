import { useDeferredValue, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { optionOrder } from '../../../../core/study/practice';
import { Button } from '../../../components/Button';
import { ExplanationLinks } from '../../../components/ExplanationLinks';
import { Page } from '../../../components/Page';
import { QuestionView } from '../../../components/QuestionView';
import { optionShortcuts } from '../../../components/QuestionView/letters';
import { useShortcuts } from '../../../hooks/useShortcuts';
import { useCourse } from '../../../hooks/useStudyDay';
import { ItemFrame } from './ItemFrame';
import { KeyHint } from './KeyHint';
import type { QuestionStep, Run } from './useRun';

interface QuestionRunnerProps {
  header: ReactNode;
  step: QuestionStep;
  run: Pick<Run, 'choose' | 'next'>;
  isLast: boolean;
}

export function QuestionRunner({
  header,
  step,
  run: { choose, next },
  isLast,
}: QuestionRunnerProps) {
  const { t } = useTranslation();
  const { item, optionSeed, chosenId } = step;
  // An editor may correct the key while the question is on screen.
  const question = useCourse().catalog.question(item.id) ?? item;
  const options = useMemo(() => optionOrder(question, optionSeed), [question, optionSeed]);
  const revealed = chosenId !== undefined;
  const offersNext = useDeferredValue(revealed) && revealed;

  useShortcuts(
    revealed
      ? { Enter: next, Space: next, ArrowRight: next, n: next }
      : optionShortcuts(options, choose),
    { guarded: true },
  );

  return (
    <Page
      header={header}
      scrollKey={item.id}
      actions={
        offersNext && (
          <>
            <Button guarded label={t(isLast ? 'run.finish' : 'run.next')} onPress={next} />
            <KeyHint hint={t('run.keys.next')} />
          </>
        )
      }
    >
      <ItemFrame itemId={item.id}>
        <QuestionView
          question={question}
          options={options}
          chosenId={chosenId}
          revealed={revealed}
          onChoose={choose}
          footer={<ExplanationLinks question={question} chosenId={chosenId} />}
        />
        {!revealed && <KeyHint hint={t('run.keys.choose')} />}
      </ItemFrame>
    </Page>
  );
}

import { omit, xor } from 'es-toolkit';
import { memo, useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { MockItem } from '../../../../core/mocks/items';
import { optionOrder } from '../../../../core/study/practice';
import { NeedsConnection } from '../../../components/EmptyState';
import { Offstage } from '../../../components/Offstage';
import { QuestionView } from '../../../components/QuestionView';
import { letterAt, optionShortcuts } from '../../../components/QuestionView/letters';
import { announce } from '../../../hooks/announce';
import { useShortcuts } from '../../../hooks/useShortcuts';
import { useCourse } from '../../../hooks/useStudyDay';
import type { TakeStep } from './useStepTaker';

const OPTION_DIGITS = ['1', '2', '3', '4'];
const SteadyQuestionView = memo(QuestionView);

interface MockQuestionProps {
  mockId: string;
  item: MockItem;
  /** Drawn ahead of its turn. Showing it later redraws nothing. */
  hidden: boolean;
  /** The calculator has the digit keys. */
  calculating: boolean;
  takeStep: TakeStep;
}

export function MockQuestion({ mockId, item, hidden, calculating, takeStep }: MockQuestionProps) {
  const { t } = useTranslation();
  const { questionId, chosenId, struckIds } = item;
  const question = useCourse().catalog.question(questionId);
  const options = useMemo(
    () => (question ? optionOrder(question, mockId) : []),
    [question, mockId],
  );

  const choose = useCallback(
    (optionId: string) => {
      const restored = struckIds.includes(optionId) && { struckIds: xor(struckIds, [optionId]) };
      if (optionId !== chosenId) takeStep({ questionId, chosenId: optionId, ...restored });
    },
    [questionId, chosenId, struckIds, takeStep],
  );
  const strike = useCallback(
    (optionId: string) => takeStep({ questionId, struckIds: xor(struckIds, [optionId]) }),
    [questionId, struckIds, takeStep],
  );

  const keys = optionShortcuts(hidden ? [] : options, optionId => {
    choose(optionId);
    const letter = letterAt(options.findIndex(({ id }) => id === optionId));
    announce(t('mocks.runner.chose', { letter }));
  });
  useShortcuts(calculating ? omit(keys, OPTION_DIGITS) : keys);

  return (
    <Offstage hidden={hidden}>
      {question ? (
        <SteadyQuestionView
          question={question}
          options={options}
          chosenId={chosenId}
          struckIds={struckIds}
          onChoose={choose}
          onStrike={strike}
        />
      ) : (
        <NeedsConnection
          title={t('mocks.questionPending.title')}
          message={t('mocks.questionPending.message')}
        />
      )}
    </Offstage>
  );
}

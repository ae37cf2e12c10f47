import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { planGoal } from '../../../../core/coach/buildPlan';
import { announce } from '../../../hooks/announce';
import { useStudyDay } from '../../../hooks/useStudyDay';
import { buildStudyPlan } from '../../../store/coach';
import { queryClient } from '../../../store/queryClient';
import { useExamDateField } from '../../settings/useExamDateField';

/** The exam date's field, and the action that builds a plan up to that date. */
export function usePlanBuilder(onBuilt?: () => void) {
  const { t } = useTranslation();
  const { obstacle } = planGoal(useStudyDay());
  const field = useExamDateField();
  const [tried, setTried] = useState(false);
  const { mutate, isPending, error } = useMutation(
    {
      mutationFn: buildStudyPlan,
      onSuccess() {
        onBuilt?.();
        announce(t('studyPlan.built'));
      },
    },
    queryClient,
  );
  const problem = tried && obstacle ? t(`studyPlan.obstacle.${obstacle}`) : undefined;
  return {
    dateField: {
      ...field,
      hint: obstacle === 'passed' ? field.hint : undefined,
      error: field.error ?? problem,
    },
    busy: isPending,
    error: error?.message,
    build() {
      setTried(true);
      if (!obstacle && !field.error) mutate();
    },
  };
}

import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { planGoal } from '../../../../core/coach/buildPlan';
import type { LocalDate } from '../../../../core/time/dates';
import { announce } from '../../../hooks/announce';
import { useStudyDay } from '../../../hooks/useStudyDay';
import { buildStudyPlan } from '../../../store/coach';
import { queryClient } from '../../../store/queryClient';
import { changePreferences } from '../../../store/study';
import { useExamDate, useExamDateInput } from '../../settings/useExamDateField';

/** The server plans up to the saved date, so a new one is saved first, and undone on failure. */
async function buildUpTo(examDate: LocalDate | null, saved: LocalDate | null): Promise<void> {
  if (examDate === saved) return buildStudyPlan();
  changePreferences({ examDate });
  try {
    await buildStudyPlan();
  } catch (failure) {
    changePreferences({ examDate: saved });
    throw failure;
  }
}

/** The exam date's field, and the action that builds a plan up to it. Only that action saves it. */
export function usePlanBuilder(onBuilt?: () => void) {
  const { t } = useTranslation();
  const saved = useExamDate();
  const [examDate = saved, setExamDate] = useState<LocalDate | null>();
  const { obstacle } = planGoal(useStudyDay(), examDate);
  const field = useExamDateInput(examDate, setExamDate);
  const [tried, setTried] = useState(false);
  const { mutate, isPending, error } = useMutation(
    {
      mutationFn: () => buildUpTo(examDate, saved),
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

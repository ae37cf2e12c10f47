import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { isExamWeek } from '../../../core/readiness/pace';
import { examSweep } from '../../../core/study/examSweep';
import { useStudyDay } from '../../hooks/useStudyDay';

/** The offer of a sweep, in the exam's last week and while anything is left to sweep. */
export function useSweep() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const day = useStudyDay();
  const count = useMemo(() => (isExamWeek(day) ? examSweep(day).length : 0), [day]);
  if (count === 0) return null;
  return {
    title: t('readiness.pace.sweep', { count }),
    onPress: () => navigation.navigate('ReviewRun', { from: 'sweep' }),
  };
}

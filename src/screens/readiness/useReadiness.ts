import { useMemo } from 'react';
import { readinessOn } from '../../../core/readiness/summary';
import type { StudyDay } from '../../../core/study/studyDay';
import { useLearner } from '../../store/learner';

export function useReadiness(day: StudyDay) {
  const saved = useLearner(state => state.digest?.readiness);
  return useMemo(() => saved ?? readinessOn(day), [saved, day]);
}

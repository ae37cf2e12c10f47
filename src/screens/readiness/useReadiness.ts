import { mapValues } from 'es-toolkit';
import { useMemo } from 'react';
import { baselineScore, nearestUnlock } from '../../../core/readiness/baseline';
import { domainTallies, weakestFirst } from '../../../core/readiness/mastery';
import { onNewQuestions } from '../../../core/readiness/newQuestions';
import { readyScore } from '../../../core/readiness/readyScore';
import type { StudyDay } from '../../../core/study/studyDay';

export type Readiness = ReturnType<typeof useReadiness>;

export function useReadiness(day: StudyDay) {
  return useMemo(() => {
    const tallies = domainTallies(day.ledger, day.catalog);
    const estimate = onNewQuestions(day);
    return {
      ready: readyScore(tallies),
      estimate: estimate && mapValues(estimate, Math.round),
      baseline: baselineScore(day),
      unlock: nearestUnlock(tallies),
      studyNext: weakestFirst(tallies)[0],
    };
  }, [day]);
}

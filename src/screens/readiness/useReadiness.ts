import { mapValues } from 'es-toolkit';
import { useMemo } from 'react';
import { baselineScore, nearestUnlock } from '../../../core/readiness/baseline';
import { domainTallies, weakestFirst } from '../../../core/readiness/mastery';
import { onNewQuestions } from '../../../core/readiness/newQuestions';
import { readyScore } from '../../../core/readiness/readyScore';
import type { StudyDay } from '../../../core/study/studyDay';

export type Readiness = ReturnType<typeof useReadiness>;

/** Both scores in whole points, and what to do about them. */
export function useReadiness(day: StudyDay) {
  return useMemo(() => {
    const tallies = domainTallies(day.ledger, day.catalog);
    const ready = readyScore(tallies);
    const estimate = onNewQuestions(day);
    return {
      ready: { ...ready, score: ready.score === null ? null : Math.round(ready.score) },
      estimate: estimate && mapValues(estimate, Math.round),
      baseline: baselineScore(day),
      unlock: nearestUnlock(tallies),
      studyNext: weakestFirst(tallies)[0],
    };
  }, [day]);
}

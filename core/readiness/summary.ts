import { mapValues } from 'es-toolkit';
import type { StudyDay } from '../study/studyDay';
import { baselineScore, nearestUnlock } from './baseline';
import { domainTallies, weakestFirst } from './mastery';
import { onNewQuestions } from './newQuestions';
import { readyScore } from './readyScore';

export type Readiness = ReturnType<typeof readinessOn>;

/** Both scores in whole points, and what to do about them. */
export function readinessOn(day: StudyDay) {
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
}

import { maxBy } from 'es-toolkit';
import type { StudyDay } from '../study/studyDay';
import { MIN_ATTEMPTS, type DomainTally } from './mastery';
import { scoredMocks } from './mockHistory';

/** The latest starter mock's score, which stands in until there is a Ready Score. */
export const baselineScore = (day: StudyDay) =>
  scoredMocks(day).findLast(({ kind, result }) => kind === 'starter' && result.answers.length > 0)
    ?.result.score;

/** The shortest way to a first Ready Score. */
export function nearestUnlock(tallies: DomainTally[]) {
  const nearest = maxBy(tallies, tally => tally.attempts);
  return nearest && { domain: nearest.domain, answersNeeded: MIN_ATTEMPTS - nearest.attempts };
}

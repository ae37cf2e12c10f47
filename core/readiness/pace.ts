import { SWEEP_DAYS } from '../study/examSweep';
import type { StudyDay } from '../study/studyDay';
import { countdownTo } from '../time/countdown';
import { domainTallies, topicsMet, weakestFirst } from './mastery';

export const examCountdown = ({ ledger, today }: StudyDay) =>
  countdownTo(ledger.standing.preferences.examDate, today);

/** The topics with no question answered yet, those of the weakest domain first. */
export function topicsNotMet({ ledger, catalog }: StudyDay) {
  const met = topicsMet(ledger, catalog);
  return weakestFirst(domainTallies(ledger, catalog)).flatMap(domain =>
    catalog.tasks.filter(task => task.domainId === domain.id && !met.has(task.id)),
  );
}

/** Today counts and exam day does not. */
export const topicsADay = (topicsLeft: number, daysLeft: number) =>
  Math.ceil(topicsLeft / daysLeft);

export function isExamWeek(day: StudyDay): boolean {
  const countdown = examCountdown(day);
  return countdown.state === 'ahead' ? countdown.days <= SWEEP_DAYS : countdown.state === 'today';
}

import { groupBy, range } from 'es-toolkit';
import type { StudyDay } from '../study/studyDay';
import { dateOfDay, dayNumber, type LocalDate } from '../time/dates';
import { ATTEMPTS_PER_QUESTION, type DomainTally } from './mastery';
import { scoredMocks } from './mockHistory';
import { readyScore, type ReadyScore } from './readyScore';

/** The Ready Score at the end of a day or, with `mockId`, just after that full mock. */
export interface TrendPoint extends Pick<ReadyScore, 'score' | 'basis'> {
  date: LocalDate;
  mockId?: string;
}

/** What each answer did to its domain's tally. A fourth attempt pushes the first one out. */
function tallyChanges({ ledger, catalog }: StudyDay, tallies: DomainTally[]) {
  return [...ledger.answers].flatMap(([questionId, answers]) => {
    const domain = catalog.domainOfTask(catalog.question(questionId)?.taskId ?? '');
    const tally = tallies.find(each => each.domain === domain);
    if (!tally) return [];
    return answers.map(({ at, date, correct }, index) => {
      const dropped = answers[index - ATTEMPTS_PER_QUESTION];
      const gained = Number(correct) - Number(dropped?.correct ?? false);
      return { at, date, tally, correct: gained, attempts: dropped ? 0 : 1 };
    });
  });
}

/**
 * A point for every day since the first answer, and one per full mock. It is replayed from the
 * answers in one pass, so a late sync or a corrected key corrects the past too.
 */
export function scoreTrend(day: StudyDay): TrendPoint[] {
  const tallies = day.catalog.domains.map(domain => ({ domain, correct: 0, attempts: 0 }));
  const fullMocks = scoredMocks(day).flatMap(({ kind, result }) => (kind === 'full' ? result : []));
  const eventsOn = groupBy([...tallyChanges(day, tallies), ...fullMocks], event => event.date);
  const [firstDate] = Object.keys(eventsOn).sort();
  if (!firstDate) return [];

  const points: TrendPoint[] = [];
  const pointOn = (date: LocalDate) => {
    const { score, basis } = readyScore(tallies);
    return { date, score, basis };
  };
  for (const date of range(dayNumber(firstDate), dayNumber(day.today) + 1).map(dateOfDay)) {
    for (const event of eventsOn[date]?.sort((a, b) => a.at - b.at) ?? []) {
      if ('mockId' in event) {
        points.push({ ...pointOn(date), mockId: event.mockId });
      } else {
        event.tally.correct += event.correct;
        event.tally.attempts += event.attempts;
      }
    }
    points.push(pointOn(date));
  }
  return points;
}

export const dailySnapshots = (day: StudyDay) => scoreTrend(day).filter(point => !point.mockId);

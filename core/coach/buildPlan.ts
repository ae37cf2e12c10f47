import { clamp, maxBy, range, uniq } from 'es-toolkit';
import {
  domainTallies,
  masteryOf,
  weakestFirst,
  type DomainTally,
  type Grades,
} from '../readiness/mastery';
import type { StudyDay } from '../study/studyDay';
import { addDays, daysBetween, type LocalDate } from '../time/dates';
import type { RecordOf } from '../wire/records';
import { lessonTick, shareOfDay, stepId } from './planSteps';

export type StudyPlan = Pick<RecordOf<'studyPlan'>, 'track' | 'examDate' | 'days'>;
export type PlanObstacle = 'unset' | 'passed' | 'tooFar';

const MAX_PLAN_DAYS = 731;
const MAX_TOPICS_A_DAY = 5;
/** Of the study days. The rest are for revision. */
const FIRST_PASS_SHARE = 0.7;
/** Days before the exam: close enough to tell, with time left to mend. */
const LAST_MOCK = 4;
/** Even a mastered domain is revised now and then. */
const LEAST_GAP = 0.1;

/** The exam date to plan for, or why there is none. */
export function planGoal(
  { ledger, today }: StudyDay,
  examDate = ledger.standing.preferences.examDate,
): { examDate: LocalDate; obstacle?: never } | { obstacle: PlanObstacle } {
  if (!examDate) return { obstacle: 'unset' };
  if (examDate < today) return { obstacle: 'passed' };
  return daysBetween(today, examDate) > MAX_PLAN_DAYS ? { obstacle: 'tooFar' } : { examDate };
}

/** A mock a week. Every fourth is a full one, and in the last month every second. */
function fixedSteps(date: LocalDate, examDate: LocalDate): string[] {
  const daysLeft = daysBetween(date, examDate);
  if (daysLeft === 0) return [stepId('warmUp')];
  if (daysLeft === 1) return [stepId('misses'), stepId('sweep')];
  const week = (daysLeft - LAST_MOCK) / 7;
  if (!Number.isInteger(week)) return [];
  return [stepId(week === 2 || week % 4 === 0 ? 'fullMock' : 'quickMock', '', date)];
}

/** Every topic once, weakest domain first. Those that do not fit are practiced by the domain. */
function firstPass({ ledger, catalog }: StudyDay, tallies: DomainTally[], days: number) {
  const tasks = weakestFirst(tallies).flatMap(({ id }) =>
    catalog.tasks.filter(task => task.domainId === id),
  );
  const room = days * MAX_TOPICS_A_DAY;
  const unread = new Set(catalog.lessons.filter(({ id }) => !lessonTick(ledger, id)?.on));
  const topics = tasks.slice(0, room).map(({ id }) => {
    const lesson = catalog.lessonOfTask(id);
    const reading = lesson && unread.delete(lesson) ? [stepId('lesson', lesson.id)] : [];
    return [...reading, stepId('topic', id)];
  });
  const domains = uniq(tasks.slice(room).map(task => stepId('domain', task.domainId)));
  const shares = Math.max(1, days);
  return range(shares).map(place => [
    ...shareOfDay(topics, place, shares).flat(),
    ...shareOfDay(domains, place, shares),
  ]);
}

/** A domain a day, each in proportion to the exam points that it loses (Sainte-Laguë's method). */
function revision(tallies: DomainTally[], dates: LocalDate[]): string[][] {
  const claims = tallies.map(tally => ({
    id: tally.domain.id,
    need: tally.domain.weight * Math.max(LEAST_GAP, 1 - (masteryOf(tally) ?? 0)),
    turns: 0,
  }));
  return dates.map(date => {
    const next = maxBy(claims, ({ need, turns }) => need / (2 * turns + 1));
    if (!next) return [];
    next.turns++;
    return [stepId('domain', next.id, date), stepId('cards', '', date)];
  });
}

/** A checklist for every date from today to the exam. */
export function buildPlan(
  day: StudyDay,
  examDate: LocalDate,
  grades: Grades = day.ledger,
): StudyPlan {
  const { catalog, track, today } = day;
  const days = range(daysBetween(today, examDate) + 1)
    .map(offset => addDays(today, offset))
    .map(date => ({ date, tasks: fixedSteps(date, examDate) }));
  const open = days.filter(({ tasks }) => tasks.length === 0);

  const tallies = domainTallies(grades, catalog);
  const topics = catalog.tasks.length;
  const fewestDays = Math.ceil(topics / MAX_TOPICS_A_DAY);
  const passDays = Math.min(
    open.length,
    clamp(Math.round(open.length * FIRST_PASS_SHARE), fewestDays, topics),
  );
  const revisionDates = open.slice(passDays).map(({ date }) => date);
  const work = [...firstPass(day, tallies, passDays), ...revision(tallies, revisionDates)];

  // On the exam's eve no day is open, so the last review shares its day.
  const hosts = open.length > 0 ? open : days.slice(0, -1);
  hosts.forEach(({ tasks }, place) => tasks.unshift(...(work[place] ?? [])));
  return { track, examDate, days };
}

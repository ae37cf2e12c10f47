import { compact } from 'es-toolkit';
import type { Catalog } from '../content/catalog';
import type { StudyDay } from '../study/studyDay';
import { dateAt } from '../time/calendar';
import type { LocalDate } from '../time/dates';
import type { RecordOf } from '../wire/records';
import { readStep, shareOfDay, tickIdOf, tickOf, type Step } from './planSteps';

export interface PlannedStep extends Step {
  /** The name of its lesson, topic or domain. */
  subject: string;
  tickId: string;
  plannedFor: LocalDate;
  doneOn: LocalDate | null;
}

export interface PlannedDay {
  date: LocalDate;
  steps: PlannedStep[];
}

/** Undefined once an editor has retired the step's target. */
function subjectOf({ kind, targetId }: Step, catalog: Catalog): string | undefined {
  if (kind === 'lesson') return catalog.lesson(targetId)?.title;
  if (kind === 'topic')
    return catalog.lessonOfTask(targetId)?.title ?? catalog.task(targetId)?.text;
  return kind === 'domain' ? catalog.domain(targetId)?.name : '';
}

function asRecorded({ ledger, catalog }: StudyDay, plan: RecordOf<'studyPlan'>): PlannedDay[] {
  return plan.days.map(({ date, tasks }) => ({
    date,
    steps: compact(tasks.map(readStep)).flatMap(step => {
      const subject = subjectOf(step, catalog);
      if (subject === undefined) return [];
      const tick = tickOf(ledger, plan.id, step);
      const doneOn = tick?.on ? dateAt(ledger.standing.calendar, tick.at) : null;
      return { ...step, subject, tickId: tickIdOf(plan.id, step), plannedFor: date, doneOn };
    }),
  }));
}

const isCoursework = (step: Step) => step.targetId !== '';
const familyOf = ({ kind }: Step) => (kind === 'quickMock' ? 'fullMock' : kind);

/**
 * The plan as it stands today. Past days keep what was done, and what was missed is spread over the
 * study days left. A step ticked today still counts as missed, so nothing moves under the finger.
 */
export function planView(day: StudyDay, plan: RecordOf<'studyPlan'>): PlannedDay[] {
  const { today } = day;
  const days = asRecorded(day, plan);
  const all = days.flatMap(({ steps }) => steps);
  const isMissed = ({ plannedFor, doneOn }: PlannedStep) =>
    plannedFor < today && (doneOn ?? today) >= today;

  // The next mock or flashcard review makes up for a missed one, so only the last of each is carried.
  const lastOfFamily = new Map(all.map(step => [familyOf(step), step]));
  const carried = all
    .filter(isMissed)
    .filter(step => isCoursework(step) || lastOfFamily.get(familyOf(step)) === step);

  const ahead = days.filter(({ date }) => today <= date && date < plan.examDate);
  const studyDays = ahead.filter(({ steps }) => steps.some(isCoursework));
  const hosts = studyDays.length > 0 ? studyDays : ahead;
  const extras = new Map(
    hosts.map(({ date }, place) => [date, shareOfDay(carried, place, hosts.length)]),
  );
  return days
    .map(({ date, steps }) => ({
      date,
      steps: [...(extras.get(date) ?? []), ...steps.filter(step => !isMissed(step))],
    }))
    .filter(({ steps }) => steps.length > 0);
}

import { compact, maxBy } from 'es-toolkit';
import { markOf, type History } from '../ledger/history';

const STEP_KINDS = [
  'lesson',
  'topic',
  'domain',
  'cards',
  'quickMock',
  'fullMock',
  'misses',
  'sweep',
  'warmUp',
] as const;

export type StepKind = (typeof STEP_KINDS)[number];

export interface Step {
  /** As the plan's record holds it: `kind:target:date`. Only a step that recurs has the date. */
  id: string;
  kind: StepKind;
  /** A lesson, task or domain. Empty for the other kinds. */
  targetId: string;
}

export const stepId = (...parts: [kind: StepKind, targetId?: string, date?: string]) =>
  parts.join(':');

/** Undefined for a kind that only a newer app knows. */
export function readStep(id: string): Step | undefined {
  const [name, targetId = ''] = id.split(':');
  const kind = STEP_KINDS.find(each => each === name);
  return kind && { id, kind, targetId };
}

/** The item of a step's `planStep` mark. A lesson's outlives the plan, since it is read only once. */
export const tickIdOf = (planId: string, { id, kind }: Step) =>
  kind === 'lesson' ? id : `${planId}/${id}`;

/** A lesson is ticked in the plan or marked as read on its own page, and the later word stands. */
export const lessonTick = (history: History, lessonId: string) =>
  maxBy(
    compact([
      markOf(history, 'planStep', stepId('lesson', lessonId)),
      markOf(history, 'lessonRead', lessonId),
    ]),
    mark => mark.at,
  );

export const tickOf = (history: History, planId: string, step: Step) =>
  step.kind === 'lesson'
    ? lessonTick(history, step.targetId)
    : markOf(history, 'planStep', tickIdOf(planId, step));

/** Deals items to days in order and evenly. With fewer items than days, the first days get one each. */
export function shareOfDay<Item>(items: readonly Item[], place: number, days: number): Item[] {
  const pace = (day: number) => Math.ceil((day * Math.max(items.length, days)) / days);
  return items.slice(pace(place), pace(place + 1));
}

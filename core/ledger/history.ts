import type { Track } from '../content/tracks';
import type { ReviewState } from '../review/reviewState';
import { applyGrade, NEW_SCHEDULE } from '../review/sm2';
import type { LocalDate } from '../time/dates';
import type { ItemRef } from '../wire/fields';
import type { LogRecord, RecordOf } from '../wire/records';
import { usesQuota } from './post';

/** A counted answer. One from a mock has the mock's id as its own. */
export type Answer = Pick<
  RecordOf<'attempt'>,
  'id' | 'questionId' | 'chosenId' | 'correct' | 'source' | 'at' | 'date'
>;
export type MarkKind = RecordOf<'mark'>['kind'];

/** What a learner has done, item by item. */
export interface History {
  /** By question, oldest first. */
  answers: Map<string, readonly Answer[]>;
  cards: Map<string, ReviewState>;
  marks: Map<string, RecordOf<'mark'>>;
  dailySets: Map<string, readonly ItemRef[]>;
  studyPlans: Map<Track, RecordOf<'studyPlan'>>;
  sprints: RecordOf<'sprint'>[];
  notCounted: RecordOf<'attempt'>[];
  regrades: RecordOf<'regrade'>[];
}

const markKey = (kind: MarkKind, itemId: string) => `${kind}/${itemId}`;
const dailySetKey = (date: LocalDate, track: Track) => `${date}/${track}`;

export const markOf = (history: History, kind: MarkKind, itemId: string) =>
  history.marks.get(markKey(kind, itemId));
export const isMarked = (history: History, kind: MarkKind, itemId: string) =>
  markOf(history, kind, itemId)?.on ?? false;
export const dailySetOn = (history: History, date: LocalDate, track: Track) =>
  history.dailySets.get(dailySetKey(date, track));
export const lastAnswerTo = (history: History, questionId: string) =>
  history.answers.get(questionId)?.at(-1);

export function copyHistory(history: Partial<History> = {}): History {
  return {
    answers: new Map(history.answers),
    cards: new Map(history.cards),
    marks: new Map(history.marks),
    dailySets: new Map(history.dailySets),
    studyPlans: new Map(history.studyPlans),
    sprints: [...(history.sprints ?? [])],
    notCounted: [...(history.notCounted ?? [])],
    regrades: [...(history.regrades ?? [])],
  };
}

/** Answers arrive in any order. Those of a mock or a quiz bear its id, and replace their own. */
function addAnswer({ answers }: History, answer: Answer): void {
  const { id, at, source } = answer;
  const all = answers.get(answer.questionId) ?? [];
  const others = usesQuota(source) ? all : all.filter(other => other.id !== id);
  const list = [...others, answer];
  if (at < (others.at(-1)?.at ?? 0)) list.sort((a, b) => a.at - b.at);
  answers.set(answer.questionId, list);
}

/** Adds a record to the history. It writes to the maps and lists, never into what they hold. */
export function remember(history: History, record: LogRecord): void {
  switch (record.type) {
    case 'attempt':
      if (record.counted) addAnswer(history, record);
      else history.notCounted.push(record);
      return;
    case 'mockResult':
      for (const { questionId, chosenId, correct, at, date } of record.answers) {
        addAnswer(history, {
          id: record.mockId,
          questionId,
          chosenId,
          correct,
          source: 'mock',
          at,
          date,
        });
      }
      return;
    case 'regrade': {
      const answers = history.answers.get(record.questionId);
      if (answers)
        history.answers.set(
          record.questionId,
          answers.map(answer => ({ ...answer, correct: answer.chosenId === record.correctId })),
        );
      // Each late answer can bring the same correction, which is news only once.
      const known = history.regrades.findLast(({ questionId }) => questionId === record.questionId);
      if (known?.correctId !== record.correctId) history.regrades.push(record);
      return;
    }
    case 'rating': {
      const { cardId, grade, at, date } = record;
      const latest = history.cards.get(cardId);
      if (latest && at < latest.answeredAt) return;
      const schedule = applyGrade(record.before ?? latest?.schedule ?? NEW_SCHEDULE, grade);
      history.cards.set(cardId, { schedule, grade, answeredAt: at, date });
      return;
    }
    case 'mark': {
      const key = markKey(record.kind, record.itemId);
      if (record.at >= (history.marks.get(key)?.at ?? 0)) history.marks.set(key, record);
      return;
    }
    case 'dailySet': {
      const key = dailySetKey(record.date, record.track);
      if (!history.dailySets.has(key)) history.dailySets.set(key, record.itemRefs);
      return;
    }
    case 'sprint':
      history.sprints.push(record);
      return;
    case 'studyPlan':
      history.studyPlans.set(record.track, record);
  }
}

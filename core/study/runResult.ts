import { partition, sumBy } from 'es-toolkit';
import { XP, xpForAnswer } from '../account/xp';
import type { Lesson } from '../content/schema';
import { tallyOn } from '../ledger/books';
import type { Answer } from '../ledger/history';
import type { StudyDay } from './studyDay';

export interface RunResult {
  questions: number;
  right: number;
  cards: number;
  xp: number;
  /** Those that teach what was missed. */
  lessons: Lesson[];
}

/** What these items earned in a run that began on `today`. An answer that was not counted is left out. */
export function runResult(
  { ledger, catalog, today }: StudyDay,
  itemIds: readonly string[],
  source: Answer['source'],
): RunResult {
  // The catalog lacks the items of the other track, which fill Daily 10 slots too.
  const [cardIds, questionIds] = partition(itemIds, id => ledger.cards.has(id));
  const answers = questionIds.flatMap(
    id =>
      ledger.answers
        .get(id)
        ?.findLast(answer => answer.source === source && answer.date >= today) ?? [],
  );
  const missed = answers.filter(({ correct }) => !correct);
  const lessons = missed.flatMap(
    ({ questionId }) => catalog.lessonOfTask(catalog.question(questionId)?.taskId ?? '') ?? [],
  );
  return {
    questions: answers.length,
    right: answers.length - missed.length,
    cards: cardIds.length,
    xp: sumBy(answers, ({ correct }) => xpForAnswer(correct)) + cardIds.length * XP.card,
    lessons: [...new Set(lessons)],
  };
}

/** For a finished Daily 10, on whichever devices it was played. */
export function dailyTenResult(day: StudyDay): RunResult {
  const result = runResult(day, tallyOn(day.ledger, day.today).dailyTenIds, 'daily');
  return { ...result, xp: result.xp + XP.dailyTen };
}

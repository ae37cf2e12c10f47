import { sortBy } from 'es-toolkit';
import { lastAnswerTo } from '../ledger/history';
import { isDue, questionReview, type ReviewState } from '../review/reviewState';
import { addDays, type LocalDate } from '../time/dates';
import type { ItemRef } from '../wire/fields';
import { cardRef, questionRef } from './itemRefs';
import { practiceQuestions } from './practice';
import type { StudyDay } from './studyDay';

export const SWEEP_DAYS = 7;

/**
 * The questions and cards that would next fall due after the exam, longest unseen first.
 * One that was studied today or in the exam's last week is swept, so the list runs out.
 */
export function examSweep(day: StudyDay): ItemRef[] {
  const { ledger, catalog, today } = day;
  const { examDate } = ledger.standing.preferences;
  if (!examDate || examDate < today) return [];
  const lastWeek = addDays(examDate, -SWEEP_DAYS);
  const unswept = (ref: ItemRef, review?: ReviewState, seenOn: LocalDate = today) =>
    review && !isDue(review, examDate) && seenOn < today && seenOn < lastWeek
      ? { ref, seenOn }
      : [];

  const questions = practiceQuestions(day).flatMap(question =>
    unswept(
      questionRef(question),
      questionReview(ledger.answers.get(question.id)),
      lastAnswerTo(ledger, question.id)?.date,
    ),
  );
  const cards = catalog.flashcards.flatMap(card => {
    const review = ledger.cards.get(card.id);
    return unswept(cardRef(card), review, review?.date);
  });
  return sortBy([...questions, ...cards], ['seenOn']).map(({ ref }) => ref);
}

import { sortBy } from 'es-toolkit';
import { inScope, type Scope } from '../content/catalog';
import type { Flashcard } from '../content/schema';
import { shuffled } from '../random';
import { dueDay, isDue } from '../review/reviewState';
import { daySeed } from './rounds';
import type { StudyDay } from './studyDay';

/** The longest overdue first. Those of one day are shuffled, so that no card cues the next. */
export function dueCards(day: StudyDay): Flashcard[] {
  const due = day.catalog.flashcards.flatMap(card => {
    const review = day.ledger.cards.get(card.id);
    return review && isDue(review, day.today) ? { id: card.id, card, since: dueDay(review) } : [];
  });
  return sortBy(shuffled(due, daySeed(day)), ['since']).map(({ card }) => card);
}

/** In the order of the outline, as the lessons are. */
export function newCards({ ledger, catalog }: StudyDay): Flashcard[] {
  const places = new Map(catalog.tasks.map(({ id }, place) => [id, place]));
  const placeOf = ({ taskId }: Flashcard) => places.get(taskId) ?? places.size;
  return catalog.flashcards
    .filter(({ id }) => !ledger.cards.has(id))
    .sort((a, b) => placeOf(a) - placeOf(b) || (a.id < b.id ? -1 : 1));
}

export const cardQueue = (day: StudyDay, deck: Scope): Flashcard[] =>
  inScope([...dueCards(day), ...newCards(day)], deck, day.catalog);

import { compact, uniq } from 'es-toolkit';
import { inScope, type Catalog, type Scope } from '../content/catalog';
import type { Flashcard } from '../content/schema';
import { shuffled } from '../random';
import { MINUTE } from '../time/dates';
import type { RecordOf } from '../wire/records';
import type { StudyDay } from './studyDay';

/** One minute, so a count is also a rate. */
export const SPRINT_TIME = MINUTE;

export type SprintMark = 'right' | 'wrong' | 'skip';
export type SprintCount = Pick<RecordOf<'sprint'>, 'cards' | 'correct' | 'skipped'>;

export interface SprintChoice extends Scope {
  firstSide: 'front' | 'back';
}

export function sprintDeck(catalog: Catalog, choice: SprintChoice, seed: string): Flashcard[] {
  const cards = shuffled(inScope(catalog.flashcards, choice, catalog), seed);
  return choice.firstSide === 'front'
    ? cards
    : cards.map(card => ({ ...card, front: card.back, back: card.front }));
}

export const sprintCount = (marks: readonly SprintMark[]): SprintCount => ({
  cards: marks.length,
  correct: marks.filter(mark => mark === 'right').length,
  skipped: marks.filter(mark => mark === 'skip').length,
});

/** A deck that runs out begins again. */
export const sprintCardAt = (deck: readonly Flashcard[], place: number) =>
  deck[place % deck.length];

/** The cards that were marked wrong or skipped, once each. */
export const sprintMisses = (deck: readonly Flashcard[], marks: readonly SprintMark[]) =>
  uniq(compact(marks.map((mark, place) => mark !== 'right' && sprintCardAt(deck, place))));

/** From 0 to 100. A skipped card counts against it. */
export const sprintAccuracy = ({ cards, correct }: SprintCount) =>
  cards && Math.round((100 * correct) / cards);

/** The most cards right in a sprint on this track, or 0 before the first. */
export const bestSprint = ({ ledger, track }: StudyDay) =>
  ledger.sprints
    .filter(run => (run.track ?? track) === track)
    .reduce((best, { correct }) => Math.max(best, correct), 0);

import { partition } from 'es-toolkit';
import { heldBackIds } from '../mocks/mock';
import type { ItemRef } from '../wire/fields';
import type { StudyDay } from './studyDay';

/** Short enough for a gap between clients. */
export const ROUND_SIZES = { questions: 10, cards: 20 };

/** Orders questions and options: the same all day on every device, and different tomorrow. */
export const daySeed = ({ ledger, today }: StudyDay) => `${ledger.standing.userId}/${today}`;

export interface Round {
  refs: ItemRef[];
  /** How many items the queue holds beyond this round. */
  later: number;
}

/** Questions past the quota wait behind the cards, which are always free. */
export function roundOf(queue: readonly ItemRef[], size: number, questionsLeft: number): Round {
  let questions = 0;
  const [free, overQuota] = partition(
    queue,
    ({ type }) => type === 'card' || ++questions <= questionsLeft,
  );
  const refs = [...free, ...overQuota].slice(0, size);
  return { refs, later: queue.length - refs.length };
}

/** Skips what was retired, or taken by a mock, after the round was dealt. */
export function nextInRound({ ledger, catalog }: StudyDay, { refs }: Round, playedIds: string[]) {
  const heldBack = heldBackIds(ledger);
  return refs.find(
    ({ id }) => !playedIds.includes(id) && !catalog.isRetired(id) && !heldBack.has(id),
  );
}

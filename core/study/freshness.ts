import { seededRank } from '../random';
import { DAY } from '../time/dates';

/** When the learner last saw an item, or undefined if never. */
export type LastSeen = (id: string) => number | undefined;

/**
 * Orders by `tierOf`, lowest first. Within a tier the topics take turns in a seeded order,
 * so that any run from the top is spread across them.
 */
export function spreadAcrossTopics<Item extends { id: string; taskId: string }>(
  items: readonly Item[],
  tierOf: (item: Item) => number,
  seed: string,
): Item[] {
  const rankOf = seededRank(seed);
  const entries = items.map(item => ({ item, tier: tierOf(item), turn: 0, rank: rankOf(item.id) }));
  entries.sort((a, b) => a.tier - b.tier || a.rank - b.rank);
  const turnsTaken = new Map<string, number>();
  for (const entry of entries) {
    entry.turn = turnsTaken.get(entry.item.taskId) ?? 0;
    turnsTaken.set(entry.item.taskId, entry.turn + 1);
  }
  return entries.sort((a, b) => a.tier - b.tier || a.turn - b.turn).map(({ item }) => item);
}

/** Never-seen items first, then those unseen for the most days. */
export function freshestFirst<Item extends { id: string; taskId: string }>(
  items: readonly Item[],
  lastSeen: LastSeen,
  seed: string,
): Item[] {
  return spreadAcrossTopics(items, item => Math.floor((lastSeen(item.id) ?? 0) / DAY), seed);
}

/**
 * Gives each id a fixed place in the order that `seed` names. Unlike a shuffle's, that place
 * stays put when other items come or go, so devices with slightly different content still agree.
 */
export function seededRank(seed: string): (id: string) => number {
  const start = fnv1a(seed, 0x811c9dc5);
  return id => avalanche(fnv1a(id, start));
}

export function shuffled<Item extends { id: string }>(
  items: readonly Item[],
  seed: string,
): Item[] {
  const rankOf = seededRank(seed);
  return items
    .map(item => ({ item, rank: rankOf(item.id) }))
    .sort((a, b) => a.rank - b.rank)
    .map(({ item }) => item);
}

function fnv1a(text: string, start: number): number {
  let hash = start;
  for (let index = 0; index < text.length; index++)
    hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  return hash;
}

/** MurmurHash3's finalizer: ids that differ in one letter land far apart. */
function avalanche(value: number): number {
  let hash = Math.imul(value ^ (value >>> 16), 0x85ebca6b);
  hash = Math.imul(hash ^ (hash >>> 13), 0xc2b2ae35);
  return (hash ^ (hash >>> 16)) >>> 0;
}

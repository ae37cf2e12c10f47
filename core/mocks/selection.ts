import { groupBy, sum } from 'es-toolkit';
import type { Catalog } from '../content/catalog';
import { shuffled } from '../random';
import { freshestFirst, type LastSeen } from '../study/freshness';

/** Splits `total` by weight with largest-remainder rounding. A tie goes to the earlier weight. */
export function apportion(weights: number[], total: number): number[] {
  const whole = sum(weights);
  // Millionths, so that floating-point dust decides neither a floor nor a tie.
  const shares = weights.map(weight => Math.round((weight / whole) * total * 1e6));
  const floors = shares.map(share => Math.floor(share / 1e6));
  const roundedUp = shares
    .map((share, index) => ({ index, remainder: share % 1e6 }))
    .sort((a, b) => b.remainder - a.remainder)
    .slice(0, total - sum(floors))
    .map(({ index }) => index);
  return floors.map((floor, index) => floor + Number(roundedUp.includes(index)));
}

/** Picks from one track by domain weight. If a domain runs short, the others make up the number. */
export function selectMockQuestions(
  catalog: Catalog,
  total: number,
  lastSeen: LastSeen,
  seed: string,
): string[] {
  const ranked = freshestFirst(catalog.questions, lastSeen, seed);
  const byDomain = groupBy(ranked, question => catalog.task(question.taskId)?.domainId ?? '');
  const counts = apportion(
    catalog.domains.map(domain => domain.weight),
    total,
  );
  const weighted = catalog.domains.flatMap(
    (domain, index) => byDomain[domain.id]?.slice(0, counts[index]) ?? [],
  );
  const chosen = [...new Set([...weighted, ...ranked])].slice(0, total);
  return shuffled(chosen, `${seed}/order`).map(question => question.id);
}

import { sumBy } from 'es-toolkit';
import { masteryOf, type DomainTally } from './mastery';

export interface ReadyScore {
  /** From 0 to 100, or null until some domain has mastery. */
  score: number | null;
  /** The attempts counted, including those in domains that have no mastery yet. */
  basis: number;
  reliability: 'low' | 'moderate' | 'high';
  domainsCovered: number;
  domainCount: number;
}

const MODERATE_BASIS = 30;
const HIGH_BASIS = 150;

function reliabilityOf(basis: number): ReadyScore['reliability'] {
  if (basis < MODERATE_BASIS) return 'low';
  return basis < HIGH_BASIS ? 'moderate' : 'high';
}

export function readyScore(tallies: DomainTally[]): ReadyScore {
  const covered = tallies.filter(tally => masteryOf(tally) !== null);
  const weight = sumBy(covered, tally => tally.domain.weight);
  const earned = sumBy(covered, tally => tally.domain.weight * (masteryOf(tally) ?? 0));
  const basis = sumBy(tallies, tally => tally.attempts);
  return {
    score: weight > 0 ? (100 * earned) / weight : null,
    basis,
    reliability: reliabilityOf(basis),
    domainsCovered: covered.length,
    domainCount: tallies.length,
  };
}

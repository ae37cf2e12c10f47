import { sumBy } from 'es-toolkit';
import type { Catalog } from '../content/catalog';
import type { Domain } from '../content/schema';
import type { History } from '../ledger/history';

export const ATTEMPTS_PER_QUESTION = 3;
export const MIN_ATTEMPTS = 5;

export interface DomainTally {
  domain: Domain;
  correct: number;
  attempts: number;
}

export type Band = 'unrated' | 'low' | 'middle' | 'high';

/** By question, oldest first. Mastery needs no more of a history than the latest few. */
export interface Grades {
  answers: Iterable<[questionId: string, readonly { correct: boolean }[]]>;
}

/** Tallies each question's last three attempts by domain, for one track's catalog. */
export function domainTallies({ answers }: Grades, catalog: Catalog): DomainTally[] {
  const tallies = new Map(
    catalog.domains.map(domain => [domain, { domain, correct: 0, attempts: 0 }]),
  );
  for (const [questionId, all] of answers) {
    const domain = catalog.domainOfTask(catalog.question(questionId)?.taskId ?? '');
    const tally = domain && tallies.get(domain);
    if (!tally) continue;
    const recent = all.slice(-ATTEMPTS_PER_QUESTION);
    tally.attempts += recent.length;
    tally.correct += sumBy(recent, answer => Number(answer.correct));
  }
  return [...tallies.values()];
}

/** From 0 to 1, or null with too few attempts to say. */
export const masteryOf = ({ correct, attempts }: DomainTally) =>
  attempts < MIN_ATTEMPTS ? null : correct / attempts;

export function bandOf(mastery: number | null): Band {
  if (mastery === null) return 'unrated';
  if (mastery < 0.5) return 'low';
  return mastery < 0.8 ? 'middle' : 'high';
}

/** A whole percent that never rounds up into the next band. */
export function masteryPercent(mastery: number): number {
  const percent = Math.round(100 * mastery);
  return bandOf(percent / 100) === bandOf(mastery) ? percent : percent - 1;
}

/** The domain that loses the most exam points comes first. No mastery counts as 0. */
export function weakestFirst(tallies: DomainTally[]): Domain[] {
  const pointsLost = (tally: DomainTally) => tally.domain.weight * (1 - (masteryOf(tally) ?? 0));
  return [...tallies].sort((a, b) => pointsLost(b) - pointsLost(a)).map(tally => tally.domain);
}

/** The ids of the track's topics in which a question has been answered. */
export function topicsMet({ answers }: Pick<History, 'answers'>, catalog: Catalog): Set<string> {
  const met = new Set<string>();
  for (const questionId of answers.keys()) {
    const taskId = catalog.question(questionId)?.taskId;
    if (taskId && catalog.task(taskId)) met.add(taskId);
  }
  return met;
}

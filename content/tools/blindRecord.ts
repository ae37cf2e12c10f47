import { appendFileSync, readFileSync } from 'node:fs';
import { parse } from 'csv-parse/sync';
import { stringify } from 'csv-stringify/sync';
import type { Question } from '../../core/content/schema';
import { fingerprintOf } from './blindSheet';

export interface Solve {
  id: string;
  fingerprint: string;
  /** `contested`: the solver chose the key but named a second defensible answer. */
  outcome: 'agreed' | 'contested' | 'disagreed';
}

const FILE = 'content/blind-solves.csv';

export const readSolves = () => parse<Solve>(readFileSync(FILE), { columns: true });
export const addSolves = (solves: Solve[]) => appendFileSync(FILE, stringify(solves));

/** The questions whose present wording no solver has agreed with. */
export function unsettled(questions: Question[], solves: Solve[]): Question[] {
  const agreed = new Set(
    solves.filter(solve => solve.outcome === 'agreed').map(solve => solve.fingerprint),
  );
  return questions.filter(question => !agreed.has(fingerprintOf(question)));
}

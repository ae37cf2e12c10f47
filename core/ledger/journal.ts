import type { LogRecord } from '../wire/records';
import type { Context } from './judge';
import { post } from './post';

/** One change to a learner's log, under way on the backend. `added` is stored whole or not at all. */
export interface Journal extends Context {
  added: LogRecord[];
  newId(): string;
}

export function append(journal: Journal, record: LogRecord | null): void {
  if (!record) return;
  post(journal.books, record);
  journal.added.push(record);
}

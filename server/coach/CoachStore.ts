import type { Catalog } from '../../core/content/catalog';
import type { History } from '../../core/ledger/history';
import type { Journal } from '../../core/ledger/journal';
import type { Grades } from '../../core/readiness/mastery';
import type { LastSeen } from '../../core/study/freshness';
import type { CoachMessage } from '../../core/wire/coach';

export interface StoredMessage {
  /** Rises with each message. */
  position: number;
  message: CoachMessage;
}

export interface Conversation {
  /** Oldest first. With `last`, only that many of the newest. */
  read(filter?: { last?: number; before?: number; requestId?: string }): Promise<StoredMessage[]>;
  add(messages: CoachMessage[], requestId?: string): Promise<void>;
  remove(messageId: string): Promise<void>;
}

/** What the coach needs of one learner's storage. */
export interface CoachStore {
  conversation: Conversation;
  recentGrades(catalog: Catalog): Promise<Grades>;
  marks(): Promise<History['marks']>;
  lastSeen(): Promise<LastSeen>;
  /** Changes take turns, and each is stored whole or not at all. */
  change<Result>(
    work: (journal: Journal, conversation: Conversation) => Promise<Result>,
  ): Promise<Result>;
}

import { randomUUID } from 'node:crypto';
import type { Catalog } from '../../core/content/catalog';
import { readBatch } from '../../core/ledger/batch';
import { LOG_START, positionAfter } from '../../core/ledger/cursor';
import type { Journal } from '../../core/ledger/journal';
import { emptyLedger, withRecords, type Ledger } from '../../core/ledger/ledger';
import { answerSync, type DeviceFloors } from '../../core/ledger/settle';
import type { Account } from '../../core/wire/auth';
import type { LogRecord } from '../../core/wire/records';
import type { SyncReply } from '../../core/wire/syncReply';
import type { SyncRequest } from '../../core/wire/syncRequest';
import { memoryCoachStore } from './memoryCoachStore';

/** One learner's log in memory, changed by the same rules as on the server. */
export class MemoryLearner {
  readonly log: LogRecord[] = [];
  readonly account: Account;
  readonly coach = memoryCoachStore(this);
  deleted = false;
  private readonly createdAt: number;
  private deviceFloors: DeviceFloors = {};
  private turn: Promise<unknown> = Promise.resolve();

  constructor(
    email: string,
    private readonly catalog: Catalog,
    private readonly now: () => number,
  ) {
    this.account = { userId: randomUUID(), email, editor: false };
    this.createdAt = now();
  }

  get ledger(): Ledger {
    return withRecords(emptyLedger(this.account.userId), this.log);
  }

  /** Changes take turns, and one that throws leaves nothing behind. */
  withJournal<Result>(work: (journal: Journal) => Result | Promise<Result>): Promise<Result> {
    const change = async () => {
      const journal: Journal = {
        books: this.ledger,
        catalog: this.catalog,
        now: this.now(),
        earliest: this.createdAt,
        added: [],
        newId: randomUUID,
      };
      const result = await work(journal);
      this.log.push(...journal.added);
      return result;
    };
    const done = this.turn.then(change, change);
    this.turn = done;
    return done;
  }

  sync(request: SyncRequest, courseRevision: number): Promise<SyncReply> {
    return this.withJournal(async journal => {
      const { reply, deviceFloors } = await answerSync(journal, request, readBatch(request), {
        createdAt: this.createdAt,
        deviceFloors: this.deviceFloors,
        courseRevision,
        stored: this.log,
        log: {
          end: positionAfter(LOG_START, this.log),
          slice: async (start, end) => this.log.slice(start, end),
        },
      });
      this.deviceFloors = deviceFloors;
      return reply;
    });
  }
}

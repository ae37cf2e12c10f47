import { groupBy, mapValues, noop } from 'es-toolkit';
import { v4 as newId } from 'uuid';
import type { Catalog } from '../../../core/content/catalog';
import { NO_COURSE } from '../../../core/content/changes';
import { formatCursor } from '../../../core/ledger/cursor';
import { judge } from '../../../core/ledger/judge';
import { withRecords, type Ledger } from '../../../core/ledger/ledger';
import { inTapOrder } from '../../../core/ledger/tapOrder';
import { isTimezone } from '../../../core/time/calendar';
import { isoTime } from '../../../core/time/dates';
import type { Entry } from '../../../core/wire/entries';
import type { LogRecord } from '../../../core/wire/records';
import type { SyncReply } from '../../../core/wire/syncReply';
import type { LearnerBackend } from '../backend/Backend';
import type { Environment } from '../environment';
import { documentsIn, type Documents } from '../storage/documents';
import { KEYS } from '../storage/keys';
import { LogCache } from './LogCache';
import { Outbox, type Queued } from './Outbox';
import { newSyncNotes, withServerTime, type SyncNotes } from './syncNotes';

export interface ReplicaOptions extends Pick<Environment, 'storage' | 'clock'> {
  userId: string;
  backend: Pick<LearnerBackend, 'sync'>;
}

export interface ReplicaView extends Pick<SyncNotes, 'lastSyncedAt' | 'refused'> {
  /** The server's log with the outbox on top. */
  ledger: Ledger;
  unsent: readonly Entry[];
  saveFailed: boolean;
}

const BATCH_SIZE = 200;
const REFUSALS_KEPT = 200;

/** One learner's data on one device: the cached log, the outbox, and the exchange that settles them. */
export class Replica {
  view: ReplicaView;
  onChange = noop;
  private readonly documents: Documents;
  private readonly log: LogCache;
  private readonly outbox: Outbox;
  private notes = newSyncNotes();
  private savedNotes?: SyncNotes;
  private saving = Promise.resolve();
  private syncing: Promise<unknown> = Promise.resolve();
  private nextSync?: Promise<SyncReply>;
  private closed = false;

  private constructor(private readonly options: ReplicaOptions) {
    const { storage, userId } = options;
    this.documents = documentsIn(storage);
    this.log = new LogCache(this.documents, KEYS.log(userId), userId);
    this.outbox = new Outbox(this.documents, KEYS.outbox(userId));
    this.view = {
      ledger: this.log.ledger,
      unsent: [],
      refused: [],
      lastSyncedAt: null,
      saveFailed: false,
    };
  }

  static async open(options: ReplicaOptions): Promise<Replica> {
    const replica = new Replica(options);
    const [notes] = await Promise.all([
      replica.documents.read<SyncNotes>(KEYS.syncNotes(options.userId)),
      replica.log.load(),
      replica.outbox.load(),
    ]);
    replica.notes = { ...replica.notes, ...notes };
    // With its log gone, a returning learner must not be taken for a new one.
    if (replica.log.end.count === 0) replica.notes.lastSyncedAt = null;
    replica.rebuildView();
    return replica;
  }

  /** The device's time, corrected by the server's. */
  now(): number {
    return this.options.clock.now() + this.notes.clockOffset;
  }

  /** Shows the entry's effect at once and saves it. Throws a Refusal if the rules forbid it. */
  enter(tapped: Entry, catalog: Catalog = NO_COURSE): LogRecord | null {
    if ('answeredAt' in tapped.item) this.reclaimZone();
    const { ledger, unsent } = this.view;
    const { entry, now } = inTapOrder(tapped, ledger, this.now());
    const record = judge(entry, { books: ledger, catalog, now, earliest: 0 });
    if (!record) return null;
    this.outbox.add(entry, record);
    this.save();
    this.show({ ledger: withRecords(ledger, [record]), unsent: [...unsent, entry] });
    return record;
  }

  /** Reports the device's time zone if it has changed. */
  checkZone(): void {
    const timezone = this.options.clock.timezone();
    if (timezone === this.notes.zone || !isTimezone(timezone)) return;
    this.notes = { ...this.notes, zone: timezone };
    this.reportZone(timezone);
  }

  /** Days follow the device that is studied on, even after another has reported its own zone. */
  private reclaimZone(): void {
    const { zone } = this.notes;
    if (zone && zone !== this.view.ledger.standing.preferences.timezone) this.reportZone(zone);
  }

  private reportZone(timezone: string): void {
    this.enter({
      part: 'profileChanges',
      item: { id: newId(), timezone, updatedAt: isoTime(this.now()) },
    });
  }

  /** Resolves once all that was entered before the call is settled and the log is up to date. */
  sync(): Promise<SyncReply> {
    this.nextSync ??= this.syncing.then(() => {
      this.nextSync = undefined;
      return this.exchangeAll();
    });
    this.syncing = this.nextSync.catch(noop);
    return this.nextSync;
  }

  /** Finishes the writes under way. After that, nothing more is stored or sent. */
  async close(): Promise<void> {
    const lastSave = this.save();
    this.closed = true;
    await lastSave;
  }

  private async exchangeAll(): Promise<SyncReply> {
    for (;;) {
      const gatheredAt = this.now();
      await this.save();
      // Storage that cannot be read must not stop what is in memory from being sent.
      if (await this.outbox.load().catch(() => false)) this.rebuildView();
      const waiting = this.outbox.items;
      const batch = waiting.slice(0, BATCH_SIZE);
      const isLast = batch.length === waiting.length;
      await this.saving;

      const verdicts = await this.exchange(batch, isLast ? isoTime(gatheredAt) : undefined);
      let reply = verdicts;
      while (reply.hasMore) {
        await this.save();
        reply = await this.exchange([]);
      }
      this.settle(batch, verdicts);
      await this.save();
      if (isLast) return reply;
    }
  }

  private async exchange(batch: Queued[], emptiedAt?: string): Promise<SyncReply> {
    if (this.closed) throw new Error('This learner has signed out');
    const { backend, clock } = this.options;
    const parts = mapValues(
      groupBy(batch, ({ entry }) => entry.part),
      items => items.map(({ entry }) => entry.item),
    );
    const sentAt = clock.now();
    const reply = await backend.sync({
      cursor: formatCursor(this.log.end),
      device: { id: this.notes.deviceId, emptiedAt },
      ...parts,
    });

    this.notes = withServerTime(this.notes, Date.parse(reply.serverTime), sentAt, clock.now());
    if (reply.offset !== this.log.end.count) this.log.startOver();
    this.log.append(reply.records);
    return reply;
  }

  private settle(batch: Queued[], { accepted, notCounted, rejected }: SyncReply): void {
    const reasons = new Map(rejected.map(({ id, message }) => [id, message]));
    const refused = batch.flatMap(({ entry }) => {
      const message = reasons.get(entry.item.id);
      return message ? { entry, message } : [];
    });
    const taken = new Set([...accepted, ...notCounted]);
    this.outbox.settle(id => taken.has(id) || reasons.has(id));
    this.notes = { ...this.notes, lastSyncedAt: this.now() };
    if (refused.length > 0)
      this.notes.refused = [...this.notes.refused, ...refused].slice(-REFUSALS_KEPT);
    this.rebuildView();
  }

  private rebuildView(): void {
    this.outbox.settle(this.log.has);
    const { items } = this.outbox;
    const { lastSyncedAt, refused } = this.notes;
    this.show({
      ledger: withRecords(
        this.log.ledger,
        items.map(item => item.record),
      ),
      unsent: items.map(item => item.entry),
      lastSyncedAt,
      refused,
    });
  }

  private show(change: Partial<ReplicaView>): void {
    this.view = { ...this.view, ...change };
    this.onChange();
  }

  /** Writes run in turn. An entry leaves storage only after the record that replaces it is there. */
  private save(): Promise<void> {
    if (this.closed) return this.saving;
    const report = (saveFailed: boolean) => {
      if (saveFailed !== this.view.saveFailed) this.show({ saveFailed });
    };
    this.saving = this.saving
      .then(async () => {
        await this.outbox.saveNew();
        await this.log.save();
        const { notes } = this;
        if (notes !== this.savedNotes)
          await this.documents.write(KEYS.syncNotes(this.options.userId), notes);
        this.savedNotes = notes;
        await this.outbox.eraseSettled();
      })
      .then(
        () => report(false),
        () => report(true),
      );
    return this.saving;
  }
}

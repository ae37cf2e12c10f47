import type { Entry } from '../../../core/wire/entries';
import type { LogRecord } from '../../../core/wire/records';
import type { Documents } from '../storage/documents';

export interface Queued {
  order: number;
  entry: Entry;
  /** What this device made of the entry. It stands in until the server's record arrives. */
  record: LogRecord;
}

/** Entries that the server has not settled. Each has its own key, so two tabs never overwrite each other. */
export class Outbox {
  private readonly queued = new Map<string, Queued>();
  private readonly unsaved = new Map<string, Queued>();
  private readonly settledKeys = new Set<string>();
  private lastOrder = 0;

  constructor(
    private readonly documents: Documents,
    private readonly folder: string,
  ) {}

  get items(): Queued[] {
    return [...this.queued.values()].sort((a, b) => a.order - b.order);
  }

  /** Takes in what is stored, which another tab may have added to. */
  async load(): Promise<boolean> {
    const keys = await this.documents.keysIn(this.folder);
    const found = await this.documents.readMany<Partial<Queued>>(
      keys.filter(key => !this.queued.has(key) && !this.settledKeys.has(key)),
    );
    for (const { order = 0, entry, record } of found) {
      if (entry && record) this.queued.set(this.folder + record.id, { order, entry, record });
      this.lastOrder = Math.max(this.lastOrder, order);
    }
    return found.length > 0;
  }

  add(entry: Entry, record: LogRecord): void {
    const item = { order: ++this.lastOrder, entry, record };
    this.queued.set(this.folder + record.id, item);
    this.unsaved.set(this.folder + record.id, item);
  }

  settle(isSettled: (id: string) => boolean): void {
    for (const [key, { record }] of this.queued) {
      if (!isSettled(record.id)) continue;
      this.queued.delete(key);
      this.unsaved.delete(key);
      this.settledKeys.add(key);
    }
  }

  /** After a failure the entries stay in memory, and the next call tries them again. */
  async saveNew(): Promise<void> {
    const saving = [...this.unsaved];
    if (saving.length > 0) await this.documents.writeMany(Object.fromEntries(saving));
    for (const [key] of saving) this.unsaved.delete(key);
  }

  async eraseSettled(): Promise<void> {
    const erasing = [...this.settledKeys];
    await this.documents.remove(erasing);
    for (const key of erasing) this.settledKeys.delete(key);
  }
}

import { attemptAsync } from 'es-toolkit';
import { LOG_START, positionAfter } from '../../../core/ledger/cursor';
import { emptyLedger, withRecords, type Ledger } from '../../../core/ledger/ledger';
import type { LogRecord } from '../../../core/wire/records';
import type { Documents } from '../storage/documents';

interface Page {
  start: number;
  records: LogRecord[];
}

/** Small enough to rewrite after every sync, and far below the 2 MB that Android can read back. */
const PAGE_CHARACTERS = 64_000;

/** Pages may overlap, since two tabs cut them differently. The log ends at the first gap. */
function joinPages(pages: Page[]): Page {
  const records: LogRecord[] = [];
  let lastStart = 0;
  for (const page of pages.sort((a, b) => a.start - b.start)) {
    if (!(page.start <= records.length)) break;
    records.push(...page.records.slice(records.length - page.start));
    lastStart = page.start;
  }
  return { start: lastStart, records };
}

/** The device's copy of the server's log. Whatever is missing or damaged is fetched again. */
export class LogCache {
  ledger: Ledger;
  end = LOG_START;
  private readonly ids = new Set<string>();
  /** Their ids are indexed when first asked for, which an open with an empty outbox never does. */
  private unindexed: LogRecord[][] = [];
  /** The last stored page, and everything after it. */
  private tail: Page = { start: 0, records: [] };
  private savedEnd = LOG_START;
  private storedPagesAreStale = false;

  constructor(
    private readonly documents: Documents,
    private readonly folder: string,
    private readonly userId: string,
  ) {
    this.ledger = emptyLedger(userId);
  }

  has = (id: string) => {
    for (const records of this.unindexed.splice(0))
      for (const record of records) this.ids.add(record.id);
    return this.ids.has(id);
  };

  async load(): Promise<void> {
    const [damage] = await attemptAsync(async () => {
      const { start, records } = joinPages(await this.documents.readFolder<Page>(this.folder));
      this.append(records);
      this.tail = { start, records: records.slice(start) };
      this.savedEnd = this.end;
    });
    if (damage) this.startOver();
  }

  append(records: LogRecord[]): void {
    if (records.length === 0) return;
    this.ledger = withRecords(this.ledger, records);
    this.end = positionAfter(this.end, records);
    this.tail.records = this.tail.records.concat(records);
    this.unindexed.push(records);
  }

  startOver(): void {
    this.ledger = emptyLedger(this.userId);
    this.end = LOG_START;
    this.ids.clear();
    this.unindexed = [];
    this.tail = { start: 0, records: [] };
    this.storedPagesAreStale = true;
  }

  async save(): Promise<void> {
    if (this.storedPagesAreStale) await this.documents.removeFolder(this.folder);
    this.storedPagesAreStale = false;
    const { end, tail } = this;
    while (this.savedEnd !== end) {
      let size = 0;
      const fullAt = tail.records.findIndex(
        record => (size += JSON.stringify(record).length) > PAGE_CHARACTERS,
      );
      const records = fullAt < 0 ? tail.records : tail.records.slice(0, fullAt + 1);
      const isLast = records.length === tail.records.length;
      await this.documents.write(this.folder + tail.start, { start: tail.start, records });
      if (isLast) this.savedEnd = end;
      else
        Object.assign(tail, {
          start: tail.start + records.length,
          records: tail.records.slice(records.length),
        });
    }
  }
}

import { attempt, difference } from 'es-toolkit';
import { createCatalog, type Catalog } from '../../../core/content/catalog';
import { mergeChanges } from '../../../core/content/changes';
import type { Track } from '../../../core/content/tracks';
import type { ContentReply } from '../../../core/wire/content';
import type { LearnerBackend } from '../backend/Backend';
import type { Documents } from '../storage/documents';
import { KEYS } from '../storage/keys';

/** One reply, stored under the cursor that it was asked for with. The pieces chain from cursor to cursor. */
type Piece = ContentReply & { since: string };

export interface CourseView {
  /** Null until the whole track has arrived once. */
  catalog: Catalog | null;
  /** Of the first download, from 0 to 1. Null while the device's storage is being read. */
  progress: number | null;
  saveFailed: boolean;
}

const PIECE_ITEMS = 200;
/** Editors' small changes join the last piece while it is below this size. */
const SMALL_PIECE_CHARACTERS = 100_000;
const FIRST_CURSOR = '0';

function chainOf(pieces: Piece[]): Piece[] {
  const unused = new Map(pieces.map(piece => [piece.since, piece]));
  const chain: Piece[] = [];
  for (let piece = unused.get(FIRST_CURSOR); piece; piece = unused.get(piece.cursor)) {
    unused.delete(piece.since);
    chain.push(piece);
  }
  return chain;
}

/** One track's course on the device. A download resumes after the last piece that is stored and whole. */
export class CourseCopy {
  view: CourseView = { catalog: null, progress: null, saveFailed: false };
  private chain: Piece[] = [];
  private readonly saved = new WeakSet<Piece>();
  private updating?: Promise<void>;
  readonly loaded: Promise<void>;

  constructor(
    readonly track: Track,
    private readonly documents: Documents,
    private readonly onChange?: (view: CourseView) => void,
  ) {
    this.loaded = this.load();
  }

  /** Fetches what changed, unless this copy is already at the server's cursor. */
  update(backend: Pick<LearnerBackend, 'content'>, serverCursor?: string): Promise<void> {
    this.updating ??= this.download(backend, serverCursor).finally(
      () => (this.updating = undefined),
    );
    return this.updating;
  }

  private async load(): Promise<void> {
    const pieces = await this.documents.readFolder<Piece>(KEYS.course(this.track)).catch(() => []);
    const [damage] = attempt(() => {
      this.chain = chainOf(pieces);
      for (const piece of this.chain) this.saved.add(piece);
      this.showChain();
    });
    if (!damage) return;
    this.chain = [];
    this.showChain();
  }

  private async download(
    backend: Pick<LearnerBackend, 'content'>,
    serverCursor?: string,
  ): Promise<void> {
    await this.loaded;
    let behind = !serverCursor || this.chain.at(-1)?.cursor !== serverCursor;
    while (behind) {
      const since = this.chain.at(-1)?.cursor ?? FIRST_CURSOR;
      const reply = await backend.content({ track: this.track, since, limit: PIECE_ITEMS });
      this.extend({ ...reply, since });
      behind = reply.remaining > 0;
      // A whole course on the device gives way only to another whole one.
      if (behind && this.view.catalog) continue;
      await this.save();
      this.showChain();
    }
    if (this.view.saveFailed) await this.save();
  }

  private extend(piece: Piece): void {
    const last = this.chain.at(-1);
    if (piece.startedOver) {
      this.chain = [{ ...piece, since: FIRST_CURSOR }];
    } else if (
      last?.remaining === 0 &&
      piece.remaining === 0 &&
      JSON.stringify(last).length < SMALL_PIECE_CHARACTERS
    ) {
      this.chain.splice(-1, 1, { ...piece, ...mergeChanges([last, piece]), since: last.since });
    } else if (piece.cursor !== piece.since) {
      this.chain.push(piece);
    }
  }

  private async save(): Promise<void> {
    const folder = KEYS.course(this.track);
    try {
      for (const piece of this.chain.filter(each => !this.saved.has(each))) {
        await this.documents.write(folder + piece.since, piece);
        this.saved.add(piece);
      }
      // Not sooner: in mid-download, pieces off the chain may be those of a faster tab.
      if (this.chain.at(-1)?.remaining === 0) {
        const wanted = this.chain.map(piece => folder + piece.since);
        await this.documents.remove(difference(await this.documents.keysIn(folder), wanted));
      }
      this.show({ saveFailed: false });
    } catch {
      this.show({ saveFailed: true });
    }
  }

  private showChain(): void {
    const whole = this.chain.slice(0, this.chain.findLastIndex(piece => piece.remaining === 0) + 1);
    if (whole.length > 0)
      return this.show({ catalog: createCatalog(mergeChanges(whole)), progress: 1 });
    const received = this.chain.length * PIECE_ITEMS;
    this.show({ progress: received / (received + (this.chain.at(-1)?.remaining ?? 1)) });
  }

  private show(change: Partial<CourseView>): void {
    this.view = { ...this.view, ...change };
    this.onChange?.(this.view);
  }
}

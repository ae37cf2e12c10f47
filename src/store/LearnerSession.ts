import { noop, throttle } from 'es-toolkit';
import type { Track } from '../../core/content/tracks';
import { isRefusal } from '../../core/refusal';
import { SECOND } from '../../core/time/dates';
import type { Entry } from '../../core/wire/entries';
import type { LearnerBackend } from '../services/backend/Backend';
import { CourseCopy } from '../services/course/CourseCopy';
import { KEYS } from '../services/storage/keys';
import { Replica } from '../services/sync/Replica';
import { Retrier } from '../services/sync/Retrier';
import { onReconnect, useConnection } from './connection';
import { documents, environment } from './environment';
import { onForeground } from './foreground';
import { dayAndPlanAt, useLearner, type LearnerState } from './learner';
import { endSession, type SessionEnd } from './session';

/** Quick taps share one request. */
const GATHER_TIME = 0.4 * SECOND;
/** How soon midnight, or the end of a plan, shows on an idle screen. */
const CLOCK_TICK = 15 * SECOND;

let current: LearnerSession | undefined;

export function learnerSession(): LearnerSession {
  if (!current) throw new Error('No learner is signed in');
  return current;
}

/** The device's time, corrected by the server's once a session has started. */
export const now = () => (current ?? environment().clock).now();

/** Keeps the signed-in learner's replica and course in sync, and shows them in `useLearner`. */
export class LearnerSession {
  private readonly retrier = new Retrier(() => this.syncOnce());
  private readonly syncSoon = throttle(() => this.syncQuietly(), GATHER_TIME, {
    edges: ['trailing'],
  });
  private stops: (() => void)[] = [];
  private closed = false;

  private constructor(
    readonly userId: string,
    readonly backend: LearnerBackend,
    private readonly replica: Replica,
    private course: CourseCopy | null,
  ) {}

  /** Reads the device's storage; nothing shows until `start`, or syncs until `wake`. */
  static async load(userId: string): Promise<LearnerSession> {
    const { storage, clock } = environment();
    const backend = environment().backend.as(userId);
    const [replica, likelyCourse] = await Promise.all([
      Replica.open({ userId, backend, storage, clock }),
      // Only the log knows the track, but the last one is a good guess to read meanwhile.
      documents()
        .read<Track>(KEYS.lastTrack(userId))
        .then(track => track && LearnerSession.readCourse(track)),
    ]);
    const session = new LearnerSession(userId, backend, replica, likelyCourse);
    session.followTrack();
    await session.course?.loaded;
    return session;
  }

  private static readCourse(track: Track): CourseCopy {
    return new CourseCopy(track, documents(), () => current?.publish());
  }

  static start(session: LearnerSession): void {
    current = session;
    useLearner.setState(useLearner.getInitialState());
    const tick = setInterval(() => session.publish(), CLOCK_TICK);
    const wake = () => session.wake();
    session.replica.onChange = () => session.publish();
    session.stops = [() => clearInterval(tick), onForeground(wake), onReconnect(wake)];
    session.publish({ syncing: true });
  }

  /** Catches up with the device's zone, the date and the server. */
  wake(): void {
    this.replica.checkZone();
    this.syncQuietly();
  }

  now(): number {
    return this.replica.now();
  }

  enter(entry: Entry): void {
    this.replica.enter(entry, this.course?.view.catalog ?? undefined);
    if (!this.retrier.isBackingOff) this.syncSoon();
  }

  /** Sends the outbox and brings the log and the course up to date. Rejects if that fails. */
  sync(): Promise<void> {
    return this.retrier.run();
  }

  async close(): Promise<void> {
    this.closed = true;
    this.retrier.stop();
    this.syncSoon.cancel();
    for (const stop of this.stops.splice(0)) stop();
    await this.replica.close();
  }

  async end(reason: SessionEnd): Promise<void> {
    await this.close();
    await endSession(this.userId, reason);
    await environment().reminders?.replaceAll([]);
  }

  private syncQuietly(): void {
    this.sync().catch(noop);
  }

  private async syncOnce(): Promise<void> {
    this.publish({ syncing: true });
    try {
      const { contentCursor } = await this.replica.sync();
      useConnection.setState({ reachable: true });
      await this.course?.update(this.backend, contentCursor);
      this.publish({ syncing: false, syncFailure: null });
    } catch (error) {
      if (!this.closed) await this.fail(error);
      throw error;
    }
  }

  private async fail(error: unknown): Promise<void> {
    useConnection.setState({ reachable: !isRefusal(error, 'unreachable') });
    this.publish({
      syncing: false,
      syncFailure: error instanceof Error ? error : new Error(String(error)),
    });
    if (isRefusal(error, 'account_deleted')) await this.end('deleted');
    if (isRefusal(error, 'unauthorized')) await this.end('expired');
  }

  private followTrack(): void {
    const { track } = this.replica.view.ledger.standing.preferences;
    if (track && track !== this.course?.track) {
      this.course = LearnerSession.readCourse(track);
      documents().write(KEYS.lastTrack(this.userId), track).catch(noop);
    }
  }

  private publish(change: Partial<LearnerState> = {}): void {
    if (this.closed || current !== this) return;
    this.followTrack();
    useLearner.setState({
      ...this.replica.view,
      ...(this.course && { course: this.course.view }),
      ...dayAndPlanAt(this.replica.view.ledger.standing, this.now()),
      ...change,
    });
  }
}

import { MINUTE, SECOND } from '../../../core/time/dates';

const FIRST_RETRY = SECOND;
const LONGEST_WAIT = MINUTE;

/** Runs a job when asked, again with backoff while it fails, and once a minute when all is well. */
export class Retrier {
  private timer?: ReturnType<typeof setTimeout>;
  private failures = 0;
  private stopped = false;

  constructor(private readonly job: () => Promise<unknown>) {}

  async run(): Promise<void> {
    clearTimeout(this.timer);
    try {
      await this.job();
      this.failures = 0;
    } catch (error) {
      this.failures++;
      throw error;
    } finally {
      // The jitter keeps devices from all returning at the same moment after an outage.
      const backoff =
        Math.min(FIRST_RETRY * 2 ** this.failures, LONGEST_WAIT) * (0.5 + Math.random() / 2);
      this.runIn(this.failures > 0 ? backoff : LONGEST_WAIT);
    }
  }

  get isBackingOff(): boolean {
    return this.failures > 0;
  }

  stop(): void {
    this.stopped = true;
    clearTimeout(this.timer);
  }

  private runIn(delay: number): void {
    clearTimeout(this.timer);
    if (!this.stopped) this.timer = setTimeout(() => this.run().catch(() => undefined), delay);
  }
}

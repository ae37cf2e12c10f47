import { randomUUID } from 'node:crypto';
import type { Question } from '../../core/content/schema';
import type { Track } from '../../core/content/tracks';
import type { Journal } from '../../core/ledger/journal';
import { judge } from '../../core/ledger/judge';
import { emptyLedger, withRecords } from '../../core/ledger/ledger';
import type { Grade } from '../../core/review/sm2';
import { dateAt } from '../../core/time/calendar';
import { isoTime } from '../../core/time/dates';
import { entrySchemas, type Entry, type Part } from '../../core/wire/entries';
import { catalog } from './course';
import { attemptAt } from './entries';

/** A learner who exists only in memory, run by the real rules. Set `now` to move through time. */
export function ledgerLearner({
  track = 'RBT' as Track,
  timezone = 'UTC',
  start = '2027-03-01T12:00:00Z',
  userId = 'learner',
} = {}) {
  const learner = {
    now: Date.parse(start),
    ledger: emptyLedger(userId),

    get day() {
      const { ledger, now } = learner;
      return {
        ledger,
        track,
        catalog: catalog.forTrack(track),
        today: dateAt(ledger.standing.calendar, now),
      };
    },

    /** Runs one of the backend's changes, such as `startMock` or `setPlan`. */
    journal<Result>(work: (journal: Journal) => Result) {
      const { standing, days, mocks } = learner.ledger;
      const books = { standing: { ...standing }, days: new Map(days), mocks: new Map(mocks) };
      const journal = {
        books,
        catalog,
        now: learner.now,
        earliest: 0,
        added: [],
        newId: randomUUID,
      };
      const result = work(journal);
      learner.ledger = withRecords(learner.ledger, journal.added);
      return result;
    },

    enter(part: Part, fields: object) {
      const entry = {
        part,
        item: entrySchemas[part].parse({ id: randomUUID(), ...fields }),
      } as Entry;
      const record = judge(entry, {
        books: learner.ledger,
        catalog,
        now: learner.now,
        earliest: 0,
      });
      learner.ledger = withRecords(learner.ledger, record ? [record] : []);
      return record;
    },

    answer: (question: Question, options?: Parameters<typeof attemptAt>[2]) =>
      learner.enter('attempts', attemptAt(learner.now, question, options)),
    rate: (cardId: string, grade: Grade, source = 'review') =>
      learner.enter('ratings', { cardId, grade, source, answeredAt: isoTime(learner.now) }),
  };
  learner.enter('profileChanges', { track, timezone, updatedAt: isoTime(learner.now) });
  return learner;
}

import type { Catalog } from '../content/catalog';
import { TRACKS } from '../content/tracks';
import { emptyLedger, withRecords } from '../ledger/ledger';
import { dailySnapshots } from '../readiness/trend';
import { dueDay, questionReview, type ReviewState } from '../review/reviewState';
import { dateAt } from '../time/calendar';
import { dateOfDay, isoTime } from '../time/dates';
import type { Account } from '../wire/auth';
import type { LogRecord } from '../wire/records';
import { entitlementOf } from './entitlement';
import { streakAt } from './streak';

function describeReview(
  itemType: 'card' | 'question',
  itemId: string,
  state: ReviewState | undefined,
) {
  return state
    ? [
        {
          itemType,
          itemId,
          ...state.schedule,
          dueDate: dateOfDay(dueDay(state)),
          answeredAt: isoTime(state.answeredAt),
        },
      ]
    : [];
}

/** A learner's data to take away: a readable summary, and the whole log that it follows from. */
export function exportData(
  { userId, email }: Account,
  log: LogRecord[],
  catalog: Catalog,
  now: number,
) {
  const ledger = withRecords(emptyLedger(userId), log);
  const { standing, answers, cards, mocks } = ledger;
  const today = dateAt(standing.calendar, now);
  return {
    exportedAt: isoTime(now),
    profile: {
      userId,
      email,
      ...standing.preferences,
      xp: standing.xp,
      ...streakAt(standing, now),
    },
    entitlement: entitlementOf(standing.paidPeriods, now),
    attempts: [...answers.values()]
      .flat()
      .sort((a, b) => a.at - b.at)
      .map(({ questionId, chosenId, correct, source, at }) => ({
        questionId,
        chosenId,
        correct,
        source,
        answeredAt: isoTime(at),
      })),
    reviewStates: [
      ...[...cards].flatMap(([id, state]) => describeReview('card', id, state)),
      ...[...answers].flatMap(([id, given]) =>
        describeReview('question', id, questionReview(given)),
      ),
    ],
    mocks: [...mocks.values()].map(({ id, kind, track, startedAt, result }) => ({
      id,
      kind,
      track,
      startedAt: isoTime(startedAt),
      state: result?.state ?? 'in_progress',
      score: result?.score ?? null,
    })),
    readySnapshots: TRACKS.flatMap(track =>
      dailySnapshots({ ledger, catalog: catalog.forTrack(track), track, today }).map(snapshot => ({
        track,
        ...snapshot,
      })),
    ),
    log,
  };
}

import { create } from 'zustand';
import { planOf, type Plan } from '../../core/account/entitlement';
import type { Standing } from '../../core/ledger/books';
import type { Digest } from '../../core/ledger/digest';
import { emptyLedger } from '../../core/ledger/ledger';
import { dateAt } from '../../core/time/calendar';
import type { LocalDate } from '../../core/time/dates';
import type { CourseView } from '../services/course/CourseCopy';
import type { ReplicaView } from '../services/sync/Replica';

export interface LearnerState extends ReplicaView {
  today: LocalDate;
  plan: Plan;
  /** The course of the learner's track. */
  course: CourseView;
  syncing: boolean;
  /** Why the last sync or course download failed, if it did. */
  syncFailure: Error | null;
  /** Set only until the session has read the device's storage. Meanwhile only Home shows. */
  digest: Digest | null;
}

/** What screens read. Once the `LearnerSession` has started, it alone writes here. */
export const useLearner = create<LearnerState>(() => ({
  ledger: emptyLedger(''),
  unsent: [],
  refused: [],
  lastSyncedAt: null,
  saveFailed: false,
  today: '1970-01-01',
  plan: 'free',
  course: { catalog: null, progress: null, saveFailed: false },
  syncing: false,
  syncFailure: null,
  digest: null,
}));

export const dayAndPlanAt = ({ calendar, paidPeriods }: Standing, now: number) => ({
  today: dateAt(calendar, now),
  plan: planOf(paidPeriods, now),
});

/** Answers to questions, cards and mocks that the server has not yet acknowledged. */
export const unsentAnswers = ({ unsent }: LearnerState) =>
  unsent.filter(({ part, item }) => part === 'ratings' || ('chosenId' in item && item.chosenId))
    .length;

/** Null until onboarding is done. */
export const useTrack = () => useLearner(state => state.ledger.standing.preferences.track);

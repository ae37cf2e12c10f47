import { create } from 'zustand';
import type { Plan } from '../../core/account/entitlement';
import { emptyLedger } from '../../core/ledger/ledger';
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
}

/** What screens read. Only the open `LearnerSession` writes it. */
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
}));

/** Answers to questions, cards and mocks that the server has not yet acknowledged. */
export const unsentAnswers = ({ unsent }: LearnerState) =>
  unsent.filter(({ part, item }) => part === 'ratings' || ('chosenId' in item && item.chosenId))
    .length;

/** Null until onboarding is done. */
export const useTrack = () => useLearner(state => state.ledger.standing.preferences.track);

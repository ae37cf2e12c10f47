import { useEffect } from 'react';
import { isOverdue } from '../../../core/mocks/mock';
import { useLearner, type LearnerState } from '../../store/learner';
import { now } from '../../store/LearnerSession';
import { closeOverdueMock } from './closeOverdueMock';

/**
 * A sync under way may bring a submit from another device, or correct the clock, so it goes first.
 * Scoring needs the keys, so a mock on the other track is left to the server.
 */
function overdueMockId({ ledger, course, syncing }: LearnerState): string | undefined {
  if (syncing || !course.catalog) return undefined;
  const { track } = ledger.standing.preferences;
  return [...ledger.mocks.values()].find(mock => mock.track === track && isOverdue(mock, now()))
    ?.id;
}

/** Closes an overdue mock on any screen. `useLearner` updates on open, on foreground and as time passes. */
export function MockWatcher() {
  const mockId = useLearner(overdueMockId);
  useEffect(() => {
    if (mockId) closeOverdueMock(mockId);
  }, [mockId]);
  return null;
}

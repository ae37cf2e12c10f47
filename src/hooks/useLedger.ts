import { useIsFocused } from '@react-navigation/native';
import { useRef } from 'react';
import { quotasAt, type Quotas } from '../../core/account/quotas';
import { streakAt, type Streak } from '../../core/account/streak';
import type { Ledger } from '../../core/ledger/ledger';
import { useLearner } from '../store/learner';
import { now } from '../store/LearnerSession';

/** A covered screen keeps the ledger that it last showed, so an answer redraws only the screen in front. */
export function useLedger(): Ledger {
  const focused = useIsFocused();
  const shown = useRef(useLearner.getState());
  return useLearner(state => {
    // What it showed before the log was read is not worth keeping.
    if (focused || !shown.current.lastSyncedAt) shown.current = state;
    return shown.current.ledger;
  });
}

function useRedrawOnNewDayOrPlan(): void {
  useLearner(state => state.today + state.plan);
}

export function useQuotas(): Quotas {
  useRedrawOnNewDayOrPlan();
  return quotasAt(useLedger(), now());
}

export function useStreak(): Streak {
  useRedrawOnNewDayOrPlan();
  return streakAt(useLedger().standing, now());
}

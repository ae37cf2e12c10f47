import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useEffectEvent, useRef } from 'react';
import { AppState } from 'react-native';
import { isRefusal } from '../../../../core/refusal';
import type { EntryItem } from '../../../../core/wire/entries';
import { takeMockStep } from '../../../store/study';

export type TakeStep = (
  step: Pick<EntryItem<'mockSteps'>, 'questionId' | 'chosenId' | 'flagged' | 'struckIds'>,
) => void;

/** Saves what is done to the question on show, with the time for which it was in sight since the last step. */
export function useStepTaker(mockId: string, shownId: string): TakeStep {
  const focused = useIsFocused();
  const inSightSince = useRef<number | null>(null);

  const takeStep = useCallback<TakeStep>(
    step => {
      const since = inSightSince.current;
      const spentMs = since === null ? 0 : Math.round(performance.now() - since);
      if (since !== null) inSightSince.current = performance.now();
      try {
        takeMockStep({ mockId, spentMs, ...step });
      } catch (error) {
        // The mock ended in this same instant, and the screen is about to say so.
        if (!isRefusal(error, 'past_deadline', 'mock_submitted', 'unknown_mock')) throw error;
      }
    },
    [mockId],
  );

  const setInSight = useEffectEvent((inSight: boolean) => {
    if (inSight) {
      inSightSince.current ??= performance.now();
    } else if (inSightSince.current !== null) {
      takeStep({ questionId: shownId });
      inSightSince.current = null;
    }
  });

  useEffect(() => {
    if (!focused) return;
    setInSight(AppState.currentState === 'active');
    const subscription = AppState.addEventListener('change', state =>
      setInSight(state === 'active'),
    );
    return () => {
      subscription.remove();
      setInSight(false);
    };
  }, [focused]);

  return takeStep;
}

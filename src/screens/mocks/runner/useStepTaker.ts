import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { AppState } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { isRefusal } from '../../../../core/refusal';
import type { EntryItem } from '../../../../core/wire/entries';
import { takeMockStep } from '../../../store/study';

type Step = Pick<EntryItem<'mockSteps'>, 'questionId' | 'chosenId' | 'flagged' | 'struckIds'>;
export type TakeStep = (step: Step) => void;

/** Saves what is done to the question on show, with the time for which it was in sight since the last step. */
export function useStepTaker(mockId: string, shownId: string) {
  const focused = useIsFocused();
  const inSightSince = useRef<number | null>(null);
  /** A busy device takes the next tap before a timer, so steps wait in line. */
  const waiting = useRef<(Step & { spentMs: number })[]>([]);

  const joinLine: TakeStep = step => {
    const since = inSightSince.current;
    const spentMs = since === null ? 0 : Math.round(performance.now() - since);
    if (since !== null) inSightSince.current = performance.now();
    waiting.current.push({ ...step, spentMs });
  };

  const saveWaiting = () => {
    try {
      for (const step of waiting.current.splice(0)) takeMockStep({ mockId, ...step });
    } catch (error) {
      // The mock ended in this same instant, and the screen is about to say so.
      if (!isRefusal(error, 'past_deadline', 'mock_submitted', 'unknown_mock')) throw error;
    }
  };

  const takeStep = useLatestCallback<TakeStep>(step => {
    // A question just left stays mounted for a moment, and may still have the focus.
    if (step.questionId !== shownId) return;
    joinLine(step);
    saveWaiting();
  });

  /** Its step holds only the time spent, so it is saved after the frame that shows the next question. */
  const leaveQuestion = () => {
    joinLine({ questionId: shownId });
    setTimeout(saveWaiting);
  };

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

  return { takeStep, leaveQuestion };
}

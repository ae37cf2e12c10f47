import { useState } from 'react';
import type { Flashcard, Question } from '../../../../core/content/schema';
import type { Grade, Schedule } from '../../../../core/review/sm2';
import { daySeed } from '../../../../core/study/rounds';
import type { StudyDay } from '../../../../core/study/studyDay';
import type { LocalDate } from '../../../../core/time/dates';
import type { ItemRef } from '../../../../core/wire/fields';
import { answerQuestion, rateCard } from '../../../store/study';
import { useLatestDay } from './useLatestDay';

export interface QuestionStep {
  type: 'question';
  item: Question;
  optionSeed: string;
  chosenId?: string;
}

export interface CardStep {
  type: 'card';
  item: Flashcard;
  /** A new card has none. */
  schedule?: Schedule;
  flipped: boolean;
}

export interface RunProgress {
  playedIds: string[];
  /** The date of the latest answer or, before the first, of the start. */
  date: LocalDate;
}

type NextItem = (day: StudyDay, progress: RunProgress) => ItemRef | undefined;
type RunState = RunProgress & { step?: QuestionStep | CardStep };
export type Run = ReturnType<typeof useRun>;

function stepOf({ type, id }: ItemRef, day: StudyDay): RunState['step'] {
  if (type === 'question') {
    const item = day.catalog.question(id);
    return item && { type, item, optionSeed: daySeed(day) };
  }
  const item = day.catalog.flashcard(id);
  return item && { type, item, schedule: day.ledger.cards.get(id)?.schedule, flipped: false };
}

/**
 * Plays items until `nextItem` has no more. It is asked only when the learner moves on,
 * so neither midnight nor a sync can swap the item on screen.
 */
export function useRun(source: 'daily' | 'practice', nextItem: NextItem) {
  const latestDay = useLatestDay();

  function served({ playedIds, date }: RunProgress): RunState {
    const day = latestDay();
    const ref = nextItem(day, { playedIds, date });
    return { playedIds, date, step: ref && stepOf(ref, day) };
  }

  const [state, setState] = useState(() => served({ playedIds: [], date: latestDay().today }));
  const { step } = state;
  const played = (id: string) => ({ playedIds: [...state.playedIds, id], date: latestDay().today });

  return {
    ...state,
    choose(chosenId: string) {
      if (step?.type !== 'question' || step.chosenId) return;
      answerQuestion(step.item, { chosenId, source });
      setState({ ...played(step.item.id), step: { ...step, chosenId } });
    },
    next: () => setState(served(state)),
    flip() {
      if (step?.type === 'card') setState({ ...state, step: { ...step, flipped: !step.flipped } });
    },
    rate(grade: Grade) {
      if (step?.type !== 'card') return;
      rateCard(step.item.id, grade, source === 'daily' ? 'daily' : 'review');
      setState(served(played(step.item.id)));
    },
  };
}

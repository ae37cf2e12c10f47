import { useState } from 'react';
import type { Flashcard } from '../../../core/content/schema';
import {
  bestSprint,
  sprintCount,
  sprintDeck,
  sprintMisses,
  type SprintChoice,
  type SprintCount,
  type SprintMark,
} from '../../../core/study/sprint';
import { useCourse } from '../../hooks/useStudyDay';
import { now } from '../../store/LearnerSession';
import { recordSprint } from '../../store/study';
import { useLatestDay } from './run/useLatestDay';
import { SprintRace } from './sprint/SprintRace';
import { SprintResult } from './sprint/SprintResult';
import { SprintSetup, type Unrecorded } from './sprint/SprintSetup';

interface Race {
  name: 'race';
  deck: Flashcard[];
  startedAt: number;
}

type Phase =
  | { name: 'setup'; unrecorded?: Unrecorded }
  | Race
  | { name: 'result'; count: SprintCount; misses: Flashcard[]; bestBefore: number };

export default function SprintScreen() {
  const { catalog, track } = useCourse();
  const latestDay = useLatestDay();
  const [choice, setChoice] = useState<SprintChoice>({ firstSide: 'front' });
  const [phase, setPhase] = useState<Phase>({ name: 'setup' });

  function start() {
    const startedAt = now();
    setPhase({ name: 'race', deck: sprintDeck(catalog, choice, String(startedAt)), startedAt });
  }

  function finish({ deck, startedAt }: Race, marks: SprintMark[]) {
    const count = sprintCount(marks);
    if (count.cards === 0) return setPhase({ name: 'setup', unrecorded: 'unmarked' });
    setPhase({
      name: 'result',
      count,
      misses: sprintMisses(deck, marks),
      bestBefore: bestSprint(latestDay()),
    });
    recordSprint({ ...count, track }, startedAt);
  }

  switch (phase.name) {
    case 'setup':
      return (
        <SprintSetup
          choice={choice}
          unrecorded={phase.unrecorded}
          onChange={setChoice}
          onStart={start}
        />
      );
    case 'race':
      return (
        <SprintRace
          deck={phase.deck}
          onTimeUp={marks => finish(phase, marks)}
          onInterrupted={() => setPhase({ name: 'setup', unrecorded: 'interrupted' })}
        />
      );
    case 'result':
      return (
        <SprintResult
          count={phase.count}
          misses={phase.misses}
          bestBefore={phase.bestBefore}
          onAgain={start}
          onChangeDeck={() => setPhase({ name: 'setup' })}
        />
      );
  }
}

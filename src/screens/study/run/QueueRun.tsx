import { useState, type ReactNode } from 'react';
import { roundOf, ROUND_SIZES } from '../../../../core/study/rounds';
import type { StudyDay } from '../../../../core/study/studyDay';
import type { ItemRef } from '../../../../core/wire/fields';
import { Header } from '../../../components/Header';
import { Page } from '../../../components/Page';
import { RoundPlayer } from './RoundPlayer';
import type { RunHeading } from './RunHeader';
import { questionsLeftOn, useLatestDay } from './useLatestDay';

interface QueueRunProps extends RunHeading {
  /** Called once a round, never on a tap. */
  queue: (day: StudyDay) => ItemRef[];
  roundSize?: number;
  empty: ReactNode;
}

/** Plays a queue in short rounds, with no item twice in a visit. */
export function QueueRun({
  queue,
  roundSize = ROUND_SIZES.questions,
  empty,
  ...heading
}: QueueRunProps) {
  const latestDay = useLatestDay();

  function deal(dealtIds: Set<string>) {
    const day = latestDay();
    const waiting = queue(day).filter(({ id }) => !dealtIds.has(id));
    const round = roundOf(waiting, roundSize, questionsLeftOn(day));
    return {
      round,
      dealtOn: day.today,
      dealtIds: new Set([...dealtIds, ...round.refs.map(({ id }) => id)]),
    };
  }

  const [{ round, dealtOn, dealtIds }, setDealt] = useState(() => deal(new Set()));
  if (round.refs.length === 0) return <Page header={<Header {...heading} />}>{empty}</Page>;
  return (
    <RoundPlayer
      key={dealtIds.size}
      heading={heading}
      round={round}
      dealtOn={dealtOn}
      onMore={() => setDealt(deal(dealtIds))}
    />
  );
}

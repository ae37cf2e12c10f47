import { uniq } from 'es-toolkit';
import { useCallback, useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import useLatestCallback from 'use-latest-callback';
import { mockItems, resumeNumber } from '../../../../core/mocks/items';
import type { Mock } from '../../../../core/mocks/mock';
import { Page } from '../../../components/Page';
import { Stack } from '../../../components/Stack';
import { announce } from '../../../hooks/announce';
import { useShortcuts } from '../../../hooks/useShortcuts';
import { finishMock } from '../../../store/study';
import { KeyHint } from '../../study/run/KeyHint';
import { Calculator } from './Calculator';
import { MockQuestion } from './MockQuestion';
import { QuestionGrid } from './QuestionGrid';
import { RunnerBar } from './RunnerBar';
import { RunnerHeader } from './RunnerHeader';
import { SubmitDialog } from './SubmitDialog';
import { useStepTaker } from './useStepTaker';

export function Sitting({ mock }: { mock: Mock }) {
  const { t } = useTranslation();
  const [number, setNumber] = useState(() => resumeNumber(mock));
  const [overlay, setOverlay] = useState<'grid' | 'submit' | null>(null);
  const [calculating, setCalculating] = useState(false);

  const items = useMemo(() => mockItems(mock), [mock]);
  const total = items.length;
  const item = items[number - 1];
  if (!item) throw new Error(`The mock has no question ${number}`);
  const { questionId, flagged } = item;
  // In spare time the next question is drawn and the last taken down, so Next has only to swap them.
  const settled = useDeferredValue(number);
  const drawn = uniq([...items.slice(settled - 1, settled + 1), item]);
  const { takeStep, leaveQuestion } = useStepTaker(mock.id, questionId);

  const goTo = (wanted: number) => {
    setOverlay(null);
    if (wanted < 1 || wanted === number) return;
    leaveQuestion();
    setNumber(wanted);
    announce(t('mocks.runner.title', { number: wanted, total }));
  };
  const askToSubmit = () => {
    takeStep({ questionId });
    setOverlay('submit');
  };
  const closeOverlay = () => setOverlay(null);
  // The same handlers for good, so that a new question does not redraw the bar.
  const showGrid = useCallback(() => setOverlay('grid'), []);
  const previous = useLatestCallback(() => goTo(number - 1));
  const next = useLatestCallback(number === total ? askToSubmit : () => goTo(number + 1));
  const toggleFlag = useLatestCallback(() => takeStep({ questionId, flagged: !flagged }));
  const toggleCalculator = useCallback(() => setCalculating(shown => !shown), []);

  useShortcuts(
    {
      Enter: calculating ? undefined : next,
      n: next,
      ArrowRight: next,
      p: previous,
      ArrowLeft: previous,
      f: toggleFlag,
      q: showGrid,
      k: toggleCalculator,
      s: askToSubmit,
    },
    { guarded: true },
  );

  return (
    <Page
      scrollKey={number}
      header={
        <RunnerHeader
          mock={mock}
          number={number}
          answered={items.filter(each => each.chosenId).length}
          calculating={calculating}
          onCalculator={toggleCalculator}
        />
      }
      actions={
        <>
          {calculating && <Calculator onClose={toggleCalculator} />}
          <RunnerBar
            first={number === 1}
            last={number === total}
            flagged={flagged}
            onPrevious={previous}
            onFlag={toggleFlag}
            onGrid={showGrid}
            onNext={next}
          />
        </>
      }
    >
      <Stack>
        {drawn.map(each => (
          <MockQuestion
            key={each.questionId}
            mockId={mock.id}
            item={each}
            hidden={each !== item}
            calculating={calculating}
            takeStep={takeStep}
          />
        ))}
      </Stack>
      <KeyHint hint={t('mocks.runner.keys')} />
      {overlay === 'grid' && (
        <QuestionGrid
          items={items}
          currentNumber={number}
          onPick={goTo}
          onSubmit={askToSubmit}
          onClose={closeOverlay}
        />
      )}
      {overlay === 'submit' && (
        <SubmitDialog
          items={items}
          onConfirm={() => finishMock(mock.id, { timeUp: false })}
          onClose={closeOverlay}
        />
      )}
    </Page>
  );
}

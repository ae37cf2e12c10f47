import { uniq } from 'es-toolkit';
import { useCallback, useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { mockItems, resumeNumber } from '../../../../core/mocks/items';
import type { Mock } from '../../../../core/mocks/mock';
import { Page } from '../../../components/Page';
import { Text } from '../../../components/Text';
import { announce } from '../../../hooks/announce';
import { useShortcuts } from '../../../hooks/useShortcuts';
import { finishMock } from '../../../store/study';
import { useLayout } from '../../../theme';
import { Calculator } from './Calculator';
import { MockQuestion } from './MockQuestion';
import { QuestionGrid } from './QuestionGrid';
import { RunnerBar } from './RunnerBar';
import { RunnerHeader } from './RunnerHeader';
import { SubmitDialog } from './SubmitDialog';
import { useStepTaker } from './useStepTaker';

export function Sitting({ mock }: { mock: Mock }) {
  const { t } = useTranslation();
  const { wide } = useLayout();
  const [number, setNumber] = useState(() => resumeNumber(mock));
  const [overlay, setOverlay] = useState<'grid' | 'submit' | null>(null);
  const [calculating, setCalculating] = useState(false);

  const items = useMemo(() => mockItems(mock), [mock]);
  const total = items.length;
  const item = items[number - 1];
  if (!item) throw new Error(`The mock has no question ${number}`);
  const { questionId, flagged } = item;
  // The question after this one is drawn in spare time, so that Next has only to show it.
  const upcoming = items[useDeferredValue(number)] ?? item;
  const takeStep = useStepTaker(mock.id, questionId);

  const goTo = (wanted: number) => {
    setOverlay(null);
    if (wanted < 1 || wanted === number) return;
    takeStep({ questionId });
    setNumber(wanted);
    announce(t('mocks.runner.title', { number: wanted, total }));
  };
  const askToSubmit = () => setOverlay('submit');
  const showGrid = () => setOverlay('grid');
  const closeOverlay = () => setOverlay(null);
  const previous = () => goTo(number - 1);
  const next = number === total ? askToSubmit : () => goTo(number + 1);
  const toggleFlag = () => takeStep({ questionId, flagged: !flagged });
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
      {uniq([item, upcoming]).map(each => (
        <MockQuestion
          key={each.questionId}
          mockId={mock.id}
          item={each}
          hidden={each !== item}
          calculating={calculating}
          takeStep={takeStep}
        />
      ))}
      {wide && Platform.OS === 'web' && (
        <Text variant="caption" color="secondary" center>
          {t('mocks.runner.keys')}
        </Text>
      )}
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

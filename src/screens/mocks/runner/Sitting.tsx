import { omit, xor } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { mockItems, resumeNumber } from '../../../../core/mocks/items';
import type { Mock } from '../../../../core/mocks/mock';
import { optionOrder } from '../../../../core/study/practice';
import { NeedsConnection } from '../../../components/EmptyState';
import { Page } from '../../../components/Page';
import { QuestionView } from '../../../components/QuestionView';
import { letterAt, optionShortcuts } from '../../../components/QuestionView/letters';
import { Text } from '../../../components/Text';
import { announce } from '../../../hooks/announce';
import { useShortcuts } from '../../../hooks/useShortcuts';
import { useCourse } from '../../../hooks/useStudyDay';
import { finishMock } from '../../../store/study';
import { useLayout } from '../../../theme';
import { Calculator } from './Calculator';
import { QuestionGrid } from './QuestionGrid';
import { RunnerBar } from './RunnerBar';
import { RunnerHeader } from './RunnerHeader';
import { SubmitDialog } from './SubmitDialog';
import { useStepTaker } from './useStepTaker';

const OPTION_DIGITS = ['1', '2', '3', '4'];

export function Sitting({ mock }: { mock: Mock }) {
  const { t } = useTranslation();
  const { catalog } = useCourse();
  const { wide } = useLayout();
  const [number, setNumber] = useState(() => resumeNumber(mock));
  const [overlay, setOverlay] = useState<'grid' | 'submit' | null>(null);
  const [calculating, setCalculating] = useState(false);

  const items = mockItems(mock);
  const total = items.length;
  const item = items[number - 1];
  if (!item) throw new Error(`The mock has no question ${number}`);
  const { questionId, chosenId, flagged, struckIds } = item;
  const question = catalog.question(questionId);
  const options = question ? optionOrder(question, mock.id) : [];
  const takeStep = useStepTaker(mock.id, questionId);

  const goTo = (wanted: number) => {
    setOverlay(null);
    if (wanted < 1 || wanted === number) return;
    takeStep();
    setNumber(wanted);
    announce(t('mocks.runner.title', { number: wanted, total }));
  };
  const choose = (optionId: string) => {
    if (optionId === chosenId) return;
    const restored = struckIds.includes(optionId) && { struckIds: xor(struckIds, [optionId]) };
    takeStep({ chosenId: optionId, ...restored });
  };
  const askToSubmit = () => setOverlay('submit');
  const showGrid = () => setOverlay('grid');
  const closeOverlay = () => setOverlay(null);
  const previous = () => goTo(number - 1);
  const next = number === total ? askToSubmit : () => goTo(number + 1);
  const toggleFlag = () => takeStep({ flagged: !flagged });
  const toggleCalculator = () => setCalculating(!calculating);

  const optionKeys = optionShortcuts(options, optionId => {
    choose(optionId);
    const letter = letterAt(options.findIndex(({ id }) => id === optionId));
    announce(t('mocks.runner.chose', { letter }));
  });
  useShortcuts(
    {
      ...(calculating ? omit(optionKeys, OPTION_DIGITS) : { ...optionKeys, Enter: next }),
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
      {question ? (
        <QuestionView
          question={question}
          options={options}
          chosenId={chosenId}
          struckIds={struckIds}
          onChoose={choose}
          onStrike={optionId => takeStep({ struckIds: xor(struckIds, [optionId]) })}
        />
      ) : (
        <NeedsConnection
          title={t('mocks.questionPending.title')}
          message={t('mocks.questionPending.message')}
        />
      )}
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

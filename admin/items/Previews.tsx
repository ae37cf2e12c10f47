import { FormControlLabel, Stack, Switch } from '@mui/material';
import { useDeferredValue, useState } from 'react';
import { useTranslate } from 'react-admin';
import { useWatch } from 'react-hook-form';
import { readTypedItem } from '../../core/editing/typedItem';
import type { EditableKind } from '../../core/wire/admin';
import { FlipCard } from '../../src/components/FlipCard';
import { QuestionView } from '../../src/components/QuestionView';
import { TermDetails } from '../../src/components/TermDetails';
import { Text } from '../../src/components/Text';
import { FieldProblem } from '../components/FieldProblem';
import { isDrawable } from '../figures/FigureInputs';
import { useEvery } from './LinkInputs';

/** The item as typed so far, without a figure that cannot be drawn yet. */
function useTypedItem(kind: EditableKind) {
  const values = useDeferredValue(useWatch<{ figure: unknown }>());
  const figure = isDrawable(values.figure) ? values.figure : null;
  return {
    item: readTypedItem(kind, { ...values, figure }).item,
    figureLeftOut: !!values.figure && !figure,
  };
}

export function QuestionPreview() {
  const t = useTranslate();
  const { item, figureLeftOut } = useTypedItem('questions');
  const [chosenId, setChosenId] = useState<string>();
  if (!item || !('stem' in item)) return null;
  const revealed = chosenId !== undefined;
  return (
    <Stack sx={{ gap: 1 }}>
      <FormControlLabel
        label={t('preview.reveal')}
        control={
          <Switch
            checked={revealed}
            onChange={(_, on) => setChosenId(on ? item.correctId : undefined)}
          />
        }
      />
      {figureLeftOut && <FieldProblem message={t('preview.figureLeftOut')} />}
      <QuestionView
        question={item}
        options={item.options}
        chosenId={chosenId}
        revealed={revealed}
        onChoose={setChosenId}
      />
    </Stack>
  );
}

export function CardPreview() {
  const { item } = useTypedItem('flashcards');
  const [flipped, setFlipped] = useState(false);
  if (!item || !('front' in item)) return null;
  return (
    <FlipCard
      front={item.front}
      back={item.back}
      flipped={flipped}
      onFlip={() => setFlipped(!flipped)}
    />
  );
}

export function TermPreview() {
  const { item } = useTypedItem('glossary');
  const { data: everyLesson } = useEvery('lessons');
  if (!item || !('term' in item)) return null;
  const lessons = item.lessonIds.flatMap(id => everyLesson?.find(each => each.id === id) ?? []);
  return (
    <Stack sx={{ gap: 2 }}>
      <Text variant="subtitle" weight="bold">
        {item.term}
      </Text>
      <TermDetails term={item} lessons={lessons} />
    </Stack>
  );
}

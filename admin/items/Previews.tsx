import { FormControlLabel, Stack, Switch, Typography } from '@mui/material';
import { useDeferredValue, useState } from 'react';
import { useTranslate } from 'react-admin';
import { useWatch } from 'react-hook-form';
import { readTypedItem } from '../../core/editing/typedItem';
import type { EditableKind } from '../../core/wire/admin';
import { FlipCard } from '../../src/components/FlipCard';
import { QuestionView } from '../../src/components/QuestionView';
import { FieldProblem } from '../components/FieldProblem';
import { isDrawable } from '../figures/FigureInputs';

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
  if (!item || !('term' in item)) return null;
  return (
    <Stack sx={{ gap: 1 }}>
      <Typography variant="h6" component="p">
        {item.term}
      </Typography>
      <Typography>{item.definition}</Typography>
    </Stack>
  );
}

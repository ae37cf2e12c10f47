import { Alert, Stack } from '@mui/material';
import { RadioButtonGroupInput, SelectInput, useRecordContext, useTranslate } from 'react-admin';
import { useWatch } from 'react-hook-form';
import { questionSchema, type Question } from '../../core/content/schema';
import type { ItemRecord } from '../../core/wire/admin';
import { letterAt } from '../../src/components/QuestionView/letters';
import { FieldRow } from '../components/FieldRow';
import { choicesOf } from '../components/filters';
import { Panel } from '../components/Panel';
import { QuestionFigure } from '../figures/FigureInputs';
import { TaskInput } from './LinkInputs';
import { WordsInput } from './TextInputs';

const LEVELS = choicesOf('level', questionSchema.shape.level.options);

export function QuestionFields() {
  const t = useTranslate();
  const { options = [], publishedKey } = useRecordContext<ItemRecord<Question>>() ?? {};
  const correctId = useWatch<Question, 'correctId'>({ name: 'correctId' });
  return (
    <>
      <Panel title={t('question.asks')}>
        {publishedKey && (
          <Alert severity="info" role="note">
            {t('question.rewrite')}
          </Alert>
        )}
        <FieldRow>
          <TaskInput source="taskId" />
          <SelectInput
            source="level"
            size="small"
            label="fields.level"
            choices={LEVELS}
            isRequired
            helperText={false}
            sx={{ flex: { sm: '0 0 7.5em' } }}
          />
        </FieldRow>
        <WordsInput source="vignette" rows={2} />
        <WordsInput source="stem" rows={2} />
      </Panel>
      <Panel title={t('fields.options')}>
        <RadioButtonGroupInput
          source="correctId"
          label="fields.correctId"
          choices={options.map(({ id }, position) => ({ id, name: letterAt(position) }))}
          translateChoice={false}
          helperText="hints.correctId"
        />
        {publishedKey && correctId !== publishedKey && (
          <Alert severity="warning">{t('question.regrade')}</Alert>
        )}
        {options.map(({ id }, position) => (
          <Stack
            key={id}
            sx={{
              gap: 0.5,
              pl: 1.5,
              borderLeft: 3,
              borderColor: id === correctId ? 'success.main' : 'divider',
            }}
          >
            <WordsInput source={`options.${position}.text`} rows={1} />
            {id !== correctId && <WordsInput source={`options.${position}.whyWrong`} rows={1} />}
          </Stack>
        ))}
        <WordsInput source="rationale" rows={2} />
      </Panel>
      <QuestionFigure />
    </>
  );
}

import { Divider } from '@mui/material';
import { omit } from 'es-toolkit';
import { Fragment } from 'react';
import { useTranslate } from 'react-admin';
import { useController, useFormContext } from 'react-hook-form';
import { figureSchema, type Figure } from '../../core/content/figure';
import { FigureView } from '../../src/components/FigureView';
import { FieldProblem } from '../components/FieldProblem';
import { Panel } from '../components/Panel';
import { AddFigure, FigureEditor } from './FigureEditor';

interface FigureValues {
  figure: Figure | null;
  figures: Record<string, Figure> | null;
  body: string;
}

/** Checked before sending, since JSON would turn a mistyped number into a gap in the data. */
export const isDrawable = (figure: unknown): figure is Figure =>
  figureSchema.safeParse(figure).success;

export function QuestionFigure() {
  const t = useTranslate();
  const { field, fieldState } = useController<FigureValues, 'figure'>({
    name: 'figure',
    rules: { validate: figure => !figure || isDrawable(figure) || t('figure.mend') },
  });
  return (
    <Panel title={t('fields.figure')}>
      {field.value ? (
        <FigureEditor
          figure={field.value}
          onChange={field.onChange}
          onRemove={() => field.onChange(null)}
        />
      ) : (
        <AddFigure onAdd={field.onChange} />
      )}
      <FieldProblem message={fieldState.error?.message} />
    </Panel>
  );
}

export function LessonFigures() {
  const t = useTranslate();
  const { getValues, setValue } = useFormContext<FigureValues>();
  const { field, fieldState } = useController<FigureValues, 'figures'>({
    name: 'figures',
    rules: { validate: all => Object.values(all ?? {}).every(isDrawable) || t('figure.mend') },
  });
  const figures = field.value ?? {};

  function add(figure: Figure): void {
    let number = 1;
    while (`${figure.type}-${number}` in figures) number += 1;
    const name = `${figure.type}-${number}`;
    field.onChange({ ...figures, [name]: figure });
    const line = `![${t(`figure.types.${figure.type}`)}](figure:${name})`;
    setValue('body', [getValues('body'), line].join('\n\n'), { shouldDirty: true });
  }

  return (
    <Panel title={t('fields.figures')}>
      {Object.entries(figures).map(([name, figure]) => (
        <Fragment key={name}>
          <FigureEditor
            name={name}
            figure={figure}
            onChange={changed => field.onChange({ ...figures, [name]: changed })}
            onRemove={() => field.onChange(omit(figures, [name]))}
          />
          {isDrawable(figure) && <FigureView figure={figure} />}
          <Divider />
        </Fragment>
      ))}
      <AddFigure onAdd={add} />
      <FieldProblem message={fieldState.error?.message} />
    </Panel>
  );
}

import { useTranslate } from 'react-admin';
import type { FigureOf } from '../../core/content/figure';
import { FieldRow } from '../components/FieldRow';
import { ParsedField } from '../components/ParsedField';
import { dataPaths, number, optional, plainText, type Phase } from './notations';
import { useFigureFields, type PartProps } from './useFigureFields';

const NEW_PHASE: Phase = { label: '', values: [0] };

function PhaseFields(props: PartProps<Phase>) {
  const t = useTranslate();
  const { field } = useFigureFields(props);
  const { part, problems, onChange } = props;
  return (
    <>
      <FieldRow>
        {field('label', plainText, { words: 'phase' })}
        {field('criterion', optional(number))}
      </FieldRow>
      <ParsedField
        multiline
        label={t('figure.labels.data')}
        helperText={t('figure.hints.data')}
        notation={dataPaths}
        value={{ values: part.values, series: part.series }}
        problem={problems.find(problem => !['label', 'criterion'].includes(problem.field))?.message}
        onChange={paths => onChange({ ...part, ...paths })}
      />
    </>
  );
}

function PanelFields(props: PartProps<FigureOf<'line'>['panels'][number]>) {
  const { field, list } = useFigureFields(props);
  return (
    <>
      {field('title', optional(plainText), { words: 'panel' })}
      {list('phases', props.part.phases, NEW_PHASE, phase => (
        <PhaseFields {...phase} />
      ))}
    </>
  );
}

export function LineFields(props: PartProps<FigureOf<'line'>>) {
  const { field, list } = useFigureFields(props);
  return (
    <>
      {field('yMax', optional(number))}
      {list('panels', props.part.panels, { phases: [NEW_PHASE] }, panel => (
        <PanelFields {...panel} />
      ))}
    </>
  );
}

import type { Figure, FigureOf } from '../../core/content/figure';
import { FieldProblem } from '../components/FieldProblem';
import { FieldRow } from '../components/FieldRow';
import { LineFields } from './LineFields';
import { cells, number, numbers, oneALine, optional, plainText, point } from './notations';
import { useFigureFields, type PartProps } from './useFigureFields';

function BarFields(props: PartProps<FigureOf<'bar'>>) {
  const { field, fieldsFor, list } = useFigureFields(props);
  return (
    <>
      {field('yMax', optional(number))}
      {list('bars', props.part.bars, { label: '', value: 0 }, bar => (
        <FieldRow>
          {fieldsFor(bar)('label', plainText)}
          {fieldsFor(bar)('value', number)}
        </FieldRow>
      ))}
    </>
  );
}

function CumulativeFields(props: PartProps<FigureOf<'cumulative'>>) {
  const { field, fieldsFor, list } = useFigureFields(props);
  return (
    <>
      {field('points', oneALine(point), { multiline: true })}
      {field('reinforcers', optional(numbers))}
      {list('marks', props.part.marks ?? [], { label: '', x: 0 }, mark => (
        <FieldRow>
          {fieldsFor(mark)('label', plainText)}
          {fieldsFor(mark)('x', number)}
        </FieldRow>
      ))}
    </>
  );
}

function ScatterFields(props: PartProps<FigureOf<'scatter'>>) {
  const { field } = useFigureFields(props);
  return (
    <>
      {field('columns', cells)}
      {field('rows', cells, { words: 'rowLabels' })}
      {field('legend', cells)}
      {field('cells', oneALine(numbers), { multiline: true })}
    </>
  );
}

function TableFields(props: PartProps<FigureOf<'table'>>) {
  const { field } = useFigureFields(props);
  return (
    <>
      {field('title', optional(plainText))}
      {field('columns', cells)}
      {field('rows', oneALine(cells), { multiline: true })}
    </>
  );
}

function AxisFields(props: PartProps<Exclude<Figure, { type: 'table' }>>) {
  const { field } = useFigureFields(props);
  return (
    <FieldRow>
      {field('xLabel', plainText)}
      {field('yLabel', plainText)}
    </FieldRow>
  );
}

function DataFields({ part, ...rest }: PartProps<Figure>) {
  switch (part.type) {
    case 'line':
      return <LineFields part={part} {...rest} />;
    case 'bar':
      return <BarFields part={part} {...rest} />;
    case 'cumulative':
      return <CumulativeFields part={part} {...rest} />;
    case 'scatter':
      return <ScatterFields part={part} {...rest} />;
    case 'table':
      return <TableFields part={part} {...rest} />;
  }
}

export function FigureFields(props: PartProps<Figure>) {
  const { field } = useFigureFields(props);
  const { part, problems } = props;
  return (
    <>
      {part.type !== 'table' && <AxisFields {...props} part={part} />}
      <DataFields {...props} />
      <FieldProblem message={problems.find(problem => !problem.field)?.message} />
      {field('alt', plainText, { multiline: true })}
    </>
  );
}

import * as z from 'zod';

const label = (max: number) => z.string().trim().min(1).max(max);
const measurements = z.array(z.number().min(0).nullable()).min(1).max(30);
const alt = label(1200);
const axes = { alt, xLabel: label(40), yLabel: label(40) };

/** A phase owns its data, so no path can cross a phase line. */
const phaseSchema = z
  .strictObject({
    label: z.string().max(20),
    values: measurements.optional(),
    series: z.record(label(24), measurements).optional(),
    criterion: z.number().min(0).optional(),
  })
  .refine(phase => !phase.values !== !phase.series, 'Give a phase either values or series')
  .refine(
    ({ series }) => !series || new Set(Object.values(series).map(path => path.length)).size === 1,
    'The series of one phase must be equally long',
  );

const lineSchema = z.strictObject({
  type: z.literal('line'),
  ...axes,
  yMax: z.number().positive().optional(),
  panels: z
    .array(
      z.strictObject({ title: label(32).optional(), phases: z.array(phaseSchema).min(1).max(8) }),
    )
    .min(1)
    .max(4),
});

const barSchema = z.strictObject({
  type: z.literal('bar'),
  ...axes,
  yMax: z.number().positive().optional(),
  bars: z
    .array(z.strictObject({ label: label(20), value: z.number().min(0) }))
    .min(2)
    .max(8),
});

const cumulativeSchema = z.strictObject({
  type: z.literal('cumulative'),
  ...axes,
  points: z
    .array(z.tuple([z.number().min(0), z.number().min(0)]))
    .min(2)
    .max(120)
    .refine(
      points =>
        points.every(
          ([x, y], i) => x >= (points[i - 1]?.[0] ?? 0) && y >= (points[i - 1]?.[1] ?? 0),
        ),
      'A cumulative record never goes back or down',
    ),
  reinforcers: z.array(z.number().min(0)).max(40).optional(),
  marks: z
    .array(z.strictObject({ x: z.number().min(0), label: label(16) }))
    .max(8)
    .optional(),
});

const scatterSchema = z
  .strictObject({
    type: z.literal('scatter'),
    ...axes,
    columns: z.array(label(8)).min(2).max(10),
    rows: z.array(label(16)).min(2).max(12),
    cells: z.array(z.array(z.int().min(0))),
    legend: z.array(label(24)).min(2).max(3),
  })
  .refine(
    ({ cells, rows, columns, legend }) =>
      cells.length === rows.length &&
      cells.every(row => row.length === columns.length && row.every(cell => cell < legend.length)),
    'Cells must fill the grid and point into the legend',
  );

const tableSchema = z
  .strictObject({
    type: z.literal('table'),
    alt,
    title: label(80).optional(),
    columns: z.array(z.string().max(40)).min(2).max(6),
    rows: z
      .array(z.array(z.string().max(120)))
      .min(1)
      .max(12),
  })
  .refine(
    ({ rows, columns }) => rows.every(row => row.length === columns.length),
    'Each row needs one cell a column',
  );

export const figureSchema = z.discriminatedUnion('type', [
  lineSchema,
  barSchema,
  cumulativeSchema,
  scatterSchema,
  tableSchema,
]);

export type Figure = z.infer<typeof figureSchema>;
export type FigureOf<Type extends Figure['type']> = Extract<Figure, { type: Type }>;

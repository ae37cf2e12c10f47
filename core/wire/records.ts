import * as z from 'zod';
import { trackSchema } from '../content/schema';
import * as fields from './fields';

const date = fields.dateSchema;

const record = <Type extends string, Shape extends z.ZodRawShape>(type: Type, shape: Shape) =>
  z.object({ type: z.literal(type), id: z.string(), at: z.number(), ...shape });

const tally = { correct: z.int(), total: z.int() };

export const mockScoreSchema = z.object({
  state: z.enum(['submitted', 'expired']),
  score: z.number(),
  ...tally,
  domains: z.array(z.object({ domainId: z.string(), ...tally })),
  /** The server adds these for paid learners. */
  tasks: z.array(z.object({ taskId: z.string(), ...tally })).optional(),
});

/** One line of a learner's append-only log. Times are milliseconds. */
export const recordSchema = z.discriminatedUnion('type', [
  record('attempt', { ...fields.attemptFields, date, correct: z.boolean(), counted: z.boolean() }),
  record('rating', { ...fields.ratingFields, date }),
  record('sprint', { ...fields.sprintFields, date }),
  record('dailySet', fields.dailySetFields),
  record('mark', fields.markFields),
  record('report', fields.reportFields),
  record('mockStart', {
    kind: fields.mockKindSchema,
    track: trackSchema,
    questionIds: z.array(z.string()),
    durationSec: z.int(),
    date,
  }),
  record('mockStep', fields.mockStepFields),
  record('mockResult', {
    mockId: z.string(),
    ...mockScoreSchema.shape,
    date,
    answers: z.array(
      z.object({
        questionId: z.string(),
        chosenId: z.string(),
        correct: z.boolean(),
        xp: z.int(),
        at: z.number(),
        date,
      }),
    ),
  }),
  record('profile', { changes: fields.preferencesSchema.partial() }),
  record('entitlement', {
    paidPeriods: z.array(
      z.object({ from: z.number(), until: z.number(), period: fields.periodSchema.nullable() }),
    ),
  }),
  record('coachUse', { date, quizQuestionId: z.string().optional() }),
  record('regrade', { questionId: z.string(), correctId: z.string() }),
  record('studyPlan', {
    track: trackSchema,
    examDate: date,
    days: z.array(z.object({ date, tasks: z.array(z.string()) })),
  }),
]);

export type LogRecord = z.infer<typeof recordSchema>;
export type RecordOf<Type extends LogRecord['type']> = Extract<LogRecord, { type: Type }>;

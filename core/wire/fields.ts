import * as z from 'zod';
import { contentIdSchema, optionIdSchema, textSchema, trackSchema } from '../content/schema';
import { GRADES, MAX_INTERVAL_DAYS, MIN_EASINESS } from '../review/sm2';
import { LIMITS } from './limits';

export const idSchema = z.guid('Not a UUID').toLowerCase();
export const dateSchema = z.iso.date('Use a date such as 2027-03-14');
export const timeSchema = z.iso.datetime({
  offset: true,
  error: 'Use a time such as 2027-03-14T08:00:00Z',
});
export const mockKindSchema = z.enum(['starter', 'quick', 'full']);
export const periodSchema = z.enum(['monthly', 'yearly']);
export const errorSchema = z.object({ code: z.string(), message: z.string() });

const count = z.int().min(0).max(1_000_000);

export const preferencesSchema = z.object({
  /** Null until onboarding is done. */
  track: trackSchema.nullable(),
  examDate: dateSchema.nullable(),
  timezone: z.string().max(64),
  notifyHour: z.int().min(0).max(23).nullable(),
});

// What a device says of each kind of event. An entry adds its id and time, a record the server's verdict.

export const attemptFields = {
  questionId: contentIdSchema,
  chosenId: optionIdSchema,
  source: z.enum(['daily', 'practice', 'mock', 'coach']),
  /** Set when the question is the daily reminder's for that date. */
  reminderDate: dateSchema.optional(),
};

export const ratingFields = {
  cardId: contentIdSchema,
  grade: z.literal(Object.values(GRADES)),
  source: z.enum(['daily', 'review']).default('review'),
  /** The review state that the device rated from. Without it, the latest known state is used. */
  before: z
    .object({
      easiness: z.number().min(MIN_EASINESS).max(100_000),
      intervalDays: z.int().min(0).max(MAX_INTERVAL_DAYS),
      reps: count,
      lapses: count,
    })
    .optional(),
};

export const sprintFields = {
  /** Right, wrong and skipped together. */
  cards: z.int().min(0).max(2000),
  correct: count,
  skipped: count.default(0),
  track: trackSchema.optional(),
};

export const itemRefSchema = z.object({ type: z.enum(['card', 'question']), id: contentIdSchema });
export const dailySetFields = {
  date: dateSchema,
  track: trackSchema,
  itemRefs: z.array(itemRefSchema).max(10),
};

export const markFields = {
  kind: z.enum(['lessonRead', 'bookmark', 'guess', 'planStep']),
  itemId: textSchema(160),
  on: z.boolean(),
};

export const reportFields = {
  itemId: contentIdSchema,
  reason: z.enum(['wrongAnswer', 'unclear', 'typo', 'other']),
  note: textSchema(LIMITS.reportNoteLength).optional(),
};

/** One thing done to one question of a mock. What it leaves out stays as it was. */
export const mockStepFields = {
  mockId: idSchema,
  questionId: contentIdSchema,
  chosenId: optionIdSchema.optional(),
  flagged: z.boolean().optional(),
  struckIds: z.array(optionIdSchema).max(4).optional(),
  /** Time on the question since its last step. */
  spentMs: z.int().min(0).max(86_400_000).optional(),
};

export type Preferences = z.infer<typeof preferencesSchema>;
export type ItemRef = z.infer<typeof itemRefSchema>;
export type MockKind = z.infer<typeof mockKindSchema>;

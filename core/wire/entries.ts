import * as z from 'zod';
import { contentIdSchema, optionIdSchema, trackSchema } from '../content/schema';
import { isTimezone } from '../time/calendar';
import * as fields from './fields';

const id = fields.idSchema;
const time = fields.timeSchema;

export const profileChangeSchema = fields.preferencesSchema
  .extend({
    track: trackSchema,
    timezone: z.string().max(64).refine(isTimezone, 'Not an IANA time zone'),
  })
  .partial()
  .extend({ updatedAt: time });

/** What a device can queue, by the part of `POST /sync` that carries it, in the order of settling. */
export const entrySchemas = {
  profileChanges: profileChangeSchema.extend({ id }),
  dailySets: z.object({ id, ...fields.dailySetFields, createdAt: time }),
  attempts: z.object({
    id,
    ...fields.attemptFields,
    /** The key that the device showed. It can bring a notice, and never affects the grade. */
    shownKey: optionIdSchema.optional(),
    answeredAt: time,
  }),
  ratings: z.object({ id, ...fields.ratingFields, answeredAt: time }),
  sprintRuns: z
    .object({ id, ...fields.sprintFields, startedAt: time })
    .refine(run => run.correct + run.skipped <= run.cards, 'More cards marked than shown'),
  marks: z.object({ id, ...fields.markFields, markedAt: time }),
  reports: z.object({ id, ...fields.reportFields, reportedAt: time }),
  mockSteps: z.object({ id, ...fields.mockStepFields, answeredAt: time }),
  mockSubmits: z.object({
    id,
    mockId: id,
    timeUp: z.boolean().default(false),
    /** As `shownKey`, by question. */
    shownKeys: z.record(contentIdSchema, optionIdSchema).optional(),
    submittedAt: time,
  }),
};

export type Part = keyof typeof entrySchemas;
export type EntryItem<Of extends Part> = z.infer<(typeof entrySchemas)[Of]>;
export type Entry<Of extends Part = Part> = {
  [Each in Of]: { part: Each; item: EntryItem<Each> };
}[Of];

export const PARTS = Object.keys(entrySchemas) as Part[];

import * as z from 'zod';
import { contentIdSchema, optionIdSchema, textSchema } from '../content/schema';
import { SECOND } from '../time/dates';
import { idSchema, timeSchema } from './fields';

export const COACH_LIMITS = { textLength: 2000, pageMessages: 20, modelTime: 20 * SECOND } as const;

const modeSchema = z.enum(['explain', 'quiz', 'plan']);

export const coachRequestSchema = z
  .object({
    text: z
      .string()
      .transform(text => text.trim() || undefined)
      .pipe(textSchema(COACH_LIMITS.textLength).optional())
      .optional(),
    mode: modeSchema.default('explain'),
    /** Made by the device. A repeat gets the first reply again, free. */
    id: idSchema.optional(),
    /** A question to explain, with the option that the learner chose. */
    questionId: contentIdSchema.optional(),
    chosenId: optionIdSchema.optional(),
    /** A lesson or domain to quiz on, whatever the text names. */
    topicId: contentIdSchema.optional(),
  })
  .refine(({ text, mode, questionId }) => text || questionId || mode !== 'explain', {
    path: ['text'],
    error: 'Required',
  });

const coachMessageSchema = z.object({
  id: z.string(),
  role: z.enum(['user', 'assistant']),
  mode: modeSchema,
  /** Unless it is `answer`, the learner's text is a placeholder. */
  outcome: z.enum(['answer', 'refuse', 'not_covered']),
  /** The coach's is Markdown. */
  text: z.string(),
  lessonRefs: z.array(z.string()),
  /** The question that the learner asked about, or that the coach asks. */
  questionId: z.string().optional(),
  /** The question whose key this exchange may give away. */
  explainedId: z.string().optional(),
  /** The lesson or domain of a quiz. */
  topicId: z.string().optional(),
  createdAt: timeSchema,
});

/** The coach's message, with both sides of the exchange as the history has them. */
export const coachReplySchema = coachMessageSchema.extend({
  messages: z.array(coachMessageSchema),
});

export const coachPageQuerySchema = z.object({ before: z.coerce.number().int().min(0).optional() });

export const coachPageSchema = z.object({
  /** Oldest first. */
  messages: z.array(coachMessageSchema),
  /** Asks for the page before this one, if there is one. */
  before: z.int().nullable(),
});

export type CoachMode = z.infer<typeof modeSchema>;
export type CoachRequest = z.infer<typeof coachRequestSchema>;
export type CoachMessage = z.infer<typeof coachMessageSchema>;
export type CoachReply = z.infer<typeof coachReplySchema>;
export type CoachPage = z.infer<typeof coachPageSchema>;

import * as z from 'zod';
import { courseSchema, questionSchema, taskSchema, trackSchema } from '../content/schema';

export const contentQuerySchema = z.object({
  since: z
    .string()
    .regex(/^(\d{1,15}(-\d{1,15})?)?$/, 'Not a cursor from this server')
    .optional(),
  track: z
    .string()
    .transform(track => track.toUpperCase() || undefined)
    .pipe(trackSchema.optional())
    .optional(),
  /** Without it, one reply holds everything. */
  limit: z.coerce.number().int().min(1).max(10_000).optional(),
});

export const contentReplySchema = courseSchema.extend({
  removed: z.array(z.string()),
  retiredQuestions: z.array(questionSchema),
  retiredTasks: z.array(taskSchema).optional(),
  cursor: z.string(),
  /** How many changed items are left after this reply. */
  remaining: z.int(),
  /** The cursor was unknown, so this reply is from the start and replaces all that came before. */
  startedOver: z.boolean().optional(),
});

export type ContentQuery = z.infer<typeof contentQuerySchema>;
export type ContentReply = z.infer<typeof contentReplySchema>;

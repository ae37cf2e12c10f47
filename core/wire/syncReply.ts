import * as z from 'zod';
import { entitlementSchema } from './account';
import { dateSchema, errorSchema, preferencesSchema, timeSchema } from './fields';
import { recordSchema } from './records';

export const syncReplySchema = z.object({
  accepted: z.array(z.string()),
  notCounted: z.array(z.string()),
  rejected: z.array(errorSchema.extend({ id: z.string() })),
  counters: z.object({
    date: dateSchema,
    questionsUsed: z.int(),
    coachUsed: z.int(),
    fullMocksUsed: z.int(),
  }),
  profile: preferencesSchema.extend({
    userId: z.string(),
    xp: z.int(),
    streak: z.int(),
    lastStudyDate: dateSchema.nullable(),
    freezesLeft: z.int(),
    freezeWeekStart: dateSchema,
    createdAt: timeSchema,
  }),
  entitlement: entitlementSchema,
  /** The next page of the log. `offset` records come before it: 0 when the server does not know the cursor. */
  records: z.array(recordSchema),
  offset: z.int(),
  cursor: z.string(),
  hasMore: z.boolean(),
  /** A device whose course is at another cursor has changes to fetch. */
  contentCursor: z.string(),
  serverTime: timeSchema,
});

export type SyncReply = z.infer<typeof syncReplySchema>;

import { mapValues, sumBy } from 'es-toolkit';
import * as z from 'zod';
import { entrySchemas, PARTS, profileChangeSchema } from './entries';
import { idSchema, timeSchema } from './fields';
import { LIMITS } from './limits';

/** Only the id is demanded here. Each item is checked by itself, so a bad one blocks no other. */
const items = z.array(z.looseObject({ id: z.string().max(100) })).optional();

export const syncRequestSchema = z
  .object({
    cursor: z
      .string()
      .regex(/^(0|\d{1,9}:[0-9a-f-]{36})?$/, 'Not a cursor from this server')
      .nullish(),
    device: z
      .object({
        id: idSchema,
        /** Set when this request holds all that the device had queued at that time. */
        emptiedAt: timeSchema.optional(),
      })
      .optional(),
    profile: profileChangeSchema.nullish(),
    ...mapValues(entrySchemas, () => items),
  })
  .refine(
    request => sumBy(PARTS, part => request[part]?.length ?? 0) <= LIMITS.syncItems,
    `Send at most ${LIMITS.syncItems} items at a time`,
  );

export type SyncRequest = z.infer<typeof syncRequestSchema>;

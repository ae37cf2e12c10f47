import * as z from 'zod';
import { periodSchema, timeSchema } from './fields';

export const entitlementSchema = z.object({
  plan: z.enum(['free', 'pro']),
  period: periodSchema.nullable(),
  expiresAt: timeSchema.nullable(),
});

export const receiptRequestSchema = z.object({ receipt: z.string().min(1).max(200_000) });

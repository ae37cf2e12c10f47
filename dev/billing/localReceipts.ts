import { attempt } from 'es-toolkit';
import * as z from 'zod';
import { periodSchema } from '../../core/wire/fields';
import type { ReceiptVerifier } from '../../server/billing/receipts';

const instant = z.int().min(0).max(1e13);
const receiptSchema = z.object({
  id: z.uuid(),
  period: periodSchema,
  from: instant.optional(),
  until: instant,
});

/** Believes any well-formed receipt of the local store. */
export const localReceipts: ReceiptVerifier = {
  verify: async receipt => attempt(() => receiptSchema.parse(JSON.parse(receipt)))[1],
};

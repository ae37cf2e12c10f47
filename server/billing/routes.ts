import { entitlementSchema, receiptRequestSchema } from '../../core/wire/account';
import type { Routes } from '../http/routes';
import { redeemReceipt } from './receipts';

export const billingRoutes: Routes = (app, services) => {
  app.post(
    '/billing/receipt',
    {
      schema: {
        summary: 'Redeem a store receipt; 403 where no verifier is installed',
        body: receiptRequestSchema,
        response: { 200: entitlementSchema },
      },
    },
    ({ account, body }) => redeemReceipt(services, account.userId, body.receipt),
  );
};

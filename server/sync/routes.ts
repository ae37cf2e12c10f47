import { syncReplySchema } from '../../core/wire/syncReply';
import { syncRequestSchema } from '../../core/wire/syncRequest';
import type { Routes } from '../http/routes';
import { syncLearner } from './syncLearner';

export const syncRoutes: Routes = (app, services) => {
  app.post(
    '/sync',
    {
      schema: {
        summary: 'Settle a device’s queued items and send it the records that it lacks',
        body: syncRequestSchema,
        response: { 200: syncReplySchema },
      },
    },
    request => syncLearner(services, request.account.userId, request.body),
  );
};

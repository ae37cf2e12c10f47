import * as z from 'zod';
import { isRefusal } from '../../core/refusal';
import {
  coachPageQuerySchema,
  coachPageSchema,
  coachReplySchema,
  coachRequestSchema,
} from '../../core/wire/coach';
import { idSchema } from '../../core/wire/fields';
import type { Routes } from '../http/routes';
import { askCoach } from './askCoach';
import { pageBefore } from './conversation';
import { postgresCoachStore } from './postgresStore';

export const coachRoutes: Routes = (app, services) => {
  const storeOf = ({ userId }: { userId: string }) => postgresCoachStore(services, userId);

  app.post(
    '/coach',
    {
      schema: {
        summary:
          'Ask the coach; 402 past the free quota, 429 past fair use, 503 if the model fails',
        body: coachRequestSchema,
        response: { 200: coachReplySchema },
      },
    },
    ({ account, body, log }) =>
      askCoach(body, storeOf(account), services.coachModel).catch((error: unknown) => {
        if (isRefusal(error, 'coach_unavailable'))
          log.warn({ err: error.cause }, 'The coach’s model failed');
        throw error;
      }),
  );

  app.get(
    '/coach/messages',
    {
      schema: {
        summary: 'A page of the conversation with the coach, the newest by default',
        querystring: coachPageQuerySchema,
        response: { 200: coachPageSchema },
      },
    },
    ({ account, query }) => pageBefore(storeOf(account).conversation, query.before),
  );

  app.delete(
    '/coach/messages/:id',
    { schema: { summary: 'Erase one message; 204', params: z.object({ id: idSchema }) } },
    async ({ account, params }, reply) => {
      await storeOf(account).conversation.remove(params.id);
      return reply.status(204).send();
    },
  );
};

import rateLimit from '@fastify/rate-limit';
import { sql } from 'drizzle-orm';
import { validatorCompiler, type FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { Refusal } from '../core/refusal';
import { MINUTE } from '../core/time/dates';
import { LIMITS } from '../core/wire/limits';
import { accountRoutes } from './account/routes';
import { adminRoutes } from './admin/routes';
import { authRoutes } from './auth/routes';
import { billingRoutes } from './billing/routes';
import { coachRoutes } from './coach/routes';
import { contentRoutes } from './content/routes';
import { guardRoutes, PUBLIC } from './http/access';
import type { Routes } from './http/routes';
import { mockRoutes } from './mocks/routes';
import type { Services } from './services';
import { syncRoutes } from './sync/routes';

const healthRoutes: Routes = (app, { database }) => {
  app.get(
    '/health',
    {
      ...PUBLIC,
      logLevel: 'warn',
      schema: { summary: '200 once the server and its database are ready' },
    },
    async () => {
      await database.execute(sql`select 1`).catch(() => {
        throw new Refusal(503, 'database_unreachable', 'The database cannot be reached.');
      });
      return { status: 'ready' };
    },
  );
};

const CAPABILITIES = [
  healthRoutes,
  authRoutes,
  contentRoutes,
  syncRoutes,
  mockRoutes,
  coachRoutes,
  billingRoutes,
  accountRoutes,
  adminRoutes,
];

export const api: FastifyPluginAsyncZod<{ services: Services }> = async (app, { services }) => {
  app.setValidatorCompiler(validatorCompiler);
  // A reply's schema types it and documents it; the app checks it on arrival.
  app.setSerializerCompiler(() => reply => JSON.stringify(reply));
  guardRoutes(app, services);
  await app.register(rateLimit, {
    max: LIMITS.requestsAMinute,
    timeWindow: MINUTE,
    keyGenerator: request =>
      request.routeOptions.config.public ? request.ip : request.account.userId,
    errorResponseBuilder: (_, { after }) =>
      new Refusal(429, 'rate_limited', `Too many requests. Try again in ${after}.`),
  });
  for (const addRoutes of CAPABILITIES) addRoutes(app, services);
};

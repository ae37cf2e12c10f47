import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import type { Services } from '../services';

/** Adds one capability's routes. Each needs a signed-in learner unless it says otherwise. */
export type Routes = (app: Parameters<FastifyPluginAsyncZod>[0], services: Services) => void;

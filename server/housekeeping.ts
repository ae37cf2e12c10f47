import { lt } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import { MINUTE } from '../core/time/dates';
import { revokeQueuedGrants } from './auth/appleGrants';
import { LINK_MEMORY } from './auth/links';
import { regradePending } from './content/regrade';
import { signInLinks, spentNonces, tokens } from './database/schema';
import type { Services } from './services';

const INTERVAL = 15 * MINUTE;

/** Sweeps what has expired, and finishes pending regrades and revocations. Any instance may run it. */
export async function tidy(services: Services): Promise<void> {
  const { database } = services;
  const now = services.now();
  await database.delete(tokens).where(lt(tokens.expiresAt, new Date(now)));
  await database.delete(spentNonces).where(lt(spentNonces.expiresAt, new Date(now)));
  await database.delete(signInLinks).where(lt(signInLinks.createdAt, new Date(now - LINK_MEMORY)));
  await regradePending(services);
  await revokeQueuedGrants(services);
}

export function keepHouse(app: FastifyInstance, services: Services): void {
  let timer: NodeJS.Timeout | undefined;
  let running = Promise.resolve();
  const run = () => {
    running = running
      .then(() => tidy(services))
      .catch(err => app.log.error({ err }, 'Housekeeping failed'));
  };
  app.addHook('onListen', async () => {
    run();
    timer = setInterval(run, INTERVAL);
  });
  app.addHook('preClose', async () => {
    clearInterval(timer);
    await running;
  });
}

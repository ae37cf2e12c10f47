import { eq } from 'drizzle-orm';
import { exportData } from '../../core/account/exportData';
import { grantsOf, revokeGrants } from '../auth/appleGrants';
import { clearRefreshCookie } from '../auth/refreshCookie';
import { allMessages } from '../coach/conversation';
import { postgresCoachStore } from '../coach/postgresStore';
import { transact } from '../database/database';
import { learners, signInLinks } from '../database/schema';
import type { Routes } from '../http/routes';
import { readLog } from '../learners/readLog';

export const accountRoutes: Routes = (app, services) => {
  const { course, database, now } = services;

  app.get(
    '/account/export',
    { schema: { summary: 'Everything held about the learner' } },
    async ({ account }) => {
      const { catalog } = await course.current(database);
      const { conversation } = postgresCoachStore(services, account.userId);
      return {
        ...exportData(account, await readLog(database, account.userId), catalog, now()),
        coachMessages: await allMessages(conversation),
      };
    },
  );

  app.delete(
    '/account',
    {
      schema: {
        summary: 'Erase the account and all its records, and revoke its Apple grants; 204',
      },
    },
    async ({ account, log }, reply) => {
      const grants = await grantsOf(database, account.userId);
      await transact(database, 'plain', async transaction => {
        if (account.email)
          await transaction.delete(signInLinks).where(eq(signInLinks.email, account.email));
        await transaction.delete(learners).where(eq(learners.id, account.userId));
      });
      await revokeGrants(services, grants).catch(err =>
        log.error({ err }, 'An Apple grant was not revoked, and stays queued'),
      );
      return clearRefreshCookie(reply).status(204).send();
    },
  );
};

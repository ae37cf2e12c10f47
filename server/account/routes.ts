import { eq } from 'drizzle-orm';
import { exportData } from '../../core/account/exportData';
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
    { schema: { summary: 'Erase the account and all its records; 204' } },
    async ({ account }, reply) => {
      await transact(database, 'plain', async transaction => {
        if (account.email)
          await transaction.delete(signInLinks).where(eq(signInLinks.email, account.email));
        await transaction.delete(learners).where(eq(learners.id, account.userId));
      });
      return clearRefreshCookie(reply).status(204).send();
    },
  );
};

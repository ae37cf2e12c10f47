import { eq } from 'drizzle-orm';
import { exportData } from '../../core/account/exportData';
import { clearRefreshCookie } from '../auth/refreshCookie';
import { transact } from '../database/database';
import { learners, signInLinks } from '../database/schema';
import type { Routes } from '../http/routes';
import { readLog } from '../learners/readLog';

export const accountRoutes: Routes = (app, { database, now }) => {
  app.get(
    '/account/export',
    { schema: { summary: 'Everything held about the learner' } },
    async ({ account }) => exportData(account, await readLog(database, account.userId), now()),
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

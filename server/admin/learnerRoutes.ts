import { asc, desc, eq, sql } from 'drizzle-orm';
import * as z from 'zod';
import { entitlementOf } from '../../core/account/entitlement';
import { grantPlan } from '../../core/editing/grantPlan';
import { dateAt } from '../../core/time/calendar';
import {
  listQuerySchema,
  planChangeSchema,
  type LearnerRecord,
  type ListPage,
  type PlanChangeRecord,
} from '../../core/wire/admin';
import { idSchema } from '../../core/wire/fields';
import { learners, planChanges } from '../database/schema';
import { notFound } from '../http/errors';
import type { Routes } from '../http/routes';
import { withJournal } from '../learners/withJournal';

const PATH = '/admin/api/learners';
const params = z.object({ id: idSchema });

function recordOf(
  { id, email, createdAt, standing }: typeof learners.$inferSelect,
  now: number,
): LearnerRecord {
  const entitlement = entitlementOf(standing.paidPeriods, now);
  const { expiresAt } = entitlement;
  return {
    id,
    email,
    track: standing.preferences.track,
    createdAt: createdAt.toISOString(),
    ...entitlement,
    paidThrough: expiresAt && dateAt(standing.calendar, Date.parse(expiresAt) - 1),
  };
}

export const learnerRoutes: Routes = (app, services) => {
  const { database, now } = services;

  async function readLearner(id: string): Promise<LearnerRecord> {
    const [row] = await database.select().from(learners).where(eq(learners.id, id));
    if (!row) throw notFound();
    return recordOf(row, now());
  }

  app.get(
    PATH,
    { schema: { summary: 'Find learners by address', querystring: listQuerySchema } },
    async ({ query: { q, sort, order, page, perPage } }): Promise<ListPage<LearnerRecord>> => {
      const sought = q.replaceAll('\0', '').trim().toLowerCase();
      const wanted = sql`strpos(coalesce(${learners.email}, ${learners.id}::text), ${sought}) > 0`;
      const rows = await database
        .select()
        .from(learners)
        .where(wanted)
        .orderBy(
          (order === 'ASC' ? asc : desc)(sort === 'email' ? learners.email : learners.createdAt),
          learners.id,
        )
        .limit(perPage)
        .offset((page - 1) * perPage);
      return {
        data: rows.map(row => recordOf(row, now())),
        total: await database.$count(learners, wanted),
      };
    },
  );

  app.get(`${PATH}/:id`, { schema: { summary: 'A learner’s plan', params } }, request =>
    readLearner(request.params.id),
  );

  app.get(
    `${PATH}/:id/plan-changes`,
    { schema: { summary: 'The plans that editors granted or ended, newest first', params } },
    async (request): Promise<PlanChangeRecord[]> => {
      const { id, through, note, createdAt } = planChanges;
      const rows = await database
        .select({ id, through, note, createdAt, editor: learners.email })
        .from(planChanges)
        .leftJoin(learners, eq(learners.id, planChanges.editorId))
        .where(eq(planChanges.learnerId, request.params.id))
        .orderBy(desc(createdAt));
      return rows.map(row => ({ ...row, createdAt: row.createdAt.toISOString() }));
    },
  );

  app.post(
    `${PATH}/:id/plan-changes`,
    { schema: { summary: 'Grant or end a paid plan', params, body: planChangeSchema } },
    async ({ account, params: { id }, body }) => {
      // Left to the journal, an unknown id would answer that the caller's own account is gone.
      await readLearner(id);
      await withJournal(
        services,
        id,
        { mocks: 'scoredFree' },
        async (journal, { database: transaction }) => {
          grantPlan(journal, body.through);
          await transaction.insert(planChanges).values({
            ...body,
            learnerId: id,
            editorId: account.userId,
            createdAt: new Date(journal.now),
          });
        },
      );
      return readLearner(id);
    },
  );
};

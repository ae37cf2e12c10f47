import { and, asc, desc, eq } from 'drizzle-orm';
import * as z from 'zod';
import { titleOf, workingCopy } from '../../core/editing/storedItem';
import {
  reportChangeSchema,
  reportQuerySchema,
  type ListPage,
  type ReportRecord,
} from '../../core/wire/admin';
import { idSchema } from '../../core/wire/fields';
import { contentItems, reports } from '../database/schema';
import { notFound } from '../http/errors';
import type { Routes } from '../http/routes';

export const reportRoutes: Routes = (app, { database }) => {
  app.get(
    '/admin/api/reports',
    {
      schema: {
        summary: 'The problems that learners reported, without who did',
        querystring: reportQuerySchema,
      },
    },
    async ({ query }): Promise<ListPage<ReportRecord>> => {
      const wanted = and(
        query.status && eq(reports.status, query.status),
        query.reason && eq(reports.reason, query.reason),
        query.itemId ? eq(reports.itemId, query.itemId) : undefined,
      );
      const { id, itemId, reason, note, status, createdAt } = reports;
      const rows = await database
        .select({ id, itemId, reason, note, status, createdAt, stored: contentItems })
        .from(reports)
        .innerJoin(contentItems, eq(contentItems.id, itemId))
        .where(wanted)
        .orderBy((query.order === 'ASC' ? asc : desc)(createdAt), id)
        .limit(query.perPage)
        .offset((query.page - 1) * query.perPage);
      return {
        data: rows.map(({ stored, ...report }) => ({
          ...report,
          kind: stored.kind,
          title: titleOf(workingCopy(stored)),
          createdAt: report.createdAt.toISOString(),
        })),
        total: await database.$count(reports, wanted),
      };
    },
  );

  app.put(
    '/admin/api/reports/:id',
    {
      schema: {
        summary: 'Resolve, dismiss or reopen a report',
        params: z.object({ id: idSchema }),
        body: reportChangeSchema,
      },
    },
    async ({ params, body }) => {
      const [report] = await database
        .update(reports)
        .set(body)
        .where(eq(reports.id, params.id))
        .returning({ id: reports.id, status: reports.status });
      if (!report) throw notFound();
      return report;
    },
  );
};

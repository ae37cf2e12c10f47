import { and, eq, not } from 'drizzle-orm';
import { orderBy, sumBy, uniqBy } from 'es-toolkit';
import * as z from 'zod';
import { trackSchema } from '../../core/content/schema';
import type { Track } from '../../core/content/tracks';
import { reweigh } from '../../core/editing/weights';
import { weightsRequestSchema, type SavedVersion, type WeightsRecord } from '../../core/wire/admin';
import type { Queryable } from '../database/database';
import { contentItems } from '../database/schema';
import type { Routes } from '../http/routes';
import { editConflict, editCourse, failedChecks, statusFor } from './editCourse';
import { versionsOf } from './history';

const PATH = '/admin/api/weights/:track';
const params = z.object({ track: trackSchema });

async function readWeights(database: Queryable, track: Track) {
  const all = await database
    .select()
    .from(contentItems)
    .where(and(eq(contentItems.kind, 'domains'), not(contentItems.retired)))
    .orderBy(contentItems.id);
  const rows = all.flatMap(({ live, ...row }) =>
    live && 'track' in live && live.track === track ? { ...row, live } : [],
  );
  const record: WeightsRecord = {
    id: track,
    // Rises whenever any of the domains changes.
    version: sumBy(rows, row => row.version),
    domains: rows.map(row => row.live),
  };
  return { rows, record };
}

/** The whole track as it stood after each save. */
async function weightHistory(database: Queryable, track: Track): Promise<SavedVersion[]> {
  const ids = (await readWeights(database, track)).rows.map(row => row.id);
  const versions = orderBy(await versionsOf(database, ids), ['savedAt'], ['desc']);
  return uniqBy(versions, save => save.savedAt).map((save, newer, saves) => ({
    ...save,
    version: saves.length - newer,
    item: {
      domains: ids.flatMap(
        id =>
          versions.find(({ item, savedAt }) => item.id === id && savedAt <= save.savedAt)?.item ??
          [],
      ),
    },
  }));
}

export const weightRoutes: Routes = (app, services) => {
  const { database } = services;

  app.get(
    PATH,
    { schema: { summary: 'A track’s domains and their weights', params } },
    async request => (await readWeights(database, request.params.track)).record,
  );

  app.get(
    `${PATH}/versions`,
    { schema: { summary: 'A track’s earlier weights', params } },
    request => weightHistory(database, request.params.track),
  );

  app.put(
    PATH,
    {
      schema: {
        summary: 'Save all of a track’s weights; they must sum to 1',
        params,
        body: weightsRequestSchema,
      },
    },
    async ({ account, params: { track }, body }, reply) => {
      const outcome = await editCourse(services, account.userId, async ({ transaction, save }) => {
        const { rows, record } = await readWeights(transaction, track);
        if (record.version !== body.version) throw editConflict();
        const checked = reweigh(record.domains, body.domains);
        if ('problems' in checked) return failedChecks(checked.problems);
        // Unchanged domains are saved too: left to the course files, they could spoil the sum.
        await save(
          checked.domains.map((item, place) => ({
            kind: 'domains',
            item,
            action: 'publish',
            before: rows[place],
          })),
        );
        return (await readWeights(transaction, track)).record;
      });
      return reply.status(statusFor(outcome)).send(outcome);
    },
  );
};

import { sql } from 'drizzle-orm';
import { TRACKS } from '../../core/content/tracks';
import { coverageOf } from '../../core/editing/coverage';
import { pageOf, searchFor } from '../../core/editing/listing';
import { statisticsOf, STRONG_LEARNERS, type PickCount } from '../../core/editing/statistics';
import { statisticsQuerySchema, trackQuerySchema } from '../../core/wire/admin';
import type { Database } from '../database/database';
import type { Routes } from '../http/routes';

/** First attempts, graded by today's keys. */
async function countPicks(database: Database): Promise<PickCount[]> {
  const { rows } = await database.execute<PickCount>(sql`
    with keys as materialized (
      select id as question_id, live ->> 'correctId' as correct_id from content_items where kind = 'questions'
    ), ranked as (
      select learner_id, percent_rank() over (order by avg((first_choice = correct_id)::int) desc) as rank
      from seen_questions join keys using (question_id)
      where first_choice is not null
      group by learner_id having count(*) >= ${STRONG_LEARNERS.minAnswers}
    )
    select question_id as "questionId", first_choice as "optionId", count(*)::int as picks,
      (count(*) filter (where rank <= ${STRONG_LEARNERS.topShare}))::int as "strongPicks"
    from seen_questions left join ranked using (learner_id)
    where first_choice is not null
    group by question_id, first_choice`);
  return rows;
}

export const insightRoutes: Routes = (app, { course, database }) => {
  app.get(
    '/admin/api/statistics',
    {
      schema: {
        summary: 'How each question fares on first attempts',
        querystring: statisticsQuerySchema,
      },
    },
    async ({ query }) => {
      const { track, flagged, questionId, q } = query;
      const { catalog } = await course.current(database);
      const rows = statisticsOf(
        track ? catalog.forTrack(track) : catalog,
        await countPicks(database),
      )
        .filter(row => (!flagged || row.flagged) && (!questionId || row.id === questionId))
        .filter(searchFor(q));
      return pageOf(rows, query);
    },
  );

  app.get(
    '/admin/api/coverage',
    {
      schema: {
        summary: 'The items of each task against its weight',
        querystring: trackQuerySchema,
      },
    },
    async ({ query }) => {
      const { catalog } = await course.current(database);
      const rows = (query.track ? [query.track] : TRACKS).flatMap(track =>
        coverageOf(catalog.forTrack(track)),
      );
      return pageOf(rows.filter(searchFor(query.q)), query);
    },
  );
};

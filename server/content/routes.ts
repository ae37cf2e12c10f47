import { eq } from 'drizzle-orm';
import { contentSince, readCursor } from '../../core/content/feed';
import { contentQuerySchema, contentReplySchema } from '../../core/wire/content';
import { contentVersions } from '../database/schema';
import type { Routes } from '../http/routes';

export const contentRoutes: Routes = (app, { course, database }) => {
  app.get(
    '/content',
    {
      schema: {
        summary: 'The course, or what changed in it since a cursor; an unknown cursor starts over',
        querystring: contentQuerySchema,
        response: { 200: contentReplySchema },
      },
    },
    async request => {
      const { items, catalog } = await course.current(database);
      const { asOf } = readCursor(request.query.since);
      const superseded =
        asOf > 0 &&
        (await database.$count(contentVersions, eq(contentVersions.earlierRevision, asOf))) > 0;
      return contentSince(items, catalog, request.query, superseded);
    },
  );
};

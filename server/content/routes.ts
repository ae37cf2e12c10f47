import { contentSince } from '../../core/content/feed';
import { contentQuerySchema, contentReplySchema } from '../../core/wire/content';
import type { Routes } from '../http/routes';

export const contentRoutes: Routes = (app, { course, database }) => {
  app.get(
    '/content',
    {
      schema: {
        summary: 'The course, or what changed in it since a cursor',
        querystring: contentQuerySchema,
        response: { 200: contentReplySchema },
      },
    },
    async request => {
      const { items, catalog } = await course.current(database);
      return contentSince(items, catalog, request.query);
    },
  );
};

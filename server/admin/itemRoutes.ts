import { randomUUID } from 'node:crypto';
import * as z from 'zod';
import { textSchema } from '../../core/content/schema';
import { pageOf } from '../../core/editing/listing';
import { itemIdFrom } from '../../core/editing/storedItem';
import * as wire from '../../core/wire/admin';
import type { Routes } from '../http/routes';
import { statusFor } from './editCourse';
import { versionsOf } from './history';
import { findItems, readItem, retireItem, saveItem } from './items';

const params = z.object({ id: textSchema(100) });

export const itemRoutes: Routes = (app, services) => {
  for (const kind of wire.EDITABLE_KINDS) {
    const path = `/admin/api/${kind}`;

    app.get(
      path,
      {
        schema: {
          summary: `Search the ${kind}, drafts included`,
          querystring: wire.itemQuerySchema,
        },
      },
      async ({ query }) => pageOf(await findItems(services, kind, query), query),
    );

    app.post(
      path,
      {
        schema: {
          summary: 'Publish or draft a new item; 422 names each bad field',
          body: wire.createItemSchema,
        },
      },
      async ({ account, body }, reply) => {
        const id = body.id ?? itemIdFrom(kind, randomUUID());
        const outcome = await saveItem(services, account.userId, { kind, id }, body);
        return reply.status(statusFor(outcome, 201)).send(outcome);
      },
    );

    app.get(`${path}/:id`, { schema: { summary: 'One item, as last saved', params } }, request =>
      readItem(services, { kind, ...request.params }),
    );

    app.put(
      `${path}/:id`,
      {
        schema: {
          summary: 'Publish or draft a change; 409 if the version is stale',
          params,
          body: wire.updateItemSchema,
        },
      },
      async ({ account, params: { id }, body }, reply) => {
        const outcome = await saveItem(
          services,
          account.userId,
          { kind, id, version: body.version },
          body,
        );
        return reply.status(statusFor(outcome)).send(outcome);
      },
    );

    app.post(
      `${path}/:id/retire`,
      {
        schema: { summary: 'Take an item out of the course', params, body: wire.retireItemSchema },
      },
      ({ account, params: { id }, body }) =>
        retireItem(services, account.userId, { kind, id, ...body }),
    );

    app.get(
      `${path}/:id/versions`,
      { schema: { summary: 'Who saved what and when, newest first', params } },
      (request): Promise<wire.SavedVersion[]> => versionsOf(services.database, [request.params.id]),
    );
  }
};

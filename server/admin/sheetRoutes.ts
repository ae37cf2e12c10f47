import * as z from 'zod';
import { SHEET_EXAMPLES } from '../../core/editing/sheetExamples';
import { SHEET_COLUMNS } from '../../core/editing/sheetFormats';
import { itemQuerySchema, SHEET_KINDS, SHEET_LIMITS } from '../../core/wire/admin';
import type { Routes } from '../http/routes';
import { writeCsv } from './csv';
import { exportSheet, importSheet, previewSheet } from './sheets';

const PATH = '/admin/api/sheets/:kind';
const CSV = 'text/csv; charset=utf-8';
const params = z.object({ kind: z.enum(SHEET_KINDS) });
const body = z.unknown().refine(Buffer.isBuffer, 'Send the file as text/csv');
const bodyLimit = SHEET_LIMITS.bytes;

export const sheetRoutes: Routes = (app, services) => {
  app.addContentTypeParser('text/csv', { parseAs: 'buffer' }, (_, file, done) => done(null, file));

  app.get(
    PATH,
    { schema: { summary: 'The matching items as CSV', params, querystring: itemQuerySchema } },
    async ({ params: { kind }, query }, reply) => {
      const sheet = await exportSheet(services, kind, query);
      return reply.type(CSV).send(sheet);
    },
  );

  app.get(
    `${PATH}/template`,
    { schema: { summary: 'A CSV header with one example row', params } },
    ({ params: { kind } }, reply) =>
      reply.type(CSV).send(writeCsv(SHEET_COLUMNS[kind], [SHEET_EXAMPLES[kind]])),
  );

  app.post(
    `${PATH}/preview`,
    {
      bodyLimit,
      schema: { summary: 'What a text/csv file would change, and its bad rows', params, body },
    },
    request => previewSheet(services, request.params.kind, request.body),
  );

  app.post(
    `${PATH}/import`,
    {
      bodyLimit,
      schema: {
        summary: 'Save the good rows of a previewed file; 409 if the preview is stale',
        params,
        querystring: z.object({ fingerprint: z.string() }),
        body,
      },
    },
    ({ account, params: { kind }, query, body: file }) =>
      importSheet(services, account.userId, kind, file, query.fingerprint),
  );
};

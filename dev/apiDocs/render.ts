import swagger from '@fastify/swagger';
import fastify, { type RouteOptions } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import * as z from 'zod';
import { entrySchemas } from '../../core/wire/entries';
import { LIMITS } from '../../core/wire/limits';
import { recordSchema } from '../../core/wire/records';
import { api } from '../../server/api';
import { EDITORS_PREFIX } from '../../server/http/access';
import type { Services } from '../../server/services';

type JsonSchema = z.core.JSONSchema.JSONSchema;

/** A schema on one line, down to `depth` levels of objects. */
function outline(schema: z.core.JSONSchema._JSONSchema | undefined, depth: number): string {
  if (typeof schema !== 'object') return 'any';
  const { properties, required = [], additionalProperties, items, type, format } = schema;
  const choices = schema.anyOf ?? schema.oneOf;
  if (choices) return [...new Set(choices.map(choice => outline(choice, depth)))].join(' or ');
  if (schema.enum || 'const' in schema) return (schema.enum ?? [schema.const]).join('/');
  if (type === 'array') return `[${outline([items].flat()[0], depth)}]`;
  if (type !== 'object') return [format ?? type ?? 'any'].flat().join(' or ');
  if (depth === 0) return '{…}';
  if (!properties) return `{[key]: ${outline(additionalProperties, depth - 1)}}`;
  const fields = Object.entries(properties).map(
    ([name, field]) => `${name}${required.includes(name) ? '' : '?'}: ${outline(field, depth - 1)}`,
  );
  return `{${fields.join(', ')}}`;
}

function line(label: string, schema: unknown, io: 'input' | 'output' = 'input'): string[] {
  if (!(schema instanceof z.ZodType)) return [];
  const json: JsonSchema = z.toJSONSchema(schema, { io, unrepresentable: 'any' });
  return [`- ${label}: \`${outline(json, 2)}\``];
}

function section({ method, url, config, schema = {} }: RouteOptions): string {
  const [reply] = Object.values(schema.response ?? {});
  const parts = [
    ...line('Query', schema.querystring),
    ...line('Body', schema.body),
    ...line('Reply', reply, 'output'),
  ];
  return [
    `### \`${method} ${url}\``,
    `${schema.summary}.${config?.public ? ' Needs no token.' : ''}`,
    parts.join('\n'),
  ]
    .filter(Boolean)
    .join('\n\n');
}

/** The API's manual page and its OpenAPI document, by path, from the routes' own schemas. */
export async function renderApiDocs(): Promise<Record<string, string>> {
  const routes: RouteOptions[] = [];
  const app = fastify({ exposeHeadRoutes: false }).addHook(
    'onRoute',
    route => void routes.push(route),
  );
  await app.register(swagger, {
    openapi: { info: { title: 'Celerate', version: '1' } },
    transform: jsonSchemaTransform,
  });
  // No handler runs, so none needs its services.
  await app.register(api, { services: {} as Services }).ready();
  const sections = (forEditors: boolean) =>
    routes
      .filter(({ url }) => url.startsWith(EDITORS_PREFIX) === forEditors)
      .map(section)
      .join('\n\n');

  const page = `# API

\`npm run docs:api\` generates this page and [openapi.json](openapi.json), which has the nested shapes, from the routes' schemas.

Requests and replies are JSON. Send the session token as \`Authorization: Bearer …\`. A refusal is \`{code, message}\` and changes nothing.

| Status | Means |
|---|---|
| 400 | The message names the field at fault |
| 401, 403 | Sign in or refresh; not allowed |
| 402 | Past a free quota |
| 410 | The account was deleted |
| 413 | Over ${LIMITS.requestBytes.toLocaleString('en')} bytes (an import has [its own limit](admin.md)) |
| 429 | Over ${LIMITS.requestsAMinute.toLocaleString('en')} requests a minute for one learner or signed-out IP address on one instance, or past a limit on sign-in or the coach |
| 503 | Mail, Apple, the coach's model or the database failed |

## Learners

${sections(false)}

## Sync items

One \`POST /sync\` takes ${LIMITS.syncItems.toLocaleString('en')} items in all. Each has an id that the device makes, so sending it again has no second effect. Each comes back in
\`accepted\`, \`notCounted\` or \`rejected\`, and a bad one blocks no other.

${Object.entries(entrySchemas)
  .flatMap(([part, schema]) => line(`**${part}**`, schema))
  .join('\n')}

## Records

A sync's reply holds up to ${LIMITS.syncPageRecords} records of the learner's log, from the request's cursor on. Repeat with the new cursor while \`hasMore\` is true.

${recordSchema.options.flatMap(schema => line(`**${schema.shape.type.value}**`, schema, 'output')).join('\n')}

## Editors

${sections(true)}
`;
  return { 'docs/api.md': page, 'docs/openapi.json': `${JSON.stringify(app.swagger())}\n` };
}

import type { FastifyInstance } from 'fastify';

/** Many clients label every request as JSON. A route that needs a body still refuses an empty one. */
export function allowEmptyJson(app: FastifyInstance): void {
  const parse = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) => (body ? parse(request, body, done) : done(null)),
  );
}

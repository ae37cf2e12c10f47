import type { FastifyRequest, onResponseHookHandler } from 'fastify';

/** Reports the root cause alone: the errors wrapped around it quote a query's values. */
export function describeError(thrown: unknown): {
  type: string;
  message: string;
  stack: string;
  code: unknown;
} {
  const error =
    thrown instanceof Error ? thrown : new Error('Something other than an error was thrown');
  if (error.cause instanceof Error) return describeError(error.cause);
  return {
    type: error.name,
    message: error.message,
    stack: error.stack ?? '',
    code: 'code' in error ? error.code : undefined,
  };
}

/** A request is logged by its route, since a path or query can hold a token or an address. */
export const logSerializers = {
  req: (request: FastifyRequest) => ({
    method: request.method,
    url: request.routeOptions.url ?? '(page)',
  }),
  err: describeError,
};

export const logRequest: onResponseHookHandler = (req, { statusCode, elapsedTime }, done) => {
  req.log.info({ req, statusCode, ms: Math.round(elapsedTime) }, 'request');
  done();
};

import compress from '@fastify/compress';
import cookie from '@fastify/cookie';
import fastify, { LogController, type FastifyInstance, type FastifyLoggerOptions } from 'fastify';
import { MINUTE } from '../core/time/dates';
import { LIMITS } from '../core/wire/limits';
import { api } from './api';
import { keepHouse } from './housekeeping';
import { sendError } from './http/errors';
import { allowEmptyJson } from './http/jsonBodies';
import { logRequest, logSerializers } from './http/logging';
import { securityHeaders } from './http/securityHeaders';
import type { Services } from './services';

/** The API, without pages. The caller adds those, and listens. */
export function buildServer(
  services: Services,
  log: Pick<FastifyLoggerOptions, 'level' | 'stream'> = {},
): FastifyInstance {
  const app = fastify({
    // The default stream wakes a worker thread for each line, which costs more than the write.
    logger: { stream: process.stdout, ...log, serializers: logSerializers },
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: services.settings.TRUST_PROXY,
    bodyLimit: LIMITS.requestBytes,
    requestTimeout: 2 * MINUTE,
    frameworkErrors: sendError,
  });
  app.setErrorHandler(sendError);
  allowEmptyJson(app);
  app.addHook('onRequest', securityHeaders(services));
  app.addHook('onResponse', logRequest);
  app.register(cookie);
  app.register(compress, { encodings: ['br', 'gzip'], globalDecompression: false });
  app.register(api, { services });
  keepHouse(app, services);
  return app;
}

import type { FastifyInstance, FastifyRequest } from 'fastify';
import { Refusal } from '../../core/refusal';
import type { Account } from '../../core/wire/auth';
import { authenticate, signedOut } from '../auth/tokens';
import type { World } from '../services';

declare module 'fastify' {
  interface FastifyRequest {
    account: Account;
  }
  interface FastifyContextConfig {
    public?: true;
  }
}

export const PUBLIC = { config: { public: true } } as const;
export const EDITORS_PREFIX = '/admin/api/';

export const bearerTokenOf = (request: FastifyRequest) =>
  /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];

/** Closed by default, and before the body is read, so no route is left open by accident. */
export function guardRoutes(app: FastifyInstance, world: World): void {
  app.decorateRequest('account');
  app.addHook('onRequest', async (request, reply) => {
    reply.header('cache-control', 'no-store');
    const { config, url } = request.routeOptions;
    if (config.public) return;
    const token = bearerTokenOf(request);
    if (!token) throw signedOut();
    request.account = await authenticate(world, token);
    if (url?.startsWith(EDITORS_PREFIX) && !request.account.editor)
      throw new Refusal(403, 'forbidden', 'Only editors can do this.');
  });
}

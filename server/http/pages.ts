import path from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { API_PATH } from '../../core/wire/paths';
import { EDITORS_PREFIX } from './access';
import { notFound } from './errors';

const HASHED_FILE = /[\\/]assets[\\/][^\\/]+$/;

/** Which of the two browser apps an unrouted request is for, if either. */
export function appFor({ method, url }: FastifyRequest): 'web' | 'admin' | undefined {
  const [pathname = ''] = url.split('?');
  if (
    !['GET', 'HEAD'].includes(method) ||
    API_PATH.test(pathname) ||
    pathname.startsWith(EDITORS_PREFIX)
  )
    return undefined;
  return /^\/admin(\/|$)/.test(pathname) ? 'admin' : 'web';
}

/** Serves the built apps, `web` at / and `admin` at /admin, from a folder that holds the two. */
export function servePages(app: FastifyInstance, folder: string): void {
  const roots = { web: path.resolve(folder, 'web'), admin: path.resolve(folder, 'admin') };
  for (const [root, prefix] of [
    [roots.web, '/'],
    [roots.admin, '/admin/'],
  ] as const) {
    app.register(fastifyStatic, {
      root,
      prefix,
      decorateReply: root === roots.web,
      // Phones verify the sign-in link against .well-known/.
      dotfiles: 'allow',
      cacheControl: false,
      setHeaders(reply, file) {
        reply.header(
          'cache-control',
          HASHED_FILE.test(file) ? 'public, max-age=31536000, immutable' : 'no-cache',
        );
        if (file.endsWith('apple-app-site-association')) reply.type('application/json');
      },
    });
  }

  app.setNotFoundHandler((request, reply) => {
    const target = appFor(request);
    // A missing script must fail as one, and not arrive as a page.
    if (!target || /^[^?]*\.[\w-]+(\?|\/|$)/.test(request.url)) throw notFound();
    return reply.sendFile('index.html', roots[target]);
  });
}

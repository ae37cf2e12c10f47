import type { FastifyInstance } from 'fastify';
import { createServer } from 'vite';
import { notFound } from '../server/http/errors';
import { appFor } from '../server/http/pages';

/** Serves the web app and the admin from their sources, on the API's own port. */
export async function serveLivePages(app: FastifyInstance): Promise<void> {
  const start = (name: string, configFile: string) =>
    createServer({
      configFile,
      cacheDir: `${process.cwd()}/node_modules/.vite/${name}`,
      server: { middlewareMode: true, hmr: { server: app.server } },
    });
  const apps = {
    web: await start('web', 'dev/web/vite.config.mts'),
    admin: await start('admin', 'admin/vite.config.mts'),
  };

  app.addHook('preClose', () => Promise.all([apps.web.close(), apps.admin.close()]));
  app.setNotFoundHandler((request, reply) => {
    const target = appFor(request);
    if (!target) throw notFound();
    if (request.url === '/admin') return reply.redirect('/admin/');
    // Hot reloading needs an inline script.
    reply.raw.removeHeader('content-security-policy');
    apps[target].middlewares(request.raw, reply.hijack().raw);
    return reply;
  });
}

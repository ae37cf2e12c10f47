import { APPLE_ISSUER } from './auth/apple';
import { appleApiAt } from './auth/appleApi';
import { buildServer } from './buildServer';
import { servePages } from './http/pages';
import { readSettings } from './settings';
import { exitWith, prepare, realWorld, serve } from './startup';

async function main(): Promise<void> {
  const settings = readSettings(process.env);
  const services = await prepare({
    ...realWorld(settings),
    appleApi: appleApiAt(APPLE_ISSUER, settings),
  });
  const app = buildServer(services);
  servePages(app, 'dist');
  await serve(app, services);
}

main().catch(exitWith);

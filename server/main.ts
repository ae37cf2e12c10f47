import { buildServer } from './buildServer';
import { servePages } from './http/pages';
import { readSettings } from './settings';
import { exitWith, prepare, realWorld, serve } from './startup';

async function main(): Promise<void> {
  const services = await prepare(realWorld(readSettings(process.env)));
  const app = buildServer(services);
  servePages(app, 'dist');
  await serve(app, services);
}

main().catch(exitWith);

import { noop } from 'es-toolkit';
import type { FastifyInstance } from 'fastify';
import { readCourse } from '../content/tools/readCourse';
import { applePublicKeys } from './auth/apple';
import { smtpMailer } from './auth/mailer';
import { chatCompletionsModel } from './coach/chatCompletions';
import { createCourseCache } from './content/courseCache';
import { loadCourse } from './content/loadCourse';
import { connect, migrateDatabase } from './database/database';
import { describeError } from './http/logging';
import type { Services, World } from './services';
import { StartupError, type Settings } from './settings';

const IDLE_SWEEP_MS = 100;

export function realWorld(settings: Settings): World {
  return {
    settings,
    database: connect(settings.DATABASE_URL),
    mailer: smtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    appleKeys: applePublicKeys(),
    coachModel: chatCompletionsModel(settings),
    now: Date.now,
  };
}

export function databaseUnreachable(error: unknown): never {
  const { message, code } = describeError(error);
  throw new StartupError(
    `Cannot use PostgreSQL (${message || String(code)}). Start the server, and set DATABASE_URL to its address and login, as in postgres://user:password@localhost:5432/celerate`,
  );
}

/** Migrates the database and loads the course files into it. */
export async function prepare(world: World): Promise<Services> {
  await world.database.$client.query('select 1').catch(databaseUnreachable);
  await migrateDatabase(world.database);
  await loadCourse(world, readCourse('content'));
  const course = createCourseCache();
  await course.current(world.database);
  return { ...world, course };
}

/** Listens until told to stop, then finishes the requests under way. */
export async function serve(app: FastifyInstance, { settings, database }: World): Promise<void> {
  // Losing whatever reads the log must not end the server.
  process.stdout.on('error', noop);
  app.addHook('onClose', () => database.$client.end());
  await app.listen({ port: settings.PORT, host: settings.HOST }).catch(error => {
    throw new StartupError(`Cannot listen (${describeError(error).message}). Check PORT and HOST.`);
  });
  function stop(): Promise<void> {
    // Closing drops only the connections that are idle at that moment, and waits for the rest.
    setInterval(() => app.server.closeIdleConnections(), IDLE_SWEEP_MS).unref();
    return app.close();
  }
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, stop);
}

export function exitWith(error: unknown): never {
  console.error(error instanceof StartupError ? error.message : error);
  process.exit(1);
}

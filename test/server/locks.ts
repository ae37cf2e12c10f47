import { expect } from 'vitest';
import type { TestServer } from '../support/testServer';

const WAITING =
  "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'";

/** Resolves once that many statements wait for a lock. */
export const untilWaiting = ({ services }: TestServer, count: number) =>
  expect
    .poll(async () => (await services.database.$client.query(WAITING)).rowCount, {
      timeout: 20_000,
    })
    .toBe(count);

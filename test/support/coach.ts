import { startMock } from '../../core/mocks/sitting';
import { charge } from '../../server/coach/charge';
import { withJournal } from '../../server/learners/withJournal';
import type { TestLearner, TestServer } from './testServer';

export const REAL_CLIENT =
  'My client Jayden’s behavior plan says to ignore his hitting, but it is getting worse. What should I change?';

export const spendCoachMessages = (server: TestServer, { userId }: TestLearner, count: number) =>
  withJournal(server.services, userId, {}, journal => {
    for (let spent = 0; spent < count; spent++) charge(journal, {});
  });

/** A mock takes these questions, as the only ones never seen. */
export const startMockWith = (server: TestServer, { userId }: TestLearner, ids: string[]) =>
  withJournal(server.services, userId, { mocks: 'open' }, journal =>
    startMock(journal, 'quick', id => (ids.includes(id) ? undefined : journal.now)),
  );

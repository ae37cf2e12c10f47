import { and, desc, eq, lt } from 'drizzle-orm';
import { copyHistory, remember } from '../../core/ledger/history';
import type { Queryable } from '../database/database';
import { coachMessages } from '../database/schema';
import { readLog } from '../learners/readLog';
import { readLastSeen, readRecentGrades } from '../learners/readSeen';
import { withJournal } from '../learners/withJournal';
import type { Services } from '../services';
import type { CoachStore, Conversation } from './CoachStore';

function conversationIn(database: Queryable, learnerId: string): Conversation {
  const isOwn = eq(coachMessages.learnerId, learnerId);
  return {
    async read({ last, before, requestId } = {}) {
      const newestFirst = database
        .select({ position: coachMessages.position, message: coachMessages.message })
        .from(coachMessages)
        .where(
          and(
            isOwn,
            before === undefined ? undefined : lt(coachMessages.position, before),
            requestId === undefined ? undefined : eq(coachMessages.requestId, requestId),
          ),
        )
        .orderBy(desc(coachMessages.position));
      return (await (last ? newestFirst.limit(last) : newestFirst)).reverse();
    },
    async add(messages, requestId) {
      await database
        .insert(coachMessages)
        .values(messages.map(message => ({ learnerId, id: message.id, requestId, message })));
    },
    async remove(messageId) {
      await database.delete(coachMessages).where(and(isOwn, eq(coachMessages.id, messageId)));
    },
  };
}

export function postgresCoachStore(services: Services, learnerId: string): CoachStore {
  const { database } = services;
  return {
    conversation: conversationIn(database, learnerId),
    lastSeen: () => readLastSeen(database, learnerId),
    recentGrades: catalog => readRecentGrades(database, learnerId, catalog),
    async marks() {
      const log = await readLog(database, learnerId, { marksOnly: true });
      const history = copyHistory();
      for (const record of log) remember(history, record);
      return history.marks;
    },
    change: work =>
      withJournal(services, learnerId, { mocks: 'open' }, (journal, { database: transaction }) =>
        work(journal, conversationIn(transaction, learnerId)),
      ),
  };
}

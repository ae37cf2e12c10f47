import { answeredAtOf, readBatch } from '../../core/ledger/batch';
import { answerSync } from '../../core/ledger/settle';
import type { Entry } from '../../core/wire/entries';
import type { SyncReply } from '../../core/wire/syncReply';
import type { SyncRequest } from '../../core/wire/syncRequest';
import type { Needs } from '../learners/loadBooks';
import { readLog } from '../learners/readLog';
import { withOptimisticJournal } from '../learners/withJournal';
import type { Services } from '../services';

function needsOf(entries: Entry[]): Needs {
  // The app sends a mock's answers as steps. Sent as attempts, they do not name their mock.
  const claimsMock = entries.some(
    entry => entry.part === 'attempts' && entry.item.source === 'mock',
  );
  return {
    since: Math.min(...entries.map(entry => answeredAtOf(entry) ?? Infinity)),
    mockIds: entries.flatMap(({ item }) => ('mockId' in item ? item.mockId : [])),
    mocks: claimsMock ? 'all' : 'open',
    recordIds: entries.map(({ item }) => item.id),
  };
}

export function syncLearner(
  services: Services,
  learnerId: string,
  request: SyncRequest,
): Promise<SyncReply> {
  const batch = readBatch(request);
  return withOptimisticJournal(
    services,
    learnerId,
    needsOf(batch.entries),
    async (journal, { database, learner, stored }) => {
      const { reply, deviceFloors } = await answerSync(journal, request, batch, {
        createdAt: learner.createdAt,
        deviceFloors: learner.deviceFloors,
        courseRevision: learner.courseRevision,
        stored,
        log: {
          end: { count: learner.logLength, lastId: learner.lastRecordId },
          // Another device may have added to the log since it was loaded.
          slice: (start, end) =>
            readLog(database, learnerId, { range: [start, Math.min(end, learner.logLength)] }),
        },
      });
      learner.deviceFloors = deviceFloors;
      return reply;
    },
  );
}

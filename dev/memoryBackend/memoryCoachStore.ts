import { lastAnswerTo } from '../../core/ledger/history';
import type { CoachStore, Conversation, StoredMessage } from '../../server/coach/CoachStore';
import type { MemoryLearner } from './MemoryLearner';

export function memoryCoachStore(learner: MemoryLearner): CoachStore {
  let rows: (StoredMessage & { requestId?: string })[] = [];
  let position = 0;
  const conversation: Conversation = {
    read: async ({ last = Infinity, before = Infinity, requestId } = {}) =>
      rows
        .filter(row => row.position < before && (!requestId || row.requestId === requestId))
        .slice(-last),
    async add(messages, requestId) {
      rows.push(...messages.map(message => ({ position: ++position, message, requestId })));
    },
    async remove(messageId) {
      rows = rows.filter(({ message }) => message.id !== messageId);
    },
  };
  return {
    conversation,
    recentGrades: async () => learner.ledger,
    marks: async () => learner.ledger.marks,
    async lastSeen() {
      const { ledger } = learner;
      return id => lastAnswerTo(ledger, id)?.at;
    },
    change: work => learner.withJournal(journal => work(journal, conversation)),
  };
}

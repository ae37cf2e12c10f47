import { startMock, submitMock } from '../../core/mocks/sitting';
import type { MockKind } from '../../core/wire/fields';
import type { MockSubmission } from '../../core/wire/mocks';
import { readLastSeen } from '../learners/readSeen';
import { withJournal } from '../learners/withJournal';
import type { Services } from '../services';

export function startLearnerMock(services: Services, learnerId: string, kind: MockKind) {
  return withJournal(services, learnerId, { mocks: 'open' }, async (journal, { database }) => {
    const lastSeen = await readLastSeen(database, learnerId);
    return startMock(journal, kind, lastSeen);
  });
}

export function submitLearnerMock(
  services: Services,
  learnerId: string,
  mockId: string,
  submission: MockSubmission,
) {
  return withJournal(services, learnerId, { mockIds: [mockId] }, journal =>
    submitMock(journal, mockId, submission),
  );
}

import { eq, sql } from 'drizzle-orm';
import { startMock, submitMock } from '../../core/mocks/sitting';
import type { MockKind } from '../../core/wire/fields';
import type { MockSubmission } from '../../core/wire/mocks';
import { seenQuestions } from '../database/schema';
import { withJournal } from '../learners/withJournal';
import type { Services } from '../services';

export function startLearnerMock(services: Services, learnerId: string, kind: MockKind) {
  return withJournal(services, learnerId, { mocks: 'open' }, async (journal, { transaction }) => {
    const [row] = await transaction
      .select({
        lastSeen: sql<Record<string, number> | null>`json_object_agg(question_id, last_seen_ms)`,
      })
      .from(seenQuestions)
      .where(eq(seenQuestions.learnerId, learnerId));
    return startMock(journal, kind, questionId => row?.lastSeen?.[questionId]);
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

import type { MockKind } from '../../core/wire/fields';
import { learnerSession } from './LearnerSession';

/**
 * Resolves to the mock's id once it and the course are on the device. It needs a connection.
 * A retry gets the same open mock, and is not charged again.
 */
export async function startMock(kind: MockKind): Promise<string> {
  const session = learnerSession();
  // The track may be unsent, and the course should not download on the mock's time.
  await session.sync();
  const { id } = await session.backend.startMock(kind);
  await session.sync();
  return id;
}

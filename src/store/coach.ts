import { infiniteQueryOptions } from '@tanstack/react-query';
import { noop, unionBy } from 'es-toolkit';
import { v4 as newId } from 'uuid';
import type { CoachPage, CoachReply, CoachRequest } from '../../core/wire/coach';
import { useLearner } from './learner';
import { learnerSession, type LearnerSession } from './LearnerSession';
import { queryClient } from './queryClient';

/** The newest page comes first. It is keyed by learner, as a slow reply can outlast a sign-out. */
export const conversationQuery = ({ userId, backend } = learnerSession()) =>
  infiniteQueryOptions({
    queryKey: ['coach', userId],
    queryFn: ({ pageParam }) => backend.coachMessages(pageParam),
    initialPageParam: undefined as number | undefined,
    getNextPageParam: page => page.before,
  });

const NO_MESSAGES = { pages: [{ messages: [], before: null }], pageParams: [undefined] };

/** Shows a change at once. A fetch that began before it would undo it, so that one starts over. */
async function amend(
  session: LearnerSession,
  change: (page: CoachPage, place: number) => CoachPage['messages'],
) {
  const { queryKey } = conversationQuery(session);
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, (known = NO_MESSAGES) => ({
    ...known,
    pages: known.pages.map((page, place) => ({ ...page, messages: change(page, place) })),
  }));
  void queryClient.invalidateQueries({ queryKey });
}

export async function askCoach(request: CoachRequest): Promise<CoachReply> {
  const session = learnerSession();
  // The reply rests on the track, the exam date and the latest answers.
  if (useLearner.getState().unsent.length > 0) await session.sync();
  // Whatever the outcome, a sync brings the counter and the offline notice up to date.
  const reply = await session.backend
    .askCoach(request)
    .finally(() => void session.sync().catch(noop));
  await amend(session, ({ messages }, place) =>
    place === 0 ? unionBy(messages, reply.messages, ({ id }) => id) : messages,
  );
  return reply;
}

export async function deleteCoachMessage(messageId: string): Promise<void> {
  const session = learnerSession();
  await session.backend.deleteCoachMessage(messageId);
  await amend(session, ({ messages }) => messages.filter(({ id }) => id !== messageId));
}

/** Resolves once the new plan is on the device. */
export async function buildStudyPlan(): Promise<void> {
  const { outcome, text } = await askCoach({ mode: 'plan', id: newId() });
  if (outcome !== 'answer') throw new Error(text);
  await learnerSession().sync();
}

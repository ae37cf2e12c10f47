import { compact, isEqual } from 'es-toolkit';
import type { Context } from '../../core/ledger/judge';
import { heldBackIds } from '../../core/mocks/mock';
import { COACH_LIMITS, type CoachPage, type CoachReply } from '../../core/wire/coach';
import type { Conversation, StoredMessage } from './CoachStore';
import type { Turn } from './retrieval';

const RECENT_MESSAGES = 6;

const messagesOf = (stored: StoredMessage[]) => stored.map(({ message }) => message);

export const allMessages = async (conversation: Conversation) =>
  messagesOf(await conversation.read());

export async function pageBefore(conversation: Conversation, before?: number): Promise<CoachPage> {
  const size = COACH_LIMITS.pageMessages;
  const stored = await conversation.read({ last: size + 1, before });
  const page = stored.slice(-size);
  return {
    messages: messagesOf(page),
    before: page[0] && stored.length > size ? page[0].position : null,
  };
}

/** Leaves out placeholders and talk about an open mock's questions, and spells out the bank's others. */
export async function recentTurns(
  conversation: Conversation,
  { books, catalog }: Context,
): Promise<Turn[]> {
  const heldBack = heldBackIds(books);
  return messagesOf(await conversation.read({ last: RECENT_MESSAGES })).flatMap(
    ({ outcome, role, text, lessonRefs, questionId = '', explainedId }) => {
      const aboutId = questionId || explainedId;
      if (outcome !== 'answer' || (aboutId && heldBack.has(aboutId))) return [];
      const spelledOut = compact([text, catalog.question(questionId)?.stem]).join('\n');
      return { role, text: spelledOut, lessonRefs, questionId: aboutId };
    },
  );
}

/** A model that is asked "Why?" after a question may give its key again. */
export function followedUpId(recent: Turn[], lessonRefs: string[]): string | undefined {
  const last = recent.at(-1);
  return last && isEqual(last.lessonRefs, lessonRefs) ? last.questionId : undefined;
}

export async function earlierReply(
  conversation: Conversation,
  requestId?: string,
): Promise<CoachReply | undefined> {
  if (!requestId) return undefined;
  const messages = messagesOf(await conversation.read({ requestId }));
  const reply = messages.find(({ role }) => role === 'assistant');
  return reply && { ...reply, messages };
}

import { compact } from 'es-toolkit';
import type { Catalog } from '../../core/content/catalog';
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

/** Leaves out the exchanges that hold only a placeholder, and spells out the bank's questions. */
export async function recentTurns(conversation: Conversation, catalog: Catalog): Promise<Turn[]> {
  return messagesOf(await conversation.read({ last: RECENT_MESSAGES }))
    .filter(({ outcome }) => outcome === 'answer')
    .map(({ role, text, lessonRefs, questionId = '' }) => ({
      role,
      text: compact([text, catalog.question(questionId)?.stem]).join('\n'),
      lessonRefs,
    }));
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

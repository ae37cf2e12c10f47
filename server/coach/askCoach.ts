import { copyHistory } from '../../core/ledger/history';
import type { Journal } from '../../core/ledger/journal';
import { Refusal } from '../../core/refusal';
import type { StudyDay } from '../../core/study/studyDay';
import { dateAt } from '../../core/time/calendar';
import { isoTime } from '../../core/time/dates';
import type { CoachMessage, CoachReply, CoachRequest } from '../../core/wire/coach';
import { charge, demandPro, demandQuota } from './charge';
import type { CoachStore } from './CoachStore';
import { earlierReply, followedUpId, recentTurns } from './conversation';
import { REAL_PERSON, type Draft } from './drafts';
import { draftExplanation } from './explain';
import { coachUnavailable, type CoachModel } from './model';
import { draftPlan } from './plan';
import { draftQuiz } from './quiz';
import { isAboutRealPerson } from './screening';

const MODES = {
  explain: { draft: draftExplanation, wordless: 'Explain this question.' },
  quiz: { draft: draftQuiz, wordless: 'Quiz me.' },
  plan: { draft: draftPlan, wordless: 'Make me a study plan.' },
};
const PLACEHOLDER = 'This message was not saved.';

const wordsOf = ({ text, mode }: CoachRequest) => text ?? MODES[mode].wordless;

function studyDayOf({ books, catalog, now }: Journal): StudyDay {
  const { track } = books.standing.preferences;
  if (!track) throw new Refusal(409, 'no_track', 'Choose a track before asking the coach.');
  return {
    ledger: { ...books, ...copyHistory() },
    catalog: catalog.forTrack(track),
    track,
    today: dateAt(books.standing.calendar, now),
  };
}

async function draftReply(
  request: CoachRequest,
  snapshot: Journal,
  store: CoachStore,
  model?: CoachModel,
): Promise<Draft> {
  if (request.text && isAboutRealPerson(request.text, snapshot.catalog)) return REAL_PERSON;
  if (request.mode === 'plan') demandPro(snapshot);
  const recent = await recentTurns(store.conversation, snapshot);
  const draft = await MODES[request.mode].draft({
    request,
    day: studyDayOf(snapshot),
    course: snapshot.catalog,
    recent,
    store,
    seed: snapshot.newId(),
  });
  // Nobody is asked to pay for a question that the coach cannot answer.
  if (draft.outcome === 'answer') demandQuota(snapshot);
  if (!model || !draft.passages) return draft;
  const prompt = { passages: draft.passages, recent, text: wordsOf(request) };
  const explainedId = draft.explainedId ?? followedUpId(recent, draft.lessonRefs);
  return { ...draft, explainedId, text: await model.reply(prompt).catch(coachUnavailable) };
}

function exchangeOf(request: CoachRequest, draft: Draft, journal: Journal): CoachReply {
  const { passages, plan, ...said } = draft;
  const { outcome, explainedId } = draft;
  const shared = { mode: request.mode, outcome, explainedId, createdAt: isoTime(journal.now) };
  const asked: CoachMessage = {
    id: journal.newId(),
    role: 'user',
    ...shared,
    ...(draft.outcome === 'answer'
      ? { text: wordsOf(request), questionId: request.questionId }
      : { text: PLACEHOLDER }),
    lessonRefs: [],
  };
  const reply: CoachMessage = { id: journal.newId(), role: 'assistant', ...shared, ...said };
  return { ...reply, messages: [asked, reply] };
}

/** No transaction is open while the reply is drafted, so the quota and the id are checked again. */
export async function askCoach(
  request: CoachRequest,
  store: CoachStore,
  model?: CoachModel,
): Promise<CoachReply> {
  const { snapshot, repeat } = await store.change(async (journal, conversation) => ({
    snapshot: journal,
    repeat: await earlierReply(conversation, request.id),
  }));
  if (repeat) return repeat;

  const draft = await draftReply(request, snapshot, store, model);
  return store.change(async (journal, conversation) => {
    const overtaken = await earlierReply(conversation, request.id);
    if (overtaken) return overtaken;
    if (draft.outcome === 'answer') charge(journal, draft);
    const reply = exchangeOf(request, draft, journal);
    await conversation.add(reply.messages, request.id);
    return reply;
  });
}

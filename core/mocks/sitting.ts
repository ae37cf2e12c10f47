import { isEqual } from 'es-toolkit';
import { quotasAt } from '../account/quotas';
import { append, type Journal } from '../ledger/journal';
import { judge } from '../ledger/judge';
import { isRefusal, Refusal } from '../refusal';
import type { LastSeen } from '../study/freshness';
import { dateAt } from '../time/calendar';
import { isoTime } from '../time/dates';
import type { MockKind } from '../wire/fields';
import type { MockSubmission, ScoredMock, StartedMock } from '../wire/mocks';
import { mockFormat } from './formats';
import { isOverdue, mockIn, openMockOf, type Mock } from './mock';
import { scoreMock } from './scoring';
import { selectMockQuestions } from './selection';

function closeMock(journal: Journal, mockId: string): void {
  const item = { id: journal.newId(), mockId, timeUp: false, submittedAt: isoTime(journal.now) };
  append(journal, judge({ part: 'mockSubmits', item }, journal));
}

/** A device holds only its own track's keys, so it cannot score these itself. */
export function closeMocksLeftBehind(journal: Journal): void {
  const { books, now } = journal;
  for (const mock of books.mocks.values())
    if (mock.track !== books.standing.preferences.track && isOverdue(mock, now))
      closeMock(journal, mock.id);
}

const describeStart = ({
  id,
  kind,
  track,
  questionIds,
  startedAt,
  durationSec,
}: Mock): StartedMock => ({
  id,
  kind,
  track,
  questionIds: [...questionIds],
  startedAt: isoTime(startedAt),
  durationSec,
});

/** Gives back the open mock of that kind if there is one, so a retry is never charged twice. */
export function startMock(journal: Journal, kind: MockKind, lastSeen: LastSeen): StartedMock {
  const { books, catalog, now } = journal;
  const { track } = books.standing.preferences;
  if (!track) throw new Refusal(409, 'no_track', 'Choose a track before starting a mock.');

  for (const mock of books.mocks.values()) if (isOverdue(mock, now)) closeMock(journal, mock.id);
  const open = openMockOf(books, kind, track);
  if (open) return describeStart(open);
  if (kind === 'full' && quotasAt(books, now).fullMocks === 0) {
    throw new Refusal(402, 'quota_exceeded', 'You have used this month’s free full mock.');
  }

  const id = journal.newId();
  const { questions, minutes } = mockFormat(kind, track);
  const questionIds = selectMockQuestions(catalog.forTrack(track), questions, lastSeen, id);
  if (questionIds.length < questions)
    throw new Refusal(409, 'too_few_questions', 'The course has too few questions for this mock.');
  const date = dateAt(books.standing.calendar, now);
  append(journal, {
    type: 'mockStart',
    id,
    at: now,
    date,
    kind,
    track,
    questionIds,
    durationSec: minutes * 60,
  });
  return describeStart(mockIn(books, id));
}

/** The first submit is final: a repeat returns the same result. Answers after the deadline are left out. */
export function submitMock(
  journal: Journal,
  mockId: string,
  submission: MockSubmission,
): ScoredMock {
  for (const [questionId, chosenId] of Object.entries(submission.answers)) {
    const answeredAt = submission.answeredAt[questionId] ?? isoTime(journal.now);
    try {
      append(
        journal,
        judge(
          {
            part: 'mockSteps',
            item: { id: journal.newId(), mockId, questionId, chosenId, answeredAt },
          },
          journal,
        ),
      );
    } catch (error) {
      if (!isRefusal(error, 'mock_submitted', 'past_deadline')) throw error;
    }
  }
  closeMock(journal, mockId);
  rescoreMocks(journal);

  const { result } = mockIn(journal.books, mockId);
  if (!result) throw new Error('A closed mock has a result');
  const { state, score, correct, total, domains, tasks, answers, at } = result;
  return {
    id: mockId,
    state,
    score,
    correct,
    total,
    domains,
    tasks,
    answered: answers.length,
    submittedAt: isoTime(at),
  };
}

/** Scores the loaded mocks again where a late answer, a corrected key or a change of plan alters the result. */
export function rescoreMocks(journal: Journal): void {
  for (const mock of journal.books.mocks.values()) {
    if (!mock.result) continue;
    const result = scoreMock(mock, mock.result, journal);
    if (!isEqual(result, mock.result)) append(journal, { ...result, id: journal.newId() });
  }
}

import { v4 as newId } from 'uuid';
import type { Question } from '../../core/content/schema';
import { dailySetOn, type MarkKind } from '../../core/ledger/history';
import { mockIn } from '../../core/mocks/mock';
import { NEW_SCHEDULE, type Grade } from '../../core/review/sm2';
import { buildDailySet } from '../../core/study/dailyTen';
import type { StudyDay } from '../../core/study/studyDay';
import { isoTime } from '../../core/time/dates';
import type { EntryItem, Part } from '../../core/wire/entries';
import { useLearner } from './learner';
import { learnerSession, now } from './LearnerSession';

// Each action shows its effect in `useLearner` before it returns, and waits for no request.

type Details<Of extends Part, Time extends keyof EntryItem<Of>> = Omit<EntryItem<Of>, 'id' | Time>;

const stamp = () => isoTime(now());

/** Takes the question as it is on screen, since the course may have changed under it. */
export function answerQuestion(
  shown: Question,
  answer: Omit<Details<'attempts', 'answeredAt'>, 'questionId' | 'shownKey'>,
  id = newId(),
): void {
  learnerSession().enter({
    part: 'attempts',
    item: { ...answer, id, questionId: shown.id, shownKey: shown.correctId, answeredAt: stamp() },
  });
}

export function rateCard(
  cardId: string,
  grade: Grade,
  source: EntryItem<'ratings'>['source'],
): void {
  const before = useLearner.getState().ledger.cards.get(cardId)?.schedule ?? NEW_SCHEDULE;
  learnerSession().enter({
    part: 'ratings',
    item: { id: newId(), cardId, grade, source, before, answeredAt: stamp() },
  });
}

/** From here on, the day's set stays the same whatever else the learner studies. */
export function fixDailySet(day: StudyDay): void {
  const { ledger, track, today } = day;
  if (dailySetOn(ledger, today, track)) return;
  learnerSession().enter({
    part: 'dailySets',
    item: { id: newId(), date: today, track, itemRefs: buildDailySet(day), createdAt: stamp() },
  });
}

export function recordSprint(run: Details<'sprintRuns', 'startedAt'>, startedAt: number): void {
  learnerSession().enter({
    part: 'sprintRuns',
    item: { ...run, id: newId(), startedAt: isoTime(startedAt) },
  });
}

export function setMark(kind: MarkKind, itemId: string, on: boolean): void {
  learnerSession().enter({
    part: 'marks',
    item: { id: newId(), kind, itemId, on, markedAt: stamp() },
  });
}

export function reportProblem(report: Details<'reports', 'reportedAt'>): void {
  learnerSession().enter({
    part: 'reports',
    item: { ...report, id: newId(), reportedAt: stamp() },
  });
}

export function changePreferences(changes: Details<'profileChanges', 'updatedAt'>): void {
  learnerSession().enter({
    part: 'profileChanges',
    item: { ...changes, id: newId(), updatedAt: stamp() },
  });
}

/** Throws a Refusal for an answer after the deadline, or to a submitted mock. */
export function takeMockStep(step: Details<'mockSteps', 'answeredAt'>): void {
  learnerSession().enter({
    part: 'mockSteps',
    item: { ...step, id: newId(), answeredAt: stamp() },
  });
}

/** Works offline, and a repeat changes nothing. */
export function finishMock(mockId: string, { timeUp }: { timeUp: boolean }): void {
  const { ledger, course } = useLearner.getState();
  const questions = mockIn(ledger, mockId).questionIds.flatMap(
    id => course.catalog?.question(id) ?? [],
  );
  const shownKeys = Object.fromEntries(questions.map(({ id, correctId }) => [id, correctId]));
  learnerSession().enter({
    part: 'mockSubmits',
    item: { id: newId(), mockId, timeUp, shownKeys, submittedAt: stamp() },
  });
}

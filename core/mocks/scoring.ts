import { countBy, union } from 'es-toolkit';
import { planOf } from '../account/entitlement';
import { xpForAnswer } from '../account/xp';
import type { Context } from '../ledger/judge';
import { dateAt } from '../time/calendar';
import { answerSheet, type Mock, type MockResult } from './mock';

function gradeAnswers(mock: Mock, { books, catalog }: Context): MockResult['answers'] {
  const sheet = answerSheet(mock);
  const scoredBefore = new Map(mock.result?.answers.map(answer => [answer.questionId, answer]));
  return mock.questionIds.flatMap(questionId => {
    const choice = sheet.get(questionId)?.choices.at(-1);
    if (!choice) return [];
    const correct = choice.chosenId === catalog.question(questionId)?.correctId;
    const before = scoredBefore.get(questionId);
    // After a corrected key, the XP that the answer earned stays.
    if (before?.chosenId === choice.chosenId) return [{ ...before, correct }];
    return [
      {
        questionId,
        ...choice,
        correct,
        xp: xpForAnswer(correct),
        date: dateAt(books.standing.calendar, choice.at),
      },
    ];
  });
}

/** Unanswered questions are wrong in the score, but make no answer, XP or lapse. */
export function scoreMock(
  mock: Mock,
  { id, at, state }: Pick<MockResult, 'id' | 'at' | 'state'>,
  context: Context,
): MockResult {
  const {
    books: { standing },
    catalog,
    now,
  } = context;
  const answers = gradeAnswers(mock, context);
  const rightIds = answers.filter(answer => answer.correct).map(answer => answer.questionId);

  const taskOf = (questionId: string) => catalog.question(questionId)?.taskId ?? '';
  const domainOf = (questionId: string) =>
    catalog.taskEvenIfRetired(taskOf(questionId))?.domainId ?? '';
  /** In the outline's order, and then any group that has left the course. */
  function rows(groups: { id: string }[], groupOf: (questionId: string) => string) {
    const asked = countBy(mock.questionIds, groupOf);
    const right = countBy(rightIds, groupOf);
    const outline = groups.map(group => group.id);
    return union(outline, Object.keys(asked))
      .map(of => ({ of, correct: right[of] ?? 0, total: asked[of] ?? 0 }))
      .filter(row => row.of && row.total > 0);
  }

  const total = mock.questionIds.length;
  return {
    type: 'mockResult',
    id,
    at,
    date: dateAt(standing.calendar, at),
    mockId: mock.id,
    state,
    score: (100 * rightIds.length) / total,
    correct: rightIds.length,
    total,
    answers,
    domains: rows(catalog.domains, domainOf).map(({ of, ...row }) => ({ domainId: of, ...row })),
    ...(planOf(standing.paidPeriods, now) === 'pro' && {
      tasks: rows(catalog.tasksWithRetired(), taskOf).map(({ of, ...row }) => ({
        taskId: of,
        ...row,
      })),
    }),
  };
}

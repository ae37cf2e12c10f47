import { clamp } from 'es-toolkit';
import { ALLOWANCES } from '../account/allowances';
import { planOf, wasPaidAt } from '../account/entitlement';
import type { Catalog } from '../content/catalog';
import type { Question } from '../content/schema';
import { deadlineOf, mockIn, mockServing } from '../mocks/mock';
import { scoreMock } from '../mocks/scoring';
import { Refusal } from '../refusal';
import { dailyQuestion } from '../study/dailyQuestion';
import { dateAt } from '../time/calendar';
import { daysBetween, MINUTE, type LocalDate } from '../time/dates';
import type { Entry, EntryItem } from '../wire/entries';
import type { LogRecord } from '../wire/records';
import { tallyOn, type Books } from './books';
import { usesQuota } from './post';

/** What an entry is judged against. The device judges for an instant result, the server for good. */
export interface Context {
  books: Books;
  catalog: Catalog;
  now: number;
  /** Nothing is dated before this. */
  earliest: number;
}

export type TimeBounds = Pick<Context, 'now' | 'earliest'>;

/** A notification can sit unopened for a few days. */
const REMINDER_SHELF_DAYS = 7;
/** A device that calls time earlier than this has a wrong clock. */
const CLOCK_SLACK = MINUTE;

export const boundedTime = (claimed: string, { earliest, now }: TimeBounds) =>
  clamp(Date.parse(claimed), earliest, now);

function questionWithOption(catalog: Catalog, questionId: string, optionId: string): Question {
  const question = catalog.question(questionId);
  if (!question) throw new Refusal(400, 'unknown_question', `There is no question ${questionId}.`);
  if (!question.options.some(option => option.id === optionId)) {
    throw new Refusal(400, 'unknown_option', `Question ${questionId} has no option ${optionId}.`);
  }
  return question;
}

export function isReminderFresh(reminderDate: LocalDate, today: LocalDate): boolean {
  // After a flight east, the phone's morning can be a date ahead of the learner's day.
  const age = daysBetween(reminderDate, today);
  return age >= -1 && age <= REMINDER_SHELF_DAYS;
}

function isOpenReminder(
  question: Question,
  reminderDate: LocalDate,
  date: LocalDate,
  { books: { standing }, catalog }: Context,
): boolean {
  const track = catalog.domainOfTask(question.taskId)?.track;
  if (
    !track ||
    !isReminderFresh(reminderDate, date) ||
    standing.answeredReminderDates.includes(reminderDate)
  )
    return false;
  return dailyQuestion(catalog, standing.userId, track, reminderDate)?.id === question.id;
}

/** A free source is believed only for a question served that way. Anything else is practice. */
function believedSource(
  item: EntryItem<'attempts'>,
  question: Question,
  date: LocalDate,
  context: Context,
): Pick<EntryItem<'attempts'>, 'source' | 'reminderDate'> {
  const { source, reminderDate = date } = item;
  if (usesQuota(source)) return { source };
  if (source === 'coach') {
    if (isOpenReminder(question, reminderDate, date, context)) return { source, reminderDate };
    if (context.books.standing.openQuizIds.includes(question.id)) return { source };
  }
  return { source: 'practice' };
}

function judgeAttempt(item: EntryItem<'attempts'>, context: Context): LogRecord | null {
  const { books, catalog, now } = context;
  const { id, questionId, chosenId, answeredAt } = item;
  const at = boundedTime(answeredAt, context);
  const mock = item.source === 'mock' && mockServing(books, questionId, at);
  if (mock)
    return judgeMockStep({ id, mockId: mock.id, questionId, chosenId, answeredAt }, context);
  const question = questionWithOption(catalog, questionId, chosenId);
  const { calendar, paidPeriods } = books.standing;
  const date = dateAt(calendar, at);
  const origin = believedSource(item, question, date, context);
  const plan = wasPaidAt(paidPeriods, at) ? 'pro' : planOf(paidPeriods, now);
  const counted =
    !usesQuota(origin.source) ||
    tallyOn(books, date).questionsUsed < ALLOWANCES[plan].questionsADay;
  return {
    type: 'attempt',
    id,
    at,
    date,
    questionId,
    chosenId,
    correct: chosenId === question.correctId,
    counted,
    ...origin,
  };
}

function judgeMockStep(
  { answeredAt, ...step }: EntryItem<'mockSteps'>,
  context: Context,
): LogRecord | null {
  const mock = mockIn(context.books, step.mockId);
  if (!mock.questionIds.includes(step.questionId)) {
    throw new Refusal(400, 'not_in_mock', `Question ${step.questionId} is not in this mock.`);
  }
  const at = Math.max(mock.startedAt, boundedTime(answeredAt, context));
  const submitted = mock.result?.state === 'submitted';
  const late = at > deadlineOf(mock);
  if (step.chosenId) {
    questionWithOption(context.catalog, step.questionId, step.chosenId);
    if (submitted) throw new Refusal(409, 'mock_submitted', 'The mock had already been submitted.');
    if (late)
      throw new Refusal(409, 'past_deadline', 'The answer came after the mock’s time was up.');
  }
  return submitted || late ? null : { type: 'mockStep', ...step, at };
}

function judgeMockSubmit(
  { id, mockId, timeUp, submittedAt }: EntryItem<'mockSubmits'>,
  context: Context,
): LogRecord | null {
  const mock = mockIn(context.books, mockId);
  const deadline = deadlineOf(mock);
  if (timeUp && context.now < deadline - CLOCK_SLACK) return null;
  const at = clamp(boundedTime(submittedAt, context), mock.startedAt, deadline);
  const state = timeUp || at === deadline ? 'expired' : 'submitted';
  const isSettled = mock.result?.state === 'submitted' || mock.result?.state === state;
  return isSettled ? null : scoreMock(mock, { id, at, state }, context);
}

/** The record that an entry becomes, or null if it changes nothing. Throws a Refusal for a bad one. */
export function judge({ part, item }: Entry, context: Context): LogRecord | null {
  const { catalog } = context;
  const timed = (claimed: string) => ({ at: boundedTime(claimed, context) });
  const dated = (claimed: string) => {
    const at = boundedTime(claimed, context);
    return { at, date: dateAt(context.books.standing.calendar, at) };
  };
  const demand = (id: string, found: unknown) => {
    if (!found && !catalog.isRetired(id))
      throw new Refusal(400, 'unknown_item', `There is no item ${id}.`);
  };

  switch (part) {
    case 'attempts':
      return judgeAttempt(item, context);
    case 'mockSteps':
      return judgeMockStep(item, context);
    case 'mockSubmits':
      return judgeMockSubmit(item, context);
    case 'ratings': {
      const { answeredAt, ...rating } = item;
      demand(item.cardId, catalog.flashcard(item.cardId));
      return { type: 'rating', ...rating, ...dated(answeredAt) };
    }
    case 'sprintRuns': {
      const { startedAt, ...run } = item;
      return { type: 'sprint', ...run, ...dated(startedAt) };
    }
    case 'dailySets': {
      const { createdAt, ...set } = item;
      return { type: 'dailySet', ...set, ...timed(createdAt) };
    }
    case 'marks': {
      const { markedAt, ...mark } = item;
      return { type: 'mark', ...mark, ...timed(markedAt) };
    }
    case 'reports': {
      const { reportedAt, ...report } = item;
      demand(
        item.itemId,
        catalog.question(item.itemId) ??
          catalog.flashcard(item.itemId) ??
          catalog.lesson(item.itemId),
      );
      return { type: 'report', ...report, ...timed(reportedAt) };
    }
    case 'profileChanges': {
      const { id, updatedAt, ...changes } = item;
      return { type: 'profile', id, changes, ...timed(updatedAt) };
    }
  }
}

import { XP, xpForAnswer } from '../account/xp';
import { calendarIn, moveToZone } from '../time/calendar';
import { dayNumber, monthOf, type LocalDate } from '../time/dates';
import type { Preferences } from '../wire/fields';
import type { LogRecord, RecordOf } from '../wire/records';
import { tallyOn, type Books, type DayTally, type Standing } from './books';

export const DAILY_GOAL = 10;
const MAX_OPEN_QUIZZES = 40;
const REMINDER_DATES_KEPT = 30;

export const usesQuota = (source: RecordOf<'attempt'>['source']) =>
  source === 'daily' || source === 'practice';

const meetsGoal = (tally: DayTally) =>
  Math.max(tally.itemsAnswered, tally.dailyTenIds.length) >= DAILY_GOAL;

interface Activity {
  questionsUsed?: number;
  coachUsed?: number;
  itemsAnswered?: number;
  dailyTenId?: string;
}

function postActivity(
  books: Books,
  { at, date }: { at: number; date: LocalDate },
  { questionsUsed = 0, coachUsed = 0, itemsAnswered = 0, dailyTenId }: Activity,
): void {
  const { standing } = books;
  const before = tallyOn(books, date);
  const fillsSlot =
    dailyTenId &&
    before.dailyTenIds.length < DAILY_GOAL &&
    !before.dailyTenIds.includes(dailyTenId);
  const after = {
    questionsUsed: before.questionsUsed + questionsUsed,
    coachUsed: before.coachUsed + coachUsed,
    itemsAnswered: before.itemsAnswered + itemsAnswered,
    dailyTenIds: fillsSlot ? [...before.dailyTenIds, dailyTenId] : before.dailyTenIds,
  };
  books.days.set(date, after);
  standing.activeAt = Math.max(standing.activeAt, at);

  if (fillsSlot && after.dailyTenIds.length === DAILY_GOAL) standing.xp += XP.dailyTen;
  if (meetsGoal(after) && !meetsGoal(before)) {
    const day = dayNumber(date);
    const place = standing.studyDays.findLastIndex(other => other < day) + 1;
    standing.studyDays = standing.studyDays
      .slice(0, place)
      .concat(day, standing.studyDays.slice(place));
  }
}

function postAttempt(books: Books, attempt: RecordOf<'attempt'>): void {
  const { questionId, source, correct, counted, reminderDate } = attempt;
  const { standing } = books;
  // An answer past the quota earns nothing, but keeps its place in the Daily 10.
  postActivity(books, attempt, {
    questionsUsed: Number(counted && usesQuota(source)),
    itemsAnswered: Number(counted),
    dailyTenId: source === 'daily' ? questionId : undefined,
  });
  if (counted) standing.xp += xpForAnswer(correct);
  if (reminderDate) {
    standing.answeredReminderDates = [...standing.answeredReminderDates, reminderDate].slice(
      -REMINDER_DATES_KEPT,
    );
  } else if (source === 'coach') {
    const served = standing.openQuizIds.indexOf(questionId);
    standing.openQuizIds = standing.openQuizIds.filter((_, index) => index !== served);
  }
}

/** A mock can be scored again, so only the difference from its last result is posted. */
function postMockResult(books: Books, result: RecordOf<'mockResult'>): void {
  const mock = books.mocks.get(result.mockId);
  if (!mock) return;
  const alreadyEarned = new Map(mock.result?.answers.map(({ questionId, xp }) => [questionId, xp]));
  for (const answer of result.answers) {
    const { questionId, xp } = answer;
    books.standing.xp += xp - (alreadyEarned.get(questionId) ?? 0);
    if (!alreadyEarned.delete(questionId)) postActivity(books, answer, { itemsAnswered: 1 });
  }
  for (const xp of alreadyEarned.values()) books.standing.xp -= xp;
  books.mocks.set(mock.id, { ...mock, result });
}

/** The last write wins, for each preference by itself. */
function postProfile(standing: Standing, { changes, at }: RecordOf<'profile'>): void {
  for (const field of Object.keys(changes) as (keyof Preferences)[]) {
    if (changes[field] === undefined || at < (standing.changedAt[field] ?? 0)) continue;
    standing.preferences = { ...standing.preferences, [field]: changes[field] };
    standing.changedAt = { ...standing.changedAt, [field]: at };
    if (field === 'timezone') {
      const { timezone } = standing.preferences;
      // A move that is reported late must not redate a day that has been charged since.
      standing.calendar = standing.activeAt
        ? moveToZone(standing.calendar, timezone, Math.max(at, standing.activeAt))
        : calendarIn(timezone);
    }
  }
}

/** Adds a record to the totals. It writes to the standing and the two maps, never into what they hold. */
export function post(books: Books, record: LogRecord): void {
  const { standing, mocks } = books;
  switch (record.type) {
    case 'attempt':
      return postAttempt(books, record);
    case 'rating':
      standing.xp += XP.card;
      return postActivity(books, record, {
        itemsAnswered: 1,
        dailyTenId: record.source === 'daily' ? record.cardId : undefined,
      });
    case 'coachUse':
      if (record.quizQuestionId)
        standing.openQuizIds = [...standing.openQuizIds, record.quizQuestionId].slice(
          -MAX_OPEN_QUIZZES,
        );
      return postActivity(books, record, { coachUsed: 1 });
    case 'mockStart': {
      const { id, kind, track, questionIds, durationSec, at, date } = record;
      mocks.set(id, { id, kind, track, questionIds, durationSec, startedAt: at, steps: [] });
      standing.activeAt = Math.max(standing.activeAt, at);
      if (kind === 'full') {
        const month = monthOf(date);
        standing.fullMocks = {
          month,
          used: standing.fullMocks.month === month ? standing.fullMocks.used + 1 : 1,
        };
      }
      return;
    }
    case 'mockStep': {
      const mock = mocks.get(record.mockId);
      if (mock) mocks.set(mock.id, { ...mock, steps: [...mock.steps, record] });
      return;
    }
    case 'mockResult':
      return postMockResult(books, record);
    case 'profile':
      return postProfile(standing, record);
    case 'entitlement':
      standing.paidPeriods = record.paidPeriods;
  }
}

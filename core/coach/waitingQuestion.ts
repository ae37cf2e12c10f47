import type { Question } from '../content/schema';
import { isReminderFresh } from '../ledger/judge';
import { heldBackIds } from '../mocks/mock';
import { dailyQuestion } from '../study/dailyQuestion';
import type { StudyDay } from '../study/studyDay';
import type { LocalDate } from '../time/dates';
import { dateSchema } from '../wire/fields';

export interface WaitingQuestion {
  date: LocalDate;
  /** Left out while a mock holds it back. */
  question?: Question;
  chosenId?: string;
}

/** The daily question of a notification's date while that is still free, and otherwise today's. */
export function waitingQuestion(
  { ledger, catalog, track, today }: StudyDay,
  notifiedDate?: string,
): WaitingQuestion | undefined {
  const { userId, preferences, answeredReminderDates } = ledger.standing;
  if (!notifiedDate && preferences.notifyHour === null) return undefined;
  const wanted = dateSchema.safeParse(notifiedDate).data;
  const date = wanted && isReminderFresh(wanted, today) ? wanted : today;
  const question = dailyQuestion(catalog, userId, track, date);
  if (!question) return undefined;
  if (heldBackIds(ledger).has(question.id)) return notifiedDate ? { date } : undefined;
  if (!answeredReminderDates.includes(date)) return { date, question };
  // An edit to the course can give a date another question after its own was answered.
  const answer = ledger.answers.get(question.id)?.findLast(({ source }) => source === 'coach');
  return answer && { date, question, chosenId: answer.chosenId };
}

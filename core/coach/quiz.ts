import type { Catalog } from '../content/catalog';
import type { Domain, Lesson, Question } from '../content/schema';
import { termKey } from '../content/terms';
import type { History } from '../ledger/history';
import { domainTallies, weakestFirst, type Grades } from '../readiness/mastery';
import { freshestFirst, type LastSeen } from '../study/freshness';
import { practiceQuestions } from '../study/practice';
import type { StudyDay } from '../study/studyDay';
import { lessonOfCode, taskCodeIn } from './taskCode';

export type QuizTopic = Lesson | Domain;

export const weakestDomain = (grades: Grades, catalog: Catalog) =>
  weakestFirst(domainTallies(grades, catalog))[0];

/** Finds a task by its code, or the one domain with these words in its name. */
export function outlineTopic(catalog: Catalog, subject: string): QuizTopic | undefined {
  const taskCode = taskCodeIn(subject);
  if (taskCode) return lessonOfCode(catalog, taskCode);
  const domains = catalog.domains.filter(({ code, name }) =>
    ` ${termKey(`${code} ${name}`)} `.includes(` ${termKey(subject)} `),
  );
  return domains.length === 1 ? domains[0] : undefined;
}

/** Unseen questions first. One that already awaits an answer is the last resort. */
export function quizQuestion(
  day: StudyDay,
  topic: QuizTopic,
  lastSeen: LastSeen,
  seed: string,
): Question | undefined {
  const onTopic = practiceQuestions(day).filter(({ taskId }) =>
    'taskIds' in topic
      ? topic.taskIds.includes(taskId)
      : day.catalog.task(taskId)?.domainId === topic.id,
  );
  const queue = freshestFirst(onTopic, lastSeen, seed);
  return queue.find(({ id }) => !day.ledger.standing.openQuizIds.includes(id)) ?? queue[0];
}

/** An answer takes its quiz message's id, so a quiz is answered once across all devices. */
export const quizChoice = (history: History, questionId: string, messageId: string) =>
  [...(history.answers.get(questionId) ?? []), ...history.notCounted].find(
    ({ id }) => id === messageId,
  )?.chosenId;

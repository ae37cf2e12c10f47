import { countBy, difference, sumBy } from 'es-toolkit';
import type { Task } from '../content/schema';
import type { Answer } from '../ledger/history';
import type { Ledger } from '../ledger/ledger';
import type { StudyDay } from '../study/studyDay';
import { daysBetween, type LocalDate } from '../time/dates';
import { drift, logistic, logOddsOf, observe, priorBelief, varianceOf } from './belief';
import { MIN_ATTEMPTS } from './mastery';

/** The weighted score to expect on questions never seen, with its 90% range, from 0 to 100. */
export interface NewQuestionEstimate {
  score: number;
  low: number;
  high: number;
  firstAttempts: number;
}

// What is believed before any answer, in log-odds.
/** Nine learners in ten start between 37% and 87%. */
const LEVEL = { mean: 0.7, deviation: 0.75 };
/** Each new question teaches its topic about a point, but for some learners three or none. */
const GAIN = { mean: 0.05, deviation: 0.06 };
/** A domain usually lies within eight points of the learner's level. */
const DOMAIN = { mean: 0, deviation: 0.35 };

/** Study elsewhere and forgetting move the level unseen. These are variances. */
const DRIFT = { anAnswer: 0.01 ** 2, aDay: 0.009 ** 2 };
/** No set of questions is exactly as hard as the ones answered. */
const QUESTION_SET_VARIANCE = 0.1 ** 2;
const DEVIATIONS_FOR_90 = 1.645;
/** Drift has all but erased older ones, and the cap keeps a long history cheap. */
const LATEST_WEIGHED = 500;

/** When a key first showed without a counted answer: for a mock's blank, or past the quota. */
function keysGivenAway({ mocks, notCounted }: Ledger): Map<string, number> {
  const shownAt = new Map<string, number>();
  const show = (id: string, at: number) => shownAt.set(id, Math.min(at, shownAt.get(id) ?? at));
  for (const { questionId, at } of notCounted) show(questionId, at);
  for (const { questionIds, result } of mocks.values()) {
    if (!result || result.answers.length === result.total) continue;
    const answeredIds = result.answers.map(answer => answer.questionId);
    for (const id of difference(questionIds, answeredIds)) show(id, result.at);
  }
  return shownAt;
}

function firstAttemptsOf({ ledger, catalog }: StudyDay) {
  const keyShownAt = keysGivenAway(ledger);
  const attempts: { task: Task; answer: Answer }[] = [];
  ledger.answers.forEach((answers, questionId) => {
    const task = catalog.taskEvenIfRetired(catalog.question(questionId)?.taskId ?? '');
    const answer = answers[0];
    if (task && answer && answer.at < (keyShownAt.get(questionId) ?? Infinity))
      attempts.push({ task, answer });
  });
  return attempts.sort((a, b) => a.answer.at - b.answer.at);
}

/** Follows the learner's level, rate of learning and domains through their first attempts. */
export function onNewQuestions(day: StudyDay): NewQuestionEstimate | null {
  const { catalog, today } = day;
  const attempts = firstAttemptsOf(day);
  if (attempts.length < MIN_ATTEMPTS) return null;

  const practiced = countBy(attempts.slice(0, -LATEST_WEIGHED), ({ task }) => task.id);
  const featuresOf = ({ id, domainId }: Task) => [
    1,
    practiced[id] ?? 0,
    ...catalog.domains.map(domain => Number(domain.id === domainId)),
  ];
  const belief = priorBelief([LEVEL, GAIN, ...catalog.domains.map(() => DOMAIN)]);
  let lastDate: LocalDate | undefined;
  const driftUntil = (date: LocalDate) =>
    DRIFT.anAnswer + DRIFT.aDay * Math.max(0, daysBetween(lastDate ?? date, date));
  for (const { task, answer } of attempts.slice(-LATEST_WEIGHED)) {
    drift(belief, driftUntil(answer.date));
    observe(belief, featuresOf(task), answer.correct);
    practiced[task.id] = (practiced[task.id] ?? 0) + 1;
    lastDate = answer.date;
  }

  const topicCounts = countBy(catalog.tasks, task => task.domainId);
  const weightOf = ({ domainId }: Task) =>
    (catalog.domain(domainId)?.weight ?? 0) / (topicCounts[domainId] ?? 1);
  const exam = catalog.tasks.map(task => ({ weight: weightOf(task), features: featuresOf(task) }));
  const overExam = (valueOf: (features: number[]) => number) =>
    sumBy(exam, topic => topic.weight * valueOf(topic.features)) /
    sumBy(exam, topic => topic.weight);
  const scoreAt = (shift: number) =>
    100 * overExam(features => logistic(logOddsOf(belief, features) + shift));

  const typicalQuestion = belief.means.map((_, term) => overExam(features => features[term] ?? 0));
  const variance = varianceOf(belief, typicalQuestion) + driftUntil(today) + QUESTION_SET_VARIANCE;
  const margin = DEVIATIONS_FOR_90 * Math.sqrt(variance);
  return {
    score: scoreAt(0),
    low: scoreAt(-margin),
    high: scoreAt(margin),
    firstAttempts: attempts.length,
  };
}

/** Why a Ready Score differs from the estimate, as far as the answers show. */
export function reasonForGap(score: number, basis: number, estimate: NewQuestionEstimate) {
  if (score < estimate.low) return 'earlyMisses';
  if (score <= estimate.high) return 'agree';
  return basis > estimate.firstAttempts ? 'repeats' : 'strongStart';
}

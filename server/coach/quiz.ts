import { quizSubjectOf } from '../../core/coach/intent';
import { outlineTopic, quizQuestion, weakestDomain, type QuizTopic } from '../../core/coach/quiz';
import { declined, notCovered, type Draft, type Occasion } from './drafts';
import { findGrounding } from './retrieval';

const POINTS_BACK = /^(this|that|it|these|those|them)\W*$/i;

async function topicOf(occasion: Occasion): Promise<QuizTopic | undefined> {
  const { request, day, course, recent, store } = occasion;
  const { text = '', topicId } = request;
  const { catalog, track } = day;
  if (topicId) return catalog.lesson(topicId) ?? catalog.domain(topicId);
  const subject = quizSubjectOf(text);
  if (!subject) return weakestDomain(await store.recentGrades(catalog), catalog);
  const outlined = outlineTopic(catalog, subject);
  if (outlined) return outlined;
  const source = POINTS_BACK.test(subject)
    ? recent.at(-1)
    : findGrounding(course, track, subject, recent);
  return catalog.lesson(source?.lessonRefs[0] ?? '');
}

export async function draftQuiz(occasion: Occasion): Promise<Draft> {
  const { day, store, seed } = occasion;
  const topic = await topicOf(occasion);
  if (!topic) return notCovered(day);
  const name = 'title' in topic ? topic.title : topic.name;
  const question = quizQuestion(day, topic, await store.lastSeen(), seed);
  if (!question) return declined(`I have no question on **${name}** right now. Try another topic.`);
  const lesson = day.catalog.lessonOfTask(question.taskId);
  return {
    outcome: 'answer',
    text: `Here’s one on **${name}**.`,
    lessonRefs: lesson ? [lesson.id] : [],
    questionId: question.id,
    topicId: topic.id,
  };
}

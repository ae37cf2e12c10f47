import { createCatalog } from '../../core/content/catalog';
import { readCourse } from '../../content/tools/readCourse';

export const course = readCourse('content');
export const catalog = createCatalog(course);

/** The course files once a task or a domain, and all under it, is taken out. */
export function courseWithout(id: string) {
  const stays = (taskId: string) => taskId !== id && catalog.task(taskId)?.domainId !== id;
  return {
    ...course,
    domains: course.domains.filter(domain => domain.id !== id),
    tasks: course.tasks.filter(task => stays(task.id)),
    lessons: course.lessons.filter(lesson => lesson.taskIds.every(stays)),
    questions: course.questions.filter(question => stays(question.taskId)),
    flashcards: course.flashcards.filter(card => stays(card.taskId)),
  };
}

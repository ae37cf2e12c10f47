import { memoize, once } from 'es-toolkit';
import type { Course, Domain, Flashcard, Lesson, Question, Task } from './schema';
import type { Track } from './tracks';

export const CONTENT_KINDS = [
  'domains',
  'tasks',
  'lessons',
  'questions',
  'flashcards',
  'glossary',
] as const;

/** What editors have retired. It is never served again, but history still refers to it. */
export interface Retired {
  removed: string[];
  retiredQuestions: Question[];
  /** A piece that a device has stored may lack it. */
  retiredTasks?: Task[];
}

/** The course with its look-ups. The lists hold live items only. */
export interface Catalog extends Course {
  /** Finds retired questions too. */
  question(id: string): Question | undefined;
  flashcard(id: string): Flashcard | undefined;
  lesson(id: string): Lesson | undefined;
  task(id: string): Task | undefined;
  taskEvenIfRetired(id: string): Task | undefined;
  tasksWithRetired(): Task[];
  domain(id: string): Domain | undefined;
  /** Of a retired task too. */
  domainOfTask(taskId: string): Domain | undefined;
  lessonOfTask(taskId: string): Lesson | undefined;
  isRetired(id: string): boolean;
  forTrack(track: Track): Catalog;
}

function finder<Item extends { id: string }>(items: Item[]): (id: string) => Item | undefined {
  const byId = new Map<string, Item>();
  for (const item of items) byId.set(item.id, item);
  return id => byId.get(id);
}

/** A.2 comes before A.10. */
function inOutlineOrder<Item extends { code: string }>(items: Item[]): Item[] {
  const sortable = ({ code }: Item) => code.replace(/\d+/, digits => digits.padStart(3, '0'));
  return [...items].sort((a, b) => (sortable(a) < sortable(b) ? -1 : 1));
}

export function createCatalog(course: Course & Partial<Retired>): Catalog {
  const {
    questions,
    flashcards,
    glossary,
    removed = [],
    retiredQuestions = [],
    retiredTasks = [],
  } = course;
  const domains = inOutlineOrder(course.domains);
  const tasks = inOutlineOrder(course.tasks);
  const taskPlaces = new Map(tasks.map(({ id }, place) => [id, place]));
  const placeOf = ({ taskIds: [taskId = ''] }: Lesson) => taskPlaces.get(taskId) ?? tasks.length;
  const lessons = [...course.lessons].sort(
    (a, b) => placeOf(a) - placeOf(b) || (a.id < b.id ? -1 : 1),
  );

  const taskEvenIfRetired = finder([...retiredTasks, ...tasks]);
  const domain = finder(domains);
  const domainOfTask = (taskId: string) => domain(taskEvenIfRetired(taskId)?.domainId ?? '');
  const retiredIds = new Set(removed);

  return {
    domains,
    tasks,
    lessons,
    questions,
    flashcards,
    glossary,
    task: finder(tasks),
    taskEvenIfRetired,
    tasksWithRetired: once(() => inOutlineOrder([...retiredTasks, ...tasks])),
    domain,
    domainOfTask,
    question: finder([...retiredQuestions, ...questions]),
    flashcard: finder(flashcards),
    lesson: finder(lessons),
    lessonOfTask: memoize((taskId: string) =>
      lessons.find(lesson => lesson.taskIds.includes(taskId)),
    ),
    isRetired: id => retiredIds.has(id),
    forTrack: memoize((track: Track) => {
      const onTrack = (taskId: string) => domainOfTask(taskId)?.track === track;
      return createCatalog({
        ...course,
        domains: domains.filter(each => each.track === track),
        tasks: tasks.filter(each => onTrack(each.id)),
        retiredTasks: retiredTasks.filter(each => onTrack(each.id)),
        lessons: lessons.filter(each => each.taskIds.some(onTrack)),
        questions: questions.filter(each => onTrack(each.taskId)),
        flashcards: flashcards.filter(each => onTrack(each.taskId)),
      });
    }),
  };
}

/** Part of a track: one topic, one domain or, with neither, all of it. */
export interface Scope {
  domainId?: string;
  taskId?: string;
}

export function inScope<Item extends { taskId: string }>(
  items: Item[],
  { domainId, taskId }: Scope,
  catalog: Catalog,
): Item[] {
  return items.filter(
    item =>
      (!taskId || item.taskId === taskId) &&
      (!domainId || catalog.task(item.taskId)?.domainId === domainId),
  );
}

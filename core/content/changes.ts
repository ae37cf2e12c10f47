import { CONTENT_KINDS, createCatalog, type Retired } from './catalog';
import type { Course } from './schema';

export type CourseChanges = Course & Retired;

export const noChanges = (): Required<CourseChanges> => ({
  domains: [],
  tasks: [],
  lessons: [],
  questions: [],
  flashcards: [],
  glossary: [],
  removed: [],
  retiredQuestions: [],
  retiredTasks: [],
});

export const NO_COURSE = createCatalog(noChanges());

/** Joins successive replies of `GET /content`. The last word on each item stands. */
export function mergeChanges(pieces: CourseChanges[]): CourseChanges {
  const lastWord = new Map<string, CourseChanges>();
  for (const piece of pieces) {
    for (const kind of CONTENT_KINDS) for (const { id } of piece[kind]) lastWord.set(id, piece);
    for (const id of piece.removed) lastWord.set(id, piece);
  }
  const latest = <Item extends { id: string }>(listOf: (piece: CourseChanges) => Item[]) =>
    pieces.flatMap(piece => listOf(piece).filter(({ id }) => lastWord.get(id) === piece));
  return {
    domains: latest(piece => piece.domains),
    tasks: latest(piece => piece.tasks),
    lessons: latest(piece => piece.lessons),
    questions: latest(piece => piece.questions),
    flashcards: latest(piece => piece.flashcards),
    glossary: latest(piece => piece.glossary),
    retiredQuestions: latest(piece => piece.retiredQuestions),
    retiredTasks: latest(piece => piece.retiredTasks ?? []),
    removed: pieces.flatMap(piece => piece.removed.filter(id => lastWord.get(id) === piece)),
  };
}

import { countBy } from 'es-toolkit';
import type { Catalog } from '../content/catalog';
import { placeOf } from './storedItem';

export interface TaskCoverage {
  id: string;
  place: string;
  text: string;
  /** The outline weighs domains only, so a domain's tasks share its weight evenly. */
  weight: number;
  lessons: number;
  flashcards: number;
  questions: number;
  /** The questions that the task would have if the bank followed the weights. */
  expected: number;
  surplus: number;
}

export function coverageOf(track: Catalog): TaskCoverage[] {
  const tasks = countBy(track.tasks, task => task.domainId);
  const lessons = countBy(
    track.lessons.flatMap(lesson => lesson.taskIds),
    taskId => taskId,
  );
  const cards = countBy(track.flashcards, card => card.taskId);
  const bank = countBy(track.questions, question => question.taskId);
  return track.tasks.map(task => {
    const { id, domainId, text } = task;
    const weight = (track.domain(domainId)?.weight ?? 0) / (tasks[domainId] ?? 1);
    const questions = bank[id] ?? 0;
    const expected = Math.round(weight * track.questions.length);
    return {
      id,
      place: placeOf(task, track),
      text,
      weight,
      lessons: lessons[id] ?? 0,
      flashcards: cards[id] ?? 0,
      questions,
      expected,
      surplus: questions - expected,
    };
  });
}

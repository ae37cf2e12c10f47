import { groupBy, sumBy } from 'es-toolkit';
import type { Catalog } from '../content/catalog';
import { placeOf } from './storedItem';

/** Strong learners are the top 27% by first attempts, among those who have made enough of them. */
export const STRONG_LEARNERS = { topShare: 0.27, minAnswers: 20 };
const MIN_STRONG_ANSWERS = 5;

/** How many first attempts at a question chose one option. */
export type PickCount = {
  questionId: string;
  optionId: string;
  picks: number;
  strongPicks: number;
};

export interface QuestionStatistics {
  id: string;
  place: string;
  stem: string;
  answers: number;
  shareRight: number;
  /** Strong learners chose some wrong option more often than the key. */
  flagged: boolean;
  options: { id: string; text: string; right: boolean; picks: number; strongPicks: number }[];
}

/** For each live question that has been answered. */
export function statisticsOf(catalog: Catalog, counts: PickCount[]): QuestionStatistics[] {
  const byQuestion = groupBy(counts, count => count.questionId);
  return catalog.questions.flatMap(question => {
    const own = byQuestion[question.id];
    if (!own) return [];
    const countOf = (id: string) =>
      own.find(count => count.optionId === id) ?? { picks: 0, strongPicks: 0 };
    const key = countOf(question.correctId);
    const answers = sumBy(own, count => count.picks);
    return {
      id: question.id,
      place: placeOf(question, catalog),
      stem: question.stem,
      answers,
      shareRight: key.picks / answers,
      flagged:
        sumBy(own, count => count.strongPicks) >= MIN_STRONG_ANSWERS &&
        own.some(count => count.strongPicks > key.strongPicks),
      options: question.options.map(({ id, text }) => {
        const { picks, strongPicks } = countOf(id);
        return { id, text, right: id === question.correctId, picks, strongPicks };
      }),
    };
  });
}

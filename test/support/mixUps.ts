import type { Catalog } from '../../core/content/catalog';
import { termOfOption } from '../../core/study/namedTerms';

/** Two questions of the bank in which each one's key is a wrong option of the other. */
export function confusablePair(catalog: Catalog) {
  const traps = catalog.questions.flatMap(question =>
    question.options.flatMap(({ id: chosenId }) => {
      const key = termOfOption(question, question.correctId, catalog);
      const chosen = termOfOption(question, chosenId, catalog);
      return key && chosen && key !== chosen ? { question, chosenId, key, chosen } : [];
    }),
  );
  const mirrorOf = ({ key, chosen }) =>
    traps.find(each => each.key === chosen && each.chosen === key);
  const trap = traps.find(mirrorOf);
  return [trap, mirrorOf(trap)];
}

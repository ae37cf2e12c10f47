import { once } from 'es-toolkit';
import type { Catalog } from '../content/catalog';
import {
  flashcardProblems,
  glossaryTermProblems,
  lessonProblems,
  problemIf,
  questionProblems,
  type ItemProblem,
} from '../content/itemChecks';
import { linkChecker } from '../content/links';
import {
  mayShareWording,
  rationaleIndex,
  sharedName,
  termNameIndex,
  wordingIndex,
} from '../content/overlaps';
import type { ContentItem, GlossaryTerm, Question } from '../content/schema';
import type { SaveAction } from '../wire/admin';
import { changeProblems, renameProblems } from './publishedRules';
import { placeOf } from './storedItem';
import type { TypedItem } from './typedItem';

type Gatekeeper = (
  typed: TypedItem,
  action: SaveAction,
  published?: ContentItem | null,
) => ItemProblem[];

/** One problem a field is enough. Until there is a key, no option is known to be wrong. */
const explains = (cause: string, field: string) =>
  cause === field || (cause === 'correctId' && field.endsWith('.whyWrong'));

/**
 * Lists what stands in the way of a save. An item that it lets through counts as part of the
 * course from then on, so the rows of one sheet are checked against each other too.
 * It is quicker if told the `only` item that it will be shown.
 */
export function gatekeeperOf(catalog: Catalog, outline: Catalog, only?: ContentItem): Gatekeeper {
  const linkProblems = linkChecker(catalog);
  const wordings = once(() =>
    wordingIndex(
      only && 'stem' in only ? mayShareWording(only, catalog.questions) : catalog.questions,
    ),
  );
  const rationales = once(() => rationaleIndex(catalog.questions));
  const names = once(() => termNameIndex(catalog.glossary));

  const repeatedWording = (question: Question) => [
    ...wordings()
      .othersLike(question)
      .map(({ id }) => ({
        field: 'stem',
        message: `Shares most of its wording with ${id}. Reword this one, or retire that one`,
      })),
    ...rationales()
      .othersLike(question)
      .map(({ id }) => ({ field: 'rationale', message: `The same rationale as ${id}` })),
  ];

  const repeatedNames = (entry: GlossaryTerm) =>
    names()
      .othersLike(entry)
      .map(other => {
        const name = sharedName(entry, other);
        return {
          field: name === entry.term ? 'term' : 'aliases',
          message: `The entry “${other.term}” already answers to “${name}”`,
        };
      });

  function ownProblems(item: ContentItem): ItemProblem[] {
    if ('stem' in item) return [...questionProblems(item), ...repeatedWording(item)];
    if ('term' in item) return [...glossaryTermProblems(item), ...repeatedNames(item)];
    if ('body' in item) return lessonProblems(item);
    if ('front' in item) return flashcardProblems(item);
    const codeOf = (task: ContentItem) => placeOf(task, catalog).toUpperCase();
    const taken = catalog.tasks.some(task => task.id !== item.id && codeOf(task) === codeOf(item));
    return problemIf(taken, 'code', 'Another task of this track has that code');
  }

  return ({ item, faults, blanks }, action, published) => {
    if (!item) return faults;
    const forbidden = published ? changeProblems(item, published, outline) : [];
    if (action === 'draft') return [...faults, ...forbidden];

    const unreadable = [...faults, ...blanks];
    const renamed =
      published && 'term' in published && 'term' in item
        ? renameProblems(item, published, catalog)
        : [];
    const problems = [
      ...unreadable,
      ...[...forbidden, ...renamed, ...linkProblems(item), ...ownProblems(item)].filter(
        ({ field }) => !unreadable.some(problem => explains(problem.field, field)),
      ),
    ];
    if (problems.length > 0) return problems;
    if ('stem' in item) for (const index of [wordings(), rationales()]) index.add(item);
    if ('term' in item) names().add(item);
    return [];
  };
}

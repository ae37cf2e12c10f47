import { isEqual } from 'es-toolkit';
import type { Catalog } from '../content/catalog';
import { tracksOf } from '../content/feed';
import { problemIf, type ItemProblem } from '../content/itemChecks';
import type { ContentItem, GlossaryTerm, Question } from '../content/schema';
import { linkedTermNames, termFinder, termNames } from '../content/terms';
import { taskIdsOf } from './storedItem';

/** Stored answers name their option by id, so an id must keep its meaning. */
function optionProblems({ options }: Question, published: Question): ItemProblem[] {
  const idsOf = (some: Question['options']) => some.map(({ id }) => id).sort();
  if (!isEqual(idsOf(options), idsOf(published.options)))
    return [{ field: 'options', message: 'A published question keeps its option ids' }];
  return options.flatMap((option, index) =>
    problemIf(
      published.options.some(({ id, text }) => text === option.text && id !== option.id),
      `options.${index}.text`,
      'Learners chose this option under another letter, so leave it there',
    ),
  );
}

/** The first lesson whose [[term]] would lead nowhere once `entry` is replaced, or gone. */
function strandedMark(entry: GlossaryTerm, replacement: GlossaryTerm[], catalog: Catalog) {
  const findBefore = termFinder([entry]);
  const findAfter = termFinder([
    ...catalog.glossary.filter(({ id }) => id !== entry.id),
    ...replacement,
  ]);
  for (const { title, body } of catalog.lessons) {
    const name = linkedTermNames(body).find(marked => findBefore(marked) && !findAfter(marked));
    if (name) return `The lesson “${title}” marks [[${name}]]`;
  }
  return undefined;
}

export function renameProblems(
  entry: GlossaryTerm,
  published: GlossaryTerm,
  catalog: Catalog,
): ItemProblem[] {
  if (termNames(published).every(name => termNames(entry).includes(name))) return [];
  const stranded = strandedMark(published, [entry], catalog);
  return problemIf(!!stranded, 'aliases', `${stranded}, so keep that name as an alias`);
}

/** What may not change once learners have an item. `outline` has the retired tasks too. */
export function changeProblems(
  item: ContentItem,
  published: ContentItem,
  outline: Catalog,
): ItemProblem[] {
  const tracks = tracksOf(item, outline);
  // A device fetches its own track only, so it would never hear that the item had left.
  const left =
    tracks.length > 0 && tracksOf(published, outline).find(track => !tracks.includes(track));
  return [
    ...problemIf(
      !!left,
      ['taskIds', 'domainId'].find(field => field in item) ?? 'taskId',
      `This was published for ${left} and cannot move to the other track. Duplicate it instead`,
    ),
    ...('options' in item && 'options' in published ? optionProblems(item, published) : []),
  ];
}

/** Why the course cannot do without an item, if so. */
export function reasonToKeep(item: ContentItem, catalog: Catalog): string | undefined {
  if ('term' in item) {
    const stranded = strandedMark(item, [], catalog);
    return stranded && `${stranded}. Remove the mark first.`;
  }
  if (!('domainId' in item)) return undefined;
  const { length } = [...catalog.lessons, ...catalog.questions, ...catalog.flashcards].filter(
    each => taskIdsOf(each, catalog).includes(item.id),
  );
  return length > 0
    ? `This task still has published items (${length}). Move or retire them first.`
    : undefined;
}

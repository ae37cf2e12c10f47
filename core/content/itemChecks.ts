import type { Figure } from './figure';
import type { Flashcard, GlossaryTerm, Lesson, Question } from './schema';
import { termKey } from './terms';

/** A fault in one item. `field` is a dotted path such as `options.2.whyWrong`. */
export interface ItemProblem {
  field: string;
  message: string;
}

export const LESSON_WORDS = { min: 400, max: 800 };
const MAX_CARD_BACK_WORDS = 12;
const NAMES_A_POSITION =
  /\b([Aa]ll|[Nn]one|[Bb]oth|[Nn]either) of the (above|below|other options)\b|\b([Oo]ption|[Aa]nswer|[Cc]hoice) [A-D]\b|\b[Tt]he (first|second|third|fourth|last) answer choice\b/;

export const wordCount = (text: string) =>
  text.split(/\s+/).filter(word => /[\p{L}\d]/u.test(word)).length;

export const lessonLength = (body: string) => wordCount(body.replace(/::[^[\]]+\]\]/g, ''));

export const problemIf = (failed: boolean, field: string, message: string): ItemProblem[] =>
  failed ? [{ field, message }] : [];

const positionProblem = (field: string, text: string) =>
  problemIf(
    NAMES_A_POSITION.test(text),
    field,
    'Options are shuffled, so do not refer to a letter or position',
  );

export function figureProblems(field: string, figure: Figure | undefined): ItemProblem[] {
  if (figure?.type !== 'line' && figure?.type !== 'bar') return [];
  const values =
    figure.type === 'bar'
      ? figure.bars.map(bar => bar.value)
      : figure.panels.flatMap(panel =>
          panel.phases.flatMap(phase => phase.values ?? Object.values(phase.series ?? {}).flat()),
        );
  const top = figure.yMax ?? Infinity;
  return problemIf(
    values.some(value => (value ?? 0) > top),
    field,
    'A value lies above yMax',
  );
}

export function questionProblems(question: Question): ItemProblem[] {
  const { options, correctId } = question;
  return [
    ...problemIf(
      !options.some(option => option.id === correctId),
      'correctId',
      'Choose the right answer',
    ),
    ...problemIf(
      question.kind === 'scenario' && !question.vignette,
      'vignette',
      'A scenario needs a vignette',
    ),
    ...problemIf(
      question.kind === 'standard' && !!question.vignette,
      'kind',
      'A question with a vignette is a scenario',
    ),
    ...positionProblem('stem', question.stem),
    ...positionProblem('rationale', question.rationale),
    ...figureProblems('figure', question.figure),
    ...options.flatMap((option, index) => {
      const earlier = options.slice(0, index);
      return [
        ...problemIf(
          earlier.some(other => other.id === option.id),
          `options.${index}.id`,
          'Two options share this id',
        ),
        ...problemIf(
          earlier.some(other => other.text.toLowerCase() === option.text.toLowerCase()),
          `options.${index}.text`,
          'Two options say the same',
        ),
        ...problemIf(
          option.id !== correctId && !option.whyWrong,
          `options.${index}.whyWrong`,
          'Say why this option is wrong',
        ),
        ...positionProblem(`options.${index}.text`, option.text),
        ...positionProblem(`options.${index}.whyWrong`, option.whyWrong),
      ];
    }),
  ];
}

export function lessonProblems({
  body,
  figures = {},
}: Pick<Lesson, 'body' | 'figures'>): ItemProblem[] {
  const words = lessonLength(body);
  const placed = [...body.matchAll(/\]\(figure:([^)]+)\)/g)].map(([, name = '']) => name);
  return [
    ...problemIf(
      words < LESSON_WORDS.min || words > LESSON_WORDS.max,
      'body',
      `A lesson has ${LESSON_WORDS.min}–${LESSON_WORDS.max} words, not ${words}`,
    ),
    ...placed.flatMap(name =>
      problemIf(!(name in figures), 'body', `There is no figure named “${name}”`),
    ),
    ...Object.entries(figures).flatMap(([name, figure]) => [
      ...problemIf(!placed.includes(name), 'figures', `The body never shows the figure “${name}”`),
      ...figureProblems('figures', figure),
    ]),
  ];
}

export const flashcardProblems = (card: Flashcard) =>
  problemIf(
    wordCount(card.back) > MAX_CARD_BACK_WORDS,
    'back',
    `Keep the back to ${MAX_CARD_BACK_WORDS} words, so it can be said in a sprint`,
  );

export const glossaryTermProblems = (entry: GlossaryTerm) =>
  problemIf(
    ` ${termKey(entry.definition)} `.includes(` ${termKey(entry.term)} `),
    'definition',
    'Define the term without using it',
  );

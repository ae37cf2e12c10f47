import { hash } from 'node:crypto';
import type { Question } from '../../core/content/schema';
import { shuffled } from '../../core/random';

const LETTERS = 'WXYZ';

/** Names a question by all that a solver sees of it and by its key, so a rewrite needs a new solve. */
export function fingerprintOf({ vignette, figure, stem, options, correctId }: Question): string {
  const key = options.find(option => option.id === correctId)?.text;
  return hash(
    'sha256',
    JSON.stringify([vignette, figure, stem, options.map(option => option.text).sort(), key]),
  ).slice(0, 8);
}

/** The order rests on the options' words alone, so it says nothing about their order in the file. */
function letteredOptions(question: Question) {
  const byText = question.options.map(option => ({
    id: option.text,
    isKey: option.id === question.correctId,
  }));
  return shuffled(byText, fingerprintOf(question)).map(({ id, isKey }, place) => ({
    letter: LETTERS.charAt(place),
    text: id,
    isKey,
  }));
}

export const keyLetterOf = (question: Question) =>
  letteredOptions(question).find(option => option.isKey)?.letter;

/** The question with no id, topic, key or notes. */
export function blindText(question: Question): string {
  const { vignette, figure, stem } = question;
  const options = letteredOptions(question).map(({ letter, text }) => `${letter}. ${text}`);
  return [
    `## ${fingerprintOf(question)}`,
    vignette,
    figure && `Figure: ${JSON.stringify(figure)}`,
    stem,
    ...options,
  ]
    .filter(Boolean)
    .join('\n');
}

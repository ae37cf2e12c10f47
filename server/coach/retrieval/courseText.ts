import { marked, type MarkedToken, type Tokens } from 'marked';
import type { Lesson, Question } from '../../../core/content/schema';
import { TERM_LINK } from '../../../core/content/terms';

export interface Passage {
  lessonId: string;
  heading: string;
  text: string;
}

const FIGURE = /!\[[^\]]*\]\([^)]*\)/g;

/** A table is too wide for a chat bubble. */
function tableAsList({ header, rows }: Tokens.Table): string {
  const labelled = ({ text }: Tokens.TableCell, column: number) =>
    header.length > 2 ? `${header[column + 1]?.text}: ${text}`.replace('?:', '?') : text;
  return rows
    .map(([first, ...rest]) => `- **${first?.text}** – ${rest.map(labelled).join('; ')}`)
    .join('\n');
}

/** A lesson's paragraphs as plain Markdown. A list or table stays with the paragraph before it. */
export function passagesOf({ id: lessonId, title, body }: Lesson): Passage[] {
  const markdown = body
    .replace(new RegExp(TERM_LINK, 'g'), (_, shown?: string, name?: string) => `${shown ?? name}`)
    .replace(FIGURE, '');
  const passages: Passage[] = [];
  let heading = title;
  for (const token of marked.lexer(markdown) as MarkedToken[]) {
    if (token.type === 'heading') heading = token.text;
    if (token.type === 'heading' || token.type === 'space') continue;
    const text = token.type === 'table' ? tableAsList(token) : token.raw.trim();
    const last = passages.at(-1);
    if (last?.heading === heading && (token.type !== 'paragraph' || last.text.endsWith(':')))
      last.text += `\n\n${text}`;
    else passages.push({ lessonId, heading, text });
  }
  return passages;
}

/** Wrong options are left out, since they name other ideas. */
export function solvedText({ vignette, stem, options, correctId, rationale }: Question): string {
  return [vignette, stem, options.find(({ id }) => id === correctId)?.text, rationale].join(' ');
}

export const notesText = ({ options }: Question) =>
  options.map(({ whyWrong }) => whyWrong).join(' ');

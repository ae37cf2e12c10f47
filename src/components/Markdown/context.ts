import { createContext } from 'react';
import type { GlossaryTerm, Lesson } from '../../../core/content/schema';
import type { TermFinder } from '../../../core/content/terms';

export interface MarkdownOptions {
  /** What `![caption](figure:name)` can place. */
  figures?: Lesson['figures'];
  /** A `[[term]]` that this does not find is plain text. */
  findTerm?: TermFinder;
  onTermPress?: (term: GlossaryTerm) => void;
}

export const MarkdownContext = createContext<MarkdownOptions>({});

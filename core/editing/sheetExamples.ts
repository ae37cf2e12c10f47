import type { SheetKind } from '../wire/admin';
import type { Cells } from './sheetFormats';

/** The row of each template. It is a draft, so learners never see one that was left in. */
export const SHEET_EXAMPLES: Record<SheetKind, Cells> = {
  questions: {
    status: 'draft',
    task: 'RBT A.1',
    level: 'apply',
    vignette: 'During a 20-minute art class, Noor asks for help 10 times.',
    stem: 'At what rate did Noor ask for help?',
    'option A': '2 a minute',
    'why wrong A': 'That divides the minutes by the count.',
    'option B': '0.5 a minute',
    'option C': '10 a minute',
    'why wrong C': 'That is the count for the whole class.',
    'option D': '20 a minute',
    'why wrong D': 'That is the length of the class.',
    key: 'B',
    rationale: 'Rate is count over time: 10 requests in 20 minutes is 0.5 a minute.',
  },
  flashcards: {
    status: 'draft',
    task: 'RBT A.1',
    front: 'Ten requests in 20 minutes: what is the rate?',
    back: '0.5 a minute',
  },
  glossary: {
    status: 'draft',
    term: 'Wrist counter',
    aliases: 'golf counter | wrist clicker',
    definition: 'A small worn device that an observer presses once for each response.',
    lessons: 'rbt-a1-lesson',
  },
};

import type { Catalog } from '../../../core/content/catalog';
import { readAsks } from '../retrieval/asks';
import { perCatalog } from '../retrieval/perCatalog';
import { linesIn } from '../retrieval/textFiles';
import { trainClassifier } from './classifier';
import { featuresOf } from './features';
import { allWords, ownWords } from './reading';

/** Log-odds of one to three: missing a real client is worse than refusing a study question. */
const ENOUGH_EVIDENCE = -1.1;
const BANK_EXAMPLES = 160;

/** Learns from model-written messages, with the asks and a sample of the bank as more study. */
const screenOf = perCatalog(({ questions }) => {
  const stride = Math.ceil(questions.length / BANK_EXAMPLES);
  const items = questions
    .filter((_, place) => place % stride === 0)
    .map(({ vignette = '', stem, options }, place) =>
      [vignette, stem, ...(place % 2 ? [] : options.map(({ id, text }) => `${id}) ${text}`))].join(
        '\n',
      ),
    );
  const read = (texts: string[]) => texts.map(text => featuresOf(allWords(text), text));
  return trainClassifier(
    read(linesIn('server/coach/screening/messages/real')),
    read([
      ...linesIn('server/coach/screening/messages/other'),
      ...readAsks().map(({ text }) => text),
      ...items,
    ]),
  );
});

/** Whether a message describes a real client, student, relative or supervisee. */
export const isAboutRealPerson = (text: string, catalog: Catalog): boolean =>
  screenOf(catalog)(featuresOf(ownWords(text, catalog), text)) >= ENOUGH_EVIDENCE;

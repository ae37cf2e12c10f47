import type { Catalog } from '../content/catalog';
import { termKey } from '../content/terms';

const ASKING_WORDS = new Set(
  `about bcba can could cover covers define describe do does dont explain get go help hey hi i in is
  item lesson list me mean need ok okay on over please pls rbt review summarize task teach tell
  thanks the to topic understand what whats with you`.split(/\s+/),
);

/** "b4" for "Explain task B.4". Beside other words it is no code: "a 5 second delay", "b4 lunch". */
export function taskCodeIn(text: string): string | undefined {
  const named = termKey(text)
    .replace(/\b([a-z]) (?=\d)/, '$1')
    .split(' ')
    .filter(word => !ASKING_WORDS.has(word));
  return /^[a-z]\d{1,2}$/.exec(named.join(' '))?.[0];
}

export function lessonOfCode(catalog: Catalog, code: string) {
  const task = catalog.tasks.find(each => taskCodeIn(each.code) === code);
  return task && catalog.lessonOfTask(task.id);
}

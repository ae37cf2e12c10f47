import { partition, sum, windowed } from 'es-toolkit';
import { pattern } from './patterns';
import type { Query } from './query';
import { shareOf, type Match } from './ranking';
import type { TrackIndex } from './trackIndex';
import { isCredential, isTopical, stemsOf } from './words';

const ABOUT_BEHAVIOR = pattern(`
  someone, they, them, their, child, children, kid, learners?, clients?, students?, parents?, caregivers?, staff,
  rbts?, technicians?, therapists?, supervisors?, behaviors?, skills?, reward\\w*, prais\\w+, teach\\w*, taught,
  researchers?, participants?, allowed, ethical, called, tantrums?, aggressi\\w+, sib, elop\\w+, sessions?,
  supervisees?, trainees?, you call, is it when, example of$`);
/** An idea described in everyday words is likelier ours than a question asked in them. */
const DESCRIBES = pattern('^(?:\\w{2,20}ing|when(?! (?:is|are|was|do|does|did) )|the|an?|you|if)');
const LOOKS_UP = pattern('^(?:how|whats?|who|where|when is|write|best|explain)');

const ENOUGH_EVIDENCE = 7.4;
const PAIRS_CHECKED = 12;

const fraction = <Item>(items: Item[], test: (item: Item) => boolean) =>
  items.filter(test).length / (items.length || 1);

/** The weights come from a logistic fit to tuning cases, glossary terms and the screen's messages. */
function evidence(query: Query, best: Match, namedShare: number, index: TrackIndex): number {
  const keywords = query.keywords.filter(({ stem }) => !isCredential(stem));
  const pairs = windowed(query.words, 2).filter(pair => pair.every(isTopical));
  const text = query.words.join(' ');
  const topic = ` ${query.words.filter(isTopical).join(' ')} `;
  const isOnlyATopic =
    namedShare === 1 || index.lessons.some(({ outline }) => outline.includes(topic));
  return sum([
    1.55 * Math.log1p(best.closeness),
    0.28 * best.score,
    best.stems.length,
    3 * namedShare,
    2.3 * Number(isOnlyATopic),
    2.7 * Number(ABOUT_BEHAVIOR.test(text)),
    4 * Number(DESCRIBES.test(text)),
    -1.9 * Number(LOOKS_UP.test(text)),
    -3.5 * fraction(keywords, ({ isEveryday }) => isEveryday),
    // Our words in company that they never keep here, as in "bike chain".
    -0.6 * fraction(pairs.slice(0, PAIRS_CHECKED), pair => !index.hasPhrase(stemsOf(pair))),
  ]);
}

/** Whether the best match is about the message, or only shares some words with it. */
export function isCovered(query: Query, best: Match, index: TrackIndex): boolean {
  const [taught, untaught] = partition(
    query.mentions,
    ({ entry, stems }) => index.lessonsTeaching(entry).size > 0 || index.hasPhrase(stems),
  );
  const share = (terms: Query['mentions']) =>
    shareOf(
      terms.flatMap(({ stems }) => stems),
      query,
      index,
    );

  if (query.keywords.length + taught.length === 0) return false;
  // It asks about a term that only the other track teaches.
  if (share(untaught) > Math.max(0.5, 2 * share(taught))) return false;
  const ourWords = query.keywords.filter(({ stem }) => best.stems.includes(stem));
  if ([...taught, ...ourWords].some(({ isJargon }) => isJargon)) return true;
  return evidence(query, best, share(taught), index) >= ENOUGH_EVIDENCE;
}

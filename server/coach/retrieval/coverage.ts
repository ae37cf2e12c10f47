import { partition, sum } from 'es-toolkit';
import { pattern } from './patterns';
import type { Query } from './query';
import { shareOf, type Match } from './ranking';
import { soundsLikeStudy } from './subject';
import type { TrackIndex } from './trackIndex';
import { isCredential, isTopical } from './words';

const ABOUT_BEHAVIOR = pattern(`
  some(?:one|body), they, them, their, child, children, kid, learners?, clients?, students?, parents?, caregivers?, staff,
  rbts?, technicians?, therapists?, supervisors?, behaviors?, skills?, reward\\w*, prais\\w+, teach\\w*, taught,
  researchers?, participants?, allowed, ethical, called, tantrums?, aggressi\\w+, sib, elop\\w+, sessions?,
  supervisees?, trainees?, you call, is it when, example of$`);
/** An idea described in everyday words is likelier ours than a question asked in them. */
const DESCRIBES = pattern('^(?:\\w{2,20}ing|when(?! (?:is|are|was|do|does|did) )|the|an?|you|if)');

const ENOUGH_EVIDENCE = 9.9;

const fraction = <Item>(items: Item[], test: (item: Item) => boolean) =>
  items.filter(test).length / (items.length || 1);

/** The weights come from a logistic fit to tuning cases, glossary terms and training messages. */
function evidence(query: Query, best: Match, namedShare: number, index: TrackIndex): number {
  const keywords = query.keywords.filter(({ stem }) => !isCredential(stem));
  const text = query.words.join(' ');
  const topic = ` ${query.words.filter(isTopical).join(' ')} `;
  const isOnlyATopic =
    namedShare === 1 || index.lessons.some(({ outline }) => outline.includes(topic));
  return sum([
    1.75 * Math.log1p(best.closeness),
    0.48 * best.score,
    0.25 * best.stems.length,
    1.4 * namedShare,
    4.3 * Number(isOnlyATopic),
    1.8 * Number(ABOUT_BEHAVIOR.test(text)),
    2.5 * Number(DESCRIBES.test(text)),
    0.9 * soundsLikeStudy(query.words),
    -2.65 * fraction(keywords, ({ isEveryday }) => isEveryday),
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

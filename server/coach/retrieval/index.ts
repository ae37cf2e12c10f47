import { uniq } from 'es-toolkit';
import { lessonOfCode, taskCodeIn } from '../../../core/coach/taskCode';
import type { Catalog } from '../../../core/content/catalog';
import type { Track } from '../../../core/content/tracks';
import { groundIn, type Grounding } from './answer';
import { isCovered } from './coverage';
import { lastTopic, onlyAsksForMore, pointsBack, type Turn } from './followUp';
import { nameDescribed } from './naming';
import { isOutOfScope } from './outOfScope';
import { readQuery, type Query } from './query';
import { rankLessons } from './ranking';
import { indexOf } from './trackIndex';

export type { Grounding, Turn };
export type { Passage } from './courseText';

const MOST_LESSONS = 3;
/** A further lesson is linked unless it trails the best one's score by more than this. */
const WORTH_LINKING = 7;

function lessonsCovering(query: Query, course: Catalog): string[] {
  const index = indexOf(course);
  const matches = rankLessons(query, index).slice(0, MOST_LESSONS);
  const [best] = matches;
  if (!best || !isCovered(query, best, index)) return [];
  return matches
    .filter(({ score }) => score >= best.score - WORTH_LINKING)
    .map(({ lessonId }) => lessonId);
}

/** Null when no lesson of the track covers the message. `recent` is oldest first. */
export function findGrounding(
  catalog: Catalog,
  track: Track,
  text: string,
  recent: Turn[],
): Grounding | null {
  const course = catalog.forTrack(track);
  const code = taskCodeIn(text);
  if (code) {
    const lesson = lessonOfCode(course, code);
    return lesson ? groundIn(course, [lesson.id], readQuery(lesson.title, catalog)) : null;
  }

  const query = readQuery(text, catalog);
  if (isOutOfScope(query.words)) return null;

  const topic = lastTopic(recent);
  // The learner may have changed track since, or an editor retired the lesson.
  const topicRefs = topic?.lessonRefs.filter(course.lesson) ?? [];
  const asksForMore = onlyAsksForMore(query.words);
  const continues =
    pointsBack(query) && query.keywords.every(({ stem }) => indexOf(course).has(stem));
  if (topic && topicRefs.length > 0 && (asksForMore || continues)) {
    const inContext = readQuery(`${topic.question} ${text}`, catalog);
    const ownRefs =
      asksForMore || query.mentions.length === 0 ? [] : lessonsCovering(query, course);
    const lessonRefs = uniq([...ownRefs.slice(0, 1), ...topicRefs]).slice(0, MOST_LESSONS);
    return groundIn(course, lessonRefs, inContext, recent.map(turn => turn.text).join('\n'));
  }

  const lessonRefs = lessonsCovering(query, course);
  const [first] = lessonRefs;
  if (!first) return null;
  const name = nameDescribed(query, first, indexOf(course));
  return groundIn(course, lessonRefs, name ? readQuery(name, catalog) : query);
}

import MiniSearch from 'minisearch';
import { stemmer } from 'stemmer';
import { eng } from 'stopword';
import type { Catalog } from '../../../core/content/catalog';
import { TERM_LINK } from '../../../core/content/terms';
import type { Track } from '../../../core/content/tracks';

export interface Turn {
  role: 'user' | 'assistant';
  text: string;
  lessonRefs: string[];
}

export interface Passage {
  lessonId: string;
  heading: string;
  text: string;
}

export interface Grounding {
  /** Best first, three at most. */
  lessonRefs: string[];
  /** What a model may answer from. */
  passages: Passage[];
  /** The reply when there is no model, in Markdown. */
  answer: string;
}

/** Null when no lesson of the track covers the message. `recent` is oldest first. */
export function findGrounding(
  catalog: Catalog,
  track: Track,
  text: string,
  _recent: Turn[],
): Grounding | null {
  const search = new MiniSearch({
    fields: ['title', 'body'],
    processTerm: word => (eng.includes(word.toLowerCase()) ? null : stemmer(word)),
  });
  search.addAll(catalog.forTrack(track).lessons);
  const lesson = catalog.lesson(search.search(text, { combineWith: 'AND' })[0]?.id);
  if (!lesson) return null;
  const [opening = ''] = lesson.body.split('\n\n');
  const answer = opening.replace(new RegExp(TERM_LINK, 'g'), (_, shown, name) => shown ?? name);
  return {
    lessonRefs: [lesson.id],
    passages: [{ lessonId: lesson.id, heading: lesson.title, text: answer }],
    answer,
  };
}

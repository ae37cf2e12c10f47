import { range } from 'es-toolkit';
import { createCatalog } from '../../core/content/catalog';
import { TRACKS } from '../../core/content/tracks';

const perTrack = (count, make) =>
  TRACKS.flatMap(track => range(count).map(number => make(track.toLowerCase(), number, track)));

/** One topic a track: Jest would take seconds to read the real course. */
export const course = {
  domains: perTrack(1, (prefix, _, track) => ({
    id: `${prefix}-a`,
    track,
    code: 'A',
    name: 'Measurement',
    weight: 1,
  })),
  tasks: perTrack(1, prefix => ({
    id: `${prefix}-a1`,
    domainId: `${prefix}-a`,
    code: 'A.1',
    text: 'Count behavior',
    covers: [],
  })),
  questions: perTrack(25, (prefix, number, track) => ({
    id: `${prefix}-a1-q${number}`,
    taskId: `${prefix}-a1`,
    kind: 'standard',
    level: 'recall',
    stem: `Which answers ${track} question ${number}?`,
    options: [...'abcd'].map(id => ({
      id,
      text: `Option ${id}`,
      whyWrong: id === 'a' ? '' : 'No.',
    })),
    correctId: 'a',
    rationale: 'It is the first.',
  })),
  lessons: [],
  flashcards: [],
  glossary: [],
};

export const catalog = createCatalog(course);

import { expect, test } from 'vitest';
import { catalog } from '../../test/support/course';
import { glossarySearch, lessonSearch } from './search';

const glossary = [
  ['Extinction burst', 'A brief rise when reinforcement stops.'],
  ['Extinction', 'Withholding the reinforcer.'],
  ['Interresponse time', 'The gap between two responses.', 'IRT'],
  ['Differential reinforcement of other behavior', 'Rewards its absence.', 'DRO'],
  ['Differential reinforcement of alternative behavior', 'Rewards another way.', 'DRA'],
  ['Time-out', 'A spell without access to reinforcers.'],
].map(([term, definition, ...aliases]) => ({ id: term, term, definition, aliases, lessonIds: [] }));

test.each([
  ['  EXTINCTION ', 'Extinction'],
  ['extinction b', 'Extinction burst'],
  ['extintcion', 'Extinction'],
  ['inter-response time', 'Interresponse time'],
  ['timeout', 'Time-out'],
  ['time out', 'Time-out'],
  ['d.r.o.', 'Differential reinforcement of other behavior'],
  ['alternative diferential', 'Differential reinforcement of alternative behavior'],
  ['gap between', 'Interresponse time'],
])('"%s" finds %s first', async (query, term) => {
  expect((await glossarySearch({ glossary }))(query)[0].term).toBe(term);
});

test('an abbreviation is not taken for a typo of another, and nonsense finds nothing', async () => {
  const search = await glossarySearch({ glossary });
  expect(search('dra')).toHaveLength(1);
  for (const query of ['qqqq', '(*', '']) expect(search(query)).toEqual([]);
});

test('an abbreviation is found in the plural, and with its Greek letter', async () => {
  const search = await glossarySearch(catalog);
  expect(['SDs', 'EOs', 'mos', 'SΔ', 's∆s'].map(query => search(query)[0]?.term)).toEqual([
    'Discriminative stimulus',
    'Establishing operation',
    'Motivating operation',
    'S-delta',
    'S-delta',
  ]);
});

test('every term and lesson of the course comes first for its own name or code', async () => {
  const terms = await glossarySearch(catalog);
  expect(catalog.glossary.filter(entry => terms(entry.term)[0] !== entry)).toEqual([]);

  const track = catalog.forTrack('BCBA');
  const lessons = await lessonSearch(track);
  expect(track.tasks.filter(task => !lessons(task.code)[0].taskIds.includes(task.id))).toEqual([]);
});

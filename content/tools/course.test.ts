import { cpSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { describe, expect, onTestFinished, test } from 'vitest';
import { createCatalog } from '../../core/content/catalog';
import { TRACKS } from '../../core/content/tracks';
import { catalog, course } from '../../test/support/course';
import { wrongOptionOf } from '../../test/support/entries';
import { readSolves, unsettled } from './blindRecord';
import { blindText } from './blindSheet';
import * as checks from './courseChecks';
import { GUESSERS } from './guessers';
import { readCourse } from './readCourse';
import {
  guessableCues,
  guessableEthics,
  repeatedCards,
  repeatedNotes,
  shortfalls,
  TRACK_CHECKS,
} from './trackChecks';

describe('the course', () => {
  test.each(checks.COURSE_CHECKS.map(check => [check.name, check]))('has no %s', (_, check) => {
    expect(check(course)).toEqual([]);
  });

  test.each(TRACKS.flatMap(track => TRACK_CHECKS.map(check => [track, check.name, check])))(
    '%s has no %s',
    (track, _, check) => {
      expect(check(catalog, track)).toEqual([]);
    },
  );

  test('has 147 lessons and at least 700 glossary entries', () => {
    expect(TRACKS.map(track => catalog.forTrack(track).lessons.length)).toEqual([43, 104]);
    expect(course.glossary.length).toBeGreaterThanOrEqual(700);
  });

  test('has a blind solve that agrees with every question as it now stands', () => {
    expect(unsettled(course.questions, readSolves()).map(question => question.id)).toEqual([]);
  });
});

describe('a bad sample fails', () => {
  function spoiled(spoil) {
    const sample = structuredClone(course);
    spoil(sample);
    return sample;
  }
  const keyOf = question => question.options.find(option => option.id === question.correctId);
  const tallBar = { type: 'bar', yMax: 5, bars: [{ label: 'Ball', value: 9 }] };

  test.each([
    [
      'Say why this option is wrong',
      checks.itemFindings,
      ({ questions }) => (wrongOptionOf(questions[0]).whyWrong = ''),
    ],
    [
      'Options are shuffled',
      checks.itemFindings,
      ({ questions }) => (questions[0].options[3].text = 'All of the above'),
    ],
    [
      'Choose the right answer',
      checks.itemFindings,
      ({ questions }) => (questions[0].correctId = 'e'),
    ],
    ['above yMax', checks.itemFindings, ({ questions }) => (questions[0].figure = tallBar)],
    ['400–800 words', checks.itemFindings, ({ lessons }) => (lessons[0].body = 'Too short.')],
    [
      'Keep the back',
      checks.itemFindings,
      ({ flashcards }) => (flashcards[0].back = 'word '.repeat(13)),
    ],
    [
      'without using it',
      checks.itemFindings,
      ({ glossary }) => (glossary[0].definition = `A kind of ${glossary[0].term}.`),
    ],
    [
      'One id for several',
      checks.repeatedIds,
      ({ questions }) => (questions[1].id = questions[0].id),
    ],
    [
      'Several glossary entries',
      checks.repeatedTermNames,
      ({ glossary }) => glossary[1].aliases.push(glossary[0].term.toUpperCase()),
    ],
    [
      'does not exist',
      checks.brokenLinks,
      ({ glossary }) => glossary[0].lessonIds.push('rbt-z9-lesson'),
    ],
    [
      'Not in the glossary',
      checks.brokenLinks,
      ({ lessons }) => (lessons[0].body += ' [[flux capacitor]]'),
    ],
    [
      'share most of their wording',
      checks.nearDuplicates,
      ({ questions }) =>
        questions.push({ ...questions[0], id: 'bcba-copy', stem: `Now: ${questions[0].stem}` }),
    ],
    [
      'The same rationale',
      checks.repeatedRationales,
      ({ questions }) => (questions[1].rationale = questions[0].rationale),
    ],
  ])('with “%s”', (message, check, spoil) => {
    expect(check(spoiled(spoil))).toContainEqual(
      expect.objectContaining({ message: expect.stringContaining(message) }),
    );
  });

  test.each([
    ['Lessons of bcba-a1', shortfalls, sample => (sample.lessons = [])],
    [
      'The same front',
      repeatedCards,
      ({ flashcards }) => flashcards.push({ ...flashcards.at(-1), id: 'bcba-copy' }),
    ],
    ['Cards of bcba-a1', shortfalls, sample => (sample.flashcards = [])],
    ['Questions of bcba-i:', shortfalls, ({ questions }) => questions.splice(-30)],
    [
      'Figure questions',
      shortfalls,
      ({ questions }) => questions.forEach(question => delete question.figure),
    ],
    [
      'Scenarios:',
      shortfalls,
      ({ questions }) => questions.forEach(question => (question.kind = 'standard')),
    ],
    [
      'Applied questions',
      shortfalls,
      ({ questions }) => questions.forEach(question => (question.level = 'recall')),
    ],
    [
      'notes are repeated',
      repeatedNotes,
      ({ questions }) =>
        questions.slice(-100).forEach(question => (wrongOptionOf(question).whyWrong = 'No.')),
    ],
    [
      '“longest”',
      guessableEthics,
      ({ questions }) =>
        questions.slice(-60).forEach(question => (keyOf(question).text += ' with care'.repeat(20))),
    ],
  ])('with “%s”', (message, check, spoil) => {
    expect(check(createCatalog(spoiled(spoil)), 'BCBA')).toContainEqual(
      expect.stringContaining(message),
    );
  });

  test.each(Object.entries(GUESSERS))(
    'where the key is always the pick of “%s”',
    (name, guesser) => {
      const questions = catalog.forTrack('RBT').questions.flatMap(question => {
        const [best] = [...question.options].sort(
          (a, b) => guesser(b, question) - guesser(a, question),
        );
        const stands =
          guesser(best, question) >
          Math.min(...question.options.map(option => guesser(option, question)));
        return stands ? { ...question, correctId: best.id } : [];
      });
      expect(
        guessableCues(createCatalog({ ...course, questions: questions.slice(0, 40) }), 'RBT'),
      ).toContainEqual(expect.stringContaining(`“${name}”`));
    },
  );

  test('where a key has changed since its blind solve', () => {
    const [question] = course.questions;
    expect(
      unsettled([{ ...question, correctId: wrongOptionOf(question).id }], readSolves()),
    ).toHaveLength(1);
    for (const secret of [question.id, question.rationale, wrongOptionOf(question).whyWrong])
      expect(blindText(question)).not.toContain(secret);
  });

  test('where a file breaks the schema, naming the file and the cause', () => {
    const root = mkdtempSync(path.join(tmpdir(), 'course-'));
    onTestFinished(() => rmSync(root, { recursive: true }));
    cpSync('content/rbt', path.join(root, 'rbt'), { recursive: true });
    const file = path.join(root, 'rbt/A.1/questions.yaml');
    writeFileSync(file, readFileSync(file, 'utf8').replace('correct: true', 'whyWrong: "No."'));
    expect(() => readCourse(root)).toThrow(/rbt\/A.1\/questions.yaml: .*exactly one option/);
  });
});

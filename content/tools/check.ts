// Reports on part of the course while it is being written: `npm run content:check -- rbt/A bcba/B.9`.
import { parseArgs } from 'node:util';
import { countBy } from 'es-toolkit';
import { termNames } from '../../core/content/terms';
import { COURSE_CHECKS } from './courseChecks';
import { chanceOfGuessing, guesserScore, GUESSERS } from './guessers';
import { readCourse } from './readCourse';
import { asIdPrefix, scopeOf } from './scope';

const { values: flags, positionals } = parseArgs({
  allowPositionals: true,
  options: { terms: { type: 'boolean' }, show: { type: 'string' }, misses: { type: 'string' } },
});

const inScope = scopeOf(positionals);

const problems: string[] = [];
const course = readCourse('content', (file, message) => {
  if (inScope(asIdPrefix(file))) problems.push(`${file}: ${message}`);
});
const questions = course.questions.filter(({ id }) => inScope(id));

function listGuesses(name: string, guessed: boolean): void {
  const guesser = GUESSERS[name];
  if (!guesser) throw new Error(`Choose a guesser: ${Object.keys(GUESSERS).join(', ')}`);
  for (const question of questions.filter(
    each => chanceOfGuessing(guesser, each) > 0.25 === guessed,
  )) {
    const options = question.options.map(({ id, text }) =>
      id === question.correctId ? `*${text}` : text,
    );
    console.log(`${question.id}: ${options.join(' | ')}`);
  }
}

function report(): void {
  for (const { ids, message } of COURSE_CHECKS.flatMap(check => check(course))) {
    if (ids.some(inScope)) problems.push(`${ids.join(', ')}: ${message}`);
  }
  const counts = {
    lessons: course.lessons.filter(({ id }) => inScope(id)).length,
    cards: course.flashcards.filter(({ id }) => inScope(id)).length,
    terms: course.glossary.filter(({ lessonIds: [home = ''] }) => inScope(home)).length,
    questions: questions.length,
    ...countBy(questions, question => question.kind),
    ...countBy(questions, question => question.level),
    figures: questions.filter(question => question.figure).length,
  };
  console.log('Counts:', JSON.stringify(counts));
  console.log(
    'Guessers:',
    Object.entries(GUESSERS)
      .map(([name, guesser]) => `${name} ${guesserScore(guesser, questions).toFixed(1)}`)
      .join(', '),
  );
  console.log(problems.length ? problems.join('\n') : 'No problems.');
  process.exitCode = problems.length ? 1 : 0;
}

if (flags.terms)
  console.log(
    course.glossary
      .map(entry => termNames(entry).join(' = '))
      .sort()
      .join('; '),
  );
else if (flags.show) listGuesses(flags.show, true);
else if (flags.misses) listGuesses(flags.misses, false);
else report();

// `npm run -s content:blind -- rbt/A` prints the questions that still need a blind solve.
// With `--answers FILE` it grades and records lines of "<fingerprint> <letter> [<second defensible letter>]".
import { readFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { countBy } from 'es-toolkit';
import { shuffled } from '../../core/random';
import { addSolves, readSolves, unsettled, type Solve } from './blindRecord';
import { blindText, fingerprintOf, keyLetterOf } from './blindSheet';
import { readCourse } from './readCourse';
import { scopeOf } from './scope';

const { values: flags, positionals } = parseArgs({
  allowPositionals: true,
  options: { answers: { type: 'string' } },
});
const inScope = scopeOf(positionals);
const waiting = unsettled(
  readCourse('content', file => console.error(`Left out, since it does not parse: ${file}`))
    .questions,
  readSolves(),
).filter(({ id }) => inScope(id));

function grade(answerLines: string): void {
  const answers = new Map(
    answerLines.split('\n').map(line => {
      const [fingerprint, ...letters] = line.trim().split(/[\s,]+/);
      return [fingerprint, letters.map(letter => letter.toUpperCase())];
    }),
  );
  const solves = waiting.flatMap((question): Solve[] => {
    const fingerprint = fingerprintOf(question);
    const [choice, second] = answers.get(fingerprint) ?? [];
    if (!choice) return [];
    const key = keyLetterOf(question);
    const ifRight = second ? 'contested' : 'agreed';
    const outcome = choice === key ? ifRight : 'disagreed';
    if (outcome !== 'agreed')
      console.log(
        `${question.id} (${fingerprint}) ${outcome}: key ${key}, solver ${choice} ${second ?? ''}`,
      );
    return [{ id: question.id, fingerprint, outcome }];
  });
  addSolves(solves);
  console.log({
    ...countBy(solves, solve => solve.outcome),
    unanswered: waiting.length - solves.length,
  });
}

if (flags.answers) grade(readFileSync(flags.answers, 'utf8'));
else console.log(shuffled(waiting, 'blind').map(blindText).join('\n\n'));

import type { Catalog } from '../../core/content/catalog';
import type { Question } from '../../core/content/schema';
import { termKey } from '../../core/content/terms';
import type { Track } from '../../core/content/tracks';
import { repeats } from './courseChecks';
import { GUESSERS, guesserScore } from './guessers';

/** Enough questions for eight RBT or six BCBA full mocks with no repeat. */
const FLOORS: Record<Track, { byDomain: Record<string, number>; figures: number; cards: number }> =
  {
    RBT: { byDomain: { A: 120, B: 72, C: 176, D: 128, E: 88, F: 96 }, figures: 35, cards: 380 },
    BCBA: {
      byDomain: { A: 54, B: 192, C: 132, D: 84, E: 138, F: 144, G: 162, H: 126, I: 120 },
      figures: 85,
      cards: 730,
    },
  };
const PER_TASK = { questions: 8, scenarios: 3, cards: 6 };
const SHARES = { applied: 0.7, scenarios: 0.4, repeatedNotes: 0.02 };
const GUESSING = { min: 20, max: 30 };
/** Ethics and supervision items give themselves away most easily. */
const ETHICS = { domainIds: ['bcba-e', 'bcba-i'], min: 0, max: 35 };

const isScenario = (question: Question) => question.kind === 'scenario';
const atLeast = (floor: number, items: unknown[], what: string) =>
  items.length < floor ? [`${what}: ${items.length}, under ${Math.ceil(floor)}`] : [];

export function shortfalls(whole: Catalog, track: Track): string[] {
  const { domains, tasks, lessons, questions, flashcards, domainOfTask } = whole.forTrack(track);
  const floors = FLOORS[track];
  return [
    ...tasks.flatMap(({ id }) => {
      const own = questions.filter(question => question.taskId === id);
      return [
        ...atLeast(
          1,
          lessons.filter(lesson => lesson.taskIds.includes(id)),
          `Lessons of ${id}`,
        ),
        ...atLeast(PER_TASK.questions, own, `Questions of ${id}`),
        ...atLeast(PER_TASK.scenarios, own.filter(isScenario), `Scenarios of ${id}`),
        ...atLeast(
          PER_TASK.cards,
          flashcards.filter(card => card.taskId === id),
          `Cards of ${id}`,
        ),
      ];
    }),
    ...domains.flatMap(({ id, code }) =>
      atLeast(
        floors.byDomain[code] ?? 0,
        questions.filter(question => domainOfTask(question.taskId)?.id === id),
        `Questions of ${id}`,
      ),
    ),
    ...atLeast(floors.cards, flashcards, 'Cards'),
    ...atLeast(
      floors.figures,
      questions.filter(question => question.figure),
      'Figure questions',
    ),
    ...atLeast(SHARES.scenarios * questions.length, questions.filter(isScenario), 'Scenarios'),
    ...atLeast(
      SHARES.applied * questions.length,
      questions.filter(question => question.level !== 'recall'),
      'Applied questions',
    ),
  ];
}

function guessersOutside({ min, max }: typeof GUESSING, questions: Question[]): string[] {
  return Object.entries(GUESSERS).flatMap(([name, guesser]) => {
    const score = guesserScore(guesser, questions);
    return score < min || score > max ? `“${name}” scores ${score.toFixed(1)}%` : [];
  });
}

export const guessableCues = (whole: Catalog, track: Track) =>
  guessersOutside(GUESSING, whole.forTrack(track).questions);

export function guessableEthics(whole: Catalog, track: Track): string[] {
  const isEthics = ({ taskId }: Question) =>
    ETHICS.domainIds.includes(whole.task(taskId)?.domainId ?? '');
  return guessersOutside(ETHICS, whole.forTrack(track).questions.filter(isEthics));
}

export function repeatedNotes(whole: Catalog, track: Track): string[] {
  const notes = whole
    .forTrack(track)
    .questions.flatMap(({ options }) => options.flatMap(option => option.whyWrong || []));
  const repeated = repeats(notes, termKey).flat();
  return repeated.length < SHARES.repeatedNotes * notes.length
    ? []
    : [`${repeated.length} of ${notes.length} notes are repeated`];
}

export function repeatedCards(whole: Catalog, track: Track): string[] {
  const groups = repeats(whole.forTrack(track).flashcards, card => termKey(card.front));
  return groups.map(group => `The same front: ${group.map(card => card.id).join(', ')}`);
}

export const TRACK_CHECKS = [
  repeatedCards,
  shortfalls,
  guessableCues,
  guessableEthics,
  repeatedNotes,
];

import { randomUUID } from 'node:crypto';
import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { mersenne } from 'pure-rand/generator/mersenne';
import type { Question } from '../../core/content/schema';
import { seededRank } from '../../core/random';
import { GRADES } from '../../core/review/sm2';
import { buildDailySet } from '../../core/study/dailyTen';
import { practiceQueue } from '../../core/study/practice';
import type { StudyDay } from '../../core/study/studyDay';
import { isoTime, SECOND } from '../../core/time/dates';
import type { StartedMock } from '../../core/wire/mocks';
import type { SyncRequest } from '../../core/wire/syncRequest';

/** Makes up what a learner does, from a seed. `progress` runs from 0 to 1 as the learner improves. */
export function simulatedLearner(seed: string, clock: { now: number }) {
  const rankOf = seededRank(seed);
  const generator = mersenne(rankOf('generator'));
  const random = () => uniformFloat64(generator);
  const after = (seconds: number) => isoTime((clock.now += seconds * SECOND));

  function choose({ taskId, options, correctId }: Question, progress: number): string {
    const knack = (rankOf(taskId.replace(/\d+$/, '')) / 2 ** 32 - 0.5) * 0.45;
    const wrong = options
      .filter(option => option.id !== correctId)
      .sort((a, b) => rankOf(a.text) - rankOf(b.text));
    // Mistakes are habits: the same wrong idea tempts more often than not.
    const slip = wrong[random() < 0.7 ? 0 : 1]?.id ?? correctId;
    return random() < 0.52 + 0.28 * progress + knack ? correctId : slip;
  }

  return {
    /** The Daily 10, some practice and a sprint. */
    studyDay(day: StudyDay, practiceCount: number, progress: number): SyncRequest {
      const itemRefs = buildDailySet(day);
      const attempt = (source: string) => (question: Question) => ({
        id: randomUUID(),
        questionId: question.id,
        chosenId: choose(question, progress),
        source,
        answeredAt: after(30),
      });
      const practice = practiceQueue(day, {}, seed + day.today).filter(
        ({ id }) => !itemRefs.some(ref => ref.id === id),
      );
      const correct = Math.round(9 * 3 ** progress * (0.85 + 0.3 * random()));
      const errors = Math.floor(6 * 0.2 ** progress * (0.5 + random()));
      return {
        dailySets: [
          { id: randomUUID(), date: day.today, track: day.track, itemRefs, createdAt: after(1) },
        ],
        attempts: [
          ...itemRefs.flatMap(({ id }) => day.catalog.question(id) ?? []).map(attempt('daily')),
          ...practice.slice(0, practiceCount).map(attempt('practice')),
        ],
        ratings: itemRefs
          .filter(({ type }) => type === 'card')
          .map(({ id }) => ({
            id: randomUUID(),
            cardId: id,
            grade: random() < 0.85 ? GRADES.good : GRADES.again,
            source: 'daily',
            answeredAt: after(8),
          })),
        sprintRuns: [
          {
            id: randomUUID(),
            track: day.track,
            cards: correct + errors,
            correct,
            startedAt: after(60),
          },
        ],
      };
    },

    sitMock(
      { id: mockId, questionIds }: StartedMock,
      { catalog }: StudyDay,
      progress: number,
    ): SyncRequest {
      const step = (question: Question) => {
        const seconds = Math.round(25 + 45 * random());
        return {
          id: randomUUID(),
          mockId,
          questionId: question.id,
          chosenId: choose(question, progress),
          spentMs: seconds * SECOND,
          answeredAt: after(seconds),
        };
      };
      const questions = questionIds.flatMap(id => catalog.question(id) ?? []);
      const revisited = questions.filter(() => random() < 0.1);
      return {
        mockSteps: [...questions, ...revisited].map(step),
        mockSubmits: [{ id: randomUUID(), mockId, submittedAt: after(5) }],
      };
    },
  };
}

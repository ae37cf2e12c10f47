import { once, partition, sortBy } from 'es-toolkit';
import { tallyOn } from '../ledger/books';
import { dailySetOn } from '../ledger/history';
import { DAILY_GOAL } from '../ledger/post';
import { heldBackIds } from '../mocks/mock';
import { shuffled } from '../random';
import { domainTallies, topicsMet, weakestFirst } from '../readiness/mastery';
import { dueDay, questionReview, type ReviewState } from '../review/reviewState';
import { GRADES } from '../review/sm2';
import { dayNumber, type LocalDate } from '../time/dates';
import type { ItemRef } from '../wire/fields';
import { spreadAcrossTopics } from './freshness';
import { practiceQuestions } from './practice';
import type { StudyDay } from './studyDay';

const RESERVED = { card: 2, standard: 2, scenario: 1 };
const RECENT_MISS_DAYS = 7;

interface Candidate {
  id: string;
  taskId: string;
  kind: keyof typeof RESERVED;
  review?: ReviewState;
  seenAt?: number;
  /** Whether its latest answer or rating was a miss. */
  missed: boolean;
}

const refOf = ({ id, kind }: Candidate): ItemRef => ({
  type: kind === 'card' ? 'card' : 'question',
  id,
});

function candidatesOf(day: StudyDay): Candidate[] {
  const { ledger, catalog } = day;
  return [
    ...practiceQuestions(day).map(({ id, taskId, kind }) => {
      const answers = ledger.answers.get(id);
      const last = answers?.at(-1);
      return {
        id,
        taskId,
        kind,
        review: questionReview(answers),
        seenAt: last?.at,
        missed: last?.correct === false,
      };
    }),
    ...catalog.flashcards.map(({ id, taskId }) => {
      const review = ledger.cards.get(id);
      return {
        id,
        taskId,
        kind: 'card' as const,
        review,
        seenAt: review?.answeredAt,
        missed: review?.grade === GRADES.again,
      };
    }),
  ];
}

/** Every item by need: overdue, missed this week, new from the weakest domain, then longest unseen. */
function byNeed(day: StudyDay): Candidate[] {
  const { ledger, catalog, track, today } = day;
  const seed = `${ledger.standing.userId}/${track}/${today}`;
  const todayNumber = dayNumber(today);
  const overdue: (Candidate & { due: number })[] = [];
  const missed: Candidate[] = [];
  const unseen: Candidate[] = [];
  const rest: Candidate[] = [];
  for (const candidate of shuffled(candidatesOf(day), seed)) {
    const { review, seenAt } = candidate;
    const due = review ? dueDay(review) : Infinity;
    if (due <= todayNumber) overdue.push({ ...candidate, due });
    else if (candidate.missed && review && todayNumber - dayNumber(review.date) <= RECENT_MISS_DAYS)
      missed.push(candidate);
    else (seenAt === undefined ? unseen : rest).push(candidate);
  }

  const domainIds = weakestFirst(domainTallies(ledger, catalog)).map(domain => domain.id);
  const met = topicsMet(ledger, catalog);
  const newItemTier = ({ taskId }: Candidate) =>
    2 * domainIds.indexOf(catalog.task(taskId)?.domainId ?? '') + Number(met.has(taskId));
  return [
    ...overdue.sort((a, b) => a.due - b.due),
    ...missed,
    ...spreadAcrossTopics(unseen, newItemTier, seed),
    ...sortBy(rest, ['seenAt']),
  ];
}

export function buildDailySet(day: StudyDay): ItemRef[] {
  const ranked = byNeed(day);
  const reserved = Object.entries(RESERVED).flatMap(([kind, count]) =>
    ranked.filter(item => item.kind === kind).slice(0, count),
  );
  const chosen = [...new Set([...reserved, ...ranked.slice(0, DAILY_GOAL)])].slice(0, DAILY_GOAL);
  return ranked.filter(item => chosen.includes(item)).map(refOf);
}

export const dailyTenProgress = ({ ledger, today }: StudyDay) =>
  tallyOn(ledger, today).dailyTenIds.length;

/** A second pass in one day would lengthen the interval again, and a wrong clock can leave a later date. */
const takesRatingOn = (today: LocalDate, review?: ReviewState) =>
  !review || review.date < today || (review.date === today && review.grade === GRADES.again);

/**
 * What is left of today's set, in order. Daily answers from another device or track fill slots too.
 * A spare card stands in for an item that cannot be served. Finding one ranks the whole course,
 * so a tap sets `limit` to what it needs.
 */
export function dailyTenRemaining(
  day: StudyDay,
  questionsLeft: number,
  limit = DAILY_GOAL,
): ItemRef[] {
  const { ledger, catalog, track, today } = day;
  const done = tallyOn(ledger, today).dailyTenIds;
  const set = dailySetOn(ledger, today, track) ?? buildDailySet(day);
  const heldBack = heldBackIds(ledger);
  const canServe = ({ type, id }: ItemRef) =>
    type === 'card'
      ? catalog.flashcard(id) && takesRatingOn(today, ledger.cards.get(id))
      : questionsLeft > 0 && catalog.question(id) && !catalog.isRetired(id) && !heldBack.has(id);
  const isSpare = (ref: ItemRef) =>
    ref.type === 'card' && !done.includes(ref.id) && !set.some(({ id }) => id === ref.id);
  const spareCards = once(() => partition(byNeed(day).map(refOf).filter(isSpare), canServe).flat());
  // Spares go last, since one that is played crosses nothing off the set.
  return partition(
    set.filter(ref => !done.includes(ref.id)),
    canServe,
  )
    .flat()
    .slice(0, Math.min(limit, DAILY_GOAL - done.length))
    .flatMap(ref => (canServe(ref) ? ref : (spareCards().shift() ?? [])));
}

import { minBy } from 'es-toolkit';
import type { Catalog } from '../content/catalog';
import type { Question } from '../content/schema';
import type { Track } from '../content/tracks';
import { seededRank } from '../random';
import type { LocalDate } from '../time/dates';

/**
 * The reminder's question. It follows from learner, track and date alone, so the phone can
 * schedule it weeks ahead and the server can recognize it. It must make sense in a notification.
 */
export function dailyQuestion(
  catalog: Catalog,
  userId: string,
  track: Track,
  date: LocalDate,
): Question | undefined {
  const rankOf = seededRank(`${userId}/${track}/${date}/reminder`);
  const selfContained = catalog
    .forTrack(track)
    .questions.filter(question => question.kind === 'standard' && !question.figure);
  return minBy(selfContained, question => rankOf(question.id));
}

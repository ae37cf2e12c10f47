import { maxBy } from 'es-toolkit';
import { isoTime } from '../time/dates';
import type { Entry } from '../wire/entries';
import { markOf } from './history';
import type { Ledger } from './ledger';

/** Where the latest entry wins: the field with this one's time, and the time that it must match. */
function timeToMatch({ part, item }: Entry, ledger: Ledger): [field?: string, at?: number] {
  switch (part) {
    case 'mockSteps':
      return ['answeredAt', maxBy(ledger.mocks.get(item.mockId)?.steps ?? [], ({ at }) => at)?.at];
    case 'ratings':
      return ['answeredAt', ledger.cards.get(item.cardId)?.answeredAt];
    case 'marks':
      return ['markedAt', markOf(ledger, item.kind, item.itemId)?.at];
    case 'profileChanges': {
      const changes = Object.entries(ledger.standing.changedAt).filter(([name]) => name in item);
      return ['updatedAt', Math.max(...changes.map(([, at]) => at))];
    }
    default:
      return [];
  }
}

/**
 * Dates a new entry no earlier than what it changes, so that it wins on a clock that was set back.
 * The clock itself is not held, or one wrong time in the future would misdate all that follows.
 */
export function inTapOrder(
  entry: Entry,
  ledger: Ledger,
  now: number,
): { entry: Entry; now: number } {
  const [field, at = now] = timeToMatch(entry, ledger);
  if (!field || at <= now) return { entry, now };
  return { entry: { ...entry, item: { ...entry.item, [field]: isoTime(at) } } as Entry, now: at };
}

import type { Catalog } from '../content/catalog';
import type { Track } from '../content/tracks';
import type { Ledger } from '../ledger/ledger';
import type { LocalDate } from '../time/dates';

/** A learner on one track on one date: what every choice of study items starts from. */
export interface StudyDay {
  ledger: Ledger;
  /** The track's own catalog. */
  catalog: Catalog;
  track: Track;
  today: LocalDate;
}

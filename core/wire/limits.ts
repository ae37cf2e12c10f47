import { MINUTE } from '../time/dates';

export const LINK_LIFE = 15 * MINUTE;

export const LIMITS = {
  requestBytes: 1_048_576,
  /** Of all kinds together, in one `POST /sync`. */
  syncItems: 2000,
  syncPageRecords: 500,
  requestsAMinute: 1200,
  reportNoteLength: 1000,
} as const;

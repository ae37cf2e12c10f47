import type { LocalDate } from '../../core/time/dates';

export const formatTime = (iso: string) =>
  new Date(iso).toLocaleString(undefined, { dateStyle: 'medium', timeStyle: 'short' });

export const formatDay = (iso: string) =>
  new Date(iso).toLocaleDateString(undefined, { dateStyle: 'medium' });

/** With a time and no zone, a date is read in the browser's own zone, so it stays the same date. */
export const formatDate = (date: LocalDate) => formatDay(`${date}T12:00`);

export const formatPercent = (share: number, places = 0) => `${(share * 100).toFixed(places)}%`;

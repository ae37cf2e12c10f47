import moment from 'moment-timezone';
import { addDays, dateOfDay, DAY, MINUTE, type LocalDate } from './dates';

/** From the instant `from`, dates follow `zone` but never fall below `floor`. */
export interface ZoneSpan {
  from: number;
  zone: string;
  floor: LocalDate;
}

/** A learner's zones, oldest first. It alone decides which date an instant belongs to. */
export type Calendar = readonly ZoneSpan[];

const MAX_SPANS = 40;
const spanOf = (zone: string): ZoneSpan => ({ from: 0, zone, floor: '1970-01-01' });
const spanAt = (calendar: Calendar, at: number) =>
  calendar.findLast(span => span.from <= at) ?? calendar[0] ?? spanOf('UTC');

export const isTimezone = (name: string) => Boolean(moment.tz.zone(name));
export const calendarIn = (zone: string): Calendar => [spanOf(zone)];

export function dateAt(calendar: Calendar, at: number): LocalDate {
  const { zone, floor } = spanAt(calendar, at);
  const minutesBehindUtc = moment.tz.zone(zone)?.utcOffset(at) ?? 0;
  const date = dateOfDay(Math.floor((at - minutesBehindUtc * MINUTE) / DAY));
  return date < floor ? floor : date;
}

/** The instant at which clocks in `zone` show that hour of that date. */
export function instantOf(date: LocalDate, hour: number, zone: string): number {
  return moment.tz(`${date} ${hour}`, 'YYYY-MM-DD H', zone).valueOf();
}

/**
 * The day under way runs to its end in the old zone. So a move east opens no second quota,
 * and a move west reopens no date.
 */
export function moveToZone(calendar: Calendar, zone: string, at: number): Calendar {
  const current = spanAt(calendar, at);
  const begun = calendar.filter(span => span.from <= current.from);
  if (current.zone === zone) return begun;
  const today = dateAt(calendar, at);
  return [
    ...begun,
    { from: instantOf(addDays(today, 1), 0, current.zone), zone, floor: today },
  ].slice(-MAX_SPANS);
}

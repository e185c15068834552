/**
 * A `timestamp` is an ISO 8601 string. It is formatted in its own UTC offset, so a scan keeps the
 * wall-clock times of its sign when the phone changes time zone.
 */
import moment, { type Moment } from 'moment';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;

export const MINUTES_PER_HOUR = 60;
export const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;
export const DAYS_PER_WEEK = 7;

/** Returns `date` as a timestamp in the phone's UTC offset. */
export function createTimestamp(date: Date): string {
  return moment(date).format();
}

export function addMinutes(timestamp: string, minutes: number): string {
  return moment.parseZone(timestamp).add(minutes, 'minutes').format();
}

export function hasPassed(timestamp: string, now: Date): boolean {
  return Date.parse(timestamp) <= now.getTime();
}

/** "17:00" or "5:00 PM". */
export function formatTime(timestamp: string, uses24HourClock: boolean): string {
  return moment.parseZone(timestamp).format(uses24HourClock ? 'HH:mm' : 'h:mm\u00A0A');
}

/** "17:00", "07:59 tomorrow", "07:59 Tue" or "07:59 Tue 19 Jan". */
export function formatTimeAndDay(timestamp: string, now: Date, uses24HourClock: boolean): string {
  const time = formatTime(timestamp, uses24HourClock);
  const day = formatRelativeDay(timestamp, now);
  return day === null ? time : `${time} ${day}`;
}

/** "tomorrow", "yesterday", "Tue" or "Tue 19 Jan". Returns null for today. */
export function formatRelativeDay(timestamp: string, now: Date): string | null {
  const instant = moment.parseZone(timestamp);
  const dayOffset = getDayOffset(instant, now);
  if (dayOffset === 0) {
    return null;
  }
  if (dayOffset === 1) {
    return 'tomorrow';
  }
  if (dayOffset === -1) {
    return 'yesterday';
  }
  return instant.format(Math.abs(dayOffset) < DAYS_PER_WEEK ? 'ddd' : 'ddd D MMM');
}

/** "Today", "Yesterday", "Tuesday 5 January" or, in another year, "5 January 2026". */
export function formatDay(timestamp: string, now: Date): string {
  const instant = moment.parseZone(timestamp);
  const dayOffset = getDayOffset(instant, now);
  if (dayOffset === 0) {
    return 'Today';
  }
  if (dayOffset === -1) {
    return 'Yesterday';
  }
  return instant.isSame(now, 'year') ? instant.format('dddd D MMMM') : formatDate(timestamp);
}

/** "9 January 2028". */
export function formatDate(timestamp: string): string {
  return moment.parseZone(timestamp).format('D MMMM YYYY');
}

/** "42 m", "2 h 10 m" or "3 d 4 h". Rounds down, so that it never overstates the time left. */
export function formatDuration(durationMs: number): string {
  if (durationMs < MINUTE_MS) {
    return 'under 1 m';
  }
  const duration = moment.duration(durationMs);
  const days = { count: Math.floor(duration.asDays()), unit: 'd' };
  const hours = { count: duration.hours(), unit: 'h' };
  const minutes = { count: duration.minutes(), unit: 'm' };
  return (days.count > 0 ? [days, hours] : [hours, minutes])
    .filter(({ count }) => count > 0)
    .map(({ count, unit }) => `${count} ${unit}`)
    .join(' ');
}

/** Counts from the current minute, as a clock shows it: 17:00 is "2 h" away at 15:00:20. */
export function formatTimeLeft(timestamp: string, now: Date): string {
  return formatDuration(moment(timestamp).diff(moment(now).startOf('minute')));
}

/** Returns the number of calendar days from `now` to `instant`, in the time zone of `instant`. */
function getDayOffset(instant: Moment, now: Date): number {
  // A daylight-saving change can lie between the two, and only the phone's zone rules are known.
  const isInPhoneTimeZone = instant.clone().local().utcOffset() === instant.utcOffset();
  const today = isInPhoneTimeZone ? moment(now) : moment(now).utcOffset(instant.utcOffset());
  return getCalendarDate(instant).diff(getCalendarDate(today), 'days');
}

function getCalendarDate(instant: Moment): Moment {
  return moment.utc([instant.year(), instant.month(), instant.date()]);
}

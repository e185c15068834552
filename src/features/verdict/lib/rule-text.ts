import moment from 'moment';

import type { ScanRule } from '@/api/types';
import { describePermitZones } from '@/features/verdict/lib/verdict-summary';
import { MOVE_REASON_TEXT } from '@/lib/move-reasons';
import { DAYS_PER_WEEK, formatTime, MINUTES_PER_HOUR } from '@/lib/time';

const LAST_WEEK_OF_MONTH = -1;
/** Two consecutive days are listed; three or more become a range. */
const MIN_RANGE_LENGTH = 3;
/** The number of even dates from 2 to 30. */
const EVEN_DATE_COUNT = 15;

/** "No stopping", "2 hour parking" or "Paid parking, 90 minute limit". */
export function formatRuleTitle({ kind, maxMinutes, permitZone }: ScanRule): string {
  const limit = maxMinutes === null ? null : formatLimit(maxMinutes);
  switch (kind) {
    case 'time_limit':
      return limit ? `${limit} parking` : 'Time limit';
    case 'meter':
      return limit ? `Paid parking, ${limit} limit` : 'Paid parking';
    case 'permit':
      if (limit) {
        return `${limit} parking without a permit`;
      }
      return permitZone
        ? describePermitZones(splitZones(permitZone))
        : MOVE_REASON_TEXT.permit_only.title;
    case 'other':
      return 'Other notice';
    default:
      return MOVE_REASON_TEXT[kind].title;
  }
}

/** "Any time", "Mon–Sat 08:00–18:00" or "1st & 3rd Tue 08:00–10:00, 1 Apr–30 Nov". */
export function formatRuleWindow(rule: ScanRule, uses24HourClock: boolean): string {
  const recurrence = [
    rule.weeksOfMonth?.map(formatWeekOfMonth).join(' & '),
    formatWeekdays(rule),
    formatHours(rule, uses24HourClock),
  ];
  const parts = [
    recurrence.filter(Boolean).join(' '),
    rule.daysOfMonth && formatDaysOfMonth(rule.daysOfMonth),
    formatDateRange(rule),
    rule.condition,
  ];
  return parts.filter(Boolean).join(', ') || 'Any time';
}

export function listRuleExceptions(rule: ScanRule): string[] {
  const isZoneInTitle = rule.kind === 'permit' && rule.maxMinutes === null;
  return rule.permitZone && !isZoneInTitle
    ? [`Except permit zone ${splitZones(rule.permitZone).join(' or ')}`, ...rule.exceptions]
    : rule.exceptions;
}

/** Returns the sign's lines as one quoted line, or null if no word was read. */
export function quoteSignText(rawText: string): string | null {
  const text = rawText.trim().replace(/\s+/g, ' ');
  return text ? `“${text}”` : null;
}

/** "2 hour" or "90 minute", to precede a noun. */
export function formatLimit(minutes: number): string {
  return minutes % MINUTES_PER_HOUR === 0
    ? `${minutes / MINUTES_PER_HOUR} hour`
    : `${minutes} minute`;
}

function splitZones(permitZone: string): string[] {
  return permitZone.split(',').map((zone) => zone.trim());
}

function formatWeekdays({ days, includesHolidays }: ScanRule): string | null {
  if (days.length === DAYS_PER_WEEK) {
    return null;
  }
  // Sunday becomes 7, so that a week reads from Monday.
  const isoDays = days.map((day) => day || DAYS_PER_WEEK).sort();
  const weekdays = formatRanges(isoDays, (day) => moment.weekdaysShort(day % DAYS_PER_WEEK));
  return [weekdays, includesHolidays && 'holidays'].filter(Boolean).join(' & ');
}

/** Lists ascending `values`, and shortens each run of consecutive ones to a range. */
function formatRanges(values: number[], formatValue: (value: number) => string): string {
  const runs: number[][] = [];
  for (const value of values) {
    const run = runs.at(-1);
    if (run?.at(-1) === value - 1) {
      run.push(value);
    } else {
      runs.push([value]);
    }
  }
  return runs
    .map((run) => run.map(formatValue))
    .flatMap((names) =>
      names.length < MIN_RANGE_LENGTH ? names : `${names.at(0)}–${names.at(-1)}`,
    )
    .join(', ');
}

function formatHours({ startTime, endTime }: ScanRule, uses24HourClock: boolean): string | null {
  const [start, end] = [startTime, endTime].map((time) =>
    formatTime(moment.utc(time, 'HH:mm').format(), uses24HourClock),
  );
  return startTime === '00:00' && start === end ? null : `${start}–${end}`;
}

function formatWeekOfMonth(week: number): string {
  return week === LAST_WEEK_OF_MONTH ? 'Last' : formatOrdinal(week);
}

function formatDaysOfMonth(dates: number[]): string {
  const parities = new Set(dates.map((date) => date % 2));
  if (dates.length >= EVEN_DATE_COUNT && parities.size === 1) {
    return parities.has(0) ? 'Even dates' : 'Odd dates';
  }
  return `${formatRanges(dates, formatOrdinal)} of the month`;
}

function formatOrdinal(value: number): string {
  return moment.localeData().ordinal(value);
}

function formatDateRange({ startDate, endDate }: ScanRule): string | null {
  if (startDate === null || endDate === null) {
    return null;
  }
  return [...new Set([startDate, endDate])].map(formatRuleDate).join('–');
}

function formatRuleDate(date: string): string {
  const fullDate = moment(date, 'YYYY-MM-DD', true);
  // A yearly date is parsed in a leap year, so that 02-29 is valid.
  return fullDate.isValid()
    ? fullDate.format('D MMM YYYY')
    : moment(`2000-${date}`).format('D MMM');
}

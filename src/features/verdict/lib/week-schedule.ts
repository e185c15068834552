import moment from 'moment';

import type { Restriction, ScheduleInterval } from '@/api/types';
import { formatLimit } from '@/features/verdict/lib/rule-text';
import { formatDay, formatTime, MINUTES_PER_DAY, MINUTES_PER_HOUR } from '@/lib/time';

export const RESTRICTION_LABELS: Record<Restriction, string> = {
  free: 'Free',
  limited: 'Time limit',
  paid: 'Paid',
  prohibited: 'No parking',
};

/** Positions are fractions of the day on the wall clock, from 0 to 1. */
export interface ScheduleSegment {
  restriction: Restriction;
  start: number;
  end: number;
}

interface ScheduleDay {
  label: string;
  /** The whole day in words, for screen readers. */
  description: string;
  segments: ScheduleSegment[];
  /** The position of the current time, or null on every day but today. */
  nowPosition: number | null;
}

export function listScheduleDays(
  schedule: ScheduleInterval[],
  now: Date,
  uses24HourClock: boolean,
): ScheduleDay[] {
  const days: [ScheduleInterval, ...ScheduleInterval[]][] = [];
  for (const interval of schedule) {
    const day = days.at(-1);
    if (day && isSameDate(day[0].start, interval.start)) {
      day.push(interval);
    } else {
      days.push([interval]);
    }
  }

  return days.map((intervals) => {
    const { start } = intervals[0];
    const nowPosition = findNowPosition(intervals, now);
    return {
      label: nowPosition === null ? moment.parseZone(start).format('ddd') : 'Today',
      description: `${formatDay(start, now)}: ${describeIntervals(intervals, uses24HourClock)}`,
      segments: intervals.map(createSegment),
      nowPosition,
    };
  });
}

function createSegment({ start, end, restriction }: ScheduleInterval): ScheduleSegment {
  return {
    restriction,
    start: getPosition(moment.parseZone(start)),
    end: isSameDate(start, end) ? getPosition(moment.parseZone(end)) : 1,
  };
}

function findNowPosition(intervals: ScheduleInterval[], now: Date): number | null {
  const interval = intervals.find(({ start, end }) =>
    moment(now).isBetween(start, end, null, '[)'),
  );
  return interval
    ? getPosition(moment(now).utcOffset(moment.parseZone(interval.end).utcOffset()))
    : null;
}

function getPosition(time: moment.Moment): number {
  return (time.hours() * MINUTES_PER_HOUR + time.minutes()) / MINUTES_PER_DAY;
}

/** Compares the dates as written, since the offset can change within a day. */
function isSameDate(first: string, second: string): boolean {
  return moment.parseZone(first).dayOfYear() === moment.parseZone(second).dayOfYear();
}

function describeIntervals(intervals: ScheduleInterval[], uses24HourClock: boolean): string {
  return intervals
    .map(({ start, end, restriction, maxMinutes }) => {
      const limit = maxMinutes === null ? '' : ` (${formatLimit(maxMinutes)} maximum)`;
      const period =
        intervals.length === 1
          ? 'all day'
          : `${formatTime(start, uses24HourClock)} to ${formatTime(end, uses24HourClock)}`;
      return `${RESTRICTION_LABELS[restriction]}${limit} ${period}`;
    })
    .join(', ');
}

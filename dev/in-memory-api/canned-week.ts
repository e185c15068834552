import moment from 'moment';

import type { Schemas } from './types';

/** A Tuesday in New York. Every canned reading is the verdict for this instant. */
export const CANNED_SCAN_TIME = '2027-01-12T15:00:00-05:00';

const DAYS_PER_WEEK = 7;
const HOURS_PER_DAY = 24;

/** Returns the timestamp of `hour` on the day that is `dayOffset` days after the canned scan. */
export function getCannedTime(hour: number, dayOffset = 0): string {
  return moment.parseZone(CANNED_SCAN_TIME).add(dayOffset, 'days').hour(hour).format();
}

/** Each restriction lasts until the next one starts, and the last until midnight. */
export type DayPlan = [startHour: number, restriction: Schemas['Restriction']][];

/** `plansByWeekday` overrides `defaultPlan`; 0 is Sunday. */
export function buildSchedule(
  maxMinutes: number | null,
  defaultPlan: DayPlan,
  plansByWeekday: Partial<Record<number, DayPlan>> = {},
): Schemas['ScanScheduleInterval'][] {
  const firstWeekday = moment.parseZone(CANNED_SCAN_TIME).day();
  return Array.from({ length: DAYS_PER_WEEK }).flatMap((_, dayOffset) => {
    const plan = plansByWeekday[(firstWeekday + dayOffset) % DAYS_PER_WEEK] ?? defaultPlan;
    return plan.map(([startHour, restriction], index) => ({
      start: getCannedTime(startHour, dayOffset),
      end: getCannedTime(plan[index + 1]?.[0] ?? HOURS_PER_DAY, dayOffset),
      restriction,
      maxMinutes: restriction === 'limited' || restriction === 'paid' ? maxMinutes : null,
    }));
  });
}

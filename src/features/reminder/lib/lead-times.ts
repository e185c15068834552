import moment from 'moment';

import type { ScheduleInterval } from '@/api/types';
import { addMinutes, formatTime, MINUTE_MS } from '@/lib/time';

const LEAD_MINUTES = [5, 10, 15, 30] as const;
const MIN_TIME_UNTIL_FIRE_MS = MINUTE_MS;
const LATEST_MORNING_DEADLINE = '09:00:00';
/** The evening alert is at 20:00. */
const EVENING_TO_MIDNIGHT_MINUTES = 240;

export type LeadTimeId = (typeof LEAD_MINUTES)[number] | 'evening_before';

export const DEFAULT_LEAD_TIME_ID = 15;

export interface LeadTime {
  id: LeadTimeId;
  minutes: number;
  fireAt: string;
}

/** Returns the choices for the timestamp `deadline`, shortest first, including any that are past. */
export function listLeadTimes(deadline: string, schedule: ScheduleInterval[]): LeadTime[] {
  const leadTimes: LeadTime[] = LEAD_MINUTES.map((minutes) => ({
    id: minutes,
    minutes,
    fireAt: addMinutes(deadline, -minutes),
  }));
  const fireAt = findEveningBefore(deadline, schedule);
  if (fireAt !== null) {
    const minutes = moment(deadline).diff(fireAt, 'minutes');
    leadTimes.push({ id: 'evening_before', minutes, fireAt });
  }
  return leadTimes;
}

export function isLeadTimeAvailable({ fireAt }: LeadTime, now: Date): boolean {
  return Date.parse(fireAt) - now.getTime() >= MIN_TIME_UNTIL_FIRE_MS;
}

/** Returns the preferred lead time or, if it is unavailable, the longest one that is available. */
export function selectLeadTime(
  leadTimes: LeadTime[],
  preferredId: LeadTimeId,
  now: Date,
): LeadTime | null {
  const availableTimes = leadTimes.filter((leadTime) => isLeadTimeAvailable(leadTime, now));
  return availableTimes.find(({ id }) => id === preferredId) ?? availableTimes.at(-1) ?? null;
}

export function formatLeadTime({ id, fireAt }: LeadTime, uses24HourClock: boolean): string {
  return id === 'evening_before'
    ? `Evening before (${formatTime(fireAt, uses24HourClock)})`
    : `${id} min`;
}

function findEveningBefore(deadline: string, schedule: ScheduleInterval[]): string | null {
  const localDeadline = moment.parseZone(deadline);
  if (localDeadline.format('HH:mm:ss') > LATEST_MORNING_DEADLINE) {
    return null;
  }
  // The schedule's midnight has the UTC offset from before an overnight daylight-saving change.
  const date = localDeadline.format('YYYY-MM-DD');
  const midnight = schedule.find(({ end }) => end.startsWith(`${date}T00:00`))?.end;
  return midnight ? addMinutes(midnight, -EVENING_TO_MIDNIGHT_MINUTES) : null;
}

import moment from 'moment';

import type { ScanSide } from '@/api/types';
import type { ColorName } from '@/constants/design';
import { findCurrentDeadline, getDeadlineLabel } from '@/lib/deadlines';
import { MOVE_REASON_TEXT } from '@/lib/move-reasons';
import {
  formatDuration,
  formatRelativeDay,
  formatTime,
  formatTimeAndDay,
  hasPassed,
  MINUTE_MS,
  MINUTES_PER_HOUR,
} from '@/lib/time';

const WALKING_METERS_PER_MINUTE = 80;

export interface SpotMetric {
  value: string;
  label: string;
  color?: ColorName;
}

/** "Parked at 15:00 · 18 min ago" or "Parked at 15:00 yesterday". */
export function describeParkedTime(parkedAt: string, now: Date, uses24HourClock: boolean): string {
  const text = `Parked at ${formatTimeAndDay(parkedAt, now, uses24HourClock)}`;
  const minutes = moment(now).diff(moment(parkedAt).startOf('minute'), 'minutes');
  const isToday = formatRelativeDay(parkedAt, now) === null;
  return isToday && minutes > 0 ? `${text} · ${formatMinutes(minutes)} ago` : text;
}

export function formatWalkingTime(meters: number): string {
  return formatMinutes(Math.max(1, Math.round(meters / WALKING_METERS_PER_MINUTE)));
}

/** Pass a null `sideVerdict` for an unsigned side. Returns null if there is no deadline. */
export function describeSpotDeadline(
  sideVerdict: ScanSide | null,
  now: Date,
  uses24HourClock: boolean,
): SpotMetric | null {
  if (sideVerdict === null) {
    return { value: 'No sign', label: 'check the next pole', color: 'warning' };
  }
  if (sideVerdict.verdict === 'no') {
    const { title } = MOVE_REASON_TEXT[sideVerdict.moveReason ?? 'no_parking'];
    return { value: 'NO', label: title.toLowerCase(), color: 'danger' };
  }
  const deadline = findCurrentDeadline(sideVerdict, now);
  if (deadline === null) {
    return null;
  }
  const value = formatTime(deadline.moveBy, uses24HourClock);
  const day = formatRelativeDay(deadline.moveBy, now);
  if (hasPassed(deadline.timestamp, now)) {
    return { value, label: day ? `passed ${day}` : 'deadline passed', color: 'danger' };
  }
  const label = getDeadlineLabel(deadline).toLowerCase();
  return { value, label: day ? `${label} ${day}` : label, color: 'warning' };
}

/** "4 min" or "1 h 10 m". Minutes alone are "min", because "m" means metres on this screen. */
function formatMinutes(minutes: number): string {
  return minutes < MINUTES_PER_HOUR ? `${minutes} min` : formatDuration(minutes * MINUTE_MS);
}

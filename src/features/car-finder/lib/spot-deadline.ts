import type { ScanSide } from '@/api/types';
import type { ColorName } from '@/constants/design';
import { findCurrentDeadline, getDeadlineLabel } from '@/features/verdict/lib/deadlines';
import { MOVE_REASON_TEXT } from '@/features/verdict/lib/move-reasons';
import { formatTimeAndDay, hasPassed } from '@/lib/time';

export interface SpotMetric {
  value: string;
  label: string;
  color?: ColorName;
}

/** Pass a null `sideVerdict` for an unsigned side. Returns null if there is no deadline. */
export function describeSpotDeadline(
  sideVerdict: ScanSide | null,
  now: Date,
  uses24HourClock: boolean,
): SpotMetric | null {
  if (sideVerdict === null) {
    return { value: 'No sign', label: 'for this side', color: 'warning' };
  }
  if (sideVerdict.verdict === 'no') {
    const { title } = MOVE_REASON_TEXT[sideVerdict.moveReason ?? 'no_parking'];
    return { value: 'NO', label: title.toLowerCase(), color: 'danger' };
  }
  const deadline = findCurrentDeadline(sideVerdict, now);
  if (deadline === null) {
    return null;
  }
  const value = formatTimeAndDay(deadline.moveBy, now, uses24HourClock);
  return hasPassed(deadline.timestamp, now)
    ? { value, label: 'deadline passed', color: 'danger' }
    : { value, label: getDeadlineLabel(deadline).toLowerCase(), color: 'warning' };
}

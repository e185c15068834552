import moment from 'moment';

import type { ScanDetail } from '@/api/types';
import type { Reminder } from '@/features/reminder/reminder-store';
import { type Deadline, getHorizon } from '@/lib/deadlines';

export const PAID_TIME_PRESETS = [
  { minutes: 30, label: '30 min' },
  { minutes: 60, label: '1 hour' },
  { minutes: 120, label: '2 hours' },
] as const;

/** Paying cannot extend a stay, so a `timestamp` from `postedDeadline` on gives that deadline. */
export function createPaidDeadline(timestamp: string, postedDeadline: Deadline): Deadline {
  return moment(timestamp).isBefore(postedDeadline.timestamp, 'minute')
    ? { timestamp, moveBy: timestamp, reason: 'meter_ends' }
    : postedDeadline;
}

/** Returns `scan` with the reminder's side ending at the time paid for, if that is earlier. */
export function applyPaidTime(scan: ScanDetail, reminder: Reminder): ScanDetail {
  const { timestamp, reason } = reminder.deadline;
  const sides = scan.sides.map((sideVerdict) =>
    sideVerdict.side === reminder.side &&
    moment(timestamp).isBefore(sideVerdict.parkUntil ?? getHorizon(scan))
      ? {
          ...sideVerdict,
          parkUntil: timestamp,
          moveReason: reason,
          extendedParkUntil: null,
          extendedMoveReason: null,
          allowedFrom: null,
        }
      : sideVerdict,
  );
  return { ...scan, sides };
}

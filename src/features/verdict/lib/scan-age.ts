import type { ScanSide, ScanSummary } from '@/api/types';
import { findCurrentDeadline } from '@/lib/deadlines';
import { addMinutes, hasPassed, MINUTES_PER_DAY } from '@/lib/time';

/** After this time, what held at `takenAt` is no longer presented as holding "now". */
const RECENT_SCAN_MINUTES = 5;
const HORIZON_MINUTES = 7 * MINUTES_PER_DAY;

export function isRecentScan({ takenAt }: ScanSummary, now: Date): boolean {
  return !hasPassed(addMinutes(takenAt, RECENT_SCAN_MINUTES), now);
}

/** Returns the timestamp up to which the server looked for a deadline. */
export function getHorizon({ takenAt }: ScanSummary): string {
  return addMinutes(takenAt, HORIZON_MINUTES);
}

/** Whether a permitted stay is past its last deadline or, without one, past the horizon. */
export function hasStayExpired(scan: ScanSummary, sideVerdict: ScanSide, now: Date): boolean {
  const end = findCurrentDeadline(sideVerdict, now)?.timestamp ?? getHorizon(scan);
  return sideVerdict.verdict !== 'no' && hasPassed(end, now);
}

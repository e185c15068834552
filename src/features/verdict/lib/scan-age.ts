import type { ScanSummary } from '@/api/types';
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

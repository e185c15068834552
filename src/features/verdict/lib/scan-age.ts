import type { ScanSummary } from '@/api/types';
import { addMinutes, hasPassed } from '@/lib/time';

/** After this time, what held at `takenAt` is no longer presented as holding "now". */
const RECENT_SCAN_MINUTES = 5;

export function isRecentScan({ takenAt }: ScanSummary, now: Date): boolean {
  return !hasPassed(addMinutes(takenAt, RECENT_SCAN_MINUTES), now);
}

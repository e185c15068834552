import type { Usage } from '@/api/types';
import { hasPassed } from '@/lib/time';

/** Returns null if unlimited. A cached count no longer applies once its quota day has ended. */
export function getRemainingScanCount(usage: Usage, now: Date): number | null {
  return hasPassed(usage.resetsAt, now) ? usage.limit : usage.remaining;
}

/** False while `usage` is unknown: the server then decides. */
export function isQuotaExhausted(usage: Usage | undefined, now: Date): boolean {
  return usage !== undefined && getRemainingScanCount(usage, now) === 0;
}

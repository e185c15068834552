import type { Usage } from '@/api/types';

/** Returns null if unlimited. A cached count no longer applies once its quota day has ended. */
export function getRemainingScanCount(usage: Usage, now: Date): number | null {
  return now >= new Date(usage.resetsAt) ? usage.limit : usage.remaining;
}

/** False while `usage` is unknown: the server then decides. */
export function isQuotaExhausted(usage: Usage | undefined, now: Date): boolean {
  return usage !== undefined && getRemainingScanCount(usage, now) === 0;
}

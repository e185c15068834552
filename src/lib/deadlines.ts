import type { MoveReason, ScanDetail, ScanSide, Side } from '@/api/types';
import { findSideVerdict } from '@/lib/sides';
import { addMinutes, formatTimeAndDay, hasPassed } from '@/lib/time';

export interface Deadline {
  timestamp: string;
  /** The time to display: one minute before `timestamp` if a restriction starts then. */
  moveBy: string;
  reason: MoveReason;
}

/** Returns the side's `parkUntil`, then its `extendedParkUntil`, omitting those that are null. */
export function listDeadlines(sideVerdict: ScanSide): Deadline[] {
  const { verdict, parkUntil, moveReason, extendedParkUntil, extendedMoveReason } = sideVerdict;
  const deadlines: Deadline[] = [];
  if (parkUntil !== null && moveReason !== null) {
    const deadline = createDeadline(parkUntil, moveReason);
    // A limited stay is worded "Park until", which names the end itself.
    const isLimitedStay = verdict === 'yes_limited' && moveReason !== 'meter_starts';
    deadlines.push(isLimitedStay ? { ...deadline, moveBy: parkUntil } : deadline);
  }
  if (extendedParkUntil !== null && extendedMoveReason !== null) {
    deadlines.push(createDeadline(extendedParkUntil, extendedMoveReason));
  }
  return deadlines;
}

function listUpcomingDeadlines(sideVerdict: ScanSide, now: Date): Deadline[] {
  return listDeadlines(sideVerdict).filter(({ timestamp }) => !hasPassed(timestamp, now));
}

/** Returns null if `side` has no deadline after `now`, and so can have no reminder. */
export function findNextDeadline(scan: ScanDetail, side: Side, now: Date): Deadline | null {
  const sideVerdict = findSideVerdict(scan, side);
  return sideVerdict && (listUpcomingDeadlines(sideVerdict, now)[0] ?? null);
}

/** Returns the next deadline, else the last one that passed, or null if the side has none. */
export function findCurrentDeadline(sideVerdict: ScanSide, now: Date): Deadline | null {
  return listUpcomingDeadlines(sideVerdict, now)[0] ?? listDeadlines(sideVerdict).at(-1) ?? null;
}

export function getDeadlineLabel({ reason }: Deadline): string {
  return reason === 'meter_starts' ? 'Pay or move by' : 'Move by';
}

/** "Move by 17:00" or "Pay or move by 08:59 tomorrow". */
export function formatDeadline(deadline: Deadline, now: Date, uses24HourClock: boolean): string {
  return `${getDeadlineLabel(deadline)} ${formatTimeAndDay(deadline.moveBy, now, uses24HourClock)}`;
}

function createDeadline(timestamp: string, reason: MoveReason): Deadline {
  const isRestrictionStart = reason !== 'time_limit' && reason !== 'meter_ends';
  return { timestamp, reason, moveBy: isRestrictionStart ? addMinutes(timestamp, -1) : timestamp };
}

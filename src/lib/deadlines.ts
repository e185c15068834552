import type { MoveReason, ScanDetail, ScanSide, ScanSummary, Side } from '@/api/types';
import { findSideVerdict } from '@/lib/sides';
import {
  addMinutes,
  DAYS_PER_WEEK,
  formatTimeAndDay,
  hasPassed,
  MINUTES_PER_DAY,
} from '@/lib/time';

const HORIZON_MINUTES = DAYS_PER_WEEK * MINUTES_PER_DAY;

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

/** At a meter that has no end and no limit, only the time paid for ends the stay. */
export function isUnlimitedMeter({ isPaymentRequired, parkUntil }: ScanSide): boolean {
  return isPaymentRequired && parkUntil === null;
}

/** Returns null if `side` has no deadline after `now`, and so can have no reminder. */
export function findNextDeadline(scan: ScanDetail, side: Side, now: Date): Deadline | null {
  const sideVerdict = findSideVerdict(scan, side);
  if (sideVerdict && isUnlimitedMeter(sideVerdict) && !hasStayExpired(scan, sideVerdict, now)) {
    return createDeadline(getHorizon(scan), 'meter_ends');
  }
  return sideVerdict && (listUpcomingDeadlines(sideVerdict, now)[0] ?? null);
}

/** Returns the next deadline, else the last one that passed, or null if the side has none. */
export function findCurrentDeadline(sideVerdict: ScanSide, now: Date): Deadline | null {
  return listUpcomingDeadlines(sideVerdict, now)[0] ?? listDeadlines(sideVerdict).at(-1) ?? null;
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

import type { ScanDetail, ScanSide, Side, Verdict } from '@/api/types';
import type { BadgeProps } from '@/components/badge';
import type { Tone } from '@/constants/design';
import { VERDICT_BADGES } from '@/constants/verdicts';
import { isRecentScan } from '@/features/verdict/lib/scan-age';
import {
  type Deadline,
  findCurrentDeadline,
  getDeadlineLabel,
  getHorizon,
  hasStayExpired,
  listDeadlines,
} from '@/lib/deadlines';
import { MOVE_REASON_TEXT } from '@/lib/move-reasons';
import { findSideVerdict } from '@/lib/sides';
import { formatTimeAndDay, formatTimeLeft, hasPassed } from '@/lib/time';

export type VerdictStatus = Verdict | 'expired' | 'unsigned';

export const STATUS_BADGES: Record<VerdictStatus, BadgeProps> = {
  ...VERDICT_BADGES,
  expired: { label: 'EXPIRED', tone: 'danger' },
  unsigned: { label: 'UNKNOWN', tone: 'neutral' },
};

/** Returns the tone of a low-confidence verdict, which is never green. */
export function getUncertainTone(tone: Tone): Tone {
  return tone === 'success' ? 'warning' : tone;
}

/** `headline` and `suffix` form one sentence. `details` are separate lines. */
interface Wording {
  headline: string;
  suffix?: string;
  details: string[];
}

export interface VerdictSummary extends Wording {
  status: VerdictStatus;
}

/** Words the verdict of one side as it stands at `now`, which can be long after the scan. */
export function summarizeVerdict(
  scan: ScanDetail,
  side: Side,
  now: Date,
  uses24HourClock: boolean,
): VerdictSummary {
  const formatTime = (timestamp: string) => formatTimeAndDay(timestamp, now, uses24HourClock);
  const sideVerdict = findSideVerdict(scan, side);
  if (sideVerdict === null) {
    return {
      status: 'unsigned',
      headline: 'No sign here',
      suffix: 'for this side — check the next pole',
      details: [],
    };
  }
  const { verdict } = sideVerdict;
  if (verdict === 'no') {
    return { status: verdict, ...describeProhibition(sideVerdict, now, formatTime) };
  }

  const deadline = findCurrentDeadline(sideVerdict, now);
  if (hasStayExpired(scan, sideVerdict, now)) {
    return {
      status: 'expired',
      headline: deadline ? 'Deadline passed' : 'Over 7 days old',
      suffix: deadline ? `at ${formatTime(deadline.timestamp)}` : undefined,
      details: [
        `Was ${VERDICT_BADGES[verdict].label} when scanned`,
        'Move your car, or scan again',
      ],
    };
  }

  const restrictions = listRestrictions(sideVerdict, deadline);
  if (deadline === null) {
    const period = isRecentScan(scan, now)
      ? 'for the next 7 days'
      : `up to ${formatTime(getHorizon(scan))}`;
    const headline = 'No limit posted';
    const suffix = `${period}. City rules may still apply.`;
    // As a headline at a meter, this sentence would read as free parking.
    return sideVerdict.isPaymentRequired
      ? {
          status: verdict,
          headline: 'Pay to park',
          details: [...restrictions, `${headline} ${suffix}`],
        }
      : { status: verdict, headline, suffix, details: restrictions };
  }
  const wording = describeDeadline(sideVerdict, deadline, now, formatTime);
  return { status: verdict, ...wording, details: [...restrictions, ...wording.details] };
}

type TimeFormatter = (timestamp: string) => string;

function describeProhibition(
  { moveReason, allowedFrom, requiredPermitZones }: ScanSide,
  now: Date,
  formatTime: TimeFormatter,
): Wording {
  const headline =
    moveReason === 'permit_only' && requiredPermitZones.length > 0
      ? describePermitZones(requiredPermitZones)
      : MOVE_REASON_TEXT[moveReason ?? 'no_parking'].title;
  if (allowedFrom === null) {
    return { headline, details: ['All day, all week'] };
  }
  // Another prohibition may have started since, so a past end is no permission.
  const detail = hasPassed(allowedFrom, now)
    ? 'Out of date: scan again before you park'
    : `Allowed from ${formatTime(allowedFrom)}`;
  return { headline, details: [detail] };
}

function describeDeadline(
  sideVerdict: ScanSide,
  deadline: Deadline,
  now: Date,
  formatTime: TimeFormatter,
): Wording {
  const { timestamp, moveBy, reason } = deadline;
  const time = formatTime(moveBy);
  const details = [describeOutcome(sideVerdict, deadline, formatTime)];
  if (moveBy === timestamp) {
    return {
      headline: `Park until ${time}`,
      suffix: `(${formatTimeLeft(timestamp, now)})`,
      details,
    };
  }
  const headline = `${getDeadlineLabel(deadline)} ${time}`;
  return reason === 'street_cleaning'
    ? { headline, suffix: 'for street cleaning', details: [] }
    : { headline, details };
}

function describeOutcome(
  sideVerdict: ScanSide,
  deadline: Deadline,
  formatTime: TimeFormatter,
): string {
  const outcome = `Then ${MOVE_REASON_TEXT[deadline.reason].outcome}`;
  // `allowedFrom` and the extension both refer to `parkUntil`.
  if (deadline.timestamp !== sideVerdict.parkUntil) {
    return outcome;
  }
  const [, extension] = listDeadlines(sideVerdict);
  if (extension) {
    const cause = deadline.reason === 'meter_ends' ? 'Free after that' : 'The limit lifts by then';
    return `${cause}, so you can stay until ${formatTime(extension.moveBy)}`;
  }
  const { allowedFrom } = sideVerdict;
  return allowedFrom === null ? outcome : `${outcome} until ${formatTime(allowedFrom)}`;
}

function listRestrictions(sideVerdict: ScanSide, deadline: Deadline | null): string[] {
  const { requiredPermitZones, isPaymentRequired, moveReason, conditions } = sideVerdict;
  const restrictions = conditions.map((condition) => `Check first: ${condition}`);
  if (requiredPermitZones.length > 0) {
    restrictions.push(describePermitZones(requiredPermitZones));
  }
  const hasMeterEnded = moveReason === 'meter_ends' && deadline?.reason !== moveReason;
  if (isPaymentRequired && !hasMeterEnded) {
    restrictions.push('Payment required');
  }
  return restrictions;
}

export function describePermitZones(zones: string[]): string {
  return `Permit zone ${zones.join(' or ')} only`;
}

import moment from 'moment';

import { buildSchedule } from './canned-week';
import type { Schemas } from './types';

/** The part of a scan that the server derives from the photo. */
export type Reading = Omit<
  Schemas['ScanDetail'],
  'id' | 'takenAt' | 'timezone' | 'lat' | 'lng' | 'address' | 'expiresAt' | 'priority' | 'reminder'
>;

const PAST_DUE_GRACE_DAYS = 3;

export function buildRule(overrides: Partial<Schemas['ScanRule']>): Schemas['ScanRule'] {
  return {
    id: crypto.randomUUID(),
    kind: 'no_parking',
    side: 'both',
    days: [0, 1, 2, 3, 4, 5, 6],
    startTime: '00:00',
    endTime: '24:00',
    weeksOfMonth: null,
    daysOfMonth: null,
    startDate: null,
    endDate: null,
    includesHolidays: false,
    maxMinutes: null,
    permitZone: null,
    condition: null,
    exceptions: [],
    rawText: 'NO PARKING ANY TIME',
    box: { x: 0.33, y: 0.36, width: 0.34, height: 0.22 },
    activeNow: true,
    nextStart: null,
    isExempt: false,
    ...overrides,
  };
}

export function buildSide(overrides: Partial<Schemas['ScanSide']>): Schemas['ScanSide'] {
  return {
    side: 'both',
    verdict: 'yes',
    parkUntil: null,
    moveReason: null,
    extendedParkUntil: null,
    extendedMoveReason: null,
    allowedFrom: null,
    isPaymentRequired: false,
    requiredPermitZones: [],
    usedPermitZones: [],
    conditions: [],
    schedule: buildSchedule(null, [[0, 'free']]),
    ...overrides,
  };
}

/** The first entry of `sides` is the headline. */
export function buildReading(overrides: Partial<Reading>): Reading {
  const headline = overrides.sides?.[0];
  return {
    status: 'done',
    failureReason: null,
    confidence: 0.95,
    isLowConfidence: false,
    verdict: headline?.verdict ?? null,
    parkUntil: headline?.parkUntil ?? null,
    moveReason: headline?.moveReason ?? null,
    allowedFrom: headline?.allowedFrom ?? null,
    extendedParkUntil: headline?.extendedParkUntil ?? null,
    headlineSide: headline?.side ?? null,
    sides: [],
    unsignedSide: null,
    rules: [],
    unreadPanels: [],
    ...overrides,
  };
}

/** A paid period starts at `now`. A past-due or expired period ended one day before `now`. */
export function buildSubscription(
  { store, plan, status }: Pick<Schemas['SubscriptionSummary'], 'store' | 'plan' | 'status'>,
  now: Date,
): Schemas['SubscriptionSummary'] {
  const periodEnd =
    status === 'active' || status === 'canceled'
      ? moment(now).add(1, plan === 'yearly' ? 'year' : 'month')
      : moment(now).subtract(1, 'day');
  const graceDays = status === 'past_due' ? PAST_DUE_GRACE_DAYS : 0;
  return {
    store,
    plan,
    status,
    currentPeriodEnd: periodEnd.toISOString(),
    premiumUntil: periodEnd.clone().add(graceDays, 'days').toISOString(),
  };
}

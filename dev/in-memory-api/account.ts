import moment from 'moment';

import type { Clock } from '@/services';

import { buildSubscription } from './builders';
import { CANNED_SCAN_TIME } from './canned-week';
import { RouteError } from './errors';
import { READINGS } from './readings';
import type { Schemas } from './types';

const FREE_DAILY_SCAN_LIMIT = 3;
const FREE_HISTORY_DAYS = 7;
const TRIAL_DAYS = 30;
const UTC_OFFSET_MINUTES = moment.parseZone(CANNED_SCAN_TIME).utcOffset();

/** One user's data. Tests arrange it directly, and the routes read and change it. */
export class Account {
  readonly id = crypto.randomUUID();
  scans: Schemas['ScanDetail'][] = [];
  /** Today's completed uploads. `addScan` does not count. */
  usedScanCount = 0;
  permitZones: string[] = [];
  subscription: Schemas['SubscriptionSummary'] | null = null;
  trialEndsAt: string | null = null;

  constructor(
    readonly email: string,
    private readonly clock: Clock,
  ) {}

  setSubscriptionStatus(status: Schemas['SubscriptionStatus']): void {
    this.subscription = buildSubscription(
      { store: 'app_store', plan: 'yearly', status },
      this.clock.getNow(),
    );
  }

  /** The default is the two-hour reading, taken now, with a location. */
  addScan(overrides: Partial<Schemas['ScanDetail']> = {}): Schemas['ScanDetail'] {
    const takenAt = moment(overrides.takenAt ?? this.clock.getNow()).utcOffset(UTC_OFFSET_MINUTES);
    const scan: Schemas['ScanDetail'] = {
      ...READINGS.twoHourLimit,
      id: crypto.randomUUID(),
      timezone: 'America/New_York',
      lat: 40.6889,
      lng: -73.9763,
      address: '418 Alder Street',
      expiresAt: this.isPremium() ? null : takenAt.clone().add(FREE_HISTORY_DAYS, 'days').format(),
      priority: this.isPremium(),
      reminder: null,
      ...overrides,
      takenAt: takenAt.format(),
    };
    this.deleteScan(scan.id);
    this.scans.unshift(scan);
    if (scan.status === 'done' && scan.lat !== null) {
      this.trialEndsAt ??= takenAt.clone().add(TRIAL_DAYS, 'days').format();
    }
    return scan;
  }

  deleteScan(scanId: string): void {
    this.scans = this.scans.filter(({ id }) => id !== scanId);
  }

  /** Returns the scans that have not expired, newest first. */
  listScans(): Schemas['ScanDetail'][] {
    const isPremium = this.isPremium();
    return this.scans
      .filter(({ expiresAt }) => isPremium || expiresAt === null || this.isInFuture(expiresAt))
      .sort((first, second) => Date.parse(second.takenAt) - Date.parse(first.takenAt));
  }

  getScan(scanId: string): Schemas['ScanDetail'] {
    const scan = this.listScans().find(({ id }) => id === scanId);
    if (scan === undefined) {
      throw new RouteError('not_found');
    }
    return scan;
  }

  getSpot(): Schemas['Spot'] | null {
    let hasNewerScanWithoutLocation = false;
    for (const scan of this.listScans()) {
      const { lat, lng, address, timezone, verdict, parkUntil, moveReason } = scan;
      if (verdict === null) {
        continue;
      }
      if (lat !== null && lng !== null) {
        return {
          scanId: scan.id,
          parkedAt: scan.takenAt,
          lat,
          lng,
          address,
          timezone,
          verdict,
          parkUntil,
          moveReason,
          hasNewerScanWithoutLocation,
        };
      }
      hasNewerScanWithoutLocation = true;
    }
    return null;
  }

  getUsage(): Schemas['Usage'] {
    const limit = this.isPremium() ? null : FREE_DAILY_SCAN_LIMIT;
    const today = moment(this.clock.getNow()).utcOffset(UTC_OFFSET_MINUTES).startOf('day');
    return {
      used: this.usedScanCount,
      limit,
      remaining: limit === null ? null : Math.max(0, limit - this.usedScanCount),
      resetsAt: today.add(1, 'day').format(),
    };
  }

  getProfile(): Schemas['UserProfile'] {
    const trialEndsAt = this.isPremium() ? null : this.trialEndsAt;
    return {
      id: this.id,
      email: this.email,
      tier: this.isPremium() ? 'premium' : 'free',
      createdAt: CANNED_SCAN_TIME,
      permitZones: this.permitZones,
      subscription: this.subscription,
      carFinder: { isAvailable: trialEndsAt === null || this.isInFuture(trialEndsAt), trialEndsAt },
    };
  }

  private isPremium(): boolean {
    return this.subscription !== null && this.isInFuture(this.subscription.premiumUntil);
  }

  private isInFuture(timestamp: string): boolean {
    return new Date(timestamp) > this.clock.getNow();
  }
}

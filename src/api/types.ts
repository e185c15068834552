import type { components } from '@/api/schema';

export type Schemas = components['schemas'];

export type Box = Schemas['Box'];
export type MoveReason = Schemas['MoveReason'];
export type Restriction = Schemas['Restriction'];
export type RuleKind = Schemas['RuleKind'];
export type ScanDetail = Schemas['ScanDetail'];
export type ScanPage = Schemas['ScanPage'];
export type ScanRule = Schemas['ScanRule'];
export type ScanSide = Schemas['ScanSide'];
export type ScanStage = Schemas['ScanStage'];
export type ScanSummary = Schemas['ScanSummary'];
export type ScheduleInterval = Schemas['ScanScheduleInterval'];
export type Side = Schemas['Side'];
export type Spot = Schemas['Spot'];
export type Subscription = Schemas['SubscriptionSummary'];
export type Usage = Schemas['Usage'];
export type UserProfile = Schemas['UserProfile'];
export type Verdict = Schemas['Verdict'];

/** The fields of `POST /scans` other than the photo. */
export type ScanMetadata = Omit<Schemas['ScanUpload'], 'photo'>;

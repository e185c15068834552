import type { components } from '@/api/schema';

export type Schemas = components['schemas'];

export type ScanDetail = Schemas['ScanDetail'];
export type ScanPage = Schemas['ScanPage'];
export type ScanStage = Schemas['ScanStage'];
export type ScanSummary = Schemas['ScanSummary'];
export type Usage = Schemas['Usage'];
export type UserProfile = Schemas['UserProfile'];
export type Verdict = Schemas['Verdict'];

/** The fields of `POST /scans` other than the photo. */
export type ScanMetadata = Omit<Schemas['ScanUpload'], 'photo'>;

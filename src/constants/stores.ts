import type { Subscription } from '@/api/types';

export const STORE_NAMES: Record<Subscription['store'], string> = {
  app_store: 'the App Store',
  google_play: 'Google Play',
};

import type { ImageSource } from 'expo-image';

import type { Purchase } from './billing';
import type { Coordinates } from './location';
import type { Unsubscribe } from './types';

export interface Clock {
  getNow(): Date;
}

/** The phone's regional settings. They can change while the app runs. */
export interface Locale {
  /** Returns an IANA name, such as `America/New_York`. */
  getTimeZone(): string;
  uses24HourClock(): boolean;
  usesMetricSystem(): boolean;
}

export interface Lifecycle {
  /** Calls `listener` each time the app returns to the foreground, but not at launch. */
  subscribeToForeground(listener: () => void): Unsubscribe;
  hideSplashScreen(): void;
  /** Applies the in-app preference to system views, such as the keyboard and the navigation bar. */
  setColorScheme(colorScheme: 'system' | 'light' | 'dark'): void;
}

/** Each method leaves the app, and rejects if no other app can handle the link. */
export interface Links {
  openAppSettings(): Promise<void>;
  openWalkingDirections(destination: Coordinates): Promise<void>;
  openStoreSubscriptions(store: Purchase['store']): Promise<void>;
  openWebPage(url: string): Promise<void>;
}

/** From the build settings. An address that is not set is undefined or empty. */
export interface LegalUrls {
  terms?: string;
  privacy?: string;
}

export type HapticFeedback = 'impact' | 'success' | 'warning' | 'error';

export interface Haptics {
  playFeedback(feedback: HapticFeedback): void;
}

export interface RemoteImages {
  /** Returns the expo-image source for an API URL that requires the session token. Memoize it. */
  getSource(url: string, token: string): ImageSource;
  clearCache(): Promise<void>;
}

export interface CrashReporter {
  /** `error` must contain no e-mail address, coordinates or photo. */
  reportError(error: unknown): void;
}

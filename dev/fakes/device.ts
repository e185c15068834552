import { createStore, type StoreApi } from 'zustand/vanilla';

import type {
  Coordinates,
  HapticFeedback,
  NotificationText,
  PermissionStatus,
  Purchase,
  PurchaseResult,
} from '@/services';

interface FakeNotification {
  id: string;
  fireAt: Date;
  text: NotificationText;
  scanId: string;
}

export type OpenedLink =
  | { target: 'appSettings' | 'exactAlarmSettings' }
  | { target: 'storeSubscriptions'; store: Purchase['store'] }
  | { target: 'webPage'; url: string }
  | { target: 'walkingDirections'; destination: Coordinates };

export type PermissionKey = 'cameraPermission' | 'locationPermission' | 'notificationPermission';

export interface FakeDeviceState extends Record<PermissionKey, PermissionStatus> {
  // Conditions, which tests and the preview's controls set.
  promptAnswer: 'granted' | 'denied';
  isOnline: boolean;
  clockOffsetMs: number;
  timeZone: string;
  uses24HourClock: boolean;
  usesMetricSystem: boolean;
  isCameraAvailable: boolean;
  cameraPhotoUri: string;
  position: Coordinates | null;
  address: string | null;
  isMapAvailable: boolean;
  requiresExactAlarmAccess: boolean;
  isStoreAvailable: boolean;
  purchaseStatus: PurchaseResult['status'];

  // Stored data.
  token: string | null;
  storedItems: Partial<Record<string, string>>;
  photoUris: Partial<Record<string, string>>;
  ownedPurchase: Purchase | null;

  // Calls from the app.
  scheduledNotifications: FakeNotification[];
  openedLinks: OpenedLink[];
  playedHaptics: HapticFeedback[];
  reportedErrors: unknown[];
  isSplashScreenVisible: boolean;

  // Events from the operating system.
  firedNotifications: FakeNotification[];
  unhandledTap: FakeNotification | null;
  foregroundCount: number;
}

/** The state of a simulated phone, which every fake service reads and writes. */
export interface FakeDevice extends StoreApi<FakeDeviceState> {
  getNow: () => Date;
  /** The clock keeps running from `instant`. */
  setNow: (instant: Date | string) => void;
  returnToForeground: () => void;
  fireNotification: (notification: FakeNotification) => void;
  fireDueNotifications: () => void;
  tapNotification: (notification: FakeNotification) => void;
}

const DEFAULT_STATE: FakeDeviceState = {
  cameraPermission: 'granted',
  locationPermission: 'granted',
  notificationPermission: 'granted',
  promptAnswer: 'granted',
  isOnline: true,
  clockOffsetMs: 0,
  timeZone: 'America/New_York',
  uses24HourClock: true,
  usesMetricSystem: true,
  isCameraAvailable: true,
  cameraPhotoUri: 'file:///camera/photo.jpg',
  position: { latitude: 40.6862, longitude: -73.9776 },
  address: '418 Alder Street',
  isMapAvailable: true,
  requiresExactAlarmAccess: false,
  isStoreAvailable: true,
  purchaseStatus: 'purchased',
  token: null,
  storedItems: {},
  photoUris: {},
  ownedPurchase: null,
  scheduledNotifications: [],
  openedLinks: [],
  playedHaptics: [],
  reportedErrors: [],
  isSplashScreenVisible: true,
  firedNotifications: [],
  unhandledTap: null,
  foregroundCount: 0,
};

export function createFakeDevice(initialState: Partial<FakeDeviceState> = {}): FakeDevice {
  const store = createStore<FakeDeviceState>(() => ({ ...DEFAULT_STATE, ...initialState }));
  const getNow = (): Date => new Date(Date.now() + store.getState().clockOffsetMs);

  function fireNotification(notification: FakeNotification): void {
    store.setState(({ scheduledNotifications, firedNotifications }) => ({
      scheduledNotifications: scheduledNotifications.filter(({ id }) => id !== notification.id),
      firedNotifications: [...firedNotifications, notification],
    }));
  }

  return {
    ...store,
    getNow,
    setNow: (instant) =>
      store.setState({ clockOffsetMs: new Date(instant).getTime() - Date.now() }),
    returnToForeground: () =>
      store.setState(({ foregroundCount }) => ({ foregroundCount: foregroundCount + 1 })),
    fireNotification,
    fireDueNotifications: () =>
      store
        .getState()
        .scheduledNotifications.filter(({ fireAt }) => fireAt <= getNow())
        .forEach(fireNotification),
    tapNotification: (notification) =>
      store.setState(({ firedNotifications }) => ({
        firedNotifications: firedNotifications.filter(({ id }) => id !== notification.id),
        unhandledTap: notification,
      })),
  };
}

import * as Location from 'expo-location';
import { Platform } from 'react-native';

import type { Coordinates, LocationService } from '../location';
import { getPermissionStatus, getPromptResult } from './permission';

// The upload waits for the position and the address.
const POSITION_TIMEOUT_MS = 2000;
const ADDRESS_TIMEOUT_MS = 1000;

// With only approximate location allowed, a fix is kilometres from the car.
const MAX_FIX_ERROR_METERS = 200;

// A fix this recent and accurate is used without waiting for a new one.
const RECENT_FIX_LIMITS: Location.LocationLastKnownOptions = { maxAge: 5000, requiredAccuracy: 30 };
// An older fix could be from the drive, and would lead the user to the wrong street.
const FALLBACK_FIX_LIMITS: Location.LocationLastKnownOptions = {
  maxAge: 30_000,
  requiredAccuracy: MAX_FIX_ERROR_METERS,
};

const FIX_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.High,
  mayShowUserSettingsDialog: false,
};
const WATCH_DISTANCE_METERS = 5;

/** Returns null if `operation` rejects or takes longer than `timeoutMs`. */
function awaitOptionalResult<Result>(
  operation: Promise<Result>,
  timeoutMs: number,
): Promise<Result | null> {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, timeoutMs, null);
    void operation.then(resolve, () => resolve(null)).finally(() => clearTimeout(timer));
  });
}

function getLastKnownFix(
  limits: Location.LocationLastKnownOptions,
): Promise<Location.LocationObject | null> {
  return Location.getLastKnownPositionAsync(limits).catch(() => null);
}

async function getNewFix(): Promise<Location.LocationObject | null> {
  const fix = await awaitOptionalResult(
    Location.getCurrentPositionAsync(FIX_OPTIONS),
    POSITION_TIMEOUT_MS,
  );
  const errorMeters = fix?.coords.accuracy ?? Infinity;
  return errorMeters <= MAX_FIX_ERROR_METERS ? fix : null;
}

function getCoordinates({ coords }: Location.LocationObject): Coordinates {
  return { latitude: coords.latitude, longitude: coords.longitude };
}

function formatAddress(address: Location.LocationGeocodedAddress): string | null {
  // On iOS `name` is the street line in local order. On Android it is often only the number.
  if (Platform.OS === 'ios') {
    return address.name;
  }
  return address.street && [address.streetNumber, address.street].filter(Boolean).join(' ');
}

export const location: LocationService = {
  getPermission: async () => getPermissionStatus(await Location.getForegroundPermissionsAsync()),
  requestPermission: async () =>
    getPromptResult(await Location.requestForegroundPermissionsAsync()),

  getPosition: async () => {
    const fix =
      (await getLastKnownFix(RECENT_FIX_LIMITS)) ??
      (await getNewFix()) ??
      (await getLastKnownFix(FALLBACK_FIX_LIMITS));
    return fix && getCoordinates(fix);
  },

  watchPosition: (listener) => {
    // The watch rejects without permission, or while location services are off.
    const pendingSubscription = Location.watchPositionAsync(
      { ...FIX_OPTIONS, distanceInterval: WATCH_DISTANCE_METERS },
      (fix) => listener(getCoordinates(fix)),
    ).catch(() => null);
    return () => void pendingSubscription.then((subscription) => subscription?.remove());
  },

  getAddress: async (position) => {
    const addresses = await awaitOptionalResult(
      Location.reverseGeocodeAsync(position),
      ADDRESS_TIMEOUT_MS,
    );
    return addresses?.[0] ? formatAddress(addresses[0]) : null;
  },
};

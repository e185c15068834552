import * as Location from 'expo-location';
import { Platform } from 'react-native';

import { location } from '@/services/device/location';

jest.mock('expo-location');

const POSITION = { latitude: 40.6862, longitude: -73.9776 };
const FIX = {
  coords: { ...POSITION, accuracy: 5, altitude: 0, altitudeAccuracy: 5, heading: 0, speed: 0 },
  timestamp: 0,
};
const EMPTY_ADDRESS = {
  city: null,
  country: null,
  district: null,
  formattedAddress: null,
  isoCountryCode: null,
  name: null,
  postalCode: null,
  region: null,
  street: null,
  streetNumber: null,
  subregion: null,
  timezone: null,
};
const PENDING_PROMISE = new Promise<never>(() => {});

const locationMock = jest.mocked(Location);

function setLastFixAge(ageMs: number) {
  locationMock.getLastKnownPositionAsync.mockImplementation(async ({ maxAge = Infinity } = {}) =>
    ageMs <= maxAge ? FIX : null,
  );
}

async function awaitAfterTimeouts<Result>(promise: Promise<Result>) {
  await jest.runAllTimersAsync();
  return promise;
}

describe('getPosition', () => {
  test('uses a recent fix without requesting a new one', async () => {
    setLastFixAge(1000);

    expect(await location.getPosition()).toEqual(POSITION);
    expect(locationMock.getCurrentPositionAsync).not.toHaveBeenCalled();
  });

  test('requests a new fix if the last one is old', async () => {
    setLastFixAge(600_000);
    locationMock.getCurrentPositionAsync.mockResolvedValue(FIX);

    expect(await location.getPosition()).toEqual(POSITION);
  });

  test('uses a fix from 20 seconds ago if a new one times out', async () => {
    setLastFixAge(20_000);
    locationMock.getCurrentPositionAsync.mockReturnValue(PENDING_PROMISE);

    expect(await awaitAfterTimeouts(location.getPosition())).toEqual(POSITION);
  });

  test('never uses a fix from minutes ago', async () => {
    setLastFixAge(120_000);
    locationMock.getCurrentPositionAsync.mockReturnValue(PENDING_PROMISE);

    expect(await awaitAfterTimeouts(location.getPosition())).toBeNull();
  });

  test('ignores the fix of an approximate location permission', async () => {
    setLastFixAge(600_000);
    locationMock.getCurrentPositionAsync.mockResolvedValue({
      ...FIX,
      coords: { ...FIX.coords, accuracy: 2000 },
    });

    expect(await location.getPosition()).toBeNull();
  });

  test('returns null without permission', async () => {
    locationMock.getLastKnownPositionAsync.mockRejectedValue(new Error('Not authorized'));
    locationMock.getCurrentPositionAsync.mockRejectedValue(new Error('Not authorized'));

    expect(await location.getPosition()).toBeNull();
  });
});

describe('watchPosition', () => {
  const subscription = { remove: jest.fn() };

  test('reports the coordinates of each fix', () => {
    locationMock.watchPositionAsync.mockResolvedValue(subscription);
    const listener = jest.fn();
    location.watchPosition(listener);

    locationMock.watchPositionAsync.mock.lastCall?.[1](FIX);

    expect(listener).toHaveBeenCalledWith(POSITION);
  });

  test('stops a watch that starts after unsubscribing', async () => {
    locationMock.watchPositionAsync.mockResolvedValue(subscription);

    const unsubscribe = location.watchPosition(jest.fn());
    unsubscribe();
    await jest.runAllTimersAsync();

    expect(subscription.remove).toHaveBeenCalled();
  });
});

describe('getAddress', () => {
  test('returns the number and the street', async () => {
    const name = Platform.OS === 'ios' ? '418 Alder Street' : '418';
    locationMock.reverseGeocodeAsync.mockResolvedValue([
      { ...EMPTY_ADDRESS, name, streetNumber: '418', street: 'Alder Street' },
    ]);

    expect(await location.getAddress(POSITION)).toBe('418 Alder Street');
  });

  test('returns null for a result without a street', async () => {
    locationMock.reverseGeocodeAsync.mockResolvedValue([EMPTY_ADDRESS]);

    expect(await location.getAddress(POSITION)).toBeNull();
  });

  test('returns null if the geocoder fails', async () => {
    locationMock.reverseGeocodeAsync.mockRejectedValue(new Error('Network error'));

    expect(await location.getAddress(POSITION)).toBeNull();
  });

  test('returns null if the geocoder times out', async () => {
    locationMock.reverseGeocodeAsync.mockReturnValue(PENDING_PROMISE);

    expect(await awaitAfterTimeouts(location.getAddress(POSITION))).toBeNull();
  });
});

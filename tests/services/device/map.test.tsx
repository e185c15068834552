import { fireEvent, render, screen } from '@testing-library/react-native';
import assert from 'node:assert';
import { Platform, Text } from 'react-native';
import MapView from 'react-native-maps';

import type { Coordinates } from '@/services';
import { createMapService } from '@/services/device/map';

const mockAnimateToRegion = jest.fn();

jest.mock('react-native-maps', () => {
  const { Component } = jest.requireActual('react');
  class MockMapView extends Component {
    animateToRegion = mockAnimateToRegion;
    render = () => this.props.children;
  }
  return { __esModule: true, default: MockMapView, Marker: 'Marker' };
});

const SPOT = { latitude: 40, longitude: -74 };

function buildMap(userPosition: Coordinates | null) {
  const { View } = createMapService('key');
  assert(View);
  return (
    <View
      colorScheme="dark"
      padding={{ top: 0, bottom: 0 }}
      spot={SPOT}
      spotMarker={<Text>Car</Text>}
      userPosition={userPosition}
    />
  );
}

function renderReadyMap(userPosition: Coordinates | null) {
  render(buildMap(userPosition));
  fireEvent(screen.UNSAFE_getByType(MapView), 'mapReady');
}

test('without a Google Maps key, only iOS has a map', () => {
  expect(createMapService(undefined).View !== null).toBe(Platform.OS === 'ios');
});

test('the map receives no padding before it is ready', () => {
  render(buildMap(null));

  expect(screen.UNSAFE_getByType(MapView).props.mapPadding).toBeUndefined();
});

test('the first user position centers the map between the user and the spot', () => {
  renderReadyMap(null);

  screen.rerender(buildMap({ latitude: 40.01, longitude: -74 }));

  expect(mockAnimateToRegion.mock.lastCall[0].latitude).toBeCloseTo(40.005, 5);
});

test('later user positions do not move the map', () => {
  renderReadyMap({ latitude: 40.01, longitude: -74 });

  screen.rerender(buildMap({ latitude: 40.02, longitude: -74 }));

  expect(mockAnimateToRegion).toHaveBeenCalledTimes(1);
});

test('the map stays on the spot if the user is in another city', () => {
  renderReadyMap({ latitude: 34, longitude: -118 });

  expect(mockAnimateToRegion).toHaveBeenLastCalledWith(expect.objectContaining(SPOT));
});

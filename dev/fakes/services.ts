import type { ApiTransport, Services } from '@/services';

import { createFakeBilling } from './billing';
import { createFakeCamera } from './camera';
import type { FakeDevice } from './device';
import { createFakeLinks } from './links';
import { createFakeLocation } from './location';
import { FakeMapView } from './map-view';
import { addOfflineSwitch, createFakeNetwork } from './network';
import { createFakeNotifier } from './notifier';
import { FakeSafeAreaProvider } from './safe-area-provider';
import { createFakePhotoFiles, createFakeStorage, createFakeTokenStorage } from './storage';

function generateUuid(): string {
  return crypto.randomUUID();
}

export function createFakeServices(device: FakeDevice, transport: ApiTransport): Services {
  return {
    api: addOfflineSwitch(device, transport),
    billing: createFakeBilling(device, generateUuid),
    camera: createFakeCamera(device),
    clock: { getNow: device.getNow },
    crashReporter: {
      reportError: (error) =>
        device.setState(({ reportedErrors }) => ({ reportedErrors: [...reportedErrors, error] })),
    },
    haptics: {
      playFeedback: (feedback) =>
        device.setState(({ playedHaptics }) => ({ playedHaptics: [...playedHaptics, feedback] })),
    },
    legalUrls: {},
    lifecycle: {
      subscribeToForeground: (listener) =>
        device.subscribe((state, previousState) => {
          if (state.foregroundCount !== previousState.foregroundCount) {
            listener();
          }
        }),
      hideSplashScreen: () => device.setState({ isSplashScreenVisible: false }),
      setColorScheme: () => undefined,
    },
    links: createFakeLinks(device),
    locale: {
      getTimeZone: () => device.getState().timeZone,
      uses24HourClock: () => device.getState().uses24HourClock,
      usesMetricSystem: () => device.getState().usesMetricSystem,
    },
    location: createFakeLocation(device),
    map: { View: device.getState().isMapAvailable ? FakeMapView : null },
    network: createFakeNetwork(device),
    notifier: createFakeNotifier(device),
    photoFiles: createFakePhotoFiles(device),
    remoteImages: { getSource: (uri) => ({ uri }), clearCache: () => Promise.resolve() },
    storage: createFakeStorage(device),
    tokenStorage: createFakeTokenStorage(device),
    generateUuid,
    SafeAreaProvider: FakeSafeAreaProvider,
  };
}

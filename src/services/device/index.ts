import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import type { Services } from '../services';
import { createApiTransport } from './api-transport';
import { billing } from './billing';
import { camera } from './camera';
import { createCrashReporter } from './crash-reporter';
import { haptics } from './haptics';
import { createLifecycle } from './lifecycle';
import { links } from './links';
import { locale } from './locale';
import { location } from './location';
import { createMapService } from './map';
import { createNetwork } from './network';
import { createNotifier } from './notifier';
import { photoFiles } from './photo-files';
import { remoteImages } from './remote-images';
import { tokenStorage } from './token-storage';

/** Also configures the native libraries, so an entry point calls it once, before rendering. */
export function createDeviceServices(apiUrl: string): Services {
  return {
    crashReporter: createCrashReporter(process.env.EXPO_PUBLIC_SENTRY_DSN),
    api: createApiTransport(apiUrl),
    billing,
    camera,
    clock: { getNow: () => new Date() },
    haptics,
    legalUrls: {
      terms: process.env.EXPO_PUBLIC_TERMS_URL,
      privacy: process.env.EXPO_PUBLIC_PRIVACY_URL,
    },
    lifecycle: createLifecycle(),
    links,
    locale,
    location,
    map: createMapService(process.env.EXPO_PUBLIC_GOOGLE_MAPS_KEY),
    network: createNetwork(),
    notifier: createNotifier(),
    photoFiles,
    remoteImages,
    storage: AsyncStorage,
    tokenStorage,
    generateUuid: randomUUID,
    SafeAreaProvider,
  };
}

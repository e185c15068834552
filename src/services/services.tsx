import {
  createContext,
  type ComponentType,
  type PropsWithChildren,
  type ReactElement,
} from 'react';

import { useRequiredContext } from '@/hooks/use-required-context';

import type { Billing } from './billing';
import type { Camera } from './camera';
import type { LocationService } from './location';
import type { MapService } from './map';
import type { ApiTransport, Network } from './network';
import type { Notifier } from './notifier';
import type { KeyValueStorage, PhotoFiles, TokenStorage } from './storage';
import type {
  Clock,
  CrashReporter,
  Haptics,
  LegalUrls,
  Lifecycle,
  Links,
  Locale,
  RemoteImages,
} from './system';

/** Everything outside the app's JavaScript. Each entry point passes its implementations to `App`. */
export interface Services {
  api: ApiTransport;
  billing: Billing;
  camera: Camera;
  clock: Clock;
  crashReporter: CrashReporter;
  haptics: Haptics;
  legalUrls: LegalUrls;
  lifecycle: Lifecycle;
  links: Links;
  locale: Locale;
  location: LocationService;
  map: MapService;
  network: Network;
  notifier: Notifier;
  photoFiles: PhotoFiles;
  remoteImages: RemoteImages;
  storage: KeyValueStorage;
  tokenStorage: TokenStorage;
  generateUuid: () => string;
  SafeAreaProvider: ComponentType<PropsWithChildren>;
}

const ServicesContext = createContext<Services | null>(null);

export function ServicesProvider({
  services,
  children,
}: PropsWithChildren<{ services: Services }>): ReactElement {
  return <ServicesContext value={services}>{children}</ServicesContext>;
}

export function useServices(): Services {
  return useRequiredContext(ServicesContext, 'ServicesProvider');
}

import { saveSession } from '@/features/auth/session-store';
import type { ApiTransport, RemoteImages, Services } from '@/services';
import { createApiTransport } from '@/services/device/api-transport';
import { locale } from '@/services/device/locale';
import { remoteImages } from '@/services/device/remote-images';

import { createFakeDevice, type FakeDevice } from '../fakes/device';
import { createFakeServices } from '../fakes/services';
import { CANNED_SCAN_TIME } from '../in-memory-api/canned-week';
import { InMemoryApi } from '../in-memory-api/in-memory-api';
import { getServerUrl } from '../server-url';
import { persistDevice } from './device-persistence';
import { createBrowserPhotoFiles } from './photo-files';
import { SAMPLES } from './samples';

export interface PreviewEnvironment {
  device: FakeDevice;
  /** Null while the preview uses the real server. */
  inMemoryApi: InMemoryApi | null;
  services: Services;
}

function createInMemoryImages(api: InMemoryApi): RemoteImages {
  return {
    getSource: (url) => {
      const photo = [...api.photosByScanId].find(([scanId]) => url.includes(scanId))?.[1];
      return { uri: photo && URL.createObjectURL(photo) };
    },
    clearCache: () => Promise.resolve(),
  };
}

function createBrowserServices(device: FakeDevice, transport: ApiTransport): Services {
  return {
    ...createFakeServices(device, transport),
    crashReporter: { reportError: console.error },
    photoFiles: createBrowserPhotoFiles(device),
  };
}

async function createInMemoryEnvironment(device: FakeDevice): Promise<PreviewEnvironment> {
  device.setNow(CANNED_SCAN_TIME);
  const api = new InMemoryApi(device);
  const account = api.getAccount();
  const services = {
    ...createBrowserServices(device, api),
    remoteImages: createInMemoryImages(api),
  };
  await saveSession(services, { token: api.createSession(account), email: account.email });
  return { device, inMemoryApi: api, services };
}

function createServerEnvironment(device: FakeDevice, serverUrl: string): PreviewEnvironment {
  persistDevice(device);
  device.setState({ timeZone: locale.getTimeZone() });
  const services = {
    ...createBrowserServices(device, createApiTransport(serverUrl)),
    remoteImages,
  };
  return { device, inMemoryApi: null, services };
}

/** `api` is `memory`, a server's URL, or null for the development server. */
export async function createPreviewEnvironment(api: string | null): Promise<PreviewEnvironment> {
  const device = createFakeDevice({ cameraPhotoUri: SAMPLES[0].uri });
  return api === 'memory'
    ? createInMemoryEnvironment(device)
    : createServerEnvironment(device, api ?? getServerUrl(window.location.hostname));
}

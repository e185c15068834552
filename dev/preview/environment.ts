import type { RemoteImages, Services } from '@/services';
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

/** `apiParameter` is `memory`, a server's URL, or null for the development server. */
export function createPreviewEnvironment(apiParameter: string | null): PreviewEnvironment {
  const device = createFakeDevice({ cameraPhotoUri: SAMPLES[0].uri });
  const inMemoryApi = apiParameter === 'memory' ? new InMemoryApi(device) : null;
  if (inMemoryApi) {
    device.setNow(CANNED_SCAN_TIME);
    device.setState({ token: inMemoryApi.createSession(inMemoryApi.getAccount()) });
  } else {
    persistDevice(device);
    device.setState({ timeZone: locale.getTimeZone() });
  }
  const transport =
    inMemoryApi ?? createApiTransport(apiParameter ?? getServerUrl(window.location.hostname));

  return {
    device,
    inMemoryApi,
    services: {
      ...createFakeServices(device, transport),
      crashReporter: { reportError: console.error },
      photoFiles: createBrowserPhotoFiles(device),
      remoteImages: inMemoryApi ? createInMemoryImages(inMemoryApi) : remoteImages,
    },
  };
}

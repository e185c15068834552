import type { Links } from '@/services';

import type { FakeDevice, OpenedLink } from './device';

export function recordOpenedLink(device: FakeDevice, link: OpenedLink): Promise<void> {
  device.setState(({ openedLinks }) => ({ openedLinks: [...openedLinks, link] }));
  return Promise.resolve();
}

export function createFakeLinks(device: FakeDevice): Links {
  return {
    openAppSettings: () => recordOpenedLink(device, { target: 'appSettings' }),
    openStoreSubscriptions: (store) =>
      recordOpenedLink(device, { target: 'storeSubscriptions', store }),
    openWebPage: (url) => recordOpenedLink(device, { target: 'webPage', url }),
    openWalkingDirections: (destination) =>
      recordOpenedLink(device, { target: 'walkingDirections', destination }),
  };
}

import { Linking, Platform } from 'react-native';

import type { Purchase } from '../billing';
import type { Links } from '../system';

const SUBSCRIPTIONS_URLS: Record<Purchase['store'], string> = {
  app_store: 'https://apps.apple.com/account/subscriptions',
  google_play: 'https://play.google.com/store/account/subscriptions',
};

async function openUrl(url: string): Promise<void> {
  await Linking.openURL(url);
}

export const links: Links = {
  openAppSettings: () => Linking.openSettings(),
  openStoreSubscriptions: (store) => openUrl(SUBSCRIPTIONS_URLS[store]),
  openWebPage: openUrl,
  openWalkingDirections: ({ latitude, longitude }) => {
    const destination = `${latitude},${longitude}`;
    return openUrl(
      Platform.OS === 'ios'
        ? `https://maps.apple.com/?daddr=${destination}&dirflg=w`
        : `https://www.google.com/maps/dir/?api=1&destination=${destination}&travelmode=walking`,
    );
  },
};

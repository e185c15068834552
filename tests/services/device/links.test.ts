import { Linking, Platform } from 'react-native';

import { links } from '@/services/device/links';

test('walking directions open the maps app of the platform in walking mode', async () => {
  await links.openWalkingDirections({ latitude: 40.5, longitude: -73.25 });

  expect(Linking.openURL).toHaveBeenCalledWith(
    Platform.select({
      ios: 'https://maps.apple.com/?daddr=40.5,-73.25&dirflg=w',
      android: 'https://www.google.com/maps/dir/?api=1&destination=40.5,-73.25&travelmode=walking',
    }),
  );
});

test.each([
  ['app_store', 'https://apps.apple.com/account/subscriptions'],
  ['google_play', 'https://play.google.com/store/account/subscriptions'],
] as const)('a subscription from %s is managed at %s', async (store, expectedUrl) => {
  await links.openStoreSubscriptions(store);

  expect(Linking.openURL).toHaveBeenCalledWith(expectedUrl);
});

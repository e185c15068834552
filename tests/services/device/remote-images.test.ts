import { Image } from 'expo-image';

import { remoteImages } from '@/services/device/remote-images';

const PHOTO_URL = 'https://api.example.com/scans/1/photo';

test('the token is sent in a header and not in the URL', () => {
  expect(remoteImages.getSource(PHOTO_URL, 'token-1')).toMatchObject({
    uri: PHOTO_URL,
    headers: { Authorization: 'Bearer token-1' },
  });
});

test('clearCache empties the memory and disk caches', async () => {
  const clearMemoryCache = jest.spyOn(Image, 'clearMemoryCache').mockResolvedValue(true);
  const clearDiskCache = jest.spyOn(Image, 'clearDiskCache').mockResolvedValue(true);

  await remoteImages.clearCache();

  expect(clearMemoryCache).toHaveBeenCalled();
  expect(clearDiskCache).toHaveBeenCalled();
});

import { Image } from 'expo-image';

import type { RemoteImages } from '../system';

export const remoteImages: RemoteImages = {
  // Without cacheKey, Android includes the headers in the key and reloads after each sign-in.
  getSource: (url, token) => ({
    uri: url,
    headers: { Authorization: `Bearer ${token}` },
    cacheKey: url,
  }),
  clearCache: async () => {
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  },
};

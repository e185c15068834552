import type { KeyValueStorage, PhotoFiles, TokenStorage } from '@/services';

import type { FakeDevice } from './device';

function omitKey<Value>(record: Record<string, Value>, omittedKey: string): Record<string, Value> {
  return Object.fromEntries(Object.entries(record).filter(([key]) => key !== omittedKey));
}

export function createFakeStorage(device: FakeDevice): KeyValueStorage {
  return {
    getItem: (key) => Promise.resolve(device.getState().storedItems[key] ?? null),
    setItem: (key, value) => {
      device.setState(({ storedItems }) => ({ storedItems: { ...storedItems, [key]: value } }));
      return Promise.resolve();
    },
    removeItem: (key) => {
      device.setState(({ storedItems }) => ({ storedItems: omitKey(storedItems, key) }));
      return Promise.resolve();
    },
  };
}

export function createFakeTokenStorage(device: FakeDevice): TokenStorage {
  function setToken(token: string | null): Promise<void> {
    device.setState({ token });
    return Promise.resolve();
  }
  return {
    getToken: () => Promise.resolve(device.getState().token),
    saveToken: setToken,
    deleteToken: () => setToken(null),
  };
}

/** Keeps only each photo's URI, which also serves as the content of its upload part. */
export function createFakePhotoFiles(device: FakeDevice): PhotoFiles {
  return {
    savePhoto: (scanId, uri) => {
      device.setState(({ photoUris }) => ({ photoUris: { ...photoUris, [scanId]: uri } }));
      return Promise.resolve();
    },
    getPhotoUri: (scanId) => device.getState().photoUris[scanId] ?? '',
    getUploadPart: (scanId) => {
      const uri = device.getState().photoUris[scanId];
      return Promise.resolve(uri === undefined ? null : new Blob([uri]));
    },
    deletePhoto: (scanId) =>
      device.setState(({ photoUris }) => ({ photoUris: omitKey(photoUris, scanId) })),
  };
}

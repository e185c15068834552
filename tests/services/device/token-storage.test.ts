import { tokenStorage } from '@/services/device/token-storage';

jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    getItemAsync: async (key: string) => items.get(key) ?? null,
    setItemAsync: async (key: string, value: string) => items.set(key, value),
    deleteItemAsync: async (key: string) => items.delete(key),
  };
});

test('a saved token can be read', async () => {
  await tokenStorage.saveToken('token-1');

  expect(await tokenStorage.getToken()).toBe('token-1');
});

test('a deleted token cannot be read', async () => {
  await tokenStorage.saveToken('token-1');

  await tokenStorage.deleteToken();

  expect(await tokenStorage.getToken()).toBeNull();
});

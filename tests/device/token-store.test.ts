import { getItemAsync, setItemAsync } from 'expo-secure-store';

import { secureTokenStore } from '@/device/token-store';

const mockKeychain = new Map<string, string>();

jest.mock('expo-secure-store', () => ({
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'whenUnlockedThisDeviceOnly',
  getItemAsync: jest.fn(async (key: string) => mockKeychain.get(key) ?? null),
  setItemAsync: jest.fn(async (key: string, value: string) => void mockKeychain.set(key, value)),
  deleteItemAsync: async (key: string) => void mockKeychain.delete(key),
}));

beforeEach(async () => {
  mockKeychain.clear();
  await secureTokenStore.setToken('token.a', 'sbp_a');
  await secureTokenStore.setToken('token.b', 'sbp_b');
});

test('a token never leaves this device', () => {
  expect(setItemAsync).toHaveBeenCalledWith('token.a', 'sbp_a', { keychainAccessible: 'whenUnlockedThisDeviceOnly' });
});

test('deleting one token leaves the other', async () => {
  await secureTokenStore.deleteToken('token.a');

  expect([await secureTokenStore.getToken('token.a'), await secureTokenStore.getToken('token.b')]).toEqual([
    null,
    'sbp_b',
  ]);
});

test('a token that cannot be decrypted is absent', async () => {
  jest.mocked(getItemAsync).mockRejectedValueOnce({ code: 'ERR_DECRYPT' });

  expect(await secureTokenStore.getToken('token.a')).toBeNull();
});

test('a token can be replaced although the index cannot be decrypted', async () => {
  jest.mocked(getItemAsync).mockRejectedValueOnce({ code: 'ERR_DECRYPT' });

  await secureTokenStore.setToken('token.a', 'sbp_new');

  expect(await secureTokenStore.getToken('token.a')).toBe('sbp_new');
});

test('deleting all tokens empties the keychain', async () => {
  await secureTokenStore.deleteAllTokens();

  expect(mockKeychain.size).toBe(0);
});

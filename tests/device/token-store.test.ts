import { setItemAsync } from 'expo-secure-store';

import { secureTokenStore } from '@/device/token-store';

const mockKeychain = new Map<string, string>();

jest.mock('expo-secure-store', () => ({
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'whenUnlockedThisDeviceOnly',
  getItemAsync: async (key: string) => mockKeychain.get(key) ?? null,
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

test('deleting all tokens empties the keychain', async () => {
  await secureTokenStore.deleteAllTokens();

  expect(mockKeychain.size).toBe(0);
});

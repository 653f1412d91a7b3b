import {
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
  WHEN_UNLOCKED_THIS_DEVICE_ONLY,
  type SecureStoreOptions,
} from 'expo-secure-store';

import type { TokenStore } from '@/services';

// expo-secure-store cannot enumerate its keys, so this entry lists the token refs, one per line.
const INDEX_KEY = 'token-index';
const OPTIONS: SecureStoreOptions = { keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY };

async function readIndex(): Promise<string[]> {
  const index = await getItemAsync(INDEX_KEY, OPTIONS);
  return index ? index.split('\n') : [];
}

function writeIndex(tokenRefs: readonly string[]): Promise<void> {
  return setItemAsync(INDEX_KEY, [...new Set(tokenRefs)].join('\n'), OPTIONS);
}

export const secureTokenStore: TokenStore = {
  getToken: (tokenRef) => getItemAsync(tokenRef, OPTIONS),

  async setToken(tokenRef, token) {
    await writeIndex([...(await readIndex()), tokenRef]);
    await setItemAsync(tokenRef, token, OPTIONS);
  },

  async deleteToken(tokenRef) {
    await deleteItemAsync(tokenRef, OPTIONS);
    await writeIndex((await readIndex()).filter((otherRef) => otherRef !== tokenRef));
  },

  async deleteAllTokens() {
    await Promise.all((await readIndex()).map((tokenRef) => deleteItemAsync(tokenRef, OPTIONS)));
    await deleteItemAsync(INDEX_KEY, OPTIONS);
  },
};

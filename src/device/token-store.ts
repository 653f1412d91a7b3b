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

// Android resolves null for some entries that it cannot decrypt, and rejects for others.
function readItem(key: string): Promise<string | null> {
  return getItemAsync(key, OPTIONS).catch((error: { code?: string }) => {
    if (error.code !== 'ERR_DECRYPT') {
      throw error;
    }
    return null;
  });
}

async function readIndex(): Promise<string[]> {
  const index = await readItem(INDEX_KEY);
  return index ? index.split('\n') : [];
}

function writeIndex(tokenRefs: readonly string[]): Promise<void> {
  return setItemAsync(INDEX_KEY, [...new Set(tokenRefs)].join('\n'), OPTIONS);
}

export const secureTokenStore: TokenStore = {
  getToken: readItem,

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

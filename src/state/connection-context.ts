import { createContext, use } from 'react';

import type { ProfileConnection } from './profile-connections';

export const ConnectionContext = createContext<ProfileConnection | null>(null);

/** Returns the connection of the active profile. Every screen below it remounts when the profile changes. */
export function useConnection(): ProfileConnection {
  const connection = use(ConnectionContext);
  if (connection === null) {
    throw new Error('useConnection requires a ConnectionContext provider');
  }
  return connection;
}

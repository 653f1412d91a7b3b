import { platform, STOREFRONT_REF } from './platform';

/** Starts a blocker, two waiters and `longQueryCount` long queries in storefront. Resolves the blocker's pid. */
export async function startLockChain(longQueryCount = 1) {
  const { pids } = await platform.sendCommand<{ pids: number[] }>(`/projects/${STOREFRONT_REF}/lock-chain`, {
    longQueryCount,
  });
  return pids[0]!;
}

import { once } from 'node:events';

export default async function stopPlatformHost(): Promise<void> {
  const host = globalThis.platformHost;
  globalThis.platformHost = undefined;
  if (host !== undefined) {
    host.disconnect();
    await once(host, 'exit');
  }
}

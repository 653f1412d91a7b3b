import { fork, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

declare global {
  var platformHost: ChildProcess | undefined;
}

/** Starts `platform-host.ts` once per run and copies its addresses into the environment of the test workers. */
export default async function startPlatformHost({ maxWorkers }: { maxWorkers: number }): Promise<void> {
  if (globalThis.platformHost !== undefined) {
    return;
  }
  const host = fork(path.join(__dirname, 'platform-host.ts'), [String(maxWorkers)], { execArgv: ['--import', 'tsx'] });
  globalThis.platformHost = host;
  // The host has printed the cause.
  host.on('exit', (exitCode) => exitCode !== 0 && process.exit(1));
  const [addresses] = await once(host, 'message');
  Object.assign(process.env, addresses);
}

import { createServer } from 'node:http';

import { createApp } from './create-app';
import { createPlatformState } from './platform-state';
import { openNamespace } from './postgres/namespace';
import { createProjectDatabases } from './postgres/project-databases';
import { startListening } from './start-listening';

type FakePlatformOptions = {
  /** Its databases and login roles are named `rowhelm_<namespace>_…`. Letters and digits only. */
  namespace: string;
  host: string;
  port: number;
  previewOrigins: readonly string[];
  resetsDatabases: boolean;
  transitionDurationMs: number;
};

export type FakePlatform = { url: string; stopServer(options?: { dropsDatabases: boolean }): Promise<void> };

export async function startFakePlatform(options: FakePlatformOptions): Promise<FakePlatform> {
  const namespace = await openNamespace(options.namespace, { resetsDatabases: options.resetsDatabases });
  const state = createPlatformState(createProjectDatabases(namespace), options.transitionDurationMs);
  await state.databases.prepareTemplate('shop');
  const server = createServer({ keepAliveTimeout: 0 }, createApp(state, options.previewOrigins));

  return {
    url: await startListening(server, options.host, options.port),
    async stopServer({ dropsDatabases } = { dropsDatabases: false }) {
      server.close();
      server.closeAllConnections();
      await Promise.all(state.resetHandlers.map((resetResource) => resetResource()));
      await namespace.closeNamespace({ dropsDatabases });
    },
  };
}

import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';

import express, { static as serveStatic } from 'express';

import { TEST_NAMESPACE_PREFIX } from '@dev/platform/postgres/namespace';
import { startFakePlatform } from '@dev/platform/start-fake-platform';
import { startListening } from '@dev/platform/start-listening';
import { exitOnSetupError } from '@dev/setup-error';

/** A child process of Jest that serves one fake platform per worker, and the directory for the exported preview. */
async function main(): Promise<void> {
  const previewDirectory = await mkdtemp(path.join(tmpdir(), 'rowhelm-preview-'));
  const previewApp = express()
    .use(serveStatic(previewDirectory))
    .use((_request, response) => response.sendFile('index.html', { root: previewDirectory }));
  const previewUrl = await startListening(createServer(previewApp), '127.0.0.1', 0);

  const platforms = await Promise.all(
    Array.from({ length: Number(process.argv[2]) }, () =>
      startFakePlatform({
        namespace: TEST_NAMESPACE_PREFIX + randomBytes(3).toString('hex'),
        host: '127.0.0.1',
        port: 0,
        previewOrigins: [previewUrl],
        resetsDatabases: false,
        transitionDurationMs: 300,
      }),
    ),
  );
  if (process.connected) {
    process.send?.({
      PLATFORM_URLS: platforms.map(({ url }) => url).join(),
      PREVIEW_URL: previewUrl,
      PREVIEW_DIRECTORY: previewDirectory,
    });
    await once(process, 'disconnect');
  }

  await Promise.all(platforms.map((platform) => platform.stopServer({ dropsDatabases: true })));
  await rm(previewDirectory, { recursive: true, force: true });
  process.exit(0);
}

main().catch(exitOnSetupError);

import { execFile } from 'node:child_process';
import { cp, rm } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';

// Jest does not apply moduleNameMapper to a global setup.
import { exitOnSetupError } from '../../dev/setup-error';
import startPlatformHost from '../../tests/support/global-setup';
import { findChromium } from './find-chromium';

const DEV_DIRECTORY = path.join(__dirname, '..', '..', 'dev');

/** Exports a production web build of the dev entry into the directory that the platform host serves. */
export default async function preparePreview(config: { maxWorkers: number }): Promise<void> {
  try {
    findChromium();
  } catch (error) {
    exitOnSetupError(error);
  }
  await startPlatformHost(config);

  // Expo requires the output directory to be inside the project.
  const outputDirectory = path.join(DEV_DIRECTORY, 'dist', String(process.pid));
  await promisify(execFile)(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'export', '--platform', 'web', '--no-minify', '--output-dir', outputDirectory],
    {
      cwd: DEV_DIRECTORY,
      env: {
        ...process.env,
        NODE_ENV: 'production',
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_UNSTABLE_HEADLESS: '1',
      },
    },
  );
  await cp(outputDirectory, process.env.PREVIEW_DIRECTORY!, { recursive: true });
  await rm(outputDirectory, { recursive: true });
}

import { existsSync } from 'node:fs';
import path from 'node:path';

import { SetupError } from '../../dev/setup-error';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const MACOS_PATHS = [
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

export function findChromium(): string {
  const configuredPath = process.env.CHROMIUM_PATH;
  const searchPaths = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap((directory: string) => EXECUTABLE_NAMES.map((name) => path.join(directory, name)));
  const executablePath = (configuredPath ? [configuredPath] : [...searchPaths, ...MACOS_PATHS]).find(existsSync);
  if (executablePath === undefined) {
    throw new SetupError(
      `Chromium was not found at ${configuredPath ?? 'any directory of PATH'}.\nInstall Chromium or Chrome, or set CHROMIUM_PATH to its executable.`,
    );
  }
  return executablePath;
}

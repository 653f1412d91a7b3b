import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { parseArgs } from 'node:util';

import { DEMO_TOKENS } from './demo-accounts';
import { startListening } from './platform/start-listening';
import { startFakePlatform } from './platform/start-fake-platform';
import { exitOnSetupError } from './setup-error';

async function main(): Promise<void> {
  const { values: options } = parseArgs({
    options: {
      port: { type: 'string', default: '8081' },
      'platform-port': { type: 'string', default: '54380' },
      lan: { type: 'boolean', default: false },
      reset: { type: 'boolean', default: false },
    },
  });
  const host = options.lan ? '0.0.0.0' : '127.0.0.1';
  await assertPortAvailable(host, Number(options.port), '--port');
  await assertPortAvailable(host, Number(options['platform-port']), '--platform-port');

  const platform = await startFakePlatform({
    namespace: 'dev',
    host,
    port: Number(options['platform-port']),
    previewOrigins: [`http://localhost:${options.port}`, `http://127.0.0.1:${options.port}`],
    resetsDatabases: options.reset,
    transitionDurationMs: 8_000,
  });
  console.log(`\nPreview:     http://localhost:${options.port}\nDemo token:  ${DEMO_TOKENS.work}\n`);

  const expoArguments = ['start', __dirname, '--port', options.port, options.lan ? '--lan' : '--localhost'];
  const expo = spawn(process.execPath, [require.resolve('expo/bin/cli'), ...expoArguments], {
    stdio: 'inherit',
    env: {
      // Without a phone, Expo needs neither its online services nor network discovery.
      ...(options.lan ? {} : { EXPO_OFFLINE: '1', EXPO_UNSTABLE_HEADLESS: '1' }),
      EXPO_NO_TELEMETRY: '1',
      ...process.env,
      EXPO_PUBLIC_PLATFORM_PORT: options['platform-port'],
    },
  });
  for (const signal of ['SIGINT', 'SIGTERM'] as const) {
    process.on(signal, () => expo.kill(signal));
  }
  await once(expo, 'exit');
  await platform.stopServer();
  process.exit(expo.exitCode ?? 0);
}

async function assertPortAvailable(host: string, port: number, optionName: string): Promise<void> {
  const server = createServer();
  await startListening(
    server,
    host,
    port,
    `Stop the program that uses it, or run: npm run dev -- ${optionName} ${port + 1}`,
  );
  await once(server.close(), 'close');
}

main().catch(exitOnSetupError);

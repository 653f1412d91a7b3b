import assert from 'node:assert/strict';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const MAX_BYTECODE_BYTES = 6_000_000;
const DEVELOPMENT_SOURCE_PATTERN = /^\/?(dev|tests|e2e|bench)\/|node_modules\/rowhelm-dev\//;

/** Checks the output of `npm run build`: it holds no development source, and its bytecode is within the budget. */
function checkExport(platform: string): void {
  const directory = path.join('dist', '_expo', 'static', 'js', platform);
  const bundleName = readdirSync(directory).find((name) => name.endsWith('.hbc'));
  assert(bundleName !== undefined, `${directory} has no Hermes bundle`);
  const bundlePath = path.join(directory, bundleName);

  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  assert(sources.includes('/src/root.tsx'), `${bundlePath}.map does not list sources relative to the project root`);
  assert.deepEqual(
    sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source)),
    [],
  );

  const { size } = statSync(bundlePath);
  console.log(`${platform}: ${sources.length} sources, none from dev/, ${(size / 1e6).toFixed(2)} MB of bytecode`);
  assert(size <= MAX_BYTECODE_BYTES, `${bundlePath} has ${size} bytes; the budget is ${MAX_BYTECODE_BYTES}`);
}

checkExport('ios');
checkExport('android');

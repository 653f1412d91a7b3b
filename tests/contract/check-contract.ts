import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { createServer } from 'node:http';
import path from 'node:path';
import { text as readText } from 'node:stream/consumers';

import { TEST_NAMESPACE_PREFIX } from '@dev/platform/postgres/namespace';
import { startFakePlatform } from '@dev/platform/start-fake-platform';
import { startListening } from '@dev/platform/start-listening';
import { exitOnSetupError, SetupError } from '@dev/setup-error';

import { callManagementApi } from './call-management-api';
import { createExchangeValidator, type Exchange } from './validate-exchange';

const SOURCE_DIRECTORY = path.join(__dirname, '..', '..', 'src');

async function main(): Promise<void> {
  const documentPath = process.argv[2];
  if (documentPath === undefined) {
    throw new SetupError('Pass the path of the OpenAPI file: npm run test:contract -- PATH');
  }
  const validateExchange = createExchangeValidator(readFileSync(documentPath, 'utf8'));
  const exchanges = await recordExchanges();

  const problems = [...exchanges.flatMap(validateExchange), ...listUncalledPaths(exchanges)];
  if (problems.length > 0) {
    console.error(problems.join('\n'));
    process.exit(1);
  }

  // This document must also be able to fail an exchange.
  const sqlExchange = exchanges.find(({ url }) => url.endsWith('/database/query'))!;
  assert.match(validateExchange({ ...sqlExchange, url: `${sqlExchange.url}s` }).join(), /is not an operation/);
  assert.match(validateExchange({ ...sqlExchange, requestBody: {} }).join(), /required property 'query'/);
  console.log(
    `${exchanges.length} requests and responses match ${documentPath}. A wrong path and a missing field fail.`,
  );
  process.exit(0);
}

/** Records the traffic between the app's client and the fake platform, through a proxy. */
async function recordExchanges(): Promise<Exchange[]> {
  const platform = await startFakePlatform({
    namespace: `${TEST_NAMESPACE_PREFIX}${process.pid}`,
    host: '127.0.0.1',
    port: 0,
    previewOrigins: [],
    resetsDatabases: false,
    transitionDurationMs: 0,
  });
  const exchanges: Exchange[] = [];
  const proxy = createServer(async (request, response) => {
    const { method = '', url = '' } = request;
    const headers = { authorization: request.headers.authorization ?? '', 'content-type': 'application/json' };
    const requestText = await readText(request);
    const platformResponse = await fetch(platform.url + url, { method, headers, body: requestText || undefined });
    const responseText = await platformResponse.text();
    exchanges.push({
      method,
      url,
      requestBody: parseBody(requestText),
      status: platformResponse.status,
      responseBody: parseBody(responseText),
    });
    response.writeHead(platformResponse.status).end(responseText);
  });

  try {
    await callManagementApi(await startListening(proxy, '127.0.0.1', 0));
    return exchanges;
  } finally {
    await platform.stopServer({ dropsDatabases: true });
  }
}

function parseBody(text: string): unknown {
  return text === '' ? undefined : JSON.parse(text);
}

/** Finds the Management API paths in src/ that `callManagementApi` does not reach. */
function listUncalledPaths(exchanges: Exchange[]): string[] {
  const fileNames = readdirSync(SOURCE_DIRECTORY, { recursive: true, encoding: 'utf8' }).filter((name) =>
    /\.tsx?$/.test(name),
  );
  const templates = fileNames.flatMap(
    (name) => readFileSync(path.join(SOURCE_DIRECTORY, name), 'utf8').match(/(?<=['`])\/v\d\/[^'`]+/g) ?? [],
  );
  return templates
    .filter(
      (template) =>
        !exchanges.some(({ url }) => new RegExp(`^${template.replace(/\$\{.*?\}/g, '[^/?]+')}($|\\?)`).test(url)),
    )
    .map((template) => `${template} is in src/, but call-management-api.ts does not send it`);
}

main().catch(exitOnSetupError);

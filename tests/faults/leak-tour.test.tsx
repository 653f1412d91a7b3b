import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import type { ClientRequest } from 'node:http';

import { QueryClient } from '@tanstack/react-query';
import { screen } from '@testing-library/react-native';

import { DEMO_TOKENS } from '@dev/demo-accounts';
import type { RecordedRequest } from '@dev/platform/control-protocol';
import { platform, platformUrl, STOREFRONT_REF } from '@tests/support/platform';
import { openLink, renderApp, type RenderedApp } from '@tests/support/render-app';
import { runSql } from '@tests/support/sql-editor';
import { getDirectoryHref, getSecretKey, STORAGE_REQUESTS } from '@tests/support/storage';
import { enterText, findHeading, pressButton, pressButtons, selectTab } from '@tests/support/user-actions';
import { waitUntil } from '@tests/support/wait-until';

const PROJECT_HREF = `/project/${STOREFRONT_REF}`;
const SECRET_PATTERNS = {
  token: /sbp_/,
  'API key': /sb_(secret|publishable)_[\w-]{8}|eyJ[\w-]+\./,
  'JWT secret': /jwt.secret/,
  'signed URL': /token=/,
  'member email': /@members\.example/,
  'row value': /WINTER10|STAFF|SPRING/,
  'password literal': /hunter2/,
};

async function addProfile() {
  await enterText('Profile name', 'Work');
  await enterText('Access token', DEMO_TOKENS.work);
  await pressButtons('Connect', 'storefront');
  await screen.findByText('191,270');
}

async function editRow() {
  await pressButtons('Tables', 'coupons', 'Row 1');
  await enterText('code', 'SPRING');
  await pressButtons('Save 1 change', 'Save');
  await screen.findByText('Saved');
}

async function transferFiles({ device }: RenderedApp) {
  await openLink(getDirectoryHref('invoices'));
  await pressButtons('Upload or add a folder', 'Upload from Files');
  await screen.findByText('Uploaded a.txt');
  await pressButtons('Options for readme.txt', 'Download');
  await screen.findByText('Saved readme.txt');
  await pressButtons('Options for readme.txt', 'Share an expiring link', '1 hour');
  await waitUntil(() => device.getState().sharedTexts.length === 1);
  await openLink(getDirectoryHref('avatars'));
  await pressButton('maya.png');
  await screen.findByLabelText('Preview of maya.png');
}

async function shareHealthReport({ device }: RenderedApp) {
  await openLink(`${PROJECT_HREF}/health`);
  await pressButton('Share PDF');
  await waitUntil(() => device.getState().sharedFiles.length === 1);
}

async function runAudit() {
  await openLink(`${PROJECT_HREF}/audit`);
  await pressButton('Run audit');
  await screen.findByText('public.coupons');
}

async function rotateSecretKey() {
  await openLink(`${PROJECT_HREF}/incident`);
  await pressButtons('Create a key', 'Secret key');
  await screen.findByText('New key copied');
  await pressButtons('Revoke secret key worker', 'Revoke key');
  await screen.findByText('Revoked “worker”');
}

async function runStatements() {
  await openLink('/sql');
  await runSql('select * from coupons');
  await findHeading('3 rows');
  await pressButtons('Export result', 'Share as CSV');
  // PostgreSQL quotes the row's key in DETAIL.
  await runSql('insert into coupons select * from coupons');
  await screen.findByText(/^duplicate key value/);
  // PostgreSQL quotes the password in its primary message.
  await runSql("alter role reader password password 'hunter2'");
  await screen.findByText(/^syntax error at or near/);
  await pressButton('Query history');
  await screen.findByText('select * from coupons');
  await pressButton('Back');
}

async function listMembers() {
  await selectTab('Orgs');
  await pressButton('Northwind');
  await screen.findByText('Maya Okafor');
}

/** Returns a set that receives every state of every query and mutation, including those that are evicted later. */
function recordCacheStates(queryClient: QueryClient) {
  const states = new Set<string>();
  queryClient.getQueryCache().subscribe(({ query }) => states.add(JSON.stringify([query.queryKey, query.state])));
  queryClient.getMutationCache().subscribe(({ mutation }) => states.add(JSON.stringify(mutation?.state)));
  return states;
}

// The shared setup fails a test if anything was logged before its end.
describe('after a tour of every feature', () => {
  const requestHosts = new Set<unknown>();
  let app: RenderedApp;
  let cacheText: string;
  let storedText: string;
  let requests: RecordedRequest[];

  function recordHost(message: unknown) {
    requestHosts.add((message as { request: ClientRequest }).request.getHeader('host'));
  }

  beforeAll(async () => {
    Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
    await platform.resetPlatform();
    subscribe('http.client.request.start', recordHost);
    const mountClient = jest.spyOn(QueryClient.prototype, 'mount');
    const pickerSelection = [{ name: 'a.txt', mimeType: 'text/plain', content: 'new' }];
    app = await renderApp({ accounts: [], device: { pickerSelection } });
    const setItem = jest.spyOn(app.keyValueStore, 'setItem');
    await addProfile();
    const cacheStates = recordCacheStates(mountClient.mock.contexts[0]);

    await editRow();
    await transferFiles(app);
    await shareHealthReport(app);
    await runAudit();
    await rotateSecretKey();
    await runStatements();
    await listMembers();

    cacheText = [...cacheStates].join('\n');
    storedText = setItem.mock.calls.join('\n');
    requests = await platform.listRequests();
    unsubscribe('http.client.request.start', recordHost);
  }, 120_000);

  test('the recordings hold the history and the key list', () => {
    expect(storedText).toContain('<redacted password>');
    expect(cacheText).toContain('"maskedPrefix":"sb_secret_');
  });

  test.each(Object.entries(SECRET_PATTERNS))('no %s was ever written to the key-value store', (_, pattern) => {
    expect(pattern.exec(storedText)?.[0]).toBeUndefined();
  });

  test.each(['token', 'API key', 'JWT secret', 'member email'] as const)(
    'no %s was ever in a query or mutation',
    (name) => {
      expect(SECRET_PATTERNS[name].exec(cacheText)?.[0]).toBeUndefined();
    },
  );

  test('no copy of a picked file remains', () => {
    expect(app.device.getState().temporaryFileCount).toBe(0);
  });

  test.each([
    ['token', 'v1'],
    ['API key', 'project-hosts'],
  ] as const)('the %s was sent only to /%s', (name, expectedRoot) => {
    const matchingRequests = requests.filter((request) => SECRET_PATTERNS[name].test(JSON.stringify(request)));

    expect(new Set(matchingRequests.map(({ path }) => path.split('/')[1]))).toEqual(new Set([expectedRoot]));
  });

  test('every request went to the platform', () => {
    expect([...requestHosts].map((host) => `http://${host}`)).toEqual([platformUrl]);
  });
});

test('Storage never sends a key after it was revoked', async () => {
  const { api_key: revokedKey } = await getSecretKey();
  await renderApp({ href: getDirectoryHref('invoices') });
  await screen.findByText('readme.txt');
  await rotateSecretKey();
  await platform.clearRequests();

  await openLink(getDirectoryHref('avatars'));
  await screen.findByText('maya.png');

  const sentKeys = (await platform.listRequests(STORAGE_REQUESTS)).map(({ headers }) => headers.apikey);
  expect(sentKeys).not.toContain(revokedKey);
});

import { screen } from '@testing-library/react-native';

import { createRecordStorage } from '@/state/persistence/record-storage';
import { createStores } from '@/state/stores';
import { createFakeClock } from '@dev/services/fake-clock';
import { createMemoryKeyValueStore } from '@dev/services/memory-key-value-store';
import { readFixture } from '@tests/support/fixtures';
import { renderApp } from '@tests/support/render-app';
import { findHeading, pressButton, selectTab } from '@tests/support/user-actions';

// Released apps have written this format, so the fixture is never edited to make a test pass.
const ENVELOPES: Record<string, { data: unknown }> = JSON.parse(readFixture('stored-data-v1.json'));
const ENTRIES = Object.fromEntries(Object.entries(ENVELOPES).map(([key, envelope]) => [key, JSON.stringify(envelope)]));
const KEYS = Object.keys(ENTRIES);
const NEWER_RECORD = '{"version":2,"data":{}}';

function createStoredData(replacedEntries: Record<string, string> = {}) {
  const keyValueStore = createMemoryKeyValueStore({ ...ENTRIES, ...replacedEntries });
  const storage = createRecordStorage({ keyValueStore, clock: createFakeClock() });
  const stores = createStores(storage);

  /** Resolves the records that each store loaded. A default value is not one. */
  function loadStores(): Promise<unknown[][]> {
    return Promise.all(
      Object.values(stores).map(async (store) => {
        if ('loadRecords' in store) {
          await store.loadRecords();
          return [...store.getState().records];
        }
        await store.loadValue();
        return store.getState() === store.getInitialState() ? [] : [store.getState()];
      }),
    );
  }

  async function loadAllRecords() {
    return { records: new Set((await loadStores()).flat()), problems: storage.problems.getState() };
  }

  return { keyValueStore, stores, loadStores, loadAllRecords };
}

function getFixtureRecords(omittedKey?: string) {
  return new Set(KEYS.filter((key) => key !== omittedKey).map((key) => ENVELOPES[key]!.data));
}

function launchOffline(replacedEntries: Record<string, string> = {}) {
  return renderApp({ accounts: [], device: { isOnline: false }, storedEntries: { ...ENTRIES, ...replacedEntries } });
}

describe('format version 1', () => {
  test('loads every field of every record', async () => {
    expect(await createStoredData().loadAllRecords()).toEqual({ records: getFixtureRecords(), problems: [] });
  });

  test('the fixture has a record for every store', async () => {
    expect(await createStoredData().loadStores()).not.toContainEqual([]);
  });

  test('shows the first screen without reading the history', async () => {
    const app = await launchOffline();

    await screen.findByText('storefront');

    expect(app.keyValueStore.readKeys.filter((key) => key.startsWith('history/'))).toEqual([]);
  });
});

describe.each(KEYS)('the other records load if %s', (key) => {
  test.each([
    ['is truncated', ENTRIES[key]!.slice(0, -9), 'corrupt'],
    ['is empty', '', 'corrupt'],
    ['has another shape', '{"version":1,"data":[]}', 'corrupt'],
    ['has a newer version', NEWER_RECORD, 'newerVersion'],
  ])('%s', async (_, text, problem) => {
    const { loadAllRecords } = createStoredData({ [key]: text });

    expect(await loadAllRecords()).toEqual({ records: getFixtureRecords(key), problems: [problem] });
  });

  test('is unreadable', async () => {
    const { keyValueStore, loadAllRecords } = createStoredData();
    keyValueStore.unreadableKeys = [key];

    expect(await loadAllRecords()).toEqual({ records: getFixtureRecords(key), problems: ['readFailed'] });
  });
});

test.each(['{"version":1,"da', NEWER_RECORD])('a write to the key of %s preserves that text', async (text) => {
  const { keyValueStore, stores } = createStoredData({ draft: text });
  await stores.draft.loadValue();

  await stores.draft.saveValue({ sql: 'select 1' });

  expect([...keyValueStore.entries.values()]).toContain(text);
});

test('a corrupt record stays under its key if the storage is too full to move it', async () => {
  const { keyValueStore, loadAllRecords } = createStoredData({ 'playbooks/playbook-1': '{"ver' });
  keyValueStore.isFull = true;

  await loadAllRecords();

  expect(keyValueStore.entries.get('playbooks/playbook-1')).toBe('{"ver');
});

describe('the app starts and names the problem', () => {
  test.each([
    ['{"version":1,"da', 'Some saved data was damaged'],
    [NEWER_RECORD, 'Some saved data needs a newer Rowhelm'],
  ])('for the record %s', async (text, message) => {
    await launchOffline({ draft: text });

    expect(await screen.findByText(message)).toBeVisible();
  });

  test('for an unreadable record', async () => {
    const app = await launchOffline();
    app.keyValueStore.unreadableKeys = ['draft'];

    await app.restartApp();

    expect(await screen.findByText('Some saved data could not be read')).toBeVisible();
  });

  test('for a full storage', async () => {
    const app = await renderApp();
    app.keyValueStore.isFull = true;

    await app.restartApp();

    await screen.findByText('storefront');
    expect(await screen.findByText('Could not save on this phone')).toBeVisible();
  });
});

test('a launch that can read no record deletes no token', async () => {
  const app = await renderApp();
  app.keyValueStore.unreadableKeys = [...app.keyValueStore.entries.keys()];

  await app.restartApp();

  await screen.findByText('Some saved data could not be read');
  expect(Object.keys(app.device.getState().tokensByRef)).toEqual(['token.work']);
});

test('corrupt settings leave the lock on', async () => {
  await renderApp({ device: { authenticationResult: 'cancelled' }, storedEntries: { settings: '{' } });

  expect(await findHeading('Rowhelm is locked')).toBeVisible();
});

test('Playbooks says that one of its records is damaged', async () => {
  await launchOffline({ 'playbooks/playbook-1': '{"ver' });

  await selectTab('Playbooks');

  await screen.findByText('Server version');
  expect(screen.getByText('Some saved data was damaged')).toBeVisible();
});

test('an intact playbook loads beside a corrupt one', async () => {
  await launchOffline({ 'playbooks/playbook-1': '{"ver' });
  await selectTab('Playbooks');

  await pressButton('Server version');
  await pressButton('Replace draft');

  expect(await screen.findByLabelText('SQL text')).toHaveTextContent('show server_version');
});

import { screen } from '@testing-library/react-native';

import type { QueryRun } from '@/domain/query-run';

import type { AppOptions } from './app-options';
import { platform, SQL_WRITES } from './platform';
import { renderApp, type RenderedApp } from './render-app';
import { enterText, pressButton, pressControl, selectTab } from './user-actions';

export async function renderSqlEditor(options: AppOptions = {}, projectName = 'sandbox') {
  const app = await renderApp(options);
  await selectTab('SQL');
  await selectProject(projectName);
  return app;
}

/** Without `projectNames`, the default targets stay. */
export async function renderBroadcast(projectNames?: string[]) {
  const app = await renderApp();
  await selectTab('SQL');
  await pressControl('switch', 'Broadcast');
  await screen.findByRole('button', { name: 'Targets: 7 projects' });
  if (projectNames !== undefined) {
    await pressButton('Targets: 7 projects');
    await pressButton('Select none');
    for (const name of projectNames) {
      await pressControl('checkbox', name);
    }
    await pressButton('Done');
  }
  return app;
}

export async function selectProject(projectName: string) {
  await pressButton(/^Project: /);
  await pressButton(projectName);
}

export async function runSql(sql: string) {
  await enterText('SQL text', sql);
  await pressButton('Run');
}

export function getSqlInput() {
  return screen.getByLabelText('SQL text');
}

export function readStoredRuns({ keyValueStore }: RenderedApp): QueryRun[] {
  return [...keyValueStore.entries]
    .filter(([key]) => key.startsWith('history/'))
    .map(([, text]) => JSON.parse(text).data);
}

/** Resolves the refs of the projects that were sent the user's SQL, once per request. */
export async function listAddressedRefs() {
  return (await platform.listRequests(SQL_WRITES)).map(({ path }) => path.split('/')[3]);
}

import type { AppOptions } from '@tests/support/app-options';

import { openApp, type BrowserApp } from './open-app';

export async function openSqlEditor(options: AppOptions = {}, projectName = 'storefront') {
  const app = await openApp(options);
  await app.selectTab('SQL');
  await app.pressButton('Project: Choose a project');
  await app.page.getByRole('dialog').getByRole('button', { name: projectName, exact: true }).click();
  return app;
}

export async function runSql(app: BrowserApp, sql: string) {
  await app.enterText('SQL text', sql);
  await app.pressButton('Run');
}

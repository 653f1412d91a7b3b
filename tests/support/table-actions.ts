import { queryDatabase } from './database';
import { SANDBOX_REF, STOREFRONT_REF } from './platform';
import { renderApp } from './render-app';

/** Opens Table Detail on the Free tier. */
export function openTableDetail(table: string, ref = STOREFRONT_REF) {
  return renderApp({
    tier: 'free',
    href: { pathname: '/project/[ref]/table', params: { ref, schema: 'public', table } },
  });
}

/** Runs `sql`, which creates `items` in the sandbox project, and opens that table. */
export async function openItemsTable(sql: string) {
  await queryDatabase(SANDBOX_REF, sql);
  return openTableDetail('items', SANDBOX_REF);
}

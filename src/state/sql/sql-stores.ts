import { z } from 'zod';

import { queryRunSchema, type QueryRun } from '@/domain/query-run';

import { createPersistedCollection, type PersistedCollection } from '../persistence/persisted-collection';
import { createPersistedValue, type PersistedValue } from '../persistence/persisted-value';
import type { RecordStorage } from '../persistence/record-storage';

export type SqlStores = {
  history: PersistedCollection<QueryRun>;
  draft: PersistedValue<{ sql: string }>;
};

export function createSqlStores(storage: RecordStorage): SqlStores {
  return {
    history: createPersistedCollection(storage, { name: 'history', schema: queryRunSchema }),
    draft: createPersistedValue(storage, {
      key: 'draft',
      schema: z.object({ sql: z.string() }),
      defaultValue: { sql: '' },
    }),
  };
}

export async function loadSqlStores(stores: SqlStores): Promise<void> {
  await stores.draft.loadValue();
}

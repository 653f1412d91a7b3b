import { z } from 'zod';

import { playbookSchema, type Playbook } from '@/domain/playbook';
import { queryRunSchema, type QueryRun } from '@/domain/query-run';

import { createPersistedCollection, type PersistedCollection } from '../persistence/persisted-collection';
import { createPersistedValue, type PersistedValue } from '../persistence/persisted-value';
import type { RecordStorage } from '../persistence/record-storage';

export type SqlStores = {
  history: PersistedCollection<QueryRun>;
  /** Shared by all profiles. */
  playbooks: PersistedCollection<Playbook>;
  /** The editor's text, with its passwords redacted. */
  draft: PersistedValue<{ sql: string }>;
};

export function createSqlStores(storage: RecordStorage): SqlStores {
  return {
    history: createPersistedCollection(storage, { name: 'history', schema: queryRunSchema }),
    playbooks: createPersistedCollection(storage, { name: 'playbooks', schema: playbookSchema }),
    draft: createPersistedValue(storage, {
      key: 'draft',
      schema: z.object({ sql: z.string() }),
      defaultValue: { sql: '' },
    }),
  };
}

/** The history and the playbooks load on first use. */
export async function loadSqlStores(stores: SqlStores): Promise<void> {
  await stores.draft.loadValue();
}

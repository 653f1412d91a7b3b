import { z } from 'zod';

import { memberSchema, organizationSchema, type Member, type Organization } from '@/domain/organization';
import { profileSchema, type Profile } from '@/domain/profile';
import { projectSchema, type Project } from '@/domain/project';
import { quotaCounterSchema, type QuotaCounter } from '@/domain/quota';
import { entitlementSchema, FREE_ENTITLEMENT, type Entitlement } from '@/domain/tier';

import { createSqlStores, loadSqlStores, type SqlStores } from './sql/sql-stores';
import { createPersistedCollection, type PersistedCollection } from './persistence/persisted-collection';
import { createPersistedValue, type PersistedValue } from './persistence/persisted-value';
import type { RecordStorage } from './persistence/record-storage';

const settingsSchema = z.object({ isLockEnabled: z.boolean() });
const projectLabelsSchema = z.object({ productionProjectRefs: z.array(z.string()) });

export type CachedResponse<Data> = { id: string; profileId: string; data: Data };

/** Everything that the app keeps on the device, except tokens. */
export type Stores = SqlStores & {
  profiles: PersistedCollection<Profile>;
  settings: PersistedValue<z.infer<typeof settingsSchema>>;
  projectLabels: PersistedValue<z.infer<typeof projectLabelsSchema>>;
  entitlement: PersistedValue<Entitlement>;
  quota: PersistedValue<QuotaCounter>;
  cachedProjects: PersistedCollection<CachedResponse<Project[]>>;
  cachedOrganizations: PersistedCollection<CachedResponse<Organization[]>>;
  cachedMembers: PersistedCollection<CachedResponse<Member[]>>;
};

export function createStores(storage: RecordStorage): Stores {
  function createCache<Item>(name: string, itemSchema: z.ZodType<Item>): PersistedCollection<CachedResponse<Item[]>> {
    const schema = z.object({ id: z.string(), profileId: z.string(), data: z.array(itemSchema) });
    return createPersistedCollection(storage, { name, schema });
  }

  return {
    ...createSqlStores(storage),
    profiles: createPersistedCollection(storage, { name: 'profiles', schema: profileSchema }),
    settings: createPersistedValue(storage, {
      key: 'settings',
      schema: settingsSchema,
      defaultValue: { isLockEnabled: true },
    }),
    projectLabels: createPersistedValue(storage, {
      key: 'project-labels',
      schema: projectLabelsSchema,
      defaultValue: { productionProjectRefs: [] },
    }),
    entitlement: createPersistedValue(storage, {
      key: 'entitlement',
      schema: entitlementSchema,
      defaultValue: FREE_ENTITLEMENT,
    }),
    quota: createPersistedValue(storage, {
      key: 'quota',
      schema: quotaCounterSchema,
      defaultValue: { date: '', used: 0 },
    }),
    cachedProjects: createCache('cached-projects', projectSchema),
    cachedOrganizations: createCache('cached-organizations', organizationSchema),
    cachedMembers: createCache('cached-members', memberSchema),
  };
}

/** Loads what the first screen needs. History can reach 10 MB, so it loads on first use. */
export async function loadLaunchStores(stores: Stores): Promise<void> {
  await Promise.all([
    loadSqlStores(stores),
    stores.profiles.loadRecords(),
    stores.settings.loadValue(),
    stores.projectLabels.loadValue(),
    stores.entitlement.loadValue(),
    stores.quota.loadValue(),
    stores.cachedProjects.loadRecords(),
    stores.cachedOrganizations.loadRecords(),
    stores.cachedMembers.loadRecords(),
  ]);
}

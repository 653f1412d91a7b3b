import { useStore } from 'zustand';

import { createManagementClient } from '@/api/management-client';
import { getUsableProfiles } from '@/domain/access';
import { AppError } from '@/domain/failure';
import { sortProfilesByAge, type Profile } from '@/domain/profile';
import type { Project } from '@/domain/project';

import { useAppRuntime, useSession, type AppRuntime } from './app-runtime';
import { useEntitlement } from './entitlement';
import { removeInterruptedEdits } from './interrupted-edits';
import { waitForRequestClearance } from './profile-connections';
import { fetchProjects, setCachedProjects } from './projects';

/** Returns the profiles, oldest first. */
export function useProfiles(): Profile[] {
  return sortProfilesByAge(useStore(useAppRuntime().stores.profiles).records);
}

/** Returns the selected profile if the tier allows it, or else the most recently used profile that it allows. */
export function useActiveProfile(): Profile | null {
  const usableProfiles = getUsableProfiles(useEntitlement().tier, useProfiles());
  const selectedProfileId = useSession((session) => session.selectedProfileId);
  const [lastUsedProfile] = [...usableProfiles].sort(
    (left, right) => Date.parse(right.lastUsedAt) - Date.parse(left.lastUsedAt),
  );
  return usableProfiles.find(({ id }) => id === selectedProfileId) ?? lastUsedProfile ?? null;
}

export async function switchProfile(
  { services, storage, stores, session }: AppRuntime,
  profile: Profile,
): Promise<void> {
  session.setState({ selectedProfileId: profile.id, activeProjectRef: null, editorRequest: null });
  const lastUsedAt = new Date(services.clock.getTime()).toISOString();
  await stores.profiles.saveRecord({ ...profile, lastUsedAt }).catch(() => storage.reportProblem('writeFailed'));
}

/** Validates `token` by listing its projects, then saves the profile. A failure saves nothing. */
export async function addProfile(
  runtime: AppRuntime,
  { label, token }: { label: string; token: string },
): Promise<Profile> {
  const { services, stores } = runtime;
  const id = services.createId();
  const projects = await validateToken(runtime, id, token);
  const now = new Date(services.clock.getTime()).toISOString();
  const profile: Profile = { id, label, tokenRef: `token.${id}`, createdAt: now, lastUsedAt: now };

  await storeToken(runtime, profile, token);
  await setCachedProjects(runtime, id, projects);
  try {
    await stores.profiles.saveRecord(profile);
  } catch (error) {
    await deleteProfile(runtime, profile);
    throw error;
  }
  return profile;
}

/** Validates `token` and stores it. It can belong to another account, so everything cached is replaced. */
export async function replaceToken(runtime: AppRuntime, profile: Profile, token: string): Promise<void> {
  const { profiles, cachedOrganizations, cachedMembers } = runtime.stores;
  const projects = await validateToken(runtime, profile.id, token);
  // The profile can be deleted during the request, and nothing could delete its token afterwards.
  if (!profiles.getState().records.some(({ id }) => id === profile.id)) {
    throw new AppError({ kind: 'cancelled' });
  }
  await storeToken(runtime, profile, token);

  const belongsToProfile = (record: { profileId: string }): boolean => record.profileId === profile.id;
  await cachedOrganizations.deleteRecords(cachedOrganizations.getState().records.filter(belongsToProfile));
  await cachedMembers.deleteRecords(cachedMembers.getState().records.filter(belongsToProfile));
  const connection = runtime.connections.getConnection(profile.id);
  connection.evictAllStorageKeys();
  void connection.queryClient.resetQueries();
  await setCachedProjects(runtime, profile.id, projects);
}

/** Deletes the token, cache and history of `profile`. Its record goes last, so a failed deletion can be repeated. */
export async function deleteProfile(
  { services, stores, session, connections }: AppRuntime,
  profile: Profile,
): Promise<void> {
  await services.tokenStore.deleteToken(profile.tokenRef);
  const collections = [stores.cachedProjects, stores.cachedOrganizations, stores.cachedMembers, stores.history];
  await Promise.all(collections.map((collection) => collection.deleteProfileRecords(profile.id)));
  await stores.profiles.deleteRecords([profile]);
  connections.closeConnection(profile.id);
  removeInterruptedEdits(session, ({ profileId }) => profileId === profile.id);
}

function validateToken({ services, session }: AppRuntime, profileId: string, token: string): Promise<Project[]> {
  const client = createManagementClient({
    baseUrl: services.platformUrls.managementApiUrl,
    clock: services.clock,
    getToken: () => waitForRequestClearance(session).then(() => token),
  });
  return fetchProjects({ client, profileId }, services.clock);
}

async function storeToken({ services }: AppRuntime, profile: Profile, token: string): Promise<void> {
  await services.tokenStore.setToken(profile.tokenRef, token).catch(() => {
    throw new AppError({ kind: 'deviceStorage' });
  });
}

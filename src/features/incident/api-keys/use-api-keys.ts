import { useMutation, type QueryKey, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';

import {
  createApiKey,
  listApiKeys,
  revokeApiKey,
  setLegacyKeysEnabled,
  type ApiKey,
  type ApiKeyList,
  type ApiKeyTemplate,
} from '@/api/api-keys';
import type { Project } from '@/domain/project';
import { useServices } from '@/services-context';
import { useConnection } from '@/state/connection-context';
import { invalidateAfterWrite, useScreenQuery } from '@/state/project-queries';
import { useReportWrite } from '@/state/write-reports';

export type KeyChange =
  | { kind: 'revoke'; key: ApiKey }
  | { kind: 'create'; template: ApiKeyTemplate }
  | { kind: 'setLegacyEnabled'; isEnabled: boolean };

type ChangeReport = { title: string; detail: string };

function getApiKeysQueryKey(projectRef: string): QueryKey {
  return [projectRef, 'apiKeys'];
}

function describeChange(change: KeyChange): string {
  switch (change.kind) {
    case 'revoke':
      return `Revoke “${change.key.name}”`;
    case 'create':
      return 'Create a key';
    case 'setLegacyEnabled':
      return change.isEnabled ? 'Enable legacy keys' : 'Disable legacy keys';
  }
}

export function useApiKeys(project: Project): UseQueryResult<ApiKeyList> {
  const { client } = useConnection();
  return useScreenQuery({
    // The platform lists no keys until the project is running, so each status has its own result.
    queryKey: [...getApiKeysQueryKey(project.ref), project.status],
    queryFn: () => listApiKeys(client, project.ref),
    enabled: project.status !== 'PAUSED',
  });
}

/** The mutation resolves only text for the user: a new key's value goes to the clipboard and nowhere else. */
export function useKeyChange(projectRef: string): UseMutationResult<ChangeReport, Error, KeyChange> {
  const { clipboard, clock, haptics } = useServices();
  const connection = useConnection();
  const { client, queryClient } = connection;
  const reportWrite = useReportWrite(projectRef);

  async function applyChange(change: KeyChange): Promise<ChangeReport> {
    switch (change.kind) {
      case 'revoke':
        await revokeApiKey(client, projectRef, change.key.id);
        return { title: `Revoked “${change.key.name}”`, detail: 'Supabase can accept it for a few more seconds.' };
      case 'create': {
        const { name, value } = await createApiKey(client, projectRef, change.template, clock.getTime());
        await clipboard.setText(value);
        return { title: 'New key copied', detail: `Move your app to “${name}”, then revoke the old key.` };
      }
      case 'setLegacyEnabled':
        await setLegacyKeysEnabled(client, projectRef, change.isEnabled);
        return {
          title: change.isEnabled ? 'Legacy keys enabled' : 'Legacy keys disabled',
          detail: 'It can take a minute to apply everywhere.',
        };
    }
  }

  return useMutation({
    mutationFn: (change) =>
      reportWrite(describeChange(change), applyChange(change), (report) => ({ tone: 'success', ...report })),
    onSuccess: () => haptics.playFeedback('success'),
    // Also after a failure, because its outcome can be unknown.
    onSettled() {
      connection.evictStorageKey(projectRef);
      void invalidateAfterWrite(queryClient, getApiKeysQueryKey(projectRef));
    },
  });
}

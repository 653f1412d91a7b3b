import type { UseQueryResult } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';

import type { ApiKey, ApiKeyList } from '@/api/api-keys';
import { getFailure } from '@/domain/failure';
import { capitalizeText, joinMetadata } from '@/domain/format';
import type { Project } from '@/domain/project';
import { useAccess } from '@/state/access';
import { CapsuleButton } from '@/ui/capsule-button';
import { FailureMessage } from '@/ui/failure-message';
import { ListGroup, SectionHeading } from '@/ui/list-group';
import { ListRow } from '@/ui/list-row';
import { Notice } from '@/ui/notice';
import { QueryView } from '@/ui/query-view';
import { ListSkeleton } from '@/ui/skeleton';

import { DisableLegacyKeysSheet, EnableLegacyKeysSheet, NewKeySheet, RevokeKeySheet } from './key-sheets';
import { useKeyChange } from './use-api-keys';

type Confirmation = { kind: 'revoke'; apiKey: ApiKey } | { kind: 'disableLegacy' | 'enableLegacy' };

export function ApiKeysSection({ project, query }: { project: Project; query: UseQueryResult<ApiKeyList> }): ReactNode {
  const change = useKeyChange(project.ref);
  const isDisabled = !useAccess('manageProject', { project }).isAllowed || change.isPending;
  const pendingChange = change.isPending ? change.variables : null;
  const [confirmation, setConfirmation] = useState<Confirmation | null>(null);
  const [isCreatingKey, setIsCreatingKey] = useState(false);
  const sheetProps = { project, onChange: change.mutate, onClose: () => setConfirmation(null) };

  function renderKeys({ keys, legacyStatus }: ApiKeyList): ReactNode {
    const legacyVerb = legacyStatus === 'enabled' ? 'Disable' : 'Enable';
    return (
      <ListGroup>
        {keys.map((apiKey) => (
          <ListRow
            key={apiKey.id}
            title={apiKey.name}
            titleVariant="bodyStrong"
            subtitle={joinMetadata(capitalizeText(apiKey.type), apiKey.maskedPrefix)}
            trailing={
              <CapsuleButton
                label="Revoke"
                accessibilityLabel={`Revoke ${apiKey.type} key ${apiKey.name}`}
                variant="destructive"
                isDisabled={isDisabled}
                isPending={pendingChange?.kind === 'revoke' && pendingChange.key.id === apiKey.id}
                onPress={() => setConfirmation({ kind: 'revoke', apiKey })}
              />
            }
          />
        ))}
        {legacyStatus !== 'absent' && (
          <ListRow
            title="anon and service_role"
            titleVariant="bodyStrong"
            subtitle={joinMetadata('Legacy', legacyStatus === 'enabled' ? 'eyJ…' : 'Disabled')}
            trailing={
              <CapsuleButton
                label={legacyVerb}
                accessibilityLabel={`${legacyVerb} legacy keys`}
                variant={legacyStatus === 'enabled' ? 'destructive' : 'tinted'}
                isDisabled={isDisabled}
                isPending={pendingChange?.kind === 'setLegacyEnabled'}
                onPress={() => setConfirmation({ kind: legacyStatus === 'enabled' ? 'disableLegacy' : 'enableLegacy' })}
              />
            }
          />
        )}
        {keys.length === 0 && legacyStatus === 'absent' && (
          <ListRow
            title="Supabase lists no keys"
            subtitle="It hides them while a project is paused or starting. Refresh to check."
          />
        )}
        <ListRow
          title="Create a key"
          titleColor="accent"
          accessory="none"
          isDisabled={isDisabled}
          isPending={pendingChange?.kind === 'create'}
          onPress={() => setIsCreatingKey(true)}
        />
      </ListGroup>
    );
  }

  return (
    <>
      <SectionHeading title="API keys" />
      {change.isError && <FailureMessage failure={getFailure(change.error)} isWrite />}
      {change.isSuccess && <Notice tone="success" {...change.data} />}
      {project.status === 'PAUSED' ? (
        <ListGroup>
          <ListRow title="Hidden while the project is paused" titleColor="muted" />
        </ListGroup>
      ) : (
        <QueryView query={query} failureLayout="notice" skeleton={<ListSkeleton rowCount={2} />}>
          {renderKeys}
        </QueryView>
      )}
      {confirmation?.kind === 'revoke' && <RevokeKeySheet apiKey={confirmation.apiKey} {...sheetProps} />}
      {confirmation?.kind === 'disableLegacy' && (
        <DisableLegacyKeysSheet onCreateKey={() => setIsCreatingKey(true)} {...sheetProps} />
      )}
      {confirmation?.kind === 'enableLegacy' && <EnableLegacyKeysSheet {...sheetProps} />}
      {isCreatingKey && <NewKeySheet {...sheetProps} onClose={() => setIsCreatingKey(false)} />}
    </>
  );
}

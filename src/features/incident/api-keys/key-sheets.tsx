import Globe from 'lucide-react-native/icons/globe';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactNode } from 'react';

import type { ApiKey, ApiKeyType } from '@/api/api-keys';
import type { Project } from '@/domain/project';
import { WriteTarget } from '@/shell/project-labels';
import { ConfirmationSheet } from '@/ui/confirmation-sheet';
import { MenuSheet } from '@/ui/menu-sheet';

import type { KeyChange } from './use-api-keys';

type KeySheetProps = { project: Project; onChange: (change: KeyChange) => void; onClose: () => void };

export function RevokeKeySheet({ project, apiKey, onChange, onClose }: KeySheetProps & { apiKey: ApiKey }): ReactNode {
  return (
    <ConfirmationSheet
      title={`Revoke “${apiKey.name}”?`}
      subtitle={<WriteTarget project={project} subject={apiKey.maskedPrefix ?? `A ${apiKey.type} key`} />}
      consequence="Everything that uses this key stops working. This cannot be undone. To avoid an outage, move your app to a replacement first."
      confirmLabel="Revoke key"
      isDestructive
      onConfirm={() => onChange({ kind: 'revoke', key: apiKey })}
      alternative={{
        label: 'Create and copy a new key',
        onPress: () => onChange({ kind: 'create', template: apiKey }),
      }}
      onClose={onClose}
    />
  );
}

export function DisableLegacyKeysSheet({
  project,
  onChange,
  onCreateKey,
  onClose,
}: KeySheetProps & { onCreateKey: () => void }): ReactNode {
  return (
    <ConfirmationSheet
      title="Disable both legacy keys?"
      subtitle={<WriteTarget project={project} subject="anon and service_role" />}
      consequence="They can only be disabled together. Every app and server that still uses either key stops working. You can enable them again."
      confirmLabel="Disable both keys"
      isDestructive
      onConfirm={() => onChange({ kind: 'setLegacyEnabled', isEnabled: false })}
      alternative={{ label: 'Create and copy a new key', onPress: onCreateKey }}
      onClose={onClose}
    />
  );
}

export function EnableLegacyKeysSheet({ project, onChange, onClose }: KeySheetProps): ReactNode {
  return (
    <ConfirmationSheet
      title="Enable both legacy keys?"
      subtitle={<WriteTarget project={project} subject="anon and service_role" />}
      consequence="The same two keys work again, also for anyone who has a leaked copy."
      confirmLabel="Enable both keys"
      isDestructive
      onConfirm={() => onChange({ kind: 'setLegacyEnabled', isEnabled: true })}
      onClose={onClose}
    />
  );
}

export function NewKeySheet({ project, onChange, onClose }: KeySheetProps): ReactNode {
  function createKey(type: ApiKeyType): void {
    onChange({ kind: 'create', template: { name: type, type, jwtTemplate: null } });
  }

  return (
    <MenuSheet
      title="Create and copy a key"
      subtitle={<WriteTarget project={project} />}
      items={[
        {
          title: 'Publishable key',
          subtitle: 'For apps and browsers, in place of anon',
          icon: Globe,
          onPress: () => createKey('publishable'),
        },
        {
          title: 'Secret key',
          subtitle: 'For servers only, in place of service_role',
          icon: KeyRound,
          onPress: () => createKey('secret'),
        },
      ]}
      onClose={onClose}
    />
  );
}

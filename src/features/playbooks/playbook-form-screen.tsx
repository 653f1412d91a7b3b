import { useLocalSearchParams } from 'expo-router';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import type { Playbook } from '@/domain/playbook';
import { RestrictionState } from '@/shell/restriction-state';
import { useNavigateBackWhen } from '@/shell/use-navigate-back-when';
import { useAccess } from '@/state/access';
import { useAppRuntime } from '@/state/app-runtime';
import { useStoredRecords } from '@/state/sql/use-stored-records';
import { SqlBlock } from '@/ui/code-block';
import { Header } from '@/ui/header';
import { IconButton } from '@/ui/icon-button';
import { QueryView } from '@/ui/query-view';
import { Screen, ScrollContent } from '@/ui/screen';
import { ListSkeleton } from '@/ui/skeleton';
import { useCopyText } from '@/ui/use-copy-text';

import { DeletePlaybookSection } from './delete-playbook-section';
import { PlaybookForm } from './playbook-form';

/** Edits the playbook `id`, or creates one: with `source=draft`, from the editor's text. */
export function PlaybookFormScreen(): ReactNode {
  const { id, source } = useLocalSearchParams<{ id?: string; source?: string }>();
  const { stores } = useAppRuntime();
  const { isAllowed } = useAccess('usePlaybooks');
  const draftSql = useStore(stores.draft, ({ sql }) => (source === 'draft' ? sql : ''));
  const playbooks = useStoredRecords('playbooks', stores.playbooks);
  const playbook = playbooks.data?.find((candidate) => candidate.id === id);
  const isUnresolved = id !== undefined && playbook === undefined;
  useNavigateBackWhen(isUnresolved && playbooks.data !== undefined);

  if (isAllowed && !isUnresolved) {
    return <PlaybookForm key={id} playbook={playbook} initialSql={playbook?.sql ?? draftSql} />;
  }
  if (playbook !== undefined) {
    return <ReadOnlyPlaybook playbook={playbook} />;
  }
  return (
    <Screen header={<Header title="Playbook" />}>
      <ScrollContent>
        {isUnresolved ? (
          <QueryView query={playbooks} skeleton={<ListSkeleton rowCount={2} />} />
        ) : (
          <RestrictionState restriction="playbooks" />
        )}
      </ScrollContent>
    </Screen>
  );
}

/** After a downgrade, a playbook can still be read, copied and deleted. */
function ReadOnlyPlaybook({ playbook }: { playbook: Playbook }): ReactNode {
  const copyText = useCopyText();
  const copyButton = <IconButton icon={Copy} label="Copy SQL" onPress={() => void copyText(playbook.sql)} />;
  return (
    <Screen header={<Header title={playbook.name} subtitle="Read-only on Free" action={copyButton} />}>
      <ScrollContent>
        <SqlBlock sql={playbook.sql} />
        <DeletePlaybookSection playbook={playbook} />
      </ScrollContent>
    </Screen>
  );
}

import { useLocalSearchParams } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactNode } from 'react';

import { joinMetadata } from '@/domain/format';
import type { Project } from '@/domain/project';
import { formatTableName, type TableName } from '@/domain/table';
import { ProjectGate } from '@/shell/project-gate';
import { EmptyState } from '@/ui/empty-state';
import { Header, navigateBack } from '@/ui/header';
import { Column } from '@/ui/layout';
import { QueryView } from '@/ui/query-view';
import { Screen, ScrollContent } from '@/ui/screen';
import { Skeleton, SkeletonBlock } from '@/ui/skeleton';

import { InvalidLinkScreen } from '../invalid-link-screen';
import { LOOKUP_FAILURE_TEXTS } from '../require-row';
import { rowParametersSchema, type RowTarget } from '../table-routes';
import { RowForm } from './row-form';
import { useOpenedRow, type RowSnapshot } from './use-opened-row';

const SKELETON_FIELD_COUNT = 6;

export function RowEditorScreen(): ReactNode {
  const parameters = rowParametersSchema.safeParse(useLocalSearchParams()).data;
  return (
    <ProjectGate action="browseTables" title="Row">
      {(project) =>
        parameters === undefined ? (
          <InvalidLinkScreen title="Row" />
        ) : (
          <RowLoader
            key={JSON.stringify(parameters)}
            project={project}
            tableName={{ schema: parameters.schema, name: parameters.table }}
            target={parameters.target}
          />
        )
      }
    </ProjectGate>
  );
}

type RowLoaderProps = { project: Project; tableName: TableName; target: RowTarget };

function RowLoader({ project, tableName, target }: RowLoaderProps): ReactNode {
  const query = useOpenedRow(project.ref, tableName, target);
  const openedRow = query.data;
  // Replacing the token resets every query, and the form with its input must outlive that.
  const [snapshot, setSnapshot] = useState<RowSnapshot | null>(null);
  if (snapshot === null && openedRow?.kind === 'found') {
    setSnapshot(openedRow.snapshot);
  }
  if (snapshot !== null) {
    return <RowForm project={project} initialSnapshot={snapshot} />;
  }
  return (
    <Screen header={<Header title="Row" subtitle={joinMetadata(formatTableName(tableName), project.name)} />}>
      <ScrollContent>
        <QueryView query={query} skeleton={<FormSkeleton />} />
        {openedRow && openedRow.kind !== 'found' && (
          <EmptyState
            icon={SearchX}
            title="Row not found"
            detail={LOOKUP_FAILURE_TEXTS[openedRow.kind]}
            action={{ label: 'Go back', onPress: navigateBack }}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}

function FormSkeleton(): ReactNode {
  return (
    <Skeleton>
      <Column gap="lg">
        {Array.from({ length: SKELETON_FIELD_COUNT }, (_, index) => (
          <Column key={index} gap="sm">
            <SkeletonBlock width="28%" />
            <SkeletonBlock height={52} />
          </Column>
        ))}
      </Column>
    </Skeleton>
  );
}

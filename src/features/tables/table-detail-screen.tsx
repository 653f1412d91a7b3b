import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { readFirstPage } from '@/database/tables/read-first-page';
import { joinMetadata } from '@/domain/format';
import type { Project } from '@/domain/project';
import { ProjectGate } from '@/shell/project-gate';
import { getDatabaseQueryKey, useExecuteSql, useScreenQuery } from '@/state/project-queries';
import { DataGrid } from '@/ui/data-grid/data-grid';
import { Header } from '@/ui/header';
import { QueryView } from '@/ui/query-view';
import { Screen } from '@/ui/screen';
import { ListSkeleton } from '@/ui/skeleton';

export function TableDetailScreen(): ReactNode {
  return (
    <ProjectGate action="browseTables" title="Table">
      {(project) => <TableDetail project={project} />}
    </ProjectGate>
  );
}

function TableDetail({ project }: { project: Project }): ReactNode {
  const { schema, table } = useLocalSearchParams<{ schema: string; table: string }>();
  const executeSql = useExecuteSql(project.ref);
  const query = useScreenQuery({
    queryKey: getDatabaseQueryKey(project.ref, 'rows', schema, table),
    queryFn: () => readFirstPage(executeSql, schema, table),
  });

  return (
    <Screen isWide header={<Header title={table} subtitle={joinMetadata(schema, project.name)} />}>
      <QueryView query={query} skeleton={<ListSkeleton />}>
        {({ columnNames, rows }) => (
          <DataGrid columns={columnNames.map((name) => ({ name }))} rows={rows} onRefresh={query.refetch} />
        )}
      </QueryView>
    </Screen>
  );
}

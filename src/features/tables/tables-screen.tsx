import { router } from 'expo-router';
import Table2 from 'lucide-react-native/icons/table-2';
import { useState, type ReactNode } from 'react';

import { listTables } from '@/database/tables/list-tables';
import { formatCount } from '@/domain/format';
import type { Project } from '@/domain/project';
import { OfflineBanner } from '@/shell/offline-banner';
import { ProjectGate } from '@/shell/project-gate';
import { getDatabaseQueryKey, useExecuteSql, useScreenQuery } from '@/state/project-queries';
import { EmptyState } from '@/ui/empty-state';
import { Header } from '@/ui/header';
import { Row } from '@/ui/layout';
import { ListContent } from '@/ui/list-content';
import { ListGroupItem } from '@/ui/list-group';
import { ListRow } from '@/ui/list-row';
import { MenuSheet } from '@/ui/menu-sheet';
import { PickerButton } from '@/ui/picker-button';
import { QueryView } from '@/ui/query-view';
import { Screen } from '@/ui/screen';
import { ListSkeleton } from '@/ui/skeleton';
import { Tag } from '@/ui/tag';

export function TablesScreen(): ReactNode {
  return (
    <ProjectGate action="browseTables" title="Tables">
      {(project) => <TableList project={project} />}
    </ProjectGate>
  );
}

function TableList({ project }: { project: Project }): ReactNode {
  const executeSql = useExecuteSql(project.ref);
  const [schema, setSchema] = useState('public');
  const [isPickingSchema, setIsPickingSchema] = useState(false);
  const query = useScreenQuery({
    queryKey: getDatabaseQueryKey(project.ref, 'tables', schema),
    queryFn: () => listTables(executeSql, schema),
  });
  const tables = query.data?.tables ?? [];

  return (
    <Screen header={<Header title="Tables" subtitle={project.name} />}>
      <ListContent
        data={tables}
        keyExtractor={(table) => table.name}
        onRefresh={query.refetch}
        header={
          <>
            <Row>
              <PickerButton label="Schema" value={schema} onPress={() => setIsPickingSchema(true)} />
            </Row>
            {query.data && <OfflineBanner />}
            <QueryView query={query} skeleton={<ListSkeleton />}>
              {() =>
                tables.length === 0 && (
                  <EmptyState icon={Table2} title="No tables in this schema" detail="Pick another schema." />
                )
              }
            </QueryView>
          </>
        }
        renderItem={({ item: table, index }) => (
          <ListGroupItem isFirst={index === 0} isLast={index === tables.length - 1}>
            <ListRow
              title={table.name}
              titleVariant="codeStrong"
              titleBadge={!table.rlsEnabled && <Tag label="RLS off" tone="danger" />}
              value={table.estRows === null ? undefined : `~${formatCount(table.estRows, 'row')}`}
              onPress={() =>
                router.push({
                  pathname: '/project/[ref]/table',
                  params: { ref: project.ref, schema, table: table.name },
                })
              }
            />
          </ListGroupItem>
        )}
      />
      {isPickingSchema && (
        <MenuSheet
          title="Schema"
          items={(query.data?.schemas ?? ['public']).map((name) => ({
            title: name,
            isSelected: name === schema,
            onPress: () => setSchema(name),
          }))}
          onClose={() => setIsPickingSchema(false)}
        />
      )}
    </Screen>
  );
}

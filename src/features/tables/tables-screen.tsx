import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import Eye from 'lucide-react-native/icons/eye';
import SearchX from 'lucide-react-native/icons/search-x';
import Table2 from 'lucide-react-native/icons/table-2';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { listTables } from '@/database/tables/list-tables';
import { joinMetadata } from '@/domain/format';
import { PLATFORM_SCHEMAS } from '@/domain/platform-schemas';
import type { Project } from '@/domain/project';
import { matchesSearch } from '@/domain/search';
import { isBaseTable, TABLE_KIND_LABELS, type TableSummary, type TableName } from '@/domain/table';
import { OfflineBanner } from '@/shell/offline-banner';
import { ProjectGate } from '@/shell/project-gate';
import { getDatabaseQueryKey, useExecuteSql, useScreenQuery } from '@/state/project-queries';
import { EmptyState } from '@/ui/empty-state';
import { Header } from '@/ui/header';
import { Row } from '@/ui/layout';
import { ListContent } from '@/ui/list-content';
import { ListGroupItem } from '@/ui/list-group';
import { IconTile, ListRow } from '@/ui/list-row';
import { MenuSheet } from '@/ui/menu-sheet';
import { PickerButton } from '@/ui/picker-button';
import { QueryView } from '@/ui/query-view';
import { Screen } from '@/ui/screen';
import { SearchField } from '@/ui/search-field';
import { ListSkeleton } from '@/ui/skeleton';
import { Tag } from '@/ui/tag';
import { SPACING } from '@/ui/tokens';

import { formatRowEstimate } from './format-estimate';
import { getTableQueryOptions } from './table-queries';
import { getTableHref } from './table-routes';

const DEFAULT_SCHEMA = 'public';

export function TablesScreen(): ReactNode {
  return (
    <ProjectGate action="browseTables" title="Tables">
      {(project) => <TableList project={project} />}
    </ProjectGate>
  );
}

function TableList({ project }: { project: Project }): ReactNode {
  const queryClient = useQueryClient();
  const executeSql = useExecuteSql(project.ref);
  // The picker keeps its choices while the chosen schema loads, or if it fails to.
  const [{ schema, knownSchemas }, setSelection] = useState({ schema: DEFAULT_SCHEMA, knownSchemas: [DEFAULT_SCHEMA] });
  const [searchText, setSearchText] = useState('');
  const [isPickingSchema, setIsPickingSchema] = useState(false);
  const query = useScreenQuery({
    queryKey: getDatabaseQueryKey(project.ref, 'tables', schema),
    queryFn: () => listTables(executeSql, schema),
  });
  const schemas = query.data?.schemas ?? knownSchemas;
  const tables = query.data?.tables.filter((table) => matchesSearch(searchText, table.name)) ?? [];

  function showTable(tableName: TableName): void {
    // The request travels while the next screen mounts.
    void queryClient.prefetchQuery(getTableQueryOptions(executeSql, project.ref, tableName));
    router.navigate(getTableHref(project.ref, tableName));
  }

  const emptyState =
    query.data?.tables.length === 0 ? (
      <EmptyState
        icon={Table2}
        title="No tables in this schema"
        detail="Pick another schema, or create a table in the SQL tab."
        action={{ label: 'Pick a schema', onPress: () => setIsPickingSchema(true) }}
      />
    ) : (
      <EmptyState icon={SearchX} title="No matching tables" detail={`No name in ${schema} contains that text.`} />
    );

  return (
    <Screen
      header={
        <>
          <Header title="Tables" subtitle={project.name} />
          <Row gap="sm" style={styles.toolbar}>
            <Row style={styles.schemaPicker}>
              <PickerButton label="Schema" value={schema} onPress={() => setIsPickingSchema(true)} />
            </Row>
            <SearchField label="Search tables" value={searchText} onChangeText={setSearchText} isFlexible />
          </Row>
        </>
      }
    >
      <ListContent
        // A new list starts at its first match.
        key={JSON.stringify([schema, searchText])}
        data={tables}
        keyExtractor={(table) => table.name}
        onRefresh={query.refetch}
        header={
          <>
            {query.data && <OfflineBanner />}
            <QueryView query={query} skeleton={<ListSkeleton hasIcons />}>
              {() => tables.length === 0 && emptyState}
            </QueryView>
          </>
        }
        renderItem={({ item: table, index }) => (
          <ListGroupItem isFirst={index === 0} isLast={index === tables.length - 1} hasIcons>
            <TableListRow table={table} onPress={() => showTable({ schema, name: table.name })} />
          </ListGroupItem>
        )}
      />
      {isPickingSchema && (
        <MenuSheet
          title="Schema"
          items={schemas.map((name) => ({
            title: name,
            titleBadge: PLATFORM_SCHEMAS.includes(name) && <Tag label="Supabase" />,
            isSelected: name === schema,
            onPress: () => setSelection({ schema: name, knownSchemas: schemas }),
          }))}
          onClose={() => setIsPickingSchema(false)}
        />
      )}
    </Screen>
  );
}

function TableListRow({ table, onPress }: { table: TableSummary; onPress: () => void }): ReactNode {
  const isRlsOff = isBaseTable(table) && !table.rlsEnabled;
  const subtitle = joinMetadata(
    table.kind !== 'table' && TABLE_KIND_LABELS[table.kind],
    formatRowEstimate(table.estRows),
  );
  return (
    <ListRow
      title={table.name}
      titleBadge={isRlsOff && <Tag label="RLS off" tone="danger" />}
      spokenValue={isRlsOff ? 'RLS off' : undefined}
      subtitle={subtitle || 'No row estimate yet'}
      leading={isBaseTable(table) ? <IconTile icon={Table2} color="blue" /> : <IconTile icon={Eye} color="gray" />}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xs },
  schemaPicker: { maxWidth: '45%' },
});

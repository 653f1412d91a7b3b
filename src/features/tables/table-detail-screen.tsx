import { router, useLocalSearchParams } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { joinMetadata } from '@/domain/format';
import type { Project } from '@/domain/project';
import { hasPrimaryKey, type TableName } from '@/domain/table';
import { OfflineBanner } from '@/shell/offline-banner';
import { ProjectGate } from '@/shell/project-gate';
import type { DataLayout } from '@/ui/data-grid/data-grid';
import { Header } from '@/ui/header';
import { IconButton } from '@/ui/icon-button';
import { Column } from '@/ui/layout';
import { QueryView } from '@/ui/query-view';
import { Screen, ScrollContent } from '@/ui/screen';
import { SegmentedControl } from '@/ui/segmented-control';
import { ListSkeleton } from '@/ui/skeleton';
import { SPACING } from '@/ui/tokens';

import { InvalidLinkScreen } from './invalid-link-screen';
import { CriteriaBar, type CriteriaStep } from './rows/criteria-bar';
import { PageControls } from './rows/page-controls';
import { RowsTab } from './rows/rows-tab';
import { useRowBrowser } from './rows/use-row-browser';
import { getRowHref, tableParametersSchema } from './table-routes';
import { TableSchema } from './table-schema';

const TABS = [
  { value: 'rows', label: 'Rows' },
  { value: 'schema', label: 'Schema' },
] as const;

export function TableDetailScreen(): ReactNode {
  const parameters = tableParametersSchema.safeParse(useLocalSearchParams()).data;
  return (
    <ProjectGate action="browseTables" title="Table">
      {(project) =>
        parameters === undefined ? (
          <InvalidLinkScreen title="Table" />
        ) : (
          <TableDetail
            key={JSON.stringify(parameters)}
            project={project}
            tableName={{ schema: parameters.schema, name: parameters.table }}
          />
        )
      }
    </ProjectGate>
  );
}

function TableDetail({ project, tableName }: { project: Project; tableName: TableName }): ReactNode {
  const browser = useRowBrowser(project.ref, tableName);
  const [tab, setTab] = useState<'rows' | 'schema'>('rows');
  const [layout, setLayout] = useState<DataLayout>('grid');
  const [criteriaStep, setCriteriaStep] = useState<CriteriaStep | null>(null);
  const { tableQuery } = browser;
  const table = tableQuery.data?.table;

  const addButton = table && hasPrimaryKey(table) && (
    <IconButton
      icon={Plus}
      label="Add row"
      onPress={() => router.navigate(getRowHref(project.ref, tableName, { kind: 'new' }))}
    />
  );

  return (
    <Screen
      isWide
      header={
        <>
          <Header title={tableName.name} subtitle={joinMetadata(tableName.schema, project.name)} action={addButton} />
          <Column gap="xs" style={styles.controls}>
            <SegmentedControl options={TABS} value={tab} onChange={setTab} />
            {tab === 'rows' && (
              <CriteriaBar
                browser={browser}
                step={criteriaStep}
                onChangeStep={setCriteriaStep}
                layout={layout}
                onChangeLayout={setLayout}
              />
            )}
            {table && <OfflineBanner />}
          </Column>
        </>
      }
      footer={tab === 'rows' && table && <PageControls browser={browser} estRows={table.estRows} />}
    >
      {tab === 'rows' ? (
        <RowsTab projectRef={project.ref} browser={browser} layout={layout} onChangeCriteriaStep={setCriteriaStep} />
      ) : (
        <ScrollContent onRefresh={tableQuery.refetch}>
          <QueryView query={tableQuery} skeleton={<ListSkeleton />}>
            {(opened) => <TableSchema table={opened.table} />}
          </QueryView>
        </ScrollContent>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ controls: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm } });

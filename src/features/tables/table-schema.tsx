import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { joinMetadata } from '@/domain/format';
import { formatColumnType, isBaseTable, type TableColumn, type TableInfo, type TablePolicy } from '@/domain/table';
import { SqlSpans } from '@/ui/code-block';
import { Column } from '@/ui/layout';
import { ListGroup, SectionFootnote, SectionHeading } from '@/ui/list-group';
import { ListRow } from '@/ui/list-row';
import { StatusChip } from '@/ui/status-chip';
import { Tag } from '@/ui/tag';
import { Text } from '@/ui/text';
import { SPACING } from '@/ui/tokens';

type Definition = { name: string; detail?: string; definition: string };

export function TableSchema({ table }: { table: TableInfo }): ReactNode {
  const rlsChip = (
    <StatusChip label={table.rlsEnabled ? 'RLS on' : 'RLS off'} tone={table.rlsEnabled ? 'success' : 'danger'} />
  );
  return (
    <>
      <SectionHeading title="Columns" />
      <ListGroup>
        {table.columns.map((column) => (
          <ListRow
            key={column.name}
            title={column.name}
            titleVariant="codeStrong"
            titleBadge={column.isPk && <Tag label="Primary key" tone="accent" />}
            subtitle={joinMetadata(
              formatColumnType(column),
              column.nullable ? 'nullable' : 'not null',
              describeDefault(column),
            )}
          />
        ))}
        {table.columns.length === 0 && <ListRow title="No columns" titleColor="muted" />}
      </ListGroup>
      {isBaseTable(table) && (
        <>
          <SectionHeading title="Keys and constraints" />
          <DefinitionList definitions={table.constraints} emptyText="No keys or constraints" />
        </>
      )}
      {(isBaseTable(table) || table.indexes.length > 0) && (
        <>
          <SectionHeading title="Indexes" />
          <DefinitionList definitions={table.indexes} emptyText="No indexes" />
        </>
      )}
      {isBaseTable(table) && (
        <>
          <SectionHeading title="Policies" trailing={rlsChip} />
          <DefinitionList definitions={table.policies.map(describePolicy)} emptyText="No policies" />
          {!table.rlsEnabled && (
            <SectionFootnote>Policies have no effect while row-level security is off.</SectionFootnote>
          )}
        </>
      )}
    </>
  );
}

function describeDefault(column: TableColumn): string | null {
  if (column.isIdentity) {
    return column.isGenerated ? 'identity, always generated' : 'identity';
  }
  return column.default && `${column.isGenerated ? 'generated as' : 'default'} ${column.default}`;
}

function describePolicy({
  name,
  command,
  roles,
  isRestrictive,
  usingExpression,
  checkExpression,
}: TablePolicy): Definition {
  const clauses = [
    usingExpression && `USING (${usingExpression})`,
    checkExpression && `WITH CHECK (${checkExpression})`,
  ];
  return {
    name,
    detail: joinMetadata(command, roles.join(', '), isRestrictive && 'restrictive'),
    definition: clauses.filter(Boolean).join('\n'),
  };
}

function DefinitionList({
  definitions,
  emptyText,
}: {
  definitions: readonly Definition[];
  emptyText: string;
}): ReactNode {
  return (
    <ListGroup>
      {definitions.map(({ name, detail, definition }) => (
        <Column key={name} gap="xs" style={styles.definition}>
          <Text variant="codeStrong">{name}</Text>
          {detail !== undefined && (
            <Text variant="footnote" color="muted">
              {detail}
            </Text>
          )}
          <Text variant="code" selectable>
            <SqlSpans sql={definition} />
          </Text>
        </Column>
      ))}
      {definitions.length === 0 && <ListRow title={emptyText} titleColor="muted" />}
    </ListGroup>
  );
}

const styles = StyleSheet.create({ definition: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md } });

import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactNode } from 'react';

import { buildWriteStatement } from '@/database/tables/write-statement';
import type { Project } from '@/domain/project';
import { formatTableName, type TableInfo } from '@/domain/table';
import { getRowKey } from '@/domain/table-row';
import { WriteTarget } from '@/shell/project-labels';
import { CapsuleButton } from '@/ui/capsule-button';
import { CodeBox, SqlBlock } from '@/ui/code-block';
import { ConfirmationSheet } from '@/ui/confirmation-sheet';
import { FullValue } from '@/ui/data-grid/full-value';
import { Row } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Text } from '@/ui/text';

import { ValueDifference } from './value-difference';
import type { WriteRequest } from './write-outcome';

const MAX_HIGHLIGHTED_SQL_LENGTH = 5_000;

type ReviewSheetProps = {
  project: Project;
  table: TableInfo;
  request: WriteRequest;
  disabledReason: string | null;
  onConfirm: () => void;
  onClose: () => void;
};

export function ReviewSheet({ project, table, request, ...sheetProps }: ReviewSheetProps): ReactNode {
  const { write } = request;
  return (
    <ConfirmationSheet
      {...sheetProps}
      {...describeRequest(request)}
      subtitle={<WriteTarget project={project} subject={`1 row of ${formatTableName(table)}`} />}
      isDestructive={write.kind === 'delete'}
    >
      {write.kind === 'update' &&
        write.changes.map(({ columnName, value, original }) => (
          <ValueDifference
            key={columnName}
            columnName={columnName}
            oldCell={original}
            newCell={{ value, isTruncated: false }}
          />
        ))}
      {write.kind === 'insert' && (
        <>
          {write.values.map(({ columnName, value }) => (
            <ValueDifference key={columnName} columnName={columnName} newCell={{ value, isTruncated: false }} />
          ))}
          <Text variant="callout">Columns that you did not fill in get their defaults.</Text>
        </>
      )}
      {write.kind === 'delete' && (
        <>
          <CodeBox>
            {getRowKey(table, write.row).values.map(({ columnName, value }) => (
              <Text key={columnName} variant="code">{`${columnName} = ${value}`}</Text>
            ))}
          </CodeBox>
          <DeleteEffects table={table} isCascade title="Also deletes its related rows in" />
          <DeleteEffects table={table} isCascade={false} title="Also resets the references to it in" />
          <Text variant="callout">This cannot be undone.</Text>
        </>
      )}
      {table.triggerAndRuleNames.length > 0 && (
        <Text variant="footnote" color="muted">
          {`This table’s triggers and rules can change more: ${table.triggerAndRuleNames.join(', ')}.`}
        </Text>
      )}
      <SqlDisclosure sql={buildWriteStatement(table, write)} />
    </ConfirmationSheet>
  );
}

function describeRequest({ write, isUndo }: WriteRequest): { title: string; confirmLabel: string } {
  if (write.kind === 'insert') {
    return { title: 'Add this row?', confirmLabel: 'Add' };
  }
  if (write.kind === 'delete') {
    return { title: 'Delete this row?', confirmLabel: 'Delete' };
  }
  const verb = isUndo ? 'Undo' : 'Save';
  const object = write.changes.length === 1 ? 'this change' : `these ${write.changes.length} changes`;
  return { title: `${verb} ${object}?`, confirmLabel: verb };
}

function DeleteEffects({
  table,
  isCascade,
  title,
}: {
  table: TableInfo;
  isCascade: boolean;
  title: string;
}): ReactNode {
  const tableNames = table.deleteEffects
    .filter((effect) => effect.isCascade === isCascade)
    .map((effect) => effect.tableName);
  return (
    tableNames.length > 0 && (
      <Notice tone={isCascade ? 'danger' : 'warning'} title={title} detail={tableNames.join(', ')} />
    )
  );
}

function SqlDisclosure({ sql }: { sql: string }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Row>
        <CapsuleButton
          variant="link"
          label={isOpen ? 'Hide SQL' : 'Show SQL'}
          trailingIcon={isOpen ? ChevronUp : ChevronDown}
          onPress={() => setIsOpen(!isOpen)}
        />
      </Row>
      {isOpen && (sql.length > MAX_HIGHLIGHTED_SQL_LENGTH ? <FullValue value={sql} /> : <SqlBlock sql={sql} />)}
    </>
  );
}

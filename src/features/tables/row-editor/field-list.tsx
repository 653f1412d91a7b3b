import { useState, type ReactNode } from 'react';

import { formatCount } from '@/domain/format';
import { matchesSearch } from '@/domain/search';
import { Button } from '@/ui/button';
import { SearchField } from '@/ui/search-field';
import { Text } from '@/ui/text';

import { RowField } from './row-field';
import type { RowEditor } from './use-row-editor';

// Text inputs cannot be recycled without losing their focus, so a wide row is mounted in batches.
const FIELD_BATCH_SIZE = 30;
const MIN_SEARCHABLE_COLUMN_COUNT = 15;

export function FieldList({ projectRef, editor }: { projectRef: string; editor: RowEditor }): ReactNode {
  const [searchText, setSearchText] = useState('');
  const [fieldLimit, setFieldLimit] = useState(FIELD_BATCH_SIZE);
  const { columns } = editor.table;
  const matchingColumns = columns.filter((column) => matchesSearch(searchText, column.name));
  const visibleNames = new Set([
    ...matchingColumns.slice(0, fieldLimit).map((column) => column.name),
    ...editor.fieldErrors.map((error) => error.columnName),
  ]);
  const hiddenCount = matchingColumns.length - fieldLimit;

  return (
    <>
      {columns.length >= MIN_SEARCHABLE_COLUMN_COUNT && (
        <SearchField label="Search columns" value={searchText} onChangeText={setSearchText} />
      )}
      {columns
        .filter((column) => visibleNames.has(column.name))
        .map((column) => (
          <RowField key={column.name} projectRef={projectRef} editor={editor} column={column} />
        ))}
      {visibleNames.size === 0 && (
        <Text color="muted" align="center">
          {columns.length === 0 ? 'This table has no columns' : 'No matching columns'}
        </Text>
      )}
      {hiddenCount > 0 && (
        <Button
          variant="secondary"
          label={`Show ${formatCount(Math.min(hiddenCount, FIELD_BATCH_SIZE), 'more column')}`}
          onPress={() => setFieldLimit(fieldLimit + FIELD_BATCH_SIZE)}
        />
      )}
    </>
  );
}

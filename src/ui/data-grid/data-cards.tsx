import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';

import { formatCount } from '@/domain/format';

import { CapsuleButton } from '../capsule-button';
import { useContentPadding } from '../screen';
import { Text } from '../text';
import { createThemedStyles } from '../theme';
import { RADII, SPACING, TOUCH_TARGET_SIZE } from '../tokens';
import { describeRow, type GridCell, type GridColumn, type GridRow } from './grid-model';
import { CellPressable, RowPressable, type RowHandlers } from './grid-rows';

const COLLAPSED_FIELD_COUNT = 8;

type DataCardsProps = RowHandlers &
  Pick<FlashListProps<GridRow<GridCell>>, 'refreshControl'> & {
    columns: readonly GridColumn[];
    rows: readonly GridRow<GridCell>[];
    pageKey?: string;
  };

export function DataCards({ columns, rows, pageKey, refreshControl, ...handlers }: DataCardsProps): ReactNode {
  const styles = useStyles();
  const [expandedRowIndex, setExpandedRowIndex] = useState<number | null>(null);
  // Where the whole card is the touch target, its fields can be denser.
  const fieldStyle = [styles.field, handlers.onPressRow === undefined && styles.touchableField];

  return (
    <FlashList
      key={pageKey}
      data={rows}
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={useContentPadding()}
      renderItem={({ item: row, index: rowIndex }) => {
        const visibleColumns = rowIndex === expandedRowIndex ? columns : columns.slice(0, COLLAPSED_FIELD_COUNT);
        const hiddenCount = columns.length - visibleColumns.length;
        return (
          <RowPressable rowIndex={rowIndex} description={describeRow(columns, row)} style={styles.card} {...handlers}>
            {visibleColumns.map(({ name }, columnIndex) => (
              <CellPressable
                key={columnIndex}
                rowIndex={rowIndex}
                columnIndex={columnIndex}
                columnName={name}
                value={row[columnIndex] ?? null}
                style={fieldStyle}
                {...handlers}
              >
                <Text variant="footnote" color="muted" isCompact numberOfLines={1} style={styles.fieldName}>
                  {name}
                </Text>
              </CellPressable>
            ))}
            {hiddenCount > 0 && (
              <CapsuleButton
                variant="link"
                label={`Show ${formatCount(hiddenCount, 'more column')}`}
                onPress={() => setExpandedRowIndex(rowIndex)}
              />
            )}
          </RowPressable>
        );
      }}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    marginBottom: SPACING.sm,
    paddingVertical: SPACING.md,
    borderRadius: RADII.card,
    borderCurve: 'continuous',
    backgroundColor: colors.card,
  },
  field: { minHeight: 27, flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingHorizontal: SPACING.lg },
  touchableField: { minHeight: TOUCH_TARGET_SIZE },
  fieldName: { width: '30%', flexShrink: 0 },
}));

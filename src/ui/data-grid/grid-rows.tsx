import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { memo, type ReactNode } from 'react';
import { Pressable, View, type ViewStyle } from 'react-native';

import { Icon } from '../icon';
import { Row } from '../layout';
import { Text } from '../text';
import { createThemedStyles } from '../theme';
import { TOUCH_TARGET_SIZE } from '../tokens';
import { CellValue } from './cell-value';
import { CELL_PADDING, formatCellPreview, type ColumnLayout, type GridCell, type GridRow } from './grid-model';

function getCellPosition({ offset, width }: ColumnLayout): ViewStyle {
  return { left: offset, width };
}

type GridHeaderProps = { layouts: readonly ColumnLayout[]; onPressColumn?: (columnIndex: number) => void };

export function GridHeader({ layouts, onPressColumn }: GridHeaderProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      {layouts.map((layout) => {
        const { name, typeName, isNumeric, sortDirection } = layout.column;
        return (
          <Pressable
            key={layout.index}
            role={onPressColumn ? 'button' : 'columnheader'}
            aria-label={`Column ${name}`}
            onPress={onPressColumn && (() => onPressColumn(layout.index))}
            style={({ pressed }) => [
              styles.headerCell,
              getCellPosition(layout),
              isNumeric && styles.numericHeaderCell,
              pressed && onPressColumn && styles.pressed,
            ]}
          >
            <Row gap="xs" style={styles.headerText}>
              <Text variant="footnoteStrong" isCompact numberOfLines={1} style={styles.headerText}>
                {name}
              </Text>
              {sortDirection && <Icon icon={sortDirection === 'asc' ? ArrowUp : ArrowDown} size={13} />}
            </Row>
            {typeName ? (
              <Text variant="caption" color="muted" isCompact numberOfLines={1} style={styles.headerText}>
                {typeName}
              </Text>
            ) : null}
          </Pressable>
        );
      })}
    </View>
  );
}

export type RowHandlers = {
  /** A tap on a row. Without it, a tap calls `onOpenCell`. */
  onPressRow?: (rowIndex: number) => void;
  /** A long press on a cell. */
  onOpenCell?: (rowIndex: number, columnIndex: number) => void;
};

type RowPressableProps = RowHandlers & { rowIndex: number; description: string; style: ViewStyle; children: ReactNode };

/** With `onPressRow`, a screen reader sees the row as one button; otherwise it sees each cell. */
export function RowPressable({ rowIndex, description, onPressRow, style, children }: RowPressableProps): ReactNode {
  const styles = useStyles();
  if (onPressRow === undefined) {
    return <View style={style}>{children}</View>;
  }
  return (
    <Pressable
      role="button"
      aria-label={`Row ${rowIndex + 1}`}
      aria-valuetext={description}
      onPress={() => onPressRow(rowIndex)}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    >
      {children}
    </Pressable>
  );
}

type CellPressableProps = RowHandlers & {
  rowIndex: number;
  columnIndex: number;
  columnName: string;
  value: GridCell;
  style: ViewStyle | (ViewStyle | false | undefined)[];
  /** Shown before the value. */
  children?: ReactNode;
};

export function CellPressable({
  rowIndex,
  columnIndex,
  columnName,
  value,
  onPressRow,
  onOpenCell,
  style,
  children,
}: CellPressableProps): ReactNode {
  const styles = useStyles();
  const openCell = (): void => onOpenCell?.(rowIndex, columnIndex);
  const accessibilityProps = onPressRow
    ? ({ accessible: false, tabIndex: -1 } as const)
    : ({ role: 'button', 'aria-label': `${columnName}: ${formatCellPreview(value)}` } as const);
  return (
    <Pressable
      {...accessibilityProps}
      onPress={onPressRow ? () => onPressRow(rowIndex) : openCell}
      onLongPress={openCell}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    >
      {children}
      <CellValue value={value} />
    </Pressable>
  );
}

type GridBodyRowProps = RowHandlers & {
  row: GridRow<GridCell>;
  rowIndex: number;
  description: string;
  layouts: readonly ColumnLayout[];
};

export function GridBodyRow({ row, rowIndex, description, layouts, ...handlers }: GridBodyRowProps): ReactNode {
  const styles = useStyles();
  return (
    <RowPressable rowIndex={rowIndex} description={description} style={styles.row} {...handlers}>
      {layouts.map((layout) => (
        <GridBodyCell
          key={layout.index}
          rowIndex={rowIndex}
          layout={layout}
          value={row[layout.index] ?? null}
          {...handlers}
        />
      ))}
    </RowPressable>
  );
}

type GridBodyCellProps = RowHandlers & { rowIndex: number; layout: ColumnLayout; value: GridCell };

/** A horizontal scroll renders each row again, and this memo limits the work to the cells that come into view. */
const GridBodyCell = memo(function GridBodyCell({ layout, ...props }: GridBodyCellProps): ReactNode {
  const styles = useStyles();
  return (
    <CellPressable
      columnIndex={layout.index}
      columnName={layout.column.name}
      style={[styles.cell, getCellPosition(layout), layout.column.isNumeric && styles.numericCell]}
      {...props}
    />
  );
});

const useStyles = createThemedStyles((colors) => ({
  header: { height: 48, backgroundColor: colors.fill },
  headerCell: { position: 'absolute', top: 0, bottom: 0, justifyContent: 'center', paddingHorizontal: CELL_PADDING },
  numericHeaderCell: { alignItems: 'flex-end' },
  headerText: { maxWidth: '100%', flexShrink: 1 },
  row: { height: TOUCH_TARGET_SIZE + 1, borderBottomWidth: 1, borderBottomColor: colors.separator },
  cell: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: CELL_PADDING,
  },
  numericCell: { justifyContent: 'flex-end' },
  pressed: { backgroundColor: colors.fill },
}));

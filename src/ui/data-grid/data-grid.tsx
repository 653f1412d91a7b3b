import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View, type RefreshControlProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useContentPadding } from '../screen';
import { MAX_COMPACT_FONT_SCALE } from '../tokens';
import { useRefreshControl } from '../use-refresh-control';
import { DataCards } from './data-cards';
import {
  computeColumnLayouts,
  describeRow,
  GRID_MARGIN,
  type GridCell,
  type GridColumn,
  type GridRow,
} from './grid-model';
import { GridBodyRow, GridHeader, type RowHandlers } from './grid-rows';

// The mounted columns change once per step of horizontal scrolling, and extend one step beyond each edge.
const SCROLL_STEP = 160;

export type DataLayout = 'grid' | 'cards';

type GridDataProps = RowHandlers & {
  columns: readonly GridColumn[];
  rows: readonly GridRow<GridCell>[];
  /** A new value scrolls to the first row and keeps the horizontal position. */
  pageKey?: string;
  onPressColumn?: (columnIndex: number) => void;
};

/** Rows as a grid that is virtualized in both directions, or as cards. It fills the screen's width and free height. */
export function DataGrid({
  layout = 'grid',
  onRefresh,
  ...props
}: GridDataProps & { layout?: DataLayout; onRefresh?: () => Promise<unknown> }): ReactNode {
  const LayoutComponent = layout === 'cards' ? DataCards : VirtualizedGrid;
  return <LayoutComponent refreshControl={useRefreshControl(onRefresh)} {...props} />;
}

function VirtualizedGrid({
  columns,
  rows,
  pageKey,
  refreshControl,
  onPressColumn,
  onPressRow,
  onOpenCell,
}: GridDataProps & { refreshControl?: ReactElement<RefreshControlProps> }): ReactNode {
  const insets = useSafeAreaInsets();
  const viewportWidth = useWindowDimensions().width - insets.left - insets.right;
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_COMPACT_FONT_SCALE);
  const { paddingBottom } = useContentPadding();
  const [scrollStepIndex, setScrollStepIndex] = useState(0);

  // It reads every cell, and React Compiler would repeat it for each scroll step.
  const layouts = useMemo(
    () => computeColumnLayouts(columns, rows, viewportWidth, fontScale),
    [columns, rows, viewportWidth, fontScale],
  );
  const contentWidth = layouts.reduce((sum, { width }) => sum + width, 2 * GRID_MARGIN);
  // Narrower rows can end before the last reported offset, and no scroll event has to follow.
  const scrollOffset = Math.min(scrollStepIndex * SCROLL_STEP, contentWidth - viewportWidth);
  const windowStart = scrollOffset - SCROLL_STEP;
  const windowEnd = scrollOffset + viewportWidth + 2 * SCROLL_STEP;
  const visibleLayouts = layouts.filter(({ offset, width }) => offset + width > windowStart && offset < windowEnd);

  return (
    <ScrollView
      horizontal
      bounces={false}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={32}
      onScroll={(event) => setScrollStepIndex(Math.floor(event.nativeEvent.contentOffset.x / SCROLL_STEP))}
    >
      <View style={{ width: contentWidth }}>
        <GridHeader layouts={visibleLayouts} onPressColumn={onPressColumn} />
        <FlashList
          key={pageKey}
          data={rows}
          maintainVisibleContentPosition={{ disabled: true }}
          nestedScrollEnabled
          refreshControl={refreshControl}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ paddingBottom }}
          renderItem={({ item, index }) => (
            <GridBodyRow
              row={item}
              rowIndex={index}
              description={describeRow(columns, item)}
              layouts={visibleLayouts}
              onPressRow={onPressRow}
              onOpenCell={onOpenCell}
            />
          )}
        />
      </View>
    </ScrollView>
  );
}

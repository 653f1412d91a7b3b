import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column } from './layout';
import { useContentPadding } from './screen';
import { SPACING } from './tokens';
import { useRefreshControl } from './use-refresh-control';

type ListContentProps<Item> = Omit<FlashListProps<Item>, 'onRefresh' | 'ListHeaderComponent'> & {
  /** Scrolls with the list, with 12 points between its children. */
  header?: ReactNode;
  onRefresh?: () => Promise<unknown>;
};

/** The virtualized counterpart of `ScrollContent`, for a list of unbounded length. */
export function ListContent<Item>({ header, onRefresh, ...props }: ListContentProps<Item>): ReactNode {
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={useRefreshControl(onRefresh)}
      contentContainerStyle={useContentPadding()}
      ListHeaderComponent={
        header ? (
          <Column gap="md" style={styles.header}>
            {header}
          </Column>
        ) : null
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({ header: { paddingTop: 2, paddingBottom: SPACING.md } });

import SearchX from 'lucide-react-native/icons/search-x';
import Table2 from 'lucide-react-native/icons/table-2';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { hasPrimaryKey } from '@/domain/table';
import { EmptyState } from '@/ui/empty-state';
import { FailureMessage } from '@/ui/failure-message';
import { Row } from '@/ui/layout';
import { ScrollContent } from '@/ui/screen';
import { Skeleton, SkeletonBlock } from '@/ui/skeleton';

import type { RowBrowser } from './use-row-browser';

const QUERY_CANCELED_SQL_STATE = '57014';
const NOT_POPULATED_SQL_STATE = '55000';
const SKELETON_ROW_COUNT = 10;

type NoRowsStateProps = { browser: RowBrowser; onAddFilter: () => void };

/** Takes the grid's place while a page is loading, has failed or is empty. */
export function NoRowsState(props: NoRowsStateProps): ReactNode {
  return (
    <ScrollContent onRefresh={props.browser.refreshRows}>
      <StateContent {...props} />
    </ScrollContent>
  );
}

function StateContent({ browser, onAddFilter }: NoRowsStateProps): ReactNode {
  const { page, failure, isFiltered } = browser;
  const table = browser.tableQuery.data?.table;
  const sqlState = failure?.kind === 'sql' ? failure.sqlState : null;

  if (sqlState === QUERY_CANCELED_SQL_STATE && table !== undefined) {
    return (
      <EmptyState
        icon={Timer}
        iconColor="warning"
        title={isFiltered ? 'The search took too long' : 'These rows took too long'}
        detail="It was stopped to protect your database. Use a column filter instead: one on an indexed column is fastest."
        action={{
          label: 'Filter by column',
          onPress: () => {
            browser.updateCriteria({ searchText: '' });
            onAddFilter();
          },
        }}
      />
    );
  }
  if (sqlState === NOT_POPULATED_SQL_STATE && table?.kind === 'materializedView') {
    return (
      <EmptyState
        icon={Table2}
        title="This view is not populated"
        detail="Run REFRESH MATERIALIZED VIEW in the SQL tab to fill it."
      />
    );
  }
  if (failure !== null) {
    return (
      <FailureMessage
        failure={failure}
        layout="page"
        onRetry={() => void browser.refreshRows()}
        isRetrying={browser.isFetching}
      />
    );
  }
  if (page === undefined || browser.isLoadingPage) {
    return <GridSkeleton />;
  }
  if (browser.pageIndex > 0) {
    return <EmptyState icon={Table2} title="No more rows" detail="Go back to the previous page." />;
  }
  if (isFiltered) {
    return (
      <EmptyState
        icon={SearchX}
        title="No matching rows"
        detail="Try other text, or remove a filter."
        action={{ label: 'Show all rows', onPress: () => browser.updateCriteria({ searchText: '', filters: [] }) }}
      />
    );
  }
  const detail = hasPrimaryKey(page.table) ? 'Tap + to add the first one.' : 'Pull down to check again.';
  return <EmptyState icon={Table2} title="No rows yet" detail={detail} />;
}

function GridSkeleton(): ReactNode {
  return (
    <Skeleton>
      <SkeletonBlock height={44} />
      {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
        <Row key={index} isSpread style={styles.skeletonRow}>
          <SkeletonBlock width="12%" />
          <SkeletonBlock width="26%" />
          <SkeletonBlock width="16%" />
          <SkeletonBlock width="28%" />
        </Row>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({ skeletonRow: { height: 37 } });

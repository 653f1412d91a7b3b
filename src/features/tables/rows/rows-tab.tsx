import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { DataLayout } from '@/ui/data-grid/data-grid';
import { FailureMessage } from '@/ui/failure-message';
import { Column } from '@/ui/layout';
import { SPACING } from '@/ui/tokens';

import { CellSheet, type CellSelection } from '../cell-sheet';
import type { CriteriaStep } from './criteria-bar';
import { NoRowsState } from './no-rows-state';
import { PageGrid } from './page-grid';
import type { RowBrowser } from './use-row-browser';

type RowsTabProps = {
  projectRef: string;
  browser: RowBrowser;
  layout: DataLayout;
  onChangeCriteriaStep: (step: CriteriaStep) => void;
};

export function RowsTab({ projectRef, browser, layout, onChangeCriteriaStep }: RowsTabProps): ReactNode {
  // The selection outlives the grid, which unmounts while a new token reloads the page.
  const [selection, setSelection] = useState<CellSelection | null>(null);
  const { page, failure } = browser;
  if (page === undefined || page.rows.length === 0) {
    return <NoRowsState browser={browser} onAddFilter={() => onChangeCriteriaStep({ kind: 'column' })} />;
  }
  return (
    <Column isFlexible style={browser.isLoadingPage && styles.previousPage}>
      {failure !== null && failure.kind !== 'offline' && (
        <Column style={styles.notice}>
          <FailureMessage
            failure={failure}
            onRetry={() => void browser.refreshRows()}
            isRetrying={browser.isFetching}
          />
        </Column>
      )}
      <PageGrid
        projectRef={projectRef}
        page={page}
        pageKey={browser.pageKey}
        sort={browser.criteria.sort}
        layout={layout}
        onRefresh={browser.refreshRows}
        onPressColumn={(column) => onChangeCriteriaStep({ kind: 'operator', column })}
        onOpenCell={setSelection}
      />
      {selection && <CellSheet projectRef={projectRef} {...selection} onClose={() => setSelection(null)} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  previousPage: { opacity: 0.4, pointerEvents: 'none' },
  notice: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
});

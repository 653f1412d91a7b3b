import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';

import { PAGE_ROW_COUNT } from '@/database/tables/page-clauses';
import { formatNumber } from '@/domain/format';
import { IconButton } from '@/ui/icon-button';
import { Column, Row } from '@/ui/layout';
import { Spinner } from '@/ui/spinner';
import { Text } from '@/ui/text';

import { formatRowEstimate } from '../format-estimate';
import type { RowBrowser } from './use-row-browser';

export function PageControls({ browser, estRows }: { browser: RowBrowser; estRows: number | null }): ReactNode {
  const { page, pageIndex, isLoadingPage, isFiltered } = browser;
  const rowCount = page?.rows.length ?? 0;
  const hasOtherPages = pageIndex > 0 || Boolean(page?.nextCursor);
  if (rowCount === 0 && !hasOtherPages) {
    return null;
  }
  const rowOffset = pageIndex * PAGE_ROW_COUNT;
  const estimateText = hasOtherPages && !isFiltered ? formatRowEstimate(estRows) : undefined;

  return (
    <Row isSpread>
      <IconButton
        icon={ChevronLeft}
        label="Previous page"
        isDisabled={pageIndex === 0}
        onPress={browser.showPreviousPage}
      />
      {isLoadingPage && <Spinner />}
      {!isLoadingPage && rowCount > 0 && (
        <Column>
          <Text variant="footnoteStrong" align="center" aria-live="polite" isNumeric isCompact>
            {`Rows ${formatNumber(rowOffset + 1)}–${formatNumber(rowOffset + rowCount)}`}
          </Text>
          {estimateText !== undefined && (
            <Text variant="caption" color="muted" align="center" isCompact>
              {`of ${estimateText}`}
            </Text>
          )}
        </Column>
      )}
      <IconButton
        icon={ChevronRight}
        label="Next page"
        isDisabled={isLoadingPage || !page?.nextCursor}
        onPress={browser.showNextPage}
      />
    </Row>
  );
}

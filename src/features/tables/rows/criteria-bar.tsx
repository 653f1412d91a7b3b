import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ListFilter from 'lucide-react-native/icons/list-filter';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { listChoices } from '@/domain/cell-input';
import { describeFilter, OPERATOR_LABELS, type RowFilter, type ValueOperator } from '@/domain/row-criteria';
import { formatColumnType, type TableColumn } from '@/domain/table';
import { CapsuleButton } from '@/ui/capsule-button';
import type { DataLayout } from '@/ui/data-grid/data-grid';
import { LayoutToggle } from '@/ui/data-grid/layout-toggle';
import { IconButton } from '@/ui/icon-button';
import { Row } from '@/ui/layout';
import { MenuSheet } from '@/ui/menu-sheet';
import { SearchField } from '@/ui/search-field';
import { SPACING } from '@/ui/tokens';

import { ChoiceSheet } from '../choice-sheet';
import { ColumnMenu } from './column-menu';
import { FilterValueField } from './filter-value-field';
import type { RowBrowser } from './use-row-browser';

/** What the user is choosing on the way to a filter or a sort order. */
export type CriteriaStep =
  | { kind: 'column' }
  | { kind: 'operator'; column: TableColumn }
  | { kind: 'value'; column: TableColumn; operator: ValueOperator };

type CriteriaBarProps = {
  browser: RowBrowser;
  step: CriteriaStep | null;
  onChangeStep: (step: CriteriaStep | null) => void;
  layout: DataLayout;
  onChangeLayout: (layout: DataLayout) => void;
};

export function CriteriaBar({ browser, step, onChangeStep, layout, onChangeLayout }: CriteriaBarProps): ReactNode {
  const { criteria, updateCriteria } = browser;
  const columns = browser.tableQuery.data?.table.columns ?? [];
  const valueStep = step?.kind === 'value' ? step : null;
  const choices = valueStep && listChoices(valueStep.column);
  const valueLabel = valueStep
    ? `${valueStep.column.name} ${OPERATOR_LABELS[valueStep.operator].title.toLowerCase()}`
    : '';
  const closeStep = (): void => onChangeStep(null);

  function addFilter(filter: RowFilter): void {
    updateCriteria({ filters: [...criteria.filters, filter] });
    closeStep();
  }

  function applyValue(value: string): void {
    if (valueStep !== null) {
      addFilter({ columnName: valueStep.column.name, operator: valueStep.operator, value });
    }
  }

  return (
    <>
      {valueStep && choices === null ? (
        <FilterValueField {...valueStep} label={valueLabel} onApply={applyValue} onCancel={closeStep} />
      ) : (
        <Row gap="sm">
          <SearchField
            label="Search rows"
            value={criteria.searchText}
            onChangeText={(searchText) => updateCriteria({ searchText })}
            isFlexible
          />
          <IconButton
            icon={ListFilter}
            label="Filter and sort"
            isDisabled={columns.length === 0}
            onPress={() => onChangeStep({ kind: 'column' })}
          />
          <LayoutToggle layout={layout} onChange={onChangeLayout} />
        </Row>
      )}
      {(criteria.filters.length > 0 || criteria.sort !== null) && <CriteriaChips browser={browser} />}
      {step?.kind === 'column' && (
        <MenuSheet
          title="Filter or sort by"
          items={columns.map((column) => ({
            title: column.name,
            titleVariant: 'codeStrong',
            value: formatColumnType(column),
            onPress: () => onChangeStep({ kind: 'operator', column }),
          }))}
          onClose={closeStep}
        />
      )}
      {step?.kind === 'operator' && (
        <ColumnMenu
          column={step.column}
          sort={criteria.sort}
          onSort={(sort) => {
            updateCriteria({ sort });
            closeStep();
          }}
          onAddFilter={addFilter}
          onChooseOperator={(operator) => onChangeStep({ kind: 'value', column: step.column, operator })}
          onClose={closeStep}
        />
      )}
      {choices && <ChoiceSheet title={valueLabel} choices={choices} onChoose={applyValue} onClose={closeStep} />}
    </>
  );
}

function CriteriaChips({ browser: { criteria, updateCriteria } }: { browser: RowBrowser }): ReactNode {
  const { filters, sort } = criteria;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.chipScroller}
      contentContainerStyle={styles.chips}
    >
      {filters.map((filter, index) => (
        <View key={index} style={styles.chip}>
          <CapsuleButton
            variant="primary"
            label={describeFilter(filter)}
            accessibilityLabel={`Remove filter ${describeFilter(filter)}`}
            trailingIcon={X}
            onPress={() => updateCriteria({ filters: filters.filter((other) => other !== filter) })}
          />
        </View>
      ))}
      {sort && (
        <CapsuleButton
          label={sort.columnName}
          accessibilityLabel={`Remove sort by ${sort.columnName}`}
          icon={sort.direction === 'asc' ? ArrowUp : ArrowDown}
          trailingIcon={X}
          onPress={() => updateCriteria({ sort: null })}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chipScroller: { marginHorizontal: -SPACING.lg },
  chips: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  chip: { maxWidth: 260 },
});

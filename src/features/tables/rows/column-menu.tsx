import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import {
  listValueOperators,
  OPERATOR_LABELS,
  type RowFilter,
  type RowSort,
  type ValueOperator,
} from '@/domain/row-criteria';
import { formatColumnType, type TableColumn } from '@/domain/table';
import { CapsuleButton } from '@/ui/capsule-button';
import { Column, Row } from '@/ui/layout';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { SPACING } from '@/ui/tokens';

const SORT_CHOICES = [
  { direction: 'asc', label: 'Ascending', icon: ArrowUp },
  { direction: 'desc', label: 'Descending', icon: ArrowDown },
] as const;
const NULL_OPERATORS = ['isNull', 'isNotNull'] as const;

type ColumnMenuProps = {
  column: TableColumn;
  sort: RowSort | null;
  onSort: (sort: RowSort) => void;
  onAddFilter: (filter: RowFilter) => void;
  /** Called for an operator that still needs its value. */
  onChooseOperator: (operator: ValueOperator) => void;
  onClose: () => void;
};

export function ColumnMenu({
  column,
  sort,
  onSort,
  onAddFilter,
  onChooseOperator,
  onClose,
}: ColumnMenuProps): ReactNode {
  const columnName = column.name;
  return (
    <Sheet title={columnName} subtitle={formatColumnType(column)} onClose={onClose}>
      <ChoiceGroup title="Sort">
        {SORT_CHOICES.map(({ direction, label, icon }) => (
          <CapsuleButton
            key={direction}
            label={label}
            icon={icon}
            variant={sort?.columnName === columnName && sort.direction === direction ? 'selected' : 'tinted'}
            onPress={() => onSort({ columnName, direction })}
          />
        ))}
      </ChoiceGroup>
      <ChoiceGroup title="Filter">
        {listValueOperators(column).map((operator) => (
          <CapsuleButton
            key={operator}
            label={OPERATOR_LABELS[operator].title}
            variant="tinted"
            onPress={() => onChooseOperator(operator)}
          />
        ))}
        {column.nullable &&
          NULL_OPERATORS.map((operator) => (
            <CapsuleButton
              key={operator}
              label={OPERATOR_LABELS[operator].title}
              variant="tinted"
              onPress={() => onAddFilter({ columnName, operator })}
            />
          ))}
      </ChoiceGroup>
    </Sheet>
  );
}

function ChoiceGroup({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <Column>
      <Text role="heading" variant="footnoteStrong" color="muted">
        {title}
      </Text>
      <Row wraps style={styles.choices}>
        {children}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ choices: { columnGap: SPACING.sm } });

import { FlashList } from '@shopify/flash-list';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { DryRunEffect } from '@/database/user-sql/sql-result';
import { SqlPreview } from '@/ui/code-block';
import { Column } from '@/ui/layout';
import { ListGroupItem } from '@/ui/list-group';
import { Notice } from '@/ui/notice';
import { Text } from '@/ui/text';
import { SPACING } from '@/ui/tokens';

import { DRY_RUN_CAVEAT } from '../run/run-texts';
import { describeEffect } from './describe-result';
import { useResultPadding } from './result-body';

export function DryRunReport({ effects }: { effects: readonly DryRunEffect[] }): ReactNode {
  return (
    <FlashList
      data={effects}
      keyboardDismissMode="on-drag"
      contentContainerStyle={useResultPadding()}
      ListHeaderComponentStyle={styles.header}
      ListHeaderComponent={
        <Notice
          tone="accent"
          icon={FlaskConical}
          title="Dry run, rolled back"
          detail={`Rows changed by cascades and triggers are not counted. ${DRY_RUN_CAVEAT}`}
        />
      }
      renderItem={({ item, index }) => (
        <ListGroupItem isFirst={index === 0} isLast={index === effects.length - 1}>
          <Column gap="xs" style={styles.effect}>
            <SqlPreview sql={item.statementText} />
            <Text variant="footnote" color="muted" isNumeric>
              {describeEffect(item)}
            </Text>
          </Column>
        </ListGroupItem>
      )}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: SPACING.sm },
  effect: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});

import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { formatDuration } from '@/domain/format';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { SPACING, TOUCH_TARGET_SIZE } from '@/ui/tokens';

type ResultHeadingProps = {
  title: string;
  durationMs?: number;
  /** Buttons at the trailing edge. */
  children?: ReactNode;
};

export function ResultHeading({ title, durationMs, children }: ResultHeadingProps): ReactNode {
  return (
    <Row style={styles.heading}>
      <Row isFlexible wraps style={styles.titles}>
        <Text role="heading" aria-live="polite" variant="headline" isNumeric isCompact>
          {title}
        </Text>
        {durationMs !== undefined && (
          <Text variant="footnote" color="muted" isNumeric isCompact>
            {formatDuration(durationMs)}
          </Text>
        )}
      </Row>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: { minHeight: TOUCH_TARGET_SIZE, paddingLeft: SPACING.lg + SPACING.xs, paddingRight: SPACING.sm },
  titles: { alignItems: 'baseline', columnGap: SPACING.sm },
});

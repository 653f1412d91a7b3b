import type { ReactNode } from 'react';
import { View, type DimensionValue } from 'react-native';
import Animated, { useReducedMotion, type CSSAnimationProperties } from 'react-native-reanimated';

import { Column, Row } from './layout';
import { ListGroup } from './list-group';
import { createThemedStyles } from './theme';
import { RADII, SPACING } from './tokens';

const PULSE_ANIMATION: CSSAnimationProperties = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0.55 } },
  animationDuration: 900,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
};

/** Pulses its placeholder blocks, and announces them as one "Loading" element. */
export function Skeleton({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[styles.skeleton, !useReducedMotion() && PULSE_ANIMATION]}
    >
      {children}
    </Animated.View>
  );
}

export function SkeletonBlock({ width = '100%', height = 14 }: { width?: DimensionValue; height?: number }): ReactNode {
  return <View style={[useStyles().block, { width, height }]} />;
}

/** The placeholder for a grouped list. */
export function ListSkeleton({ rowCount = 6, hasIcons = false }: { rowCount?: number; hasIcons?: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <Skeleton>
      <ListGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <Row key={index} gap="md" style={styles.row}>
            {hasIcons && <SkeletonBlock width={36} height={36} />}
            <Column gap="sm" isFlexible>
              <SkeletonBlock width={index % 2 === 0 ? '55%' : '40%'} />
              <SkeletonBlock width="30%" height={10} />
            </Column>
          </Row>
        ))}
      </ListGroup>
    </Skeleton>
  );
}

const useStyles = createThemedStyles((colors) => ({
  skeleton: { gap: SPACING.sm },
  block: { borderRadius: RADII.tile, backgroundColor: colors.fill },
  row: { minHeight: 62, paddingHorizontal: SPACING.lg },
}));

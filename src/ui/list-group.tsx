import { Children, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { Row } from './layout';
import { Text } from './text';
import { createThemedStyles } from './theme';
import { RADII, SPACING } from './tokens';

const ICON_SEPARATOR_INSET = 57;

type ListGroupProps = {
  /** Starts the separators after the rows' icon tiles. */
  hasIcons?: boolean;
  children: ReactNode;
};

/** A card whose direct children are rows, with a separator between them. */
export function ListGroup({ hasIcons, children }: ListGroupProps): ReactNode {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View>
      {rows.map((row, index) => (
        <ListGroupItem key={row.key} isFirst={index === 0} isLast={index === rows.length - 1} hasIcons={hasIcons}>
          {row}
        </ListGroupItem>
      ))}
    </View>
  );
}

/** One row's part of a `ListGroup`. A virtualized list renders it directly. */
export function ListGroupItem({
  isFirst,
  isLast,
  hasIcons,
  children,
}: ListGroupProps & { isFirst: boolean; isLast: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.item, isFirst && styles.firstItem, isLast && styles.lastItem]}>
      {!isFirst && <View style={[styles.separator, { marginLeft: hasIcons ? ICON_SEPARATOR_INSET : SPACING.lg }]} />}
      {children}
    </View>
  );
}

export function SectionHeading({ title, trailing }: { title: string; trailing?: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <Row isSpread wraps style={styles.heading}>
      <Text role="heading" variant="title" style={styles.headingText}>
        {title}
      </Text>
      {trailing}
    </Row>
  );
}

/** An explanation below a group. */
export function SectionFootnote({ children }: { children: ReactNode }): ReactNode {
  return (
    <Text variant="footnote" color="muted" style={useStyles().footnote}>
      {children}
    </Text>
  );
}

const useStyles = createThemedStyles((colors) => ({
  item: { overflow: 'hidden', borderCurve: 'continuous', backgroundColor: colors.card },
  firstItem: { borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  lastItem: { borderBottomLeftRadius: RADII.card, borderBottomRightRadius: RADII.card },
  separator: { height: 1, backgroundColor: colors.separator },
  heading: { columnGap: SPACING.sm, marginTop: SPACING.md, marginBottom: -SPACING.xs, paddingHorizontal: SPACING.sm },
  headingText: { flexShrink: 1 },
  footnote: { marginTop: -SPACING.xs, paddingHorizontal: SPACING.lg },
}));

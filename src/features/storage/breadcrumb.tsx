import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Fragment, useRef, type ComponentRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { getDisplayName, listPrefixChain } from '@/domain/storage';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { SPACING, TOUCH_TARGET_SIZE } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

type BreadcrumbProps = { bucketName: string; prefix: string; onSelect: (ancestorPrefix: string) => void };

/** The path from the bucket to `prefix`. A long path scrolls, and starts at its end. */
export function Breadcrumb({ bucketName, prefix, onSelect }: BreadcrumbProps): ReactNode {
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const scrollToEnd = (): void => scrollViewRef.current?.scrollToEnd({ animated: false });
  const getName = (somePrefix: string): string => (somePrefix === '' ? bucketName : getDisplayName(somePrefix));
  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      onLayout={scrollToEnd}
      onContentSizeChange={scrollToEnd}
      contentContainerStyle={styles.content}
    >
      {listPrefixChain(prefix)
        .slice(0, -1)
        .map((ancestorPrefix) => (
          <Fragment key={ancestorPrefix}>
            <Touchable
              label={`Go to ${getName(ancestorPrefix)}`}
              onPress={() => onSelect(ancestorPrefix)}
              style={styles.link}
            >
              <Text variant="footnoteStrong" color="accent" isCompact>
                {getName(ancestorPrefix)}
              </Text>
            </Touchable>
            <Icon icon={ChevronRight} size={14} color="muted" />
          </Fragment>
        ))}
      <Text variant="footnote" color="muted" isCompact>
        {getName(prefix)}
      </Text>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { minHeight: TOUCH_TARGET_SIZE, alignItems: 'center', gap: SPACING.xs, paddingHorizontal: SPACING.xs },
  link: { minWidth: TOUCH_TARGET_SIZE, minHeight: TOUCH_TARGET_SIZE, alignItems: 'center', justifyContent: 'center' },
});

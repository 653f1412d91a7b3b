import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { TextInput, View } from 'react-native';

import { Icon } from './icon';
import { IconButton } from './icon-button';
import { TEXT_STYLES } from './text';
import { getVerbatimText, VERBATIM_INPUT_PROPS } from './verbatim-input';
import { createThemedStyles, useColors } from './theme';
import { MAX_COMPACT_FONT_SCALE, RADII, SPACING, TOUCH_TARGET_SIZE } from './tokens';

type SearchFieldProps = {
  /** The placeholder and the accessible name, such as "Search tables". */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  onSubmit?: () => void;
  autoFocus?: boolean;
  /** Takes the free width of a row. */
  isFlexible?: boolean;
};

export function SearchField({
  label,
  value,
  onChangeText,
  onSubmit,
  autoFocus,
  isFlexible,
}: SearchFieldProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View style={[styles.field, isFlexible && styles.flexible]}>
      <Icon icon={Search} size={18} color="muted" />
      <TextInput
        {...VERBATIM_INPUT_PROPS}
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.mutedText}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        returnKeyType="search"
        value={value}
        onChangeText={(text) => onChangeText(getVerbatimText(value, text))}
        onSubmitEditing={() => onSubmit?.()}
        autoFocus={autoFocus}
        style={styles.input}
      />
      {value !== '' && (
        <IconButton icon={X} label="Clear search" variant="plain" color="muted" onPress={() => onChangeText('')} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: {
    height: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.lg,
    borderRadius: RADII.capsule,
    backgroundColor: colors.card,
  },
  flexible: { flex: 1 },
  input: {
    flex: 1,
    minWidth: 0,
    height: TOUCH_TARGET_SIZE,
    padding: 0,
    fontSize: TEXT_STYLES.body.fontSize,
    color: colors.text,
  },
}));

import { useEffect, type ReactNode } from 'react';
import { ScrollView, StyleSheet, Text, TextInput } from 'react-native';

import type { StyledTextInputProps } from '@/ui/component-overrides';

/** A textarea cannot colour parts of its text, so a transparent one lies over the coloured spans. */
export function PreviewStyledTextInput({ text, children, style, ...inputProps }: StyledTextInputProps): ReactNode {
  const { maxHeight, ...textStyle } = StyleSheet.flatten(style) ?? {};
  const overlayStyle = { color: 'transparent', caretColor: textStyle.color };

  // On a phone, tapping the key bar leaves the focus in the input.
  useEffect(() => {
    function keepFocus(event: MouseEvent): void {
      if (event.target instanceof Element && event.target.closest('[role="toolbar"]')) {
        event.preventDefault();
      }
    }
    document.addEventListener('mousedown', keepFocus, true);
    return () => document.removeEventListener('mousedown', keepFocus, true);
  }, []);

  return (
    <ScrollView style={[styles.container, { maxHeight }]}>
      {/* The space gives a trailing line break its height. */}
      <Text aria-hidden style={textStyle}>
        {children}{' '}
      </Text>
      <TextInput
        {...inputProps}
        onChange={reportSelection}
        value={text}
        style={[textStyle, StyleSheet.absoluteFill, overlayStyle]}
      />
    </ScrollView>
  );
}

// A phone reports the caret after every edit. React does so in a browser only after a key or mouse event.
function reportSelection(): void {
  queueMicrotask(() => document.activeElement?.dispatchEvent(new KeyboardEvent('keyup', { bubbles: true })));
}

const styles = StyleSheet.create({ container: { width: '100%', flexGrow: 0 } });

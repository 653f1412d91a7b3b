import { Platform, type TextInputProps } from 'react-native';

import { revertSmartPunctuation } from '@/domain/smart-punctuation';

/** Stops the keyboard from correcting, capitalizing or completing what the user types. */
export const VERBATIM_INPUT_PROPS = {
  autoCapitalize: 'none',
  autoComplete: 'off',
  autoCorrect: false,
  spellCheck: false,
  smartInsertDelete: false,
  importantForAutofill: 'no',
} as const satisfies TextInputProps;

/** Returns an input's new `text` as it was typed. `TextInput` has no prop that disables smart punctuation on iOS. */
export function getVerbatimText(previousText: string, text: string): string {
  return Platform.OS === 'ios' ? revertSmartPunctuation(previousText, text) : text;
}

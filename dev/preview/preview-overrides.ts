import type { ComponentOverrides } from '@/ui/component-overrides';

import { PreviewSafeArea } from './preview-safe-area';
import { PreviewStyledTextInput } from './preview-styled-text-input';
import { PreviewSwitch } from './preview-switch';

export const PREVIEW_OVERRIDES: ComponentOverrides = {
  SafeAreaProvider: PreviewSafeArea,
  Switch: PreviewSwitch,
  StyledTextInput: PreviewStyledTextInput,
};

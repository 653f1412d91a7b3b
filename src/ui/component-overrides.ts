import { createContext, use, type ComponentType, type ReactNode } from 'react';
import type { SwitchProps, TextInputProps } from 'react-native';

/** A text input whose `children` are `text` as styled spans. */
export type StyledTextInputProps = TextInputProps & { text: string };

/** Replacements for native components that an entry point cannot render. The production entry passes none. */
export type ComponentOverrides = {
  /** Wraps all screens, inside the router's own provider. */
  SafeAreaProvider?: ComponentType<{ children: ReactNode }>;
  Switch?: ComponentType<SwitchProps>;
  StyledTextInput?: ComponentType<StyledTextInputProps>;
};

export const ComponentOverridesContext = createContext<ComponentOverrides>({});

export function useComponentOverrides(): ComponentOverrides {
  return use(ComponentOverridesContext);
}

import { useColorScheme, type ImageStyle, type TextStyle, type ViewStyle } from 'react-native';

import { DARK_COLORS, LIGHT_COLORS, type Colors } from './tokens';

export function useIsDarkScheme(): boolean {
  return useColorScheme() === 'dark';
}

export function useColors(): Colors {
  return useIsDarkScheme() ? DARK_COLORS : LIGHT_COLORS;
}

/** Builds the styles once per colour scheme and returns a hook that selects the current set. */
export function createThemedStyles<const Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const lightStyles = buildStyles(LIGHT_COLORS);
  const darkStyles = buildStyles(DARK_COLORS);
  return function useStyles() {
    return useIsDarkScheme() ? darkStyles : lightStyles;
  };
}

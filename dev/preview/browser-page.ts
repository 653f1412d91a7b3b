import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { JetBrainsMono_400Regular } from '@expo-google-fonts/jetbrains-mono/400Regular';
import { JetBrainsMono_700Bold } from '@expo-google-fonts/jetbrains-mono/700Bold';
import { Asset } from 'expo-asset';
import { Platform } from 'react-native';

// The fonts are registered under family names that the app's font stacks already contain.
const FONT_FACES = [
  { family: 'Segoe UI', weight: 400, assetId: Inter_400Regular },
  { family: 'Segoe UI', weight: 500, assetId: Inter_500Medium },
  { family: 'Segoe UI', weight: 600, assetId: Inter_600SemiBold },
  { family: 'Segoe UI', weight: 700, assetId: Inter_700Bold },
  { family: 'Menlo', weight: 400, assetId: JetBrainsMono_400Regular },
  { family: 'Menlo', weight: 700, assetId: JetBrainsMono_700Bold },
];

const PHONE_STYLES = `
  * { scrollbar-width: none; -webkit-font-smoothing: antialiased; font-variant-ligatures: none !important; }
  svg text { font-family: "Segoe UI", Inter, sans-serif; }
  input:focus, textarea:focus { outline: none; }`;

/** True in a desktop browser's top-level page, which shows the app in a frame beside the controls. */
export function isDesktopPage(): boolean {
  return (
    Platform.OS === 'web' && window.self === window.top && window.innerWidth >= 760 && navigator.maxTouchPoints === 0
  );
}

export function installPreviewStyles(): void {
  if (Platform.OS !== 'web') {
    return;
  }
  const fontRules = FONT_FACES.map(
    ({ family, weight, assetId }) =>
      `@font-face { font-family: "${family}"; font-weight: ${weight}; src: url("${Asset.fromModule(assetId).uri}"); }`,
  );
  const style = document.createElement('style');
  style.textContent = [...fontRules, PHONE_STYLES].join('\n');
  document.head.append(style);
}

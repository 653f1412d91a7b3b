import type { Clipboard } from '@/services';

/** Uses the system clipboard, and `memoryClipboard` where the browser denies access to it. */
export function createBrowserClipboard(memoryClipboard: Clipboard): Clipboard {
  return {
    getText: () => navigator.clipboard.readText().catch(() => memoryClipboard.getText()),
    async setText(text) {
      await Promise.allSettled([memoryClipboard.setText(text), navigator.clipboard.writeText(text)]);
    },
  };
}

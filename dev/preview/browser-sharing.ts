import { captureRef } from 'react-native-view-shot';

import { sanitizeFileName } from '@/domain/file-name';
import type { Sharing } from '@/services';

const PRINT_FRAME_ID = 'print-frame';

export function downloadBlob(blob: Blob, fileName: string): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(blob);
  link.download = sanitizeFileName(fileName);
  link.click();
  URL.revokeObjectURL(link.href);
}

/** A browser download stands in for the share sheet. */
export const browserSharing: Sharing = {
  async shareViewImage(fileName, viewRef) {
    const response = await fetch(await captureRef(viewRef, { format: 'png', result: 'data-uri' }));
    downloadBlob(await response.blob(), fileName);
  },
  // The browser's print dialog offers "Save as PDF".
  async sharePdf(fileName, html) {
    document.getElementById(PRINT_FRAME_ID)?.remove();
    const frame = Object.assign(document.createElement('iframe'), {
      id: PRINT_FRAME_ID,
      title: fileName,
      srcdoc: html,
      hidden: true,
    });
    frame.addEventListener('load', () => frame.contentWindow?.print());
    document.body.append(frame);
  },
  shareText: async (text) => downloadBlob(new Blob([text], { type: 'text/plain' }), 'shared-text.txt'),
  shareTextFile: async ({ fileName, mimeType, content }) =>
    downloadBlob(new Blob([content], { type: mimeType }), fileName),
};

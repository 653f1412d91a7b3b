import { sanitizeFileName } from '@/domain/file-name';
import type { Sharing } from '@/services';

export function downloadBlob(blob: Blob, fileName: string): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(blob);
  link.download = sanitizeFileName(fileName);
  link.click();
  URL.revokeObjectURL(link.href);
}

/** A browser download stands in for the share sheet. */
export const browserSharing: Sharing = {
  shareText: async (text) => downloadBlob(new Blob([text], { type: 'text/plain' }), 'shared-text.txt'),
  shareTextFile: async ({ fileName, mimeType, content }) =>
    downloadBlob(new Blob([content], { type: mimeType }), fileName),
};

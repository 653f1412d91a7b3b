import { DEFAULT_MIME_TYPE } from '@/domain/storage';
import type { FilePicker, PickedFile } from '@/services';

import { createMemoryFileTransfers } from '../services/fake-files';
import { downloadBlob } from './browser-sharing';

function createPickedFile(file: File): PickedFile {
  const { name, type, size } = file;
  return { uri: URL.createObjectURL(file), name, mimeType: type || DEFAULT_MIME_TYPE, byteCount: size };
}

/** The browser's file dialog stands in for the Files and Photos pickers. */
export const browserFilePicker: FilePicker = {
  pickFiles: (source, { allowsMultiple }) =>
    new Promise((resolve) => {
      const input = document.createElement('input');
      input.type = 'file';
      input.multiple = allowsMultiple;
      input.accept = source === 'photos' ? 'image/*,video/*' : '';
      input.addEventListener('change', () => resolve(Array.from(input.files ?? [], createPickedFile)));
      input.addEventListener('cancel', () => resolve([]));
      input.click();
    }),
  releaseFile: ({ uri }) => URL.revokeObjectURL(uri),
};

export const browserFileTransfers = createMemoryFileTransfers({
  readFile: async ({ uri }) => (await fetch(uri)).blob(),
  saveFile: ({ fileName, mimeType, bytes }) => downloadBlob(new Blob([bytes], { type: mimeType }), fileName),
});

import { create as createAxiosInstance, type AxiosRequestConfig, type AxiosResponse } from 'axios';

import { AppError } from '@/domain/failure';
import { sanitizeFileName } from '@/domain/file-name';
import type { FileTransfers, PickedFile, Services } from '@/services';

import type { FakeDevice, SavedFile } from './fake-device';

type FileAccess = { readFile: (file: PickedFile) => Promise<string | Blob>; saveFile: (file: SavedFile) => void };

async function sendTransferRequest<Data>(config: AxiosRequestConfig): Promise<AxiosResponse<Data>> {
  try {
    return await createAxiosInstance({ validateStatus: null, transformRequest: [] }).request<Data>(config);
  } catch {
    throw new AppError({ kind: config.signal?.aborted ? 'cancelled' : 'connectionLost' });
  }
}

/** Makes the same HTTP requests as the phone's transfers, but holds each file in memory. */
export function createMemoryFileTransfers({ readFile, saveFile }: FileAccess): FileTransfers {
  return {
    async uploadFile({ file, url, headers, signal, onProgress }) {
      const response = await sendTransferRequest<string>({
        method: 'PUT',
        url,
        headers,
        signal,
        data: await readFile(file),
        responseType: 'text',
        onUploadProgress: ({ loaded }) => onProgress(loaded),
      });
      const headerEntries = Object.entries(response.headers).map(([name, value]) => [name, String(value)]);
      return { status: response.status, headers: Object.fromEntries(headerEntries), body: response.data };
    },
    async downloadFile({ url, fileName, mimeType, signal, onProgress, waitUntilDialogAllowed }) {
      const { status, data } = await sendTransferRequest<ArrayBuffer>({
        url,
        signal,
        responseType: 'arraybuffer',
        onDownloadProgress: ({ loaded }) => onProgress(loaded),
      });
      if (status !== 200) {
        throw new AppError({ kind: 'rejected', status, message: `Error ${status}.` });
      }
      await waitUntilDialogAllowed();
      saveFile({ fileName: sanitizeFileName(fileName), mimeType, bytes: new Uint8Array(data) });
      return 'saved';
    },
  };
}

/** Picks the `pickerSelection` of `device`, and adds each download to its `savedFiles`. */
export function createFakeFileServices(device: FakeDevice): Pick<Services, 'filePicker' | 'fileTransfers'> {
  const contentsByFile = new Map<PickedFile, string>();
  return {
    filePicker: {
      async pickFiles(_source, { allowsMultiple }) {
        const selection = device.getState().pickerSelection.slice(0, allowsMultiple ? undefined : 1);
        return selection.map(({ name, mimeType, content, byteCount = content.length }) => {
          const file = { uri: `memory:${name}`, name, mimeType, byteCount };
          contentsByFile.set(file, content);
          device.setState({ temporaryFileCount: contentsByFile.size });
          return file;
        });
      },
      releaseFile(file) {
        contentsByFile.delete(file);
        device.setState({ temporaryFileCount: contentsByFile.size });
      },
    },
    fileTransfers: createMemoryFileTransfers({
      async readFile(file) {
        const content = contentsByFile.get(file);
        if (content === undefined) {
          throw new Error(`File ${file.uri} was not picked or has been released`);
        }
        return content;
      },
      saveFile: (file) => device.setState((state) => ({ savedFiles: [...state.savedFiles, file] })),
    }),
  };
}

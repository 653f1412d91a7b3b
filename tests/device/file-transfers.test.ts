import { Directory, File, Paths, UploadType } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { deviceFileTransfers } from '@/device/file-transfers';
import type { DownloadRequest, UploadRequest } from '@/services';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-crypto', () => ({ randomUUID: () => 'uuid' }));

const SIGNED_URL = 'https://storage.example/object?token=a';
const TRANSFER = { url: SIGNED_URL, signal: new AbortController().signal, onProgress: () => undefined };

afterEach(() => {
  jest.restoreAllMocks();
  jest.mocked(shareAsync).mockClear();
});

function uploadFile(fields: Partial<UploadRequest> = {}) {
  const file = { uri: new File(Paths.cache, 'a.png').uri, name: 'a.png', mimeType: 'image/png', byteCount: 9 };
  return deviceFileTransfers.uploadFile({ ...TRANSFER, file, headers: {}, ...fields });
}

function downloadFile(fields: Partial<DownloadRequest> = {}) {
  const waitUntilDialogAllowed = async () => undefined;
  return deviceFileTransfers.downloadFile({
    ...TRANSFER,
    fileName: 'a.png',
    mimeType: 'image/png',
    waitUntilDialogAllowed,
    ...fields,
  });
}

function listTemporaryEntries() {
  return new Directory(Paths.cache, 'shared-files').list();
}

function failDownloadMidway(message: string) {
  jest.spyOn(File, 'downloadFileAsync').mockImplementation(async (_url, destination) => {
    await new File(destination.uri).write('partial');
    throw new Error(message);
  });
}

test('an upload is a binary PUT by the native task', async () => {
  const upload = jest.spyOn(File.prototype, 'upload').mockResolvedValue({ status: 200, headers: {}, body: '' });

  await uploadFile();

  expect(upload).toHaveBeenCalledWith(
    SIGNED_URL,
    expect.objectContaining({ httpMethod: 'PUT', uploadType: UploadType.BINARY_CONTENT }),
  );
});

test('an upload resolves an error response with header names in lower case', async () => {
  jest.spyOn(File.prototype, 'upload').mockResolvedValue({ status: 429, headers: { 'Retry-After': '7' }, body: '{}' });

  expect(await uploadFile()).toEqual({ status: 429, headers: { 'retry-after': '7' }, body: '{}' });
});

test('an upload reports the bytes sent', async () => {
  const onProgress = jest.fn();
  jest.spyOn(File.prototype, 'upload').mockImplementation(async (_url, options) => {
    options?.onProgress?.({ bytesSent: 4, totalBytes: 9 });
    return { status: 200, headers: {}, body: '' };
  });

  await uploadFile({ onProgress });

  expect(onProgress.mock.calls).toEqual([[4]]);
});

test.each([uploadFile, downloadFile])('an aborted %p fails as cancelled', async (transferFile) => {
  const controller = new AbortController();
  controller.abort();

  await expect(transferFile({ signal: controller.signal })).rejects.toMatchObject({ failure: { kind: 'cancelled' } });
});

test.each([
  ['Unable to download a file: response has status 502', { kind: 'serverError', status: 502 }],
  ['Unable to download a file: response has status: 400', { kind: 'rejected', status: 400 }],
  ['write failed: ENOSPC (No space left on device)', { kind: 'deviceStorage' }],
  ['unexpected end of stream', { kind: 'connectionLost' }],
])('classifies the download error %j', async (message, failure) => {
  failDownloadMidway(message);

  await expect(downloadFile()).rejects.toMatchObject({ failure });
});

test('a failed download leaves no partial file', async () => {
  failDownloadMidway('unexpected end of stream');

  await expect(downloadFile()).rejects.toThrow();
  expect(listTemporaryEntries()).toEqual([]);
});

if (Platform.OS === 'ios') {
  test('an object name cannot choose the local path', async () => {
    await downloadFile({ fileName: '../../Documents/a.png' });

    expect(shareAsync).toHaveBeenCalledWith(`${Paths.cache.uri}shared-files/uuid/Documents-a.png`, {});
  });

  test('the temporary file is deleted after the share sheet closes', async () => {
    await downloadFile();

    expect(listTemporaryEntries()).toEqual([]);
  });

  test('a download that is cancelled while it waits for the dialog is not shared', async () => {
    const controller = new AbortController();

    await expect(
      downloadFile({ signal: controller.signal, waitUntilDialogAllowed: async () => controller.abort() }),
    ).rejects.toThrow();
    expect(shareAsync).not.toHaveBeenCalled();
  });
} else {
  describe('saving to a picked directory', () => {
    const directory = new Directory(Paths.document, 'picked');
    const listNames = () => directory.list().map(({ name }) => name);

    beforeEach(() => {
      directory.create();
      jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(directory);
    });

    afterEach(() => directory.delete());

    test('an object name cannot choose the local path', async () => {
      await downloadFile({ fileName: '../../Documents/a.png' });

      expect(listNames()).toEqual(['Documents-a.png']);
    });

    test('keeps an existing file of the same name', async () => {
      new File(directory, 'a.png').create();

      await downloadFile();

      expect(listNames().sort()).toEqual(['a (2).png', 'a.png']);
    });

    test('a failed copy leaves no partial file', async () => {
      jest.spyOn(File.prototype, 'copy').mockImplementation(async () => {
        new File(directory, 'a.png').create();
        throw new Error('ENOSPC');
      });

      await expect(downloadFile()).rejects.toThrow();
      expect(listNames()).toEqual([]);
    });

    test('dismissing the picker cancels the download', async () => {
      jest.mocked(Directory.pickDirectoryAsync).mockRejectedValue({ code: 'ERR_PICKER_CANCELLED' });

      await expect(downloadFile()).rejects.toMatchObject({ failure: { kind: 'cancelled' } });
    });
  });
}

import { Directory, File, UploadType } from 'expo-file-system';
import { Platform } from 'react-native';

import { AppError, type Failure } from '@/domain/failure';
import { getUnusedFileName } from '@/domain/file-name';
import type { DownloadOutcome, DownloadRequest, FileTransfers, UploadRequest, UploadResponse } from '@/services';

import { allocateTemporaryFile, openShareSheet } from './sharing';

// expo-file-system reports these causes only in the text of its errors.
const HTTP_STATUS_PATTERN = /response has status:? (\d{3})/;
const DISK_FULL_PATTERN = /ENOSPC|No space left|enough space/i;

/** The failure omits the native message, which can hold the signed URL. */
function classifyTransferError(error: unknown, signal: AbortSignal): Failure {
  if (signal.aborted) {
    return { kind: 'cancelled' };
  }
  const statusText = HTTP_STATUS_PATTERN.exec(String(error))?.[1];
  if (statusText !== undefined) {
    const status = Number(statusText);
    return status >= 500 ? { kind: 'serverError', status } : { kind: 'rejected', status, message: `Error ${status}.` };
  }
  return { kind: DISK_FULL_PATTERN.test(String(error)) ? 'deviceStorage' : 'connectionLost' };
}

async function uploadFile({ file, url, headers, signal, onProgress }: UploadRequest): Promise<UploadResponse> {
  try {
    const response = await new File(file.uri).upload(url, {
      httpMethod: 'PUT',
      uploadType: UploadType.BINARY_CONTENT,
      headers,
      signal,
      onProgress: ({ bytesSent }) => onProgress(bytesSent),
    });
    const headerEntries = Object.entries(response.headers).map(([name, value]) => [name.toLowerCase(), value]);
    return { ...response, headers: Object.fromEntries(headerEntries) };
  } catch (error) {
    throw new AppError(classifyTransferError(error, signal));
  }
}

/** Copies `file` into a directory that the user picks, without replacing a file in it. */
async function saveToPickedDirectory(file: File): Promise<void> {
  const directory = await Directory.pickDirectoryAsync().catch((error: { code?: string }) => {
    throw new AppError({ kind: error.code === 'ERR_PICKER_CANCELLED' ? 'cancelled' : 'deviceStorage' });
  });
  const usedNames = directory.list().map(({ name }) => name);
  const fileName = getUnusedFileName(file.name, usedNames);
  if (fileName !== file.name) {
    file.rename(fileName);
  }
  try {
    await file.copy(directory);
  } catch {
    // `fileName` was unused, so an entry with that name is the partial copy.
    directory
      .list()
      .find(({ name }) => name === fileName)
      ?.delete();
    throw new AppError({ kind: 'deviceStorage' });
  }
}

async function downloadFile(request: DownloadRequest): Promise<DownloadOutcome> {
  const { url, fileName, mimeType, signal, onProgress } = request;
  const { file, deleteFile } = allocateTemporaryFile(fileName);
  try {
    await File.downloadFileAsync(url, file, {
      signal,
      onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
    }).catch((error: unknown) => {
      throw new AppError(classifyTransferError(error, signal));
    });
    await request.waitUntilDialogAllowed();
    if (signal.aborted) {
      throw new AppError({ kind: 'cancelled' });
    }
    // The iOS share sheet has "Save to Files". Android's has no equivalent.
    if (Platform.OS === 'android') {
      await saveToPickedDirectory(file);
      return 'saved';
    }
    await openShareSheet(file, mimeType);
    return 'shared';
  } finally {
    deleteFile();
  }
}

export const deviceFileTransfers: FileTransfers = { uploadFile, downloadFile };

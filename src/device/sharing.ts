import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { sanitizeFileName } from '@/domain/file-name';
import type { Sharing } from '@/services';

// On Android, shareAsync can resolve before the receiving app has read the file.
const ANDROID_DELETION_DELAY_MS = 5 * 60_000;

type TemporaryFile = { fileName: string; mimeType: string; writeFile: (file: File) => Promise<void> | void };

function getShareDirectory(): Directory {
  return new Directory(Paths.cache, 'shared-files');
}

function deleteDirectory(directory: Directory): void {
  if (directory.exists) {
    directory.delete();
  }
}

/** Returns a file that does not exist yet, alone in a new cache directory, and a function that deletes both. */
export function allocateTemporaryFile(fileName: string): { file: File; deleteFile: () => void } {
  const directory = new Directory(getShareDirectory(), randomUUID());
  directory.create({ intermediates: true });
  return { file: new File(directory, sanitizeFileName(fileName)), deleteFile: () => deleteDirectory(directory) };
}

export function openShareSheet(file: File, mimeType: string): Promise<void> {
  // Given a type, iOS shares a copy with that type's extension appended ("a.jpg.jpeg"), and keeps the copy on disk.
  return shareAsync(file.uri, Platform.OS === 'android' ? { mimeType } : {});
}

/** Has `writeFile` fill a temporary file, opens the share sheet with it and deletes it afterwards. */
export async function shareTemporaryFile({ fileName, mimeType, writeFile }: TemporaryFile): Promise<void> {
  const { file, deleteFile } = allocateTemporaryFile(fileName);
  try {
    await writeFile(file);
    await openShareSheet(file, mimeType);
  } catch (error) {
    deleteFile();
    throw error;
  }
  if (Platform.OS === 'android') {
    setTimeout(deleteFile, ANDROID_DELETION_DELAY_MS);
  } else {
    deleteFile();
  }
}

export function createDeviceSharing(): Sharing {
  // Files remain if the app was terminated while the share sheet was open, or before expo-print's output was moved.
  deleteDirectory(getShareDirectory());
  deleteDirectory(new Directory(Paths.cache, 'Print'));
  return {
    async shareText(message) {
      await Share.share({ message });
    },
    shareTextFile: ({ fileName, mimeType, content }) =>
      shareTemporaryFile({ fileName, mimeType, writeFile: (file) => file.write(content) }),
    sharePdf: (fileName, html) =>
      shareTemporaryFile({
        fileName,
        mimeType: 'application/pdf',
        writeFile: async (file) => new File((await printToFileAsync({ html })).uri).move(file),
      }),
    shareViewImage: (fileName, viewRef) =>
      shareTemporaryFile({
        fileName,
        mimeType: 'image/png',
        // With the default result, the library would leave a file of its own.
        writeFile: async (file) =>
          file.write(await captureRef(viewRef, { format: 'png', result: 'base64' }), { encoding: 'base64' }),
      }),
  };
}

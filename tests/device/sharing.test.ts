import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { createDeviceSharing } from '@/device/sharing';

jest.mock('expo-crypto', () => ({ randomUUID: () => 'uuid' }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

const CSV_FILE = { fileName: 'rows.csv', mimeType: 'text/csv', content: 'id' };

let sharedFiles: object[];

function listTemporaryEntries() {
  const directory = new Directory(Paths.cache, 'shared-files');
  return directory.exists ? directory.list() : [];
}

async function sharePdf() {
  const printedFile = new File(Paths.cache, 'printed.pdf');
  await printedFile.write('%PDF');
  jest.mocked(printToFileAsync).mockResolvedValue({ uri: printedFile.uri, numberOfPages: 1 });
  await createDeviceSharing().sharePdf('report.pdf', '<p>');
}

beforeEach(() => {
  jest.useFakeTimers();
  sharedFiles = [];
  jest.mocked(shareAsync).mockImplementation(async (uri) => {
    const file = new File(uri);
    sharedFiles.push({ fileName: file.name, content: await file.text() });
  });
});

afterEach(() => {
  jest.runOnlyPendingTimers();
  jest.useRealTimers();
});

test('the share sheet receives the printed PDF under its name', async () => {
  await sharePdf();

  expect(sharedFiles).toEqual([{ fileName: 'report.pdf', content: '%PDF' }]);
});

test('the share sheet receives the decoded image', async () => {
  jest.mocked(captureRef).mockResolvedValue(btoa('PNG'));

  await createDeviceSharing().shareViewImage('report.png', { current: null });

  expect(sharedFiles).toEqual([{ fileName: 'report.png', content: 'PNG' }]);
});

test('only Android receives the MIME type, because iOS would rename and copy the file', async () => {
  await createDeviceSharing().shareTextFile(CSV_FILE);

  expect(jest.mocked(shareAsync).mock.lastCall?.[1]).toEqual(Platform.OS === 'android' ? { mimeType: 'text/csv' } : {});
});

test('the next launch deletes the output of an interrupted print', () => {
  const printedFile = new File(Paths.cache, 'Print', 'report.pdf');
  printedFile.create({ intermediates: true });

  createDeviceSharing();

  expect(printedFile.exists).toBe(false);
});

test('no file remains after sharing', async () => {
  await sharePdf();

  jest.runOnlyPendingTimers();

  expect([new File(Paths.cache, 'printed.pdf').exists, listTemporaryEntries()]).toEqual([false, []]);
});

test('no file remains if the share sheet fails', async () => {
  jest.mocked(shareAsync).mockRejectedValue(new Error('Another share request is being processed'));

  await expect(createDeviceSharing().shareTextFile(CSV_FILE)).rejects.toThrow('Another share request');

  expect(listTemporaryEntries()).toEqual([]);
});

test('the next launch deletes the file of an interrupted share', async () => {
  await new Promise<void>((resolve) => {
    jest.mocked(shareAsync).mockImplementation(() => new Promise(() => resolve()));
    void createDeviceSharing().shareTextFile(CSV_FILE);
  });

  createDeviceSharing();

  expect(listTemporaryEntries()).toEqual([]);
});

import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { createDeviceFilePicker } from '@/device/file-picker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchImageLibraryAsync: jest.fn(),
}));

const picker = createDeviceFilePicker();

async function createFile(...segments: ConstructorParameters<typeof File>) {
  const file = new File(...segments);
  file.create({ intermediates: true, overwrite: true });
  await file.write('12345');
  return file;
}

function releaseFile({ uri }: File) {
  picker.releaseFile({ uri, name: 'a.pdf', mimeType: 'application/pdf', byteCount: 5 });
}

test.each(['files', 'photos'] as const)('a cancelled %s picker resolves no file', async (source) => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await picker.pickFiles(source, { allowsMultiple: true })).toEqual([]);
});

test('a document has its original name and the size of its copy', async () => {
  const { uri } = await createFile(Paths.cache, 'DocumentPicker', 'f81d.pdf');
  const asset = { uri, name: 'menü #2.pdf', mimeType: 'application/pdf' };
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [{ ...asset, lastModified: 0 }] });

  expect(await picker.pickFiles('files', { allowsMultiple: true })).toEqual([{ ...asset, byteCount: 5 }]);
});

test('a photo without a name takes the name of its copy', async () => {
  const { uri } = await createFile(Paths.cache, 'ImagePicker', 'f81d.jpg');
  const assets = [{ uri, width: 1, height: 1, fileName: null, mimeType: 'image/jpeg' }];
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets });

  expect(await picker.pickFiles('photos', { allowsMultiple: true })).toMatchObject([{ name: 'f81d.jpg' }]);
});

test('releasing a file deletes its copy', async () => {
  const file = await createFile(Paths.cache, 'DocumentPicker', 'a.pdf');

  releaseFile(file);

  expect(file.exists).toBe(false);
});

test('releasing a file outside the cache keeps it', async () => {
  const file = await createFile(Paths.document, 'a.pdf');

  releaseFile(file);

  expect(file.exists).toBe(true);
});

test('launching deletes the copies of an earlier launch', async () => {
  const file = await createFile(Paths.cache, 'ImagePicker', 'a.jpg');

  createDeviceFilePicker();

  expect(file.exists).toBe(false);
});

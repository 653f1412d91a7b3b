import { createStorageClient } from '@/api/storage/storage-client';
import { createStorageKeyCache } from '@/api/storage/storage-key';
import { downloadObject, uploadObject } from '@/api/storage/transfers';
import { DEMO_TOKENS } from '@dev/demo-accounts';
import { createFakeClock } from '@dev/services/fake-clock';
import { createFakeDevice, type FakePickedFile } from '@dev/services/fake-device';
import { createFakeFileServices } from '@dev/services/fake-files';
import { createTestClient, STOREFRONT_REF } from '@tests/support/platform';
import { EMPTY_BUCKET_ID, STORAGE_URL } from '@tests/support/storage';

type ClientOptions = { token?: string; waitForClearance?: () => Promise<void> };
type UploadOptions = Partial<FakePickedFile> & { bucketId?: string; overwrites?: boolean };

export function createStorageTestClient({
  token = DEMO_TOKENS.work,
  waitForClearance = async () => undefined,
}: ClientOptions = {}) {
  const device = createFakeDevice();
  const { filePicker, fileTransfers } = createFakeFileServices(device);
  const keyCache = createStorageKeyCache(createTestClient(token));
  const platformUrls = { managementApiUrl: '', getStorageApiUrl: () => STORAGE_URL };
  const services = { clock: createFakeClock(), fileTransfers, platformUrls, userAgent: 'Rowhelm/test' };
  const client = createStorageClient({ projectRef: STOREFRONT_REF, services, keyCache, waitForClearance });
  const transfer = { signal: new AbortController().signal, onProgress: () => undefined };

  return {
    client,
    keyCache,
    async uploadText(key: string, { bucketId = EMPTY_BUCKET_ID, overwrites = false, ...fields }: UploadOptions = {}) {
      device.setState({ pickerSelection: [{ name: 'a', mimeType: 'text/plain', content: 'new', ...fields }] });
      const [file] = await filePicker.pickFiles('files', { allowsMultiple: false });
      await uploadObject(client, { bucketId, key }, { ...transfer, file: file!, overwrites });
    },
    async downloadText(key: string) {
      const request = { ...transfer, mimeType: 'text/plain', waitUntilDialogAllowed: async () => undefined };
      await downloadObject(client, { bucketId: EMPTY_BUCKET_ID, key }, request);
      return Buffer.from(device.getState().savedFiles.at(-1)!.bytes).toString();
    },
  };
}

import type { SeedName } from '../control-protocol';
import { generateImage, generatePdf } from './generate-files';
import { createFakeBucket, createFakeObject, type FakeBucket, type FakeObject } from './storage-data';

const UPDATE_INTERVAL_MS = 17 * 3_600_000;
const IMAGE_SIZE = 512;
const IMAGE_COLORS = { clay: [217, 119, 87], teal: [32, 148, 140], indigo: [94, 92, 230] } as const;

const PRICE_LIST = 'sku,name,price\nTOTE-01,Canvas tote,24.00\nMUG-02,Enamel mug,14.50\nSCARF-03,Wool scarf,48.00\n';
const EXPORT_SETTINGS = { currency: 'EUR', vatRate: 0.21, schedule: 'monthly', formats: ['pdf', 'csv'] };

type DemoFile = { content: Buffer | string; mimeType: string };

const imagesByColorName = new Map<string, Buffer>();

function getImage(colorName: keyof typeof IMAGE_COLORS): DemoFile {
  const content = imagesByColorName.get(colorName) ?? generateImage(IMAGE_COLORS[colorName], IMAGE_SIZE);
  imagesByColorName.set(colorName, content);
  return { content, mimeType: 'image/png' };
}

function getPdf(title: string): DemoFile {
  return { content: generatePdf(title), mimeType: 'application/pdf' };
}

function createObjects(filesByKey: Record<string, DemoFile>): Map<string, FakeObject> {
  return new Map(
    Object.entries(filesByKey).map(([key, { content, mimeType }], index) => [
      key,
      createFakeObject(content, mimeType, Date.now() - (index + 1) * UPDATE_INTERVAL_MS),
    ]),
  );
}

export function createDemoBuckets(seedName: SeedName): FakeBucket[] {
  if (seedName !== 'shop') {
    return [];
  }
  return [
    createFakeBucket('product-images', {
      isPublic: true,
      objects: createObjects({
        'hero.png': getImage('teal'),
        '2027/banners/winter-sale.png': getImage('indigo'),
        '2027/thumbnails/.emptyFolderPlaceholder': { content: '', mimeType: 'application/octet-stream' },
        '2027/canvas-tote.png': getImage('clay'),
        '2027/enamel-mug.png': getImage('teal'),
        '2027/lookbook.pdf': getPdf('Lookbook 2027'),
        '2027/price-list.csv': { content: PRICE_LIST, mimeType: 'text/csv' },
        '2027/wool-scarf.png': getImage('indigo'),
        '2026/lookbook.pdf': getPdf('Lookbook 2026'),
      }),
    }),
    createFakeBucket('invoices', {
      objects: createObjects({
        'export-settings.json': { content: JSON.stringify(EXPORT_SETTINGS, null, 2), mimeType: 'application/json' },
        'invoice-1041.pdf': getPdf('Invoice 1041'),
        'invoice-1042.pdf': getPdf('Invoice 1042'),
        'readme.txt': { content: 'Invoices are exported on the first day of each month.', mimeType: 'text/plain' },
      }),
    }),
    createFakeBucket('avatars', {
      fileSizeLimit: 2 ** 20,
      allowedMimeTypes: ['image/*'],
      objects: createObjects({ 'jonas.png': getImage('indigo'), 'maya.png': getImage('clay') }),
    }),
    createFakeBucket('backups'),
  ];
}

import type { LucideIcon } from 'lucide-react-native';
import File from 'lucide-react-native/icons/file';
import FileArchive from 'lucide-react-native/icons/file-archive';
import FileBraces from 'lucide-react-native/icons/file-braces';
import FileMusic from 'lucide-react-native/icons/file-music';
import FilePlay from 'lucide-react-native/icons/file-play';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import Folder from 'lucide-react-native/icons/folder';
import Image from 'lucide-react-native/icons/image';

import type { StorageEntry, StorageObject } from '@/domain/storage';
import type { TextColor } from '@/ui/text';

export type EntryIcon = { icon: LucideIcon; color: TextColor };
export type PreviewKind = 'image' | 'text';

type ObjectType = { mimeTypePattern: RegExp; icon: EntryIcon; previewKind?: PreviewKind };

export const DIRECTORY_ICON: EntryIcon = { icon: Folder, color: 'warning' };
const DEFAULT_ICON: EntryIcon = { icon: File, color: 'muted' };

// The first match applies.
const OBJECT_TYPES: readonly ObjectType[] = [
  { mimeTypePattern: /^image\//, icon: { icon: Image, color: 'accent' }, previewKind: 'image' },
  { mimeTypePattern: /^video\//, icon: { icon: FilePlay, color: 'function' } },
  { mimeTypePattern: /^audio\//, icon: { icon: FileMusic, color: 'function' } },
  { mimeTypePattern: /\/pdf\b/, icon: { icon: FileText, color: 'danger' } },
  { mimeTypePattern: /\/csv\b/, icon: { icon: FileSpreadsheet, color: 'success' }, previewKind: 'text' },
  { mimeTypePattern: /spreadsheet|excel/, icon: { icon: FileSpreadsheet, color: 'success' } },
  { mimeTypePattern: /zip|\btar\b|compressed/, icon: { icon: FileArchive, color: 'muted' } },
  {
    mimeTypePattern: /\b(json|ndjson|xml|yaml|sql|javascript)\b/,
    icon: { icon: FileBraces, color: 'function' },
    previewKind: 'text',
  },
  { mimeTypePattern: /^text\//, icon: { icon: FileText, color: 'muted' }, previewKind: 'text' },
];

function findObjectType({ mimeType }: StorageObject): ObjectType | undefined {
  return OBJECT_TYPES.find(({ mimeTypePattern }) => mimeTypePattern.test(mimeType?.toLowerCase() ?? ''));
}

export function getEntryIcon(entry: StorageEntry): EntryIcon {
  return entry.kind === 'directory' ? DIRECTORY_ICON : (findObjectType(entry)?.icon ?? DEFAULT_ICON);
}

export function getPreviewKind(object: StorageObject): PreviewKind | null {
  return findObjectType(object)?.previewKind ?? null;
}

import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { launchImageLibraryAsync, UIImagePickerPreferredAssetRepresentationMode } from 'expo-image-picker';

import { DEFAULT_MIME_TYPE } from '@/domain/storage';
import type { FilePicker, PickedFile } from '@/services';

// Where the two pickers put their copies, below the cache directory.
const COPY_DIRECTORY_NAMES = ['DocumentPicker', 'ImagePicker'];

// Both pickers can omit any field except the URI.
function createPickedFile(uri: string, name: string | null | undefined, mimeType: string | undefined): PickedFile {
  const file = new File(uri);
  return { uri, name: name || file.name, mimeType: mimeType || file.type || DEFAULT_MIME_TYPE, byteCount: file.size };
}

async function pickDocuments(allowsMultiple: boolean): Promise<PickedFile[]> {
  // Access to a provider's own URI can end before a queued upload starts.
  const { assets } = await getDocumentAsync({ multiple: allowsMultiple, copyToCacheDirectory: true });
  return (assets ?? []).map((asset) => createPickedFile(asset.uri, asset.name, asset.mimeType));
}

/** The system's picker runs outside the app and returns only the chosen items, so no permission is requested. */
async function pickPhotos(allowsMultiple: boolean): Promise<PickedFile[]> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: ['images', 'videos'],
    allowsMultipleSelection: allowsMultiple,
    // Converts HEIC, which most browsers cannot show, to JPEG.
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
  });
  return (assets ?? []).map((asset) => createPickedFile(asset.uri, asset.fileName, asset.mimeType));
}

export function createDeviceFilePicker(): FilePicker {
  // Copies remain if the app was terminated during an upload.
  for (const name of COPY_DIRECTORY_NAMES) {
    const directory = new Directory(Paths.cache, name);
    if (directory.exists) {
      directory.delete();
    }
  }

  return {
    pickFiles: (source, { allowsMultiple }) =>
      source === 'photos' ? pickPhotos(allowsMultiple) : pickDocuments(allowsMultiple),
    releaseFile({ uri }) {
      const file = new File(uri);
      // A URI outside the cache would be the user's original.
      if (uri.startsWith(Paths.cache.uri) && file.exists) {
        file.delete();
      }
    },
  };
}

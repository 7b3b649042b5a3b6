import { getDocumentAsync } from 'expo-document-picker';
import { Paths } from 'expo-file-system';
import { getPendingResultAsync, type ImagePickerResult, launchImageLibraryAsync } from 'expo-image-picker';
import type { FilePicker, PickedFile } from '../media-adapters';

function listPickedPhotos({ assets }: ImagePickerResult): PickedFile[] {
  return (assets ?? []).map(({ uri, fileName, mimeType }) => ({
    uri,
    fileName: fileName ?? Paths.basename(uri),
    mime: mimeType ?? null,
  }));
}

// Both pickers run outside the app and copy the chosen files into its cache, so neither needs a permission.
export const filePicker: FilePicker = {
  async pickPhotos(maxCount) {
    const result = await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
      orderedSelection: true,
      // At 1 the picker copies each file without decoding it.
      quality: 1,
    });
    return listPickedPhotos(result);
  },

  async pickDocuments(mimes) {
    const { assets } = await getDocumentAsync({ type: mimes, multiple: true, copyToCacheDirectory: true });
    return (assets ?? []).map(({ uri, name, mimeType }) => ({ uri, fileName: name, mime: mimeType ?? null }));
  },

  async takeUndeliveredPhotos() {
    const result = await getPendingResultAsync();
    if (!result) return [];
    if ('code' in result) throw new Error(`The photo picker failed with code ${result.code}: ${result.message}`);
    return listPickedPhotos(result);
  },
};

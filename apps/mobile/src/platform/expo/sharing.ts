import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';
import type { Sharing } from '../adapters';
import { runAsync } from './file-store';

const FLAG_GRANT_READ_URI_PERMISSION = 1;
const COPY_DIRECTORY_NAME = 'shared';

/** Call this at launch. A copy cannot be deleted when it is shared, since the other app may read it later. */
export function deleteSharedCopies(): Promise<void> {
  return runAsync(() => {
    const directory = new Directory(Paths.cache, COPY_DIRECTORY_NAME);
    if (directory.exists) directory.delete();
  });
}

/** Other apps get a copy in the cache, so they show the user's name for the file and cannot change the original. */
async function createNamedCopy(uri: string, fileName = Paths.basename(uri)): Promise<File> {
  const directory = new Directory(Paths.cache, COPY_DIRECTORY_NAME, randomUUID());
  directory.create({ intermediates: true });
  // The name can come from another user, and becomes part of a URI.
  const copy = new File(directory, fileName.replace(/[^\p{L}\p{N} ()._-]|^\./gu, '_'));
  await new File(uri).copy(copy);
  return copy;
}

export const sharing: Sharing = {
  async shareText(text) {
    await Share.share({ message: text });
  },

  async shareFile(uri, mime, fileName) {
    const copy = await createNamedCopy(uri, fileName);
    await shareAsync(copy.uri, { mimeType: mime });
  },

  async openFile(uri, mime, fileName) {
    // The iOS share sheet lists the apps that open a file. Android's lists only those that send it.
    if (Platform.OS === 'ios') return sharing.shareFile(uri, mime, fileName);
    const copy = await createNamedCopy(uri, fileName);
    await startActivityAsync('android.intent.action.VIEW', {
      data: copy.contentUri,
      type: mime,
      flags: FLAG_GRANT_READ_URI_PERMISSION,
    });
  },
};

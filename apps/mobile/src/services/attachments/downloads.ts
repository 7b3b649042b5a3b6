import type { UserContext } from '../user-context';
import { getDownloadDirectory } from './storage';

export async function deleteProjectDownloads({ user, adapters }: UserContext, projectId: string): Promise<void> {
  const directory = getDownloadDirectory(user.id, projectId);
  for (const fileName of await adapters.files.listFileNames(directory)) {
    await adapters.files.deleteFile(`${directory}/${fileName}`);
  }
}

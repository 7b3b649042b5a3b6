import { clearOpenPicker, recordOpenPicker } from '../../database/local/open-pickers';
import type { FilePicker, PickedFile } from '../../platform/media-adapters';
import type { UserContext } from '../user-context';

/**
 * Android can end the app behind the picker and deliver the photos to its next run. So this records
 * `targetId`, the report or inspection point that they are for.
 */
export async function pickPhotos(
  { database }: UserContext,
  filePicker: FilePicker,
  targetId: string,
  maxCount: number,
): Promise<PickedFile[]> {
  await recordOpenPicker(database, targetId);
  try {
    return await filePicker.pickPhotos(maxCount);
  } finally {
    await clearOpenPicker(database);
  }
}

export async function recoverPickedPhotos({ database }: UserContext, filePicker: FilePicker): Promise<PickedFile[]> {
  await clearOpenPicker(database);
  return filePicker.takeUndeliveredPhotos();
}

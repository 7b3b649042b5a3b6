import {
  addExpirationListener,
  BackgroundTaskResult,
  BackgroundTaskStatus,
  getStatusAsync,
  registerTaskAsync,
} from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK_NAME = 'send-upload-queue';
/** The shortest that Android allows. Either system can wait much longer. */
const MIN_INTERVAL_MINUTES = 15;

/** Call this at module scope: the system can start the app for the task without mounting any view. */
export function defineBackgroundTask(
  runTask: (expirySignal: AbortSignal) => Promise<void>,
  logError: (error: unknown) => void,
): void {
  defineTask(TASK_NAME, async () => {
    const controller = new AbortController();
    const subscription = addExpirationListener(() => controller.abort());
    try {
      await runTask(controller.signal);
      return BackgroundTaskResult.Success;
    } catch (error) {
      logError(error);
      return BackgroundTaskResult.Failed;
    } finally {
      subscription.remove();
    }
  });
}

/** Does nothing in Expo Go and the iOS simulator, which have no background tasks. */
export async function scheduleBackgroundTask(): Promise<void> {
  if ((await getStatusAsync()) !== BackgroundTaskStatus.Available) return;
  await registerTaskAsync(TASK_NAME, { minimumInterval: MIN_INTERVAL_MINUTES });
}

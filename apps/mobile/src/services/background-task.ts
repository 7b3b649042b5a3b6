import type { ServiceLoader } from './app-services';

/**
 * Sends what is due and syncs. When `expirySignal` aborts, the transfer in progress ends without counting
 * an attempt. Resolves once the services are idle, and rejects only when a database cannot be opened.
 */
export async function runBackgroundTask(loadServices: ServiceLoader, expirySignal: AbortSignal): Promise<void> {
  const { auth } = await loadServices();
  const session = auth.session.getValue();
  if (!session) return;

  if (expirySignal.aborted) session.suspendInBackground();
  else void session.sendAndSync();
  expirySignal.addEventListener('abort', session.suspendInBackground);
  await session.waitUntilIdle();
  expirySignal.removeEventListener('abort', session.suspendInBackground);
}

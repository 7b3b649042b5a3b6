import { type RefObject, useRef, useState } from 'react';
import type { ViewfinderHandle } from '../../platform/media-adapters';
import { awaitWithTimeout } from '../../services/concurrency/await-with-timeout';
import { useAdapters } from '../../state/contexts';

export const CAPTURE_TIMEOUT_MS = 15_000;

export interface Capture {
  isCapturing: boolean;
  hasFailed: boolean;
  photoCount: number;
  failureCount: number;
  startCapture: (viewfinderRef: RefObject<ViewfinderHandle | null>) => void;
  /** Resolves once no capture is running: to false if one was running and failed. */
  waitForCapture: () => Promise<boolean>;
}

/** Takes one photo at a time, and passes each to `onPhoto`. */
export function useCapture(onPhoto: (uri: string) => void): Capture {
  const { clock, logError, playHaptic } = useAdapters();
  const runningCaptureRef = useRef<Promise<boolean> | null>(null);
  const [status, setStatus] = useState<'idle' | 'capturing' | 'failed'>('idle');
  const [photoCount, setPhotoCount] = useState(0);
  const [failureCount, setFailureCount] = useState(0);

  async function capturePhoto(viewfinder: ViewfinderHandle): Promise<boolean> {
    setStatus('capturing');
    playHaptic('selection');
    try {
      onPhoto(await awaitWithTimeout(clock, CAPTURE_TIMEOUT_MS, viewfinder.capturePhoto()));
      setPhotoCount((count) => count + 1);
      setStatus('idle');
      return true;
    } catch (error) {
      logError(error);
      playHaptic('error');
      setFailureCount((count) => count + 1);
      setStatus('failed');
      return false;
    } finally {
      runningCaptureRef.current = null;
    }
  }

  return {
    isCapturing: status === 'capturing',
    hasFailed: status === 'failed',
    photoCount,
    failureCount,
    startCapture({ current: viewfinder }) {
      if (viewfinder) runningCaptureRef.current ??= capturePhoto(viewfinder);
    },
    waitForCapture: () => runningCaptureRef.current ?? Promise.resolve(true),
  };
}

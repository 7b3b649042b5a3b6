import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { Unsubscribe } from '../../platform/service-adapters';
import { useAdapters } from '../../state/contexts';

const AUTOSAVE_DELAY_MS = 700;

interface Autosave {
  /** True from a failed save until the next one succeeds. */
  hasFailed: boolean;
  /** Saves within a second. Further calls do not postpone that, so steady typing is saved too. */
  scheduleSave: () => void;
  cancelSave: () => void;
  /** Runs a scheduled or failed save now. Never rejects. */
  flushSave: () => Promise<void>;
}

/** Also flushes when the app leaves the foreground, since the system may then end it. */
export function useAutosave(saveInput: () => Promise<void>): Autosave {
  const { clock, lifecycle, logError } = useAdapters();
  const [hasFailed, setHasFailed] = useState(false);
  const needsSaveRef = useRef(false);
  const cancelTimerRef = useRef<Unsubscribe | null>(null);

  function cancelSave(): void {
    needsSaveRef.current = false;
    cancelTimerRef.current?.();
    cancelTimerRef.current = null;
  }

  async function flushSave(): Promise<void> {
    if (!needsSaveRef.current) return;
    cancelSave();
    try {
      await saveInput();
      setHasFailed(false);
    } catch (error) {
      logError(error);
      needsSaveRef.current = true;
      setHasFailed(true);
    }
  }

  function scheduleSave(): void {
    needsSaveRef.current = true;
    cancelTimerRef.current ??= clock.setTimer(() => void flushSave(), AUTOSAVE_DELAY_MS);
  }

  const startFlush = useEffectEvent(() => void flushSave());
  useEffect(() => {
    const unsubscribe = lifecycle.subscribe(() => startFlush());
    return () => {
      unsubscribe();
      startFlush();
    };
  }, [lifecycle]);

  return { hasFailed, scheduleSave, cancelSave, flushSave };
}

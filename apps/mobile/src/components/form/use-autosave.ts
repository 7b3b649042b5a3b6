import { useEffect, useEffectEvent, useRef } from 'react';
import type { Unsubscribe } from '../../platform/service-adapters';
import { useAdapters } from '../../state/contexts';

const AUTOSAVE_DELAY_MS = 700;

interface Autosave {
  /** Saves within a second. Further calls do not postpone that, so steady typing is saved too. */
  scheduleSave: () => void;
  cancelSave: () => void;
  /** Runs a scheduled save now. */
  flushSave: () => Promise<void>;
}

/** Also flushes when the app leaves the foreground, since the system may then end it. `saveInput` must not reject. */
export function useAutosave(saveInput: () => Promise<void>): Autosave {
  const { clock, lifecycle } = useAdapters();
  const cancelTimerRef = useRef<Unsubscribe | null>(null);

  function cancelSave(): void {
    cancelTimerRef.current?.();
    cancelTimerRef.current = null;
  }

  async function flushSave(): Promise<void> {
    if (!cancelTimerRef.current) return;
    cancelSave();
    await saveInput();
  }

  function scheduleSave(): void {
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

  return { scheduleSave, cancelSave, flushSave };
}

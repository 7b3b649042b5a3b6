import { getProjectDate } from '@field-reporting/domain/time';
import { useCallback, useSyncExternalStore } from 'react';
import { TodayContext, useAdapters, useRequiredContext } from './contexts';

const MINUTE_MS = 60_000;

/** Re-renders when the text that `formatTime` makes of the current minute changes. */
function useClockText(formatTime: (timestamp: string) => string): string {
  const { clock, lifecycle } = useAdapters();
  const subscribeToClock = useCallback(
    (onChange: () => void) => {
      function handleTimer(): void {
        onChange();
        cancelTimer = clock.setTimer(handleTimer, MINUTE_MS);
      }
      let cancelTimer = clock.setTimer(handleTimer, MINUTE_MS);
      // Timers do not run while the app is suspended.
      const unsubscribe = lifecycle.subscribe(onChange);
      return () => {
        cancelTimer();
        unsubscribe();
      };
    },
    [clock, lifecycle],
  );
  return useSyncExternalStore(subscribeToClock, () =>
    formatTime(new Date(Math.floor(clock.getNowMs() / MINUTE_MS) * MINUTE_MS).toISOString()),
  );
}

/** The current time as a timestamp, to the minute. */
export function useNow(): string {
  return useClockText((timestamp) => timestamp);
}

/** Converts between time zones at each render, which is slow on Hermes, so only the root calls it. */
export function useClockDate(timezone: string): string {
  return useClockText((timestamp) => getProjectDate(timestamp, timezone));
}

/** Today's date in the project's time zone. */
export function useToday(): string {
  return useRequiredContext(TodayContext, 'TodayContext');
}

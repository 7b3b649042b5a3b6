import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { refreshOutdatedWeather } from '../../services/weather';
import { useProject, useSession } from '../../state/contexts';

/** Checks the weather's age when Home opens, and on each reconnect or return to the app while it is open. */
export function useWeatherRefresh(): { isFirstCheckRunning: boolean } {
  const session = useSession();
  const { id: projectId } = useProject();
  const [isFirstCheckRunning, setIsFirstCheckRunning] = useState(true);
  useFocusEffect(
    useCallback(() => {
      const { network, lifecycle, logError } = session.adapters;
      function checkWeather(isAvailable: boolean): void {
        if (!isAvailable) return;
        void refreshOutdatedWeather(session, projectId)
          .catch(logError)
          .finally(() => setIsFirstCheckRunning(false));
      }
      checkWeather(true);
      const subscriptions = [network.subscribe(checkWeather), lifecycle.subscribe(checkWeather)];
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    }, [session, projectId]),
  );
  return { isFirstCheckRunning };
}

import { type ReactElement, useState } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useTheme } from './theme';

/** Pull to refresh. Its spinner shows for the user's own pull, never for a sync that runs by itself. */
export function useRefreshControl(refreshData: () => Promise<unknown>): ReactElement<RefreshControlProps> {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);
  function handleRefresh(): void {
    setIsRefreshing(true);
    void refreshData().finally(() => setIsRefreshing(false));
  }
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
    />
  );
}

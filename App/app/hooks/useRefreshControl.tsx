import { onlineManager } from '@tanstack/react-query';
import { useState } from 'react';
import { RefreshControl } from 'react-native';

import { useTheme } from '@app/theme/useTheme';

/** Pull to refresh. The spinner shows for a pull only, not for background refetches. */
export function useRefreshControl(refetch: (() => Promise<unknown>) | undefined) {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!refetch) return undefined;

  const handleRefresh = () => {
    // An offline refetch stays pending until the connection returns.
    if (!onlineManager.isOnline()) return;
    setIsRefreshing(true);
    void refetch().finally(() => setIsRefreshing(false));
  };

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
    />
  );
}

import { useState } from 'react';
import { RefreshControl } from 'react-native';

import { useIsOnline } from '../services/connectivity';
import { colors } from '../theme';

/** Returns a pull-to-refresh control that spins until `onRefresh` settles. */
export function useRefreshControl(onRefresh: (() => unknown) | undefined) {
  const [isRefreshing, setIsRefreshing] = useState(false);
  const isOnline = useIsOnline();
  if (!onRefresh) return undefined;

  async function refreshContent() {
    setIsRefreshing(true);
    await onRefresh?.();
    setIsRefreshing(false);
  }

  // An offline refetch is paused, so it would spin until the connection returns.
  return (
    <RefreshControl
      refreshing={isRefreshing && isOnline}
      onRefresh={refreshContent}
      colors={[colors.primary]}
      tintColor={colors.primary}
    />
  );
}

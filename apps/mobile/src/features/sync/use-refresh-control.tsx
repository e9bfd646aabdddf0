import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { useAppDispatch } from '../../store/store-hooks';
import { useTheme } from '../../ui/theme';
import { refreshAccount } from './sync-events';

/** Returns the `refreshControl` of a list that syncs on pull to refresh. */
export function useRefreshControl() {
  const dispatch = useAppDispatch();
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh(): Promise<void> {
    setIsRefreshing(true);
    await refreshAccount(dispatch);
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={() => void handleRefresh()}
      tintColor={colors.secondaryText}
      colors={[colors.accent]}
      progressBackgroundColor={colors.surface}
    />
  );
}

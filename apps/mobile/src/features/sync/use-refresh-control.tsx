import { RefreshControl } from 'react-native';
import { useTheme } from '../../ui/theme';
import { useRefresh } from './use-refresh';

/** Returns the `refreshControl` of a list that syncs on pull to refresh. */
export function useRefreshControl() {
  const { colors } = useTheme();
  const { isRefreshing, startRefresh } = useRefresh();
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={startRefresh}
      tintColor={colors.secondaryText}
      colors={[colors.accent]}
      progressBackgroundColor={colors.surface}
    />
  );
}

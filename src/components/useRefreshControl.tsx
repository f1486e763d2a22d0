import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { useTheme } from '../theme/ThemeProvider';

/** Returns the pull-to-refresh control for a scroll view, or `undefined` without `onRefresh`. */
export function useRefreshControl(onRefresh?: () => Promise<unknown>) {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) return undefined;

  const refresh = async () => {
    setIsRefreshing(true);
    try {
      await onRefresh();
    } finally {
      setIsRefreshing(false);
    }
  };

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={() => void refresh()}
      tintColor={colors.secondary}
      colors={[colors.success]}
      progressBackgroundColor={colors.raised}
    />
  );
}

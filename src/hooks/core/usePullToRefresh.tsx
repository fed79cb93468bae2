import { type ReactElement, useState } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useTheme } from '@/lib/providers/ThemeProvider';

/** Returns the `refreshControl` of a list, which spins until `onRefresh` settles. */
export function usePullToRefresh(
  onRefresh?: () => Promise<unknown>,
  topOffset = 0,
): ReactElement<RefreshControlProps> | undefined {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  if (!onRefresh) return undefined;

  return (
    <RefreshControl
      refreshing={isRefreshing}
      tintColor={colors.foregroundMuted}
      colors={[colors.link]}
      progressBackgroundColor={colors.floating}
      progressViewOffset={topOffset}
      onRefresh={() => {
        setIsRefreshing(true);
        Promise.allSettled([onRefresh()]).then(() => setIsRefreshing(false));
      }}
    />
  );
}

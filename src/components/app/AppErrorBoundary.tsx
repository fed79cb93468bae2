import { useQueryClient } from '@tanstack/react-query';
import type { PropsWithChildren, ReactElement } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { isPersistentKey } from '@/lib/offline/queryKeys';
import { useTheme } from '@/lib/providers/ThemeProvider';

function CrashState({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { colors } = useTheme();

  return (
    <View style={[styles.screen, { backgroundColor: colors.background }]}>
      <EmptyState
        title="We caught an edge"
        message="Something went wrong in the app. Anything waiting to send is still saved."
        action={{ label: 'Start again', onPress: resetErrorBoundary }}
      />
    </View>
  );
}

/** Starting again drops the cached queries, since a corrupt one would crash every launch. */
export function AppErrorBoundary({ children }: PropsWithChildren): ReactElement {
  const queryClient = useQueryClient();

  function clearCachedQueries(): void {
    queryClient.removeQueries({ predicate: ({ queryKey }) => isPersistentKey(queryKey) });
  }

  return (
    <ErrorBoundary FallbackComponent={CrashState} onReset={clearCachedQueries}>
      {children}
    </ErrorBoundary>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});

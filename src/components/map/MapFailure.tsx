import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { useAnnouncement } from '@/hooks/core/useAnnouncement';
import { useTheme } from '@/lib/providers/ThemeProvider';

const TITLE = "The map didn't load";

/** Covers a map view that has no tiles, which stays mounted because it may still recover. */
export function MapFailure({ onShowList }: { onShowList: () => void }): ReactElement {
  const { colors } = useTheme();
  useAnnouncement(TITLE);

  return (
    <View style={[StyleSheet.absoluteFill, styles.cover, { backgroundColor: colors.background }]}>
      <EmptyState
        icon="map-outline"
        title={TITLE}
        message="The list and search still work."
        action={{ label: 'Show list', onPress: onShowList }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The search bar and the filter chips float over the top of the map.
  cover: { paddingTop: '35%' },
});

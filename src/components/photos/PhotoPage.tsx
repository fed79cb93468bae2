import { type ReactElement, useState } from 'react';
import { ActivityIndicator, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { Photo } from '@/components/ui/Photo';
import { OVERLAY_COLORS } from '@/constants/colors';

const MAX_ZOOM_SCALE = 3;

interface PhotoPageProps {
  photoUrl: string;
  description: string;
}

/** One window-sized page of `PhotoViewer`. */
export function PhotoPage({ photoUrl, description }: PhotoPageProps): ReactElement {
  const { width, height } = useWindowDimensions();
  const [hasFailed, setHasFailed] = useState(false);

  if (hasFailed) {
    return (
      <View style={{ width, height }}>
        <EmptyState
          icon="image-outline"
          title="This photo didn't load"
          message="You may be offline, or it may have been removed."
          action={{ label: 'Retry', onPress: () => setHasFailed(false) }}
        />
      </View>
    );
  }

  return (
    <View style={{ width, height }}>
      <ActivityIndicator
        aria-hidden
        color={OVERLAY_COLORS.foreground}
        style={StyleSheet.absoluteFill}
      />
      <ScrollView maximumZoomScale={MAX_ZOOM_SCALE} alwaysBounceVertical={false}>
        <Photo
          photoUrl={photoUrl}
          size="full"
          alt={description}
          contentFit="contain"
          onError={() => setHasFailed(true)}
          style={{ width, height }}
        />
      </ScrollView>
    </View>
  );
}

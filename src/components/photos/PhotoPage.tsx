import { type ReactElement, useState } from 'react';
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { Photo } from '@/components/ui/Photo';
import { OVERLAY_COLORS } from '@/constants/colors';
import { ZoomableView, type ZoomProps } from './ZoomableView';
import type { Size } from './zoomTransform';

interface PhotoPageProps extends ZoomProps {
  photoUrl: string;
  description: string;
}

/** One window-sized page of `PhotoViewer`. */
export function PhotoPage({ photoUrl, description, ...zoomProps }: PhotoPageProps): ReactElement {
  const { width, height } = useWindowDimensions();
  const frameSize = { width, height };
  const [photoSize, setPhotoSize] = useState<Size>(frameSize);
  const [hasFailed, setHasFailed] = useState(false);

  if (hasFailed) {
    return (
      <View style={frameSize}>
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
    <View style={frameSize}>
      <ActivityIndicator
        aria-hidden
        color={OVERLAY_COLORS.foreground}
        style={StyleSheet.absoluteFill}
      />
      <ZoomableView frameSize={frameSize} photoSize={photoSize} {...zoomProps}>
        <Photo
          accessible
          allowDownscaling={false}
          photoUrl={photoUrl}
          size="full"
          alt={description}
          contentFit="contain"
          onLoad={({ source }) => setPhotoSize(source)}
          onError={() => setHasFailed(true)}
          style={frameSize}
        />
      </ZoomableView>
    </View>
  );
}

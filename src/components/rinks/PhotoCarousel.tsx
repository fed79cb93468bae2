import { getPhotoId } from '@fresh-sheet/domain/photos/photoUrl';
import type { Rink } from '@fresh-sheet/domain/rinks/rink';
import { type ReactElement, useState } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { PhotoViewer } from '@/components/photos/PhotoViewer';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Photo } from '@/components/ui/Photo';
import { StatusBarScrim } from '@/components/ui/StatusBarScrim';
import { Touchable } from '@/components/ui/Touchable';
import { OVERLAY_COLORS } from '@/constants/colors';
import { RADII, SPACING } from '@/constants/spacing';
import { useFlagMenuAction } from '@/hooks/moderation/useFlagMenuAction';
import { ColorSchemeProvider } from '@/lib/providers/ThemeProvider';

/** The visible photo and one on each side. The others are not downloaded until swiped to. */
const RENDERED_PAGE_COUNT = 3;

interface PhotoCarouselProps {
  rink: Pick<Rink, 'name' | 'photoUrls'>;
}

/** Fills its parent with a rink's photos. A tap opens them full screen. */
export function PhotoCarousel({ rink }: PhotoCarouselProps): ReactElement {
  const { width } = useWindowDimensions();
  const buildFlagAction = useFlagMenuAction();
  const [height, setHeight] = useState(0);
  const [pageIndex, setPageIndex] = useState(0);
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);
  const photoCount = rink.photoUrls.length;

  return (
    <View
      style={StyleSheet.absoluteFill}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
    >
      <FlatList
        data={rink.photoUrls}
        keyExtractor={(photoUrl) => photoUrl}
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        initialNumToRender={1}
        windowSize={RENDERED_PAGE_COUNT}
        onScroll={({ nativeEvent }) =>
          setPageIndex(Math.round(nativeEvent.contentOffset.x / width))
        }
        renderItem={({ item: photoUrl, index }) => (
          <Touchable
            aria-label={`Open photo ${index + 1} of ${photoCount}`}
            onPress={() => setViewerIndex(index)}
            style={{ width, height }}
          >
            <Photo photoUrl={photoUrl} size="full" style={StyleSheet.absoluteFill} />
          </Touchable>
        )}
      />
      <StatusBarScrim color={OVERLAY_COLORS.backdrop} opacity={0.55} />
      {photoCount > 1 && (
        <ColorSchemeProvider value="dark">
          <View aria-hidden style={styles.counter}>
            <Icon name="images-outline" size="xs" />
            <AppText variant="captionStrong">
              {pageIndex + 1} / {photoCount}
            </AppText>
          </View>
        </ColorSchemeProvider>
      )}
      {viewerIndex !== null && (
        <PhotoViewer
          title={rink.name}
          photoUrls={rink.photoUrls}
          initialIndex={viewerIndex}
          getMenuActions={(photoUrl) => [
            buildFlagAction({ kind: 'photo', id: getPhotoId(photoUrl) }),
          ]}
          onClose={() => setViewerIndex(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  counter: {
    position: 'absolute',
    right: SPACING.lg,
    bottom: SPACING.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs + SPACING.xxs,
    paddingHorizontal: SPACING.sm + SPACING.xxs,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.round,
    backgroundColor: OVERLAY_COLORS.control,
    pointerEvents: 'none',
  },
});

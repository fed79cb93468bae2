import { SURFACE_NOUNS } from '@fresh-sheet/domain/rinks/rinkLabels';
import { joinDetails } from '@fresh-sheet/domain/text/joinDetails';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { FLOATING_SHADOW } from '@/constants/colors';
import { GUTTER, RADII, SPACING } from '@/constants/spacing';
import { useIsNarrowScreen } from '@/hooks/core/useIsNarrowScreen';
import { useRequestPosition } from '@/hooks/location/useRequestPosition';
import { useUserLocation } from '@/hooks/location/useUserLocation';
import type { BestIce } from '@/hooks/map/useBestIce';
import { getCityCamera, type MapCamera } from '@/lib/map/camera';
import { useTheme } from '@/lib/providers/ThemeProvider';

interface MapControlsProps {
  bestIce: BestIce;
  onShowList: () => void;
  onCameraChange: (camera: MapCamera) => void;
}

function formatBestIceTitle({ items, activeIndex }: BestIce, isNarrow: boolean): string | null {
  const activeRink = items[activeIndex]?.rink;
  if (!activeRink) return null;
  return joinDetails(
    `Best ${SURFACE_NOUNS[activeRink.surface]} nearby`,
    items.length > 1 && !isNarrow && `${activeIndex + 1} of ${items.length}`,
  );
}

/** The row above the cards: their heading, the List button and the locate button. */
export function MapControls({
  bestIce,
  onShowList,
  onCameraChange,
}: MapControlsProps): ReactElement {
  const { colors } = useTheme();
  const title = formatBestIceTitle(bestIce, useIsNarrowScreen());
  const { status } = useUserLocation();
  const requestPosition = useRequestPosition();
  const locateMutation = useMutation({
    mutationFn: requestPosition,
    onSuccess: (position) => position && onCameraChange(getCityCamera(position)),
  });

  return (
    <View style={styles.row}>
      {title ? (
        <AppText
          role="heading"
          variant="label"
          style={[styles.title, { backgroundColor: colors.floating }]}
        >
          {title}
        </AppText>
      ) : null}
      <Button
        label="List"
        icon="list"
        size="pill"
        variant="secondary"
        onPress={onShowList}
        style={[styles.listButton, { backgroundColor: colors.floating }]}
      />
      <IconButton
        icon={status === 'available' ? 'navigate' : 'navigate-outline'}
        label="Show my location"
        variant="floating"
        color="link"
        aria-busy={locateMutation.isPending}
        isDisabled={locateMutation.isPending}
        onPress={locateMutation.mutate}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: SPACING.sm,
    paddingHorizontal: GUTTER,
    paddingBottom: SPACING.sm + SPACING.xxs,
    pointerEvents: 'box-none',
  },
  title: {
    flexShrink: 1,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.tag,
    boxShadow: FLOATING_SHADOW,
  },
  listButton: { marginLeft: 'auto', boxShadow: FLOATING_SHADOW },
});

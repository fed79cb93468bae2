import { type ReactElement, useState } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { ActionRows } from '@/components/ui/ActionRows';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Sheet } from '@/components/ui/Sheet';
import { Touchable } from '@/components/ui/Touchable';
import { RADII, SIZES, SPACING } from '@/constants/spacing';
import { COMPACT_MAX_FONT_SCALE } from '@/constants/typography';
import { useAddRinkPhoto } from '@/hooks/manager/useAddRinkPhoto';
import { useTheme } from '@/lib/providers/ThemeProvider';

/** Fills its parent. It uploads a photo from the camera or the library. */
export function AddPhotoTile({ rinkId }: { rinkId: string }): ReactElement {
  const { colors } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  const { addPhoto, isUploading } = useAddRinkPhoto(rinkId);

  return (
    <>
      <Touchable
        aria-busy={isUploading}
        disabled={isUploading}
        onPress={() => setIsOpen(true)}
        style={[styles.tile, { borderColor: colors.switchTrackOff }]}
      >
        {isUploading ? (
          <ActivityIndicator color={colors.link} aria-hidden />
        ) : (
          <Icon name="camera-outline" size="lg" color="link" />
        )}
        <AppText variant="secondaryStrong" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
          {isUploading ? 'Uploading' : 'Add photo'}
        </AppText>
      </Touchable>
      <Sheet title="Add a photo" isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <ActionRows
          actions={[
            { label: 'Take photo', icon: 'camera-outline', onPress: () => addPhoto('camera') },
            { label: 'Choose photo', icon: 'images-outline', onPress: () => addPhoto('library') },
          ]}
          onClose={() => setIsOpen(false)}
        />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    borderRadius: RADII.control,
    borderWidth: SIZES.border,
    borderStyle: 'dashed',
  },
});

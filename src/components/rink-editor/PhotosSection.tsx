import { MAX_PHOTOS_PER_RINK } from '@fresh-sheet/domain/managers/managerLimits';
import type { Rink } from '@fresh-sheet/domain/rinks/rink';
import { joinDetails } from '@fresh-sheet/domain/text/joinDetails';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionRows } from '@/components/ui/ActionRows';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Photo } from '@/components/ui/Photo';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { Tag } from '@/components/ui/Tag';
import { Touchable } from '@/components/ui/Touchable';
import { RADII, SPACING } from '@/constants/spacing';
import { useItemSheet } from '@/hooks/core/useItemSheet';
import { usePhotoActions } from '@/hooks/manager/usePhotoActions';
import { useTheme } from '@/lib/providers/ThemeProvider';
import { AddPhotoTile } from './AddPhotoTile';

const PREVIEW_ASPECT_RATIO = 2;

export function PhotosSection({ rink }: { rink: Rink }): ReactElement {
  const { colors } = useTheme();
  const listPhotoActions = usePhotoActions(rink);
  const sheet = useItemSheet<string>();
  const photoCount = rink.photoUrls.length;
  const isSelectionListed = sheet.item !== null && rink.photoUrls.includes(sheet.item);
  const placeholderStyle = { backgroundColor: colors.control };

  return (
    <Section
      title={joinDetails('Photos', photoCount > 0 && `${photoCount} of ${MAX_PHOTOS_PER_RINK}`)}
    >
      <View style={styles.grid}>
        {rink.photoUrls.map((photoUrl, index) => (
          <Touchable
            key={photoUrl}
            aria-label={`Photo ${index + 1} of ${photoCount}`}
            onPress={() => sheet.open(photoUrl)}
            style={styles.cell}
          >
            <View style={[styles.thumbnail, placeholderStyle]}>
              <Icon name="image-outline" size="lg" color="foregroundMuted" />
              <Photo photoUrl={photoUrl} size="thumbnail" style={StyleSheet.absoluteFill} />
            </View>
            {index === 0 && (
              <View style={styles.coverTag}>
                <Tag label="Cover" variant="accent" />
              </View>
            )}
          </Touchable>
        ))}
        {photoCount < MAX_PHOTOS_PER_RINK && (
          <View style={[styles.cell, photoCount === 0 && styles.wideCell]}>
            <AddPhotoTile rinkId={rink.id} />
          </View>
        )}
      </View>
      <AppText variant="secondary" color="foregroundMuted">
        {photoCount > 0
          ? 'Tap a photo to move or remove it.'
          : 'Your first photo becomes the cover.'}
      </AppText>
      <Sheet title="Photo" isOpen={sheet.isOpen && isSelectionListed} onClose={sheet.close}>
        {sheet.item !== null && (
          <>
            <Photo
              photoUrl={sheet.item}
              size="thumbnail"
              style={[styles.preview, placeholderStyle]}
            />
            <ActionRows actions={listPhotoActions(sheet.item)} onClose={sheet.close} />
          </>
        )}
      </Sheet>
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs },
  cell: { width: '33.33%', aspectRatio: 1, padding: SPACING.xs },
  wideCell: { width: '100%', aspectRatio: 3 },
  thumbnail: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.control,
    overflow: 'hidden',
  },
  coverTag: { position: 'absolute', left: SPACING.md, bottom: SPACING.md },
  preview: { aspectRatio: PREVIEW_ASPECT_RATIO, borderRadius: RADII.card },
});

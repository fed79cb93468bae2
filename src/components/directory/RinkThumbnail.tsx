import type { Rink } from '@fresh-sheet/domain/rinks/rink';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Photo } from '@/components/ui/Photo';
import { RinkArt } from '@/components/ui/RinkArt';
import { RADII } from '@/constants/spacing';
import { getRinkArtTint } from './rinkArtTint';

interface RinkThumbnailProps {
  rink: Pick<Rink, 'surface' | 'setting'>;
  photoUrl?: string | null;
  size: number;
}

/** The rink's photo over its drawn art, which shows while the photo loads or if it fails. */
export function RinkThumbnail({ rink, photoUrl, size }: RinkThumbnailProps): ReactElement {
  return (
    <View aria-hidden style={[styles.frame, { width: size, height: size }]}>
      <RinkArt tint={getRinkArtTint(rink)} crop="thumbnail" />
      {photoUrl ? (
        <Photo photoUrl={photoUrl} size="thumbnail" style={StyleSheet.absoluteFill} />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: RADII.control, overflow: 'hidden' },
});

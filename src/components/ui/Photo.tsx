import { type PhotoSize, resolvePhotoUrl } from '@fresh-sheet/domain/photos/photoUrl';
import { Image, type ImageProps } from 'expo-image';
import type { ReactElement } from 'react';
import { useServices } from '@/lib/providers/ServicesProvider';

const FADE_IN_MS = 150;

interface PhotoProps extends Omit<ImageProps, 'source'> {
  photoUrl: string;
  size: PhotoSize;
}

/** A photo from the server. It is transparent until it loads, so what lies behind shows. */
export function Photo({ photoUrl, size, ...imageProps }: PhotoProps): ReactElement {
  const { functionsBaseUrl } = useServices();

  return (
    <Image
      source={resolvePhotoUrl(functionsBaseUrl, photoUrl, size)}
      recyclingKey={photoUrl}
      transition={FADE_IN_MS}
      {...imageProps}
    />
  );
}

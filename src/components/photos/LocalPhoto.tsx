import { Image, type ImageProps } from 'expo-image';
import type { ReactElement } from 'react';

interface LocalPhotoProps extends Pick<ImageProps, 'style'> {
  jpegBase64: string;
}

/** A photo that has not been uploaded yet. */
export function LocalPhoto({ jpegBase64, style }: LocalPhotoProps): ReactElement {
  return (
    <Image
      accessible
      accessibilityLabel="Your photo"
      source={`data:image/jpeg;base64,${jpegBase64}`}
      cachePolicy="none"
      style={style}
    />
  );
}

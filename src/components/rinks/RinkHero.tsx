import type { Rink } from '@fresh-sheet/domain/rinks/rink';
import type { ReactElement } from 'react';
import { getRinkArtTint } from '@/components/directory/rinkArtTint';
import { RinkArt } from '@/components/ui/RinkArt';
import { PhotoCarousel } from './PhotoCarousel';

interface RinkHeroProps {
  rink: Pick<Rink, 'name' | 'surface' | 'setting' | 'photoUrls'>;
}

/** The art lies under the photos, so it also shows while a photo loads or cannot be loaded. */
export function RinkHero({ rink }: RinkHeroProps): ReactElement {
  return (
    <>
      <RinkArt tint={getRinkArtTint(rink)} crop="hero" />
      {rink.photoUrls.length > 0 && <PhotoCarousel rink={rink} />}
    </>
  );
}

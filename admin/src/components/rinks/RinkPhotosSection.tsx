import { getPhotoId } from '@fresh-sheet/domain/photos/photoUrl';
import type { ReactElement } from 'react';
import { ContentPhoto } from '../content/ContentPhoto';
import { VisibilityButton } from '../content/VisibilityButton';
import { Section } from '../ui/Section';

export function RinkPhotosSection({ photoUrls }: { photoUrls: string[] }): ReactElement | null {
  if (photoUrls.length === 0) return null;

  return (
    <Section title="Photos">
      <ul className="photo-grid">
        {photoUrls.map((photoUrl) => (
          <li key={photoUrl}>
            <ContentPhoto photoUrl={photoUrl} />
            <VisibilityButton target={{ kind: 'photo', id: getPhotoId(photoUrl) }} variant="link" />
          </li>
        ))}
      </ul>
    </Section>
  );
}

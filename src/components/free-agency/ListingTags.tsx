import type { Listing } from '@fresh-sheet/domain/free-agency/listing';
import { POSITION_LABELS } from '@fresh-sheet/domain/free-agency/position';
import { SKILL_LABELS } from '@fresh-sheet/domain/free-agency/skill';
import type { ReactElement } from 'react';
import { Tag, TagRow } from '@/components/ui/Tag';

interface ListingTagsProps {
  listing: Listing;
  isCentered?: boolean;
}

export function ListingTags({ listing, isCentered }: ListingTagsProps): ReactElement {
  return (
    <TagRow isCentered={isCentered}>
      {listing.positions.map((position) => (
        <Tag key={position} label={POSITION_LABELS[position]} />
      ))}
      <Tag label={SKILL_LABELS[listing.skill]} />
    </TagRow>
  );
}

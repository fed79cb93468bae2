import type { Listing } from '@fresh-sheet/domain/free-agency/listing';
import { formatListingDistance } from '@fresh-sheet/domain/free-agency/listingFormat';
import { formatRadius } from '@fresh-sheet/domain/free-agency/radius';
import type { Coordinates } from '@fresh-sheet/domain/geo/coordinates';
import { formatTownName } from '@fresh-sheet/domain/geo/town';
import { joinDetails } from '@fresh-sheet/domain/text/joinDetails';
import { preventLineBreaks } from '@fresh-sheet/domain/text/preventLineBreaks';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { Section } from '@/components/ui/Section';
import { SPACING } from '@/constants/spacing';
import { useDistanceUnit } from '@/hooks/location/useDistanceUnit';
import { AvailabilityGrid } from './AvailabilityGrid';
import { ListingTags } from './ListingTags';

interface ListingProfileProps {
  listing: Listing;
  /** Where the viewer is. Without it no distance is shown. */
  origin?: Coordinates | null;
}

export function ListingProfile({ listing, origin }: ListingProfileProps): ReactElement {
  const unit = useDistanceUnit();
  const locationText = joinDetails(
    formatTownName(listing.town),
    origin && formatListingDistance(listing, origin, unit),
    preventLineBreaks(`travels ${formatRadius(listing.radiusKm, unit)}`),
  );

  return (
    <>
      <View style={styles.heading}>
        <View style={styles.avatar}>
          <Avatar name={listing.displayName} size="large" />
        </View>
        <AppText role="heading" variant="heading" align="center">
          {listing.displayName}
        </AppText>
        <AppText variant="secondary" color="foregroundMuted" align="center">
          {locationText}
        </AppText>
        <ListingTags listing={listing} isCentered />
      </View>
      <Section title="Availability">
        <AvailabilityGrid availability={listing.availability} />
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { gap: SPACING.sm },
  avatar: { alignItems: 'center' },
});

import { formatAvailability } from '@fresh-sheet/domain/free-agency/availability';
import type { Listing } from '@fresh-sheet/domain/free-agency/listing';
import { joinDetails } from '@fresh-sheet/domain/text/joinDetails';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { SPACING } from '@/constants/spacing';
import { ListingTags } from './ListingTags';

interface PlayerCardProps {
  listing: Listing;
  distanceText: string;
}

export const PlayerCard = memo(function PlayerCard({
  listing,
  distanceText,
}: PlayerCardProps): ReactElement {
  const navigation = useNavigation();
  const { userId, displayName, town, availability } = listing;

  return (
    <Card onPress={() => navigation.navigate('FreeAgent', { userId })}>
      <View style={styles.summary}>
        <Avatar name={displayName} />
        <View style={styles.lines}>
          <AppText variant="rowTitle" numberOfLines={2}>
            {displayName}
          </AppText>
          <AppText variant="secondary">{formatAvailability(availability)}</AppText>
          <AppText variant="secondary" color="foregroundMuted">
            {joinDetails(town.city, distanceText)}
          </AppText>
        </View>
      </View>
      <ListingTags listing={listing} />
    </Card>
  );
});

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  lines: { flex: 1, gap: SPACING.xxs },
});

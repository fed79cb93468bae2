import type { DirectoryRink } from '@fresh-sheet/domain/directory/directoryRink';
import { formatRinkType } from '@fresh-sheet/domain/rinks/rinkLabels';
import { joinDetails } from '@fresh-sheet/domain/text/joinDetails';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RinkThumbnail } from '@/components/directory/RinkThumbnail';
import { RinkContactButtons } from '@/components/rinks/RinkContactButtons';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import type { LabelledAction } from '@/components/ui/labelledAction';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { Section } from '@/components/ui/Section';
import { SIZES, SPACING } from '@/constants/spacing';
import { useDirectory } from '@/hooks/directory/useDirectory';
import { useDistanceText } from '@/hooks/location/useDistanceText';
import { useSearchOrigin } from '@/hooks/location/useSearchOrigin';
import { useRink } from '@/hooks/rinks/useRink';

/** The directory has no phone numbers or websites, so each card costs a read. */
const MAX_RINK_COUNT = 8;

interface ContactCardProps {
  rink: DirectoryRink;
  distanceText: string | null;
}

function ContactCard({ rink, distanceText }: ContactCardProps): ReactElement {
  const navigation = useNavigation();
  const rinkDetails = useRink(rink.id).data;

  return (
    <Card>
      <View style={styles.row}>
        <ListRow
          leading={<RinkThumbnail rink={rink} photoUrl={rink.photoUrl} size={SIZES.row} />}
          label={rink.name}
          description={joinDetails(formatRinkType(rink), distanceText)}
          onPress={() => navigation.navigate('RinkDetail', { rinkId: rink.id })}
        />
      </View>
      {rinkDetails && <RinkContactButtons rink={rinkDetails} />}
    </Card>
  );
}

interface UnscheduledRinksProps {
  title: string;
  rinks: DirectoryRink[];
  action: LabelledAction;
}

/** For rinks of which none has a schedule: the way to ask each one for its times. */
export function UnscheduledRinks({ title, rinks, action }: UnscheduledRinksProps): ReactElement {
  const { refetch } = useDirectory();
  const getDistanceText = useDistanceText(useSearchOrigin().origin);

  return (
    <ScrollScreen onRefresh={refetch}>
      <Banner
        variant="neutral"
        icon="calendar-outline"
        title="No schedules published yet"
        message="These rinks haven't added their sessions. Check their times before you go."
        action={action}
      />
      <Section title={title}>
        {rinks.slice(0, MAX_RINK_COUNT).map((rink) => (
          <ContactCard key={rink.id} rink={rink} distanceText={getDistanceText(rink)} />
        ))}
      </Section>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  // Cancels the row's own padding, which the card already provides.
  row: { marginVertical: -SPACING.sm },
});

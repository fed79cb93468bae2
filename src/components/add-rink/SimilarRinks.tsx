import type { DirectoryRink } from '@fresh-sheet/domain/directory/directoryRink';
import { formatTownName } from '@fresh-sheet/domain/geo/town';
import { formatRinkType } from '@fresh-sheet/domain/rinks/rinkLabels';
import { joinDetails } from '@fresh-sheet/domain/text/joinDetails';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RinkThumbnail } from '@/components/directory/RinkThumbnail';
import { Banner } from '@/components/ui/Banner';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SIZES, SPACING } from '@/constants/spacing';

export function SimilarRinks({ rinks }: { rinks: DirectoryRink[] }): ReactElement {
  const navigation = useNavigation();

  return (
    <View style={styles.container}>
      <Banner
        icon="copy-outline"
        title="Is it already listed?"
        message="There's a rink with a similar name right by your pin. Take a look before you add yours."
      />
      <RowGroup>
        {rinks.map((rink) => (
          <ListRow
            key={rink.id}
            leading={
              <RinkThumbnail rink={rink} photoUrl={rink.photoUrl} size={SIZES.touchTarget} />
            }
            label={rink.name}
            description={joinDetails(formatRinkType(rink), formatTownName(rink))}
            onPress={() => navigation.navigate('RinkDetail', { rinkId: rink.id })}
          />
        ))}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm },
});

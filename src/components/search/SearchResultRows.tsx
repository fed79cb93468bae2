import type { DirectoryRink } from '@fresh-sheet/domain/directory/directoryRink';
import type { DirectoryTown } from '@fresh-sheet/domain/directory/directoryTowns';
import { formatTownName } from '@fresh-sheet/domain/geo/town';
import { formatRinkType } from '@fresh-sheet/domain/rinks/rinkLabels';
import { formatCount } from '@fresh-sheet/domain/text/countFormat';
import { joinDetails } from '@fresh-sheet/domain/text/joinDetails';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RinkThumbnail } from '@/components/directory/RinkThumbnail';
import { Icon, type IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { RADII, SIZES } from '@/constants/spacing';
import { useTheme } from '@/lib/providers/ThemeProvider';

/** An icon of the size of a rink's thumbnail, so that all result rows align. */
export function ResultIcon({ name }: { name: IconName }): ReactElement {
  const { colors } = useTheme();

  return (
    <View style={[styles.icon, { backgroundColor: colors.card }]}>
      <Icon name={name} color="link" />
    </View>
  );
}

interface ResultRowProps<Item> {
  item: Item;
  distanceText: string | null;
  onPress: (item: Item) => void;
}

export const TownResultRow = memo(function TownResultRow({
  item: town,
  distanceText,
  onPress,
}: ResultRowProps<DirectoryTown>): ReactElement {
  return (
    <ListRow
      leading={<ResultIcon name="location" />}
      label={formatTownName(town)}
      description={joinDetails(formatCount(town.rinks.length, 'rink'), distanceText)}
      trailingIcon={null}
      onPress={() => onPress(town)}
    />
  );
});

export const RinkResultRow = memo(function RinkResultRow({
  item: rink,
  distanceText,
  onPress,
}: ResultRowProps<DirectoryRink>): ReactElement {
  return (
    <ListRow
      leading={<RinkThumbnail rink={rink} photoUrl={rink.photoUrl} size={SIZES.touchTarget} />}
      label={rink.name}
      description={joinDetails(formatRinkType(rink), formatTownName(rink), distanceText)}
      trailingIcon={null}
      onPress={() => onPress(rink)}
    />
  );
});

const styles = StyleSheet.create({
  icon: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.control,
  },
});

import { type Game, isUpcoming } from '@fresh-sheet/domain/openings/opening';
import { formatGameDay } from '@fresh-sheet/domain/openings/openingFormat';
import { formatClockTime } from '@fresh-sheet/domain/time/timeFormat';
import { getZonedTime } from '@fresh-sheet/domain/time/zonedTime';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { RADII, SPACING } from '@/constants/spacing';
import { COMPACT_MAX_FONT_SCALE } from '@/constants/typography';
import { useNow } from '@/hooks/core/useNow';
import { useTheme } from '@/lib/providers/ThemeProvider';

const TILE_MIN_SIZE = 68;
const TEXT_PROPS = { maxFontSizeMultiplier: COMPACT_MAX_FONT_SCALE };

interface GameTimeTileProps {
  game: Game;
  backgroundColor?: string;
}

export function GameTimeTile({ game, backgroundColor }: GameTimeTileProps): ReactElement {
  const { colors } = useTheme();
  const now = useNow();
  const { minuteOfDay } = getZonedTime(game.startsAt, game.timeZone);
  const [time, meridiem] = formatClockTime(minuteOfDay).split(' ');
  const dayColor = isUpcoming(game, now) ? 'link' : 'foregroundMuted';

  return (
    <View style={[styles.tile, { backgroundColor: backgroundColor ?? colors.control }]}>
      <AppText variant="tabLabel" color={dayColor} style={styles.day} {...TEXT_PROPS}>
        {formatGameDay(game, now)}
      </AppText>
      <AppText variant="subheading" {...TEXT_PROPS}>
        {time}
      </AppText>
      <AppText variant="caption" color="foregroundMuted" {...TEXT_PROPS}>
        {meridiem}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    minWidth: TILE_MIN_SIZE,
    minHeight: TILE_MIN_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.xs,
    borderRadius: RADII.control,
  },
  day: { textTransform: 'uppercase' },
});

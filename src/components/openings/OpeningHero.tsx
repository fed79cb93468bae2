import {
  GAME_DURATION_MS,
  getOpeningStatus,
  type Opening,
} from '@fresh-sheet/domain/openings/opening';
import { formatOpeningTitle, formatSpotTitle } from '@fresh-sheet/domain/openings/openingFormat';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { HighlightCard } from '@/components/ui/HighlightCard';
import { OVERLAY_COLORS } from '@/constants/colors';
import { SPACING } from '@/constants/spacing';
import { useNow } from '@/hooks/core/useNow';
import { GameButtons } from './GameButtons';
import { GameTimeTile } from './GameTimeTile';
import { getOpeningStatusTag } from './statusTags';

interface OpeningHeroProps {
  opening: Opening;
  viewer: 'poster' | 'confirmedPlayer' | 'other';
}

export function OpeningHero({ opening, viewer }: OpeningHeroProps): ReactElement {
  const now = useNow();
  const status = getOpeningStatus(opening, now);
  const isOver = status === 'cancelled' || now >= opening.startsAt + GAME_DURATION_MS;
  const isPlaying = viewer === 'confirmedPlayer' && !isOver;
  const statusColor = isOver ? 'foreground' : 'link';

  return (
    <HighlightCard style={styles.card}>
      <View style={styles.summary}>
        <GameTimeTile game={opening} backgroundColor={OVERLAY_COLORS.control} />
        <View style={styles.text}>
          <AppText variant="label" color={isPlaying ? 'positive' : statusColor}>
            {isPlaying ? "You're confirmed" : getOpeningStatusTag(opening, now).label}
          </AppText>
          <AppText role="heading" variant="heading">
            {status === 'open' && !isPlaying
              ? formatOpeningTitle(opening)
              : formatSpotTitle(opening)}
          </AppText>
          <AppText>{opening.teamName}</AppText>
        </View>
      </View>
      {viewer !== 'other' && !isOver && <GameButtons opening={opening} isProminent={isPlaying} />}
    </HighlightCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg },
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  text: { flex: 1, gap: SPACING.xxs },
});

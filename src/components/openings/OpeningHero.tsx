import {
  GAME_DURATION_MS,
  getOpeningStatus,
  type Opening,
} from '@fresh-sheet/domain/openings/opening';
import { formatOpeningTitle, formatSpotTitle } from '@fresh-sheet/domain/openings/openingFormat';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { HighlightCard } from '@/components/ui/HighlightCard';
import { MediaRow } from '@/components/ui/MediaRow';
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
      <MediaRow
        media={<GameTimeTile game={opening} backgroundColor={OVERLAY_COLORS.control} />}
        style={styles.summary}
      >
        <AppText variant="label" color={isPlaying ? 'positive' : statusColor}>
          {isPlaying ? "You're confirmed" : getOpeningStatusTag(opening, now).label}
        </AppText>
        <AppText role="heading" variant="heading">
          {status === 'open' && !isPlaying ? formatOpeningTitle(opening) : formatSpotTitle(opening)}
        </AppText>
        <AppText>{opening.teamName}</AppText>
      </MediaRow>
      {viewer !== 'other' && !isOver && <GameButtons opening={opening} isProminent={isPlaying} />}
    </HighlightCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg },
  summary: { gap: SPACING.lg },
});

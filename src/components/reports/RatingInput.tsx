import { getConditionLevel } from '@fresh-sheet/domain/reports/condition';
import { RATINGS, type Rating } from '@fresh-sheet/domain/reports/report';
import { RATING_LABELS } from '@fresh-sheet/domain/reports/reportLabels';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PublicPostHeading } from '@/components/submissions/PublicPostHeading';
import { AppText } from '@/components/ui/AppText';
import { FieldError } from '@/components/ui/FieldError';
import { Touchable } from '@/components/ui/Touchable';
import { CONDITION_COLORS, CONDITION_TEXT_COLORS } from '@/constants/colors';
import { RADII, SPACING } from '@/constants/spacing';
import { COMPACT_MAX_FONT_SCALE } from '@/constants/typography';
import { useIsNarrowScreen } from '@/hooks/core/useIsNarrowScreen';
import { playTapHaptic } from '@/lib/device/haptics';
import { useTheme } from '@/lib/providers/ThemeProvider';

interface RatingTileProps {
  rating: Rating;
  isSelected: boolean;
  onPress: () => void;
}

function RatingTile({ rating, isSelected, onPress }: RatingTileProps): ReactElement {
  const { colors, colorScheme } = useTheme();
  const level = getConditionLevel({ rating, isClosed: false });

  return (
    <Touchable
      role="radio"
      aria-label={`${rating}, ${RATING_LABELS[rating]}`}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.tile, { backgroundColor: isSelected ? CONDITION_COLORS[level] : colors.card }]}
    >
      <AppText
        variant="title"
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        style={{ color: isSelected ? colors.onAccent : CONDITION_TEXT_COLORS[colorScheme][level] }}
      >
        {rating}
      </AppText>
      <AppText
        variant="captionStrong"
        color={isSelected ? 'onAccent' : 'foreground'}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      >
        {RATING_LABELS[rating]}
      </AppText>
    </Touchable>
  );
}

interface RatingInputProps {
  question: string;
  value: Rating | undefined;
  errorMessage?: string;
  onChange: (rating: Rating) => void;
}

export function RatingInput({
  question,
  value,
  errorMessage,
  onChange,
}: RatingInputProps): ReactElement {
  const isNarrow = useIsNarrowScreen();

  function selectRating(rating: Rating): void {
    playTapHaptic();
    onChange(rating);
  }

  return (
    <View style={styles.field}>
      <PublicPostHeading question={question} />
      <View
        role="radiogroup"
        aria-label="Rating"
        style={[styles.tiles, isNarrow && styles.narrowTiles]}
      >
        {RATINGS.map((rating) => (
          <RatingTile
            key={rating}
            rating={rating}
            isSelected={rating === value}
            onPress={() => selectRating(rating)}
          />
        ))}
      </View>
      <FieldError message={errorMessage} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.md },
  tiles: { flexDirection: 'row', gap: SPACING.sm },
  narrowTiles: { gap: SPACING.xs },
  tile: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: SPACING.md + SPACING.xxs,
    borderRadius: RADII.card,
  },
});

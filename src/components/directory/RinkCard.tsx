import type { DirectoryRink } from '@fresh-sheet/domain/directory/directoryRink';
import type { Condition } from '@fresh-sheet/domain/reports/condition';
import { ACCESS_LABELS, formatRinkType } from '@fresh-sheet/domain/rinks/rinkLabels';
import { joinDetails } from '@fresh-sheet/domain/text/joinDetails';
import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { FLOATING_SHADOW } from '@/constants/colors';
import { RADII, SPACING } from '@/constants/spacing';
import { COMPACT_MAX_FONT_SCALE } from '@/constants/typography';
import { useFontScale } from '@/hooks/core/useFontScale';
import { useIsLargeText } from '@/hooks/core/useIsLargeText';
import { useIsNarrowScreen } from '@/hooks/core/useIsNarrowScreen';
import { useTheme } from '@/lib/providers/ThemeProvider';
import { ConditionLine, HoursLine, TownLine } from './RinkCardLines';
import { RinkThumbnail } from './RinkThumbnail';

const THUMBNAIL_SIZES = { regular: 84, narrow: 60 };

interface RinkCardProps {
  rink: DirectoryRink;
  /** Null when the rink has no report. Undefined when that is not known: the town shows instead. */
  condition?: Condition | null;
  distanceText?: string | null;
  onPress: (rinkId: string) => void;
  /** A control at the card's right edge, such as the favorite button. */
  accessory?: ReactNode;
  /** For a card over the map, which keeps its name to one line. */
  isFloating?: boolean;
}

export const RinkCard = memo(function RinkCard({
  rink,
  condition,
  distanceText,
  onPress,
  accessory,
  isFloating = false,
}: RinkCardProps): ReactElement {
  const { colors } = useTheme();
  const isNarrow = useIsNarrowScreen();
  const isLargeText = useIsLargeText();
  // A card over the map is inside `CompactText`, where `isLargeText` is always false.
  const hasCompactMaxScale = useFontScale() === COMPACT_MAX_FONT_SCALE;
  const hasThumbnail = !isLargeText && !hasCompactMaxScale && !(isNarrow && accessory);
  const nameLineCount = isFloating ? 1 : 3;
  const isConditionKnown = condition !== undefined;
  const details = joinDetails(
    formatRinkType(rink),
    rink.access === 'private' && ACCESS_LABELS.private,
    distanceText ?? (isConditionKnown && rink.city),
  );
  const ratingText = rink.averageRating?.toFixed(1);

  return (
    <View
      style={[
        styles.card,
        { backgroundColor: isFloating ? colors.floating : colors.card },
        isFloating && styles.floating,
      ]}
    >
      <Touchable
        onPress={() => onPress(rink.id)}
        style={[styles.content, !hasThumbnail && styles.textOnlyContent]}
      >
        {hasThumbnail && (
          <RinkThumbnail
            rink={rink}
            photoUrl={rink.photoUrl}
            size={THUMBNAIL_SIZES[isNarrow ? 'narrow' : 'regular']}
          />
        )}
        <View style={styles.lines}>
          <AppText variant="rowTitle" numberOfLines={isLargeText ? undefined : nameLineCount}>
            {rink.name}
          </AppText>
          <View style={styles.details}>
            <AppText variant="secondary" color="foregroundMuted">
              {details}
            </AppText>
            {ratingText ? (
              <View style={styles.rating}>
                <Icon name="star" size="xs" color="star" />
                <AppText
                  variant="secondary"
                  color="foregroundMuted"
                  aria-label={`${ratingText} stars`}
                >
                  {ratingText}
                </AppText>
              </View>
            ) : null}
          </View>
          {isConditionKnown ? <ConditionLine condition={condition} /> : <TownLine rink={rink} />}
          <HoursLine rink={rink} />
        </View>
      </Touchable>
      {accessory && <View style={styles.accessory}>{accessory}</View>}
    </View>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', borderRadius: RADII.card },
  floating: { flexGrow: 1, boxShadow: FLOATING_SHADOW },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
  },
  textOnlyContent: { paddingLeft: SPACING.lg },
  lines: { flex: 1, gap: SPACING.xxs },
  details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  rating: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xxs },
  accessory: { marginLeft: -SPACING.md, paddingRight: SPACING.xs },
});

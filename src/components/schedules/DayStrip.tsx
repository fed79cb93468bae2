import { DAYS_PER_WEEK } from '@fresh-sheet/domain/schedules/scheduleWeek';
import { getWeekday, type LocalDate } from '@fresh-sheet/domain/time/localDate';
import { formatLocalDate, WEEKDAY_LABELS } from '@fresh-sheet/domain/time/timeFormat';
import { memo, type ReactElement, useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { GUTTER, RADII, SIZES, SPACING } from '@/constants/spacing';
import { COMPACT_MAX_FONT_SCALE } from '@/constants/typography';
import { useTheme } from '@/lib/providers/ThemeProvider';

/** Half the gap between two tiles. It belongs to each tile's touch target. */
const TILE_INSET = 3;
const MIN_WEEK_WIDTH = DAYS_PER_WEEK * SIZES.touchTarget;

interface DayTileProps {
  date: LocalDate;
  width: number;
  isSelected: boolean;
  onSelect: (date: LocalDate) => void;
}

const DayTile = memo(function DayTile({
  date,
  width,
  isSelected,
  onSelect,
}: DayTileProps): ReactElement {
  const { colors } = useTheme();

  return (
    <Touchable
      role="radio"
      aria-label={formatLocalDate(date, 'EEEE, MMMM d')}
      aria-checked={isSelected}
      onPress={() => onSelect(date)}
      style={[styles.touchTarget, { width }]}
    >
      <View style={[styles.tile, { backgroundColor: isSelected ? colors.accent : colors.card }]}>
        <AppText
          variant="caption"
          color={isSelected ? 'onAccent' : 'foregroundMuted'}
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        >
          {WEEKDAY_LABELS[getWeekday(date)].short}
        </AppText>
        <AppText
          variant="subheading"
          color={isSelected ? 'onAccent' : 'foreground'}
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        >
          {formatLocalDate(date, 'd')}
        </AppText>
      </View>
    </Touchable>
  );
});

interface DayStripProps {
  dates: LocalDate[];
  selectedDate: LocalDate;
  onSelect: (date: LocalDate) => void;
}

/** Day tiles, seven to a screen, that scroll from edge to edge. It brings its own gutter. */
export function DayStrip({ dates, selectedDate, onSelect }: DayStripProps): ReactElement {
  const { width: windowWidth } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef<ScrollView>(null);

  // On a narrow phone the week takes part of the gutter, so that no tile is cut off.
  const weekWidth = Math.max(MIN_WEEK_WIDTH, windowWidth - 2 * (GUTTER - TILE_INSET));
  const tileWidth = weekWidth / DAYS_PER_WEEK;
  const scrollOffset = Math.floor(dates.indexOf(selectedDate) / DAYS_PER_WEEK) * weekWidth;

  useEffect(() => {
    scrollRef.current?.scrollTo({ x: scrollOffset, animated: !isMotionReduced });
  }, [scrollOffset, isMotionReduced]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      role="radiogroup"
      showsHorizontalScrollIndicator={false}
      snapToInterval={tileWidth}
      decelerationRate="fast"
      style={styles.scroller}
      contentContainerStyle={{ paddingHorizontal: (windowWidth - weekWidth) / 2 }}
    >
      {dates.map((date) => (
        <DayTile
          key={date}
          date={date}
          width={tileWidth}
          isSelected={date === selectedDate}
          onSelect={onSelect}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0 },
  touchTarget: { paddingHorizontal: TILE_INSET },
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: SIZES.button,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.control,
  },
});

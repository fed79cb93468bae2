import { splitIntoChunks } from '@fresh-sheet/domain/lists/splitIntoChunks';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII, SIZES, SPACING } from '@/constants/spacing';
import { useIsLargeText } from '@/hooks/core/useIsLargeText';
import { useTheme } from '@/lib/providers/ThemeProvider';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const LARGE_TEXT_COLUMN_COUNT = 2;
const TILE_GAP = SPACING.xs + SPACING.xxs;

interface OptionTilesProps<Value extends string | number> {
  role: 'radio' | 'checkbox';
  options: readonly Value[];
  getLabel: (option: Value) => string;
  /** For screen readers, when the label is an abbreviation. */
  getSpokenLabel?: (option: Value) => string;
  icons?: Record<Value, IconName>;
  isSelected: (option: Value) => boolean;
  onPress: (option: Value) => void;
  /** The default is one row. */
  columnCount?: number;
}

/** A form's short, fixed options. Unlike chips, the tiles keep their positions when selected. */
export function OptionTiles<Value extends string | number>({
  role,
  options,
  getLabel,
  getSpokenLabel,
  icons,
  isSelected,
  onPress,
  columnCount = options.length,
}: OptionTilesProps<Value>): ReactElement {
  const { colors } = useTheme();
  const rows = splitIntoChunks(options, useIsLargeText() ? LARGE_TEXT_COLUMN_COUNT : columnCount);

  function renderTile(option: Value): ReactElement {
    const isChecked = isSelected(option);

    return (
      <Touchable
        key={option}
        role={role}
        aria-label={getSpokenLabel?.(option)}
        aria-checked={isChecked}
        onPress={() => onPress(option)}
        style={[styles.tile, { backgroundColor: isChecked ? colors.accent : colors.card }]}
      >
        {icons && <Icon name={icons[option]} size="lg" color={isChecked ? 'onAccent' : 'link'} />}
        <AppText
          variant={isChecked ? 'controlStrong' : 'control'}
          color={isChecked ? 'onAccent' : 'foreground'}
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {getLabel(option)}
        </AppText>
      </Touchable>
    );
  }

  return (
    <View role={role === 'radio' ? 'radiogroup' : undefined} style={styles.rows}>
      {rows.map((rowOptions) => (
        <View key={rowOptions.join()} style={styles.row}>
          {rowOptions.map(renderTile)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: TILE_GAP },
  row: { flexDirection: 'row', gap: TILE_GAP },
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    minHeight: SIZES.touchTarget,
    paddingHorizontal: SPACING.xxs,
    paddingVertical: SPACING.md,
    borderRadius: RADII.control,
  },
});

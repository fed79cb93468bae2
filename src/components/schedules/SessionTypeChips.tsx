import { toggleItem } from '@fresh-sheet/domain/lists/toggleItem';
import { FILTER_SESSION_TYPES } from '@fresh-sheet/domain/schedules/sessionFilters';
import { SESSION_TYPE_LABELS, type SessionType } from '@fresh-sheet/domain/schedules/sessionType';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { SIZES, SPACING } from '@/constants/spacing';
import { useTheme } from '@/lib/providers/ThemeProvider';

interface SessionTypeChipsProps {
  /** A chip for another filter, set apart before the types. */
  leading?: ReactElement;
  options?: readonly SessionType[];
  /** Empty selects "All". */
  values: readonly SessionType[];
  onChange: (values: SessionType[]) => void;
}

export function SessionTypeChips({
  leading,
  options = FILTER_SESSION_TYPES,
  values,
  onChange,
}: SessionTypeChipsProps): ReactElement {
  const { colors } = useTheme();

  return (
    <View style={styles.chips}>
      <ChipRow>
        {leading}
        {leading && <View style={[styles.separator, { backgroundColor: colors.divider }]} />}
        <Chip label="All" isSelected={values.length === 0} onPress={() => onChange([])} />
        {options.map((type) => (
          <Chip
            key={type}
            label={SESSION_TYPE_LABELS[type]}
            isSelected={values.includes(type)}
            onPress={() => onChange(toggleItem(values, type))}
          />
        ))}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { paddingTop: SPACING.sm, paddingBottom: SPACING.xxs },
  separator: { width: SIZES.border, marginVertical: SPACING.md },
});

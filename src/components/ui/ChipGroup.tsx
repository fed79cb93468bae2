import { toggleItem } from '@fresh-sheet/domain/lists/toggleItem';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '@/constants/spacing';
import { Chip } from './Chip';
import type { IconName } from './Icon';

interface ChipOptions<Value extends string | number> {
  options: readonly Value[];
  getLabel: (option: Value) => string;
}

interface MultiSelectChipsProps<Value extends string | number> extends ChipOptions<Value> {
  icons?: Partial<Record<Value, IconName>>;
  values: readonly Value[];
  onChange: (values: Value[]) => void;
}

export function MultiSelectChips<Value extends string | number>({
  options,
  getLabel,
  icons,
  values,
  onChange,
}: MultiSelectChipsProps<Value>): ReactElement {
  return (
    <View style={styles.group}>
      {options.map((option) => (
        <Chip
          key={option}
          label={getLabel(option)}
          icon={values.includes(option) ? 'checkmark' : icons?.[option]}
          isSelected={values.includes(option)}
          onPress={() => onChange(toggleItem(values, option))}
        />
      ))}
    </View>
  );
}

interface SingleSelectChipsProps<Value extends string | number> extends ChipOptions<Value> {
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

export function SingleSelectChips<Value extends string | number>({
  options,
  getLabel,
  value,
  onChange,
}: SingleSelectChipsProps<Value>): ReactElement {
  return (
    <View role="radiogroup" style={styles.group}>
      {options.map((option) => (
        <Chip
          key={option}
          role="radio"
          label={getLabel(option)}
          isSelected={option === value}
          onPress={() => onChange(option)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});

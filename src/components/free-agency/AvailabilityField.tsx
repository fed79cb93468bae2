import {
  type Availability,
  DAY_PART_LABELS,
  DAY_PARTS,
  includesSlotRange,
  type SlotRange,
  toggleSlotRange,
} from '@fresh-sheet/domain/free-agency/availability';
import { WEEKDAYS } from '@fresh-sheet/domain/time/localDate';
import { WEEKDAY_LABELS } from '@fresh-sheet/domain/time/timeFormat';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Field } from '@/components/ui/Field';
import { OptionTiles } from '@/components/ui/OptionTiles';
import { Touchable } from '@/components/ui/Touchable';
import { SIZES, SPACING } from '@/constants/spacing';
import { COMPACT_MAX_FONT_SCALE } from '@/constants/typography';
import { AvailabilitySlot } from './AvailabilitySlot';

const PRESET_NAMES = ['Weeknights', 'Weekends', 'Any time'] as const;

const PRESETS: Record<(typeof PRESET_NAMES)[number], SlotRange> = {
  Weeknights: { weekdays: ['mon', 'tue', 'wed', 'thu', 'fri'], dayParts: ['evening'] },
  Weekends: { weekdays: ['sat', 'sun'], dayParts: DAY_PARTS },
  'Any time': { weekdays: WEEKDAYS, dayParts: DAY_PARTS },
};

const LABEL_PROPS = {
  variant: 'secondaryStrong',
  color: 'foregroundMuted',
  numberOfLines: 1,
  adjustsFontSizeToFit: true,
  maxFontSizeMultiplier: COMPACT_MAX_FONT_SCALE,
  'aria-hidden': true,
} as const;

interface AvailabilityFieldProps {
  value: Availability;
  onChange: (value: Availability) => void;
  errorMessage?: string;
}

/** Days run down the grid, because seven columns would make each slot narrower than a thumb. */
export function AvailabilityField({
  value,
  onChange,
  errorMessage,
}: AvailabilityFieldProps): ReactElement {
  return (
    <Field label="When you can play" hint="Evening starts at 5 PM." errorMessage={errorMessage}>
      <OptionTiles
        role="checkbox"
        options={PRESET_NAMES}
        getLabel={String}
        isSelected={(name) => includesSlotRange(value, PRESETS[name])}
        onPress={(name) => onChange(toggleSlotRange(value, PRESETS[name]))}
      />
      <Card style={styles.grid}>
        <View style={[styles.row, styles.headings]}>
          {DAY_PARTS.map((dayPart) => (
            <AppText key={dayPart} align="center" style={styles.heading} {...LABEL_PROPS}>
              {DAY_PART_LABELS[dayPart]}
            </AppText>
          ))}
        </View>
        {WEEKDAYS.map((weekday) => (
          <View key={weekday} style={styles.row}>
            <AppText style={styles.rowLabel} {...LABEL_PROPS}>
              {WEEKDAY_LABELS[weekday].short}
            </AppText>
            {DAY_PARTS.map((dayPart) => (
              <Touchable
                key={dayPart}
                role="checkbox"
                aria-label={`${WEEKDAY_LABELS[weekday].long} ${dayPart}`}
                aria-checked={value[weekday].includes(dayPart)}
                onPress={() =>
                  onChange(toggleSlotRange(value, { weekdays: [weekday], dayParts: [dayPart] }))
                }
                style={styles.cell}
              >
                <AvailabilitySlot isAvailable={value[weekday].includes(dayPart)} />
              </Touchable>
            ))}
          </View>
        ))}
      </Card>
    </Field>
  );
}

const styles = StyleSheet.create({
  grid: { gap: 0, padding: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center' },
  headings: { paddingLeft: SIZES.touchTarget, paddingBottom: SPACING.xs },
  heading: { flex: 1 },
  rowLabel: { width: SIZES.touchTarget, paddingLeft: SPACING.xs },
  cell: { flex: 1, height: SIZES.touchTarget, padding: SPACING.xxs },
});

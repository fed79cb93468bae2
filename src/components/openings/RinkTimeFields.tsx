import type { OpeningFormValues } from '@fresh-sheet/domain/openings/openingContracts';
import { MAX_LEAD_DAYS } from '@fresh-sheet/domain/openings/startTime';
import { addLocalDays } from '@fresh-sheet/domain/time/localDate';
import { type ReactElement, useState } from 'react';
import { type Control, useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { RinkTimeNote } from '@/components/schedules/RinkTimeNote';
import { RinkPickerModal } from '@/components/search/RinkPickerModal';
import { DateField } from '@/components/ui/DateField';
import { SelectField } from '@/components/ui/SelectField';
import { TimeField } from '@/components/ui/TimeField';
import { SPACING } from '@/constants/spacing';
import { useIsNarrowScreen } from '@/hooks/core/useIsNarrowScreen';
import { useToday } from '@/hooks/core/useToday';

interface RinkTimeFieldsProps {
  control: Control<OpeningFormValues>;
}

/** The rink, and the date and time on that rink's clock. */
export function RinkTimeFields({ control }: RinkTimeFieldsProps): ReactElement {
  const isNarrowScreen = useIsNarrowScreen();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const rink = useController({ control, name: 'rink' });
  // A new date can correct a start time that had passed, so it also clears that error.
  const date = useController({ control, name: 'date', rules: { deps: 'startMinute' } });
  const time = useController({ control, name: 'startMinute' });
  const selectedRink: OpeningFormValues['rink'] | undefined = rink.field.value;
  const today = useToday(selectedRink?.timeZone);
  const cellStyle = !isNarrowScreen && styles.cell;

  return (
    <>
      <SelectField
        label="Rink"
        icon="search-outline"
        placeholder="Search for the rink"
        valueText={selectedRink?.name ?? null}
        errorMessage={rink.fieldState.error?.message}
        onPress={() => setIsPickerOpen(true)}
      />
      <View style={isNarrowScreen ? styles.column : styles.row}>
        <View style={cellStyle}>
          <DateField
            label="Date"
            value={date.field.value ?? null}
            minDate={today}
            maxDate={addLocalDays(today, MAX_LEAD_DAYS)}
            errorMessage={date.fieldState.error?.message}
            onChange={date.field.onChange}
          />
        </View>
        <View style={cellStyle}>
          <TimeField
            label="Start time"
            value={time.field.value ?? null}
            errorMessage={time.fieldState.error?.message}
            onChange={time.field.onChange}
          />
        </View>
      </View>
      {selectedRink && <RinkTimeNote timeZone={selectedRink.timeZone} />}
      <RinkPickerModal
        isOpen={isPickerOpen}
        onSelect={({ id, name, timeZone }) => rink.field.onChange({ id, name, timeZone })}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  column: { gap: SPACING.xl },
  row: { flexDirection: 'row', gap: SPACING.md },
  cell: { flex: 1 },
});

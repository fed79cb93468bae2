import type { Rink } from '@fresh-sheet/domain/rinks/rink';
import { editableRinkSchema } from '@fresh-sheet/domain/rinks/rinkEdit';
import { formatTimeZone, listTimeZoneChoices } from '@fresh-sheet/domain/rinks/timeZoneChoices';
import { formatClockTime } from '@fresh-sheet/domain/time/timeFormat';
import { getZonedTime } from '@fresh-sheet/domain/time/zonedTime';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Field } from '@/components/ui/Field';
import { FilterChip } from '@/components/ui/FilterChip';
import { FormTextField } from '@/components/ui/FormTextField';
import { useNow } from '@/hooks/core/useNow';
import { RinkEditForm } from './RinkEditForm';

const formSchema = editableRinkSchema.pick({
  name: true,
  address: true,
  city: true,
  timeZone: true,
});

export function DetailsForm({ rink }: { rink: Rink }): ReactElement {
  const now = useNow();
  const { name, address, city, timeZone } = rink;
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { name, address: address ?? '', city, timeZone },
  });
  const { control } = form;
  const { field: timeZoneField } = useController({ control, name: 'timeZone' });

  return (
    <RinkEditForm rinkId={rink.id} form={form}>
      <FormTextField control={control} name="name" label="Rink name" autoCapitalize="words" />
      <FormTextField
        control={control}
        name="address"
        label="Street address"
        autoCapitalize="words"
        autoComplete="street-address"
      />
      <FormTextField
        control={control}
        name="city"
        label="City or town"
        hint={`The state or province (${rink.region}) follows the map pin.`}
        autoCapitalize="words"
        textContentType="addressCity"
      />
      <Field label="Time zone" hint="Hours and sessions keep their clock times.">
        <View style={styles.chip}>
          <FilterChip
            name="Time zone"
            options={listTimeZoneChoices(timeZone)}
            getLabel={formatTimeZone}
            getDescription={(zone) => `${formatClockTime(getZonedTime(now, zone).minuteOfDay)} now`}
            value={timeZoneField.value}
            onChange={(zone) => timeZoneField.onChange(zone)}
          />
        </View>
      </Field>
    </RinkEditForm>
  );
}

const styles = StyleSheet.create({
  chip: { alignItems: 'flex-start' },
});

import type { Rink } from '@fresh-sheet/domain/rinks/rink';
import { editableRinkSchema } from '@fresh-sheet/domain/rinks/rinkEdit';
import { formatTimeZone, listTimeZoneChoices } from '@fresh-sheet/domain/rinks/timeZoneChoices';
import { formatClockTime } from '@fresh-sheet/domain/time/timeFormat';
import { getZonedTime } from '@fresh-sheet/domain/time/zonedTime';
import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { ChoiceSheet } from '@/components/ui/ChoiceSheet';
import { FormTextField } from '@/components/ui/FormTextField';
import { SelectField } from '@/components/ui/SelectField';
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
  const [isSheetOpen, setIsSheetOpen] = useState(false);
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
      <SelectField
        label="Time zone"
        hint="Hours and sessions keep their clock times."
        icon="globe-outline"
        placeholder="Choose"
        valueText={formatTimeZone(timeZoneField.value)}
        onPress={() => setIsSheetOpen(true)}
      />
      <ChoiceSheet
        title="Time zone"
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        options={listTimeZoneChoices(timeZone)}
        getLabel={formatTimeZone}
        getDescription={(zone) => `${formatClockTime(getZonedTime(now, zone).minuteOfDay)} now`}
        value={timeZoneField.value}
        onChange={(zone) => timeZoneField.onChange(zone)}
      />
    </RinkEditForm>
  );
}

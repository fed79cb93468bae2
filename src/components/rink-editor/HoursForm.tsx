import type { WeeklyHours } from '@fresh-sheet/domain/rinks/hours';
import { DEFAULT_HOURS } from '@fresh-sheet/domain/rinks/hoursEditing';
import type { Rink } from '@fresh-sheet/domain/rinks/rink';
import { editableRinkSchema, HOURS_NOTE_MAX_LENGTH } from '@fresh-sheet/domain/rinks/rinkEdit';
import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { FormTextField } from '@/components/ui/FormTextField';
import { RowGroup } from '@/components/ui/RowGroup';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { RinkEditForm } from './RinkEditForm';
import { WeeklyHoursEditor } from './WeeklyHoursEditor';

const formSchema = editableRinkSchema.pick({ hours: true, hoursNote: true });

export function HoursForm({ rink }: { rink: Rink }): ReactElement {
  // Kept outside the form, so that switching the hours off and on again loses no edit.
  const [draftHours, setDraftHours] = useState(rink.hours ?? DEFAULT_HOURS);
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { hours: draftHours, hoursNote: rink.hoursNote ?? '' },
  });
  const { field, fieldState } = useController({ control: form.control, name: 'hours' });

  function changeHours(hours: WeeklyHours): void {
    setDraftHours(hours);
    field.onChange(hours);
  }

  return (
    <RinkEditForm rinkId={rink.id} form={form} validationMessage={fieldState.error?.message}>
      <RowGroup>
        <SwitchRow
          label="Show opening hours"
          isOn={field.value !== null}
          onChange={(isOn) => field.onChange(isOn ? draftHours : null)}
        />
      </RowGroup>
      {field.value && <WeeklyHoursEditor hours={field.value} onChange={changeHours} />}
      <FormTextField
        control={form.control}
        name="hoursNote"
        label="Note (optional)"
        placeholder="November to March, weather permitting"
        multiline
        characterLimit={HOURS_NOTE_MAX_LENGTH}
      />
    </RinkEditForm>
  );
}

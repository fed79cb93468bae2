import {
  SESSION_TYPE_LABELS,
  type SessionType,
  sessionTypeSchema,
} from '@fresh-sheet/domain/schedules/sessionType';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { SingleSelectChips } from '@/components/ui/ChipGroup';
import { Field } from '@/components/ui/Field';
import { FormTextField } from '@/components/ui/FormTextField';
import type { SessionForm } from '@/hooks/manager/useSessionForm';

export function SessionTitleFields({ form }: { form: SessionForm }): ReactElement {
  const { field: typeField } = useController({ control: form.control, name: 'details.type' });

  /** The title follows the type until the manager writes one of their own. */
  function changeType(type: SessionType): void {
    const title = form.getValues('details.title');
    if (!title || title === SESSION_TYPE_LABELS[typeField.value]) {
      form.setValue('details.title', type === 'other' ? '' : SESSION_TYPE_LABELS[type]);
      form.clearErrors('details.title');
    }
    typeField.onChange(type);
  }

  return (
    <>
      <Field label="Type">
        <SingleSelectChips
          options={sessionTypeSchema.options}
          getLabel={(type) => SESSION_TYPE_LABELS[type]}
          value={typeField.value}
          onChange={changeType}
        />
      </Field>
      <FormTextField control={form.control} name="details.title" label="Title" />
    </>
  );
}

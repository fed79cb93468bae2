import {
  SESSION_TYPE_LABELS,
  type SessionType,
  sessionTypeSchema,
} from '@fresh-sheet/domain/schedules/sessionType';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { Field } from '@/components/ui/Field';
import { FormTextField } from '@/components/ui/FormTextField';
import { OptionTiles } from '@/components/ui/OptionTiles';
import { useIsNarrowScreen } from '@/hooks/core/useIsNarrowScreen';
import type { SessionForm } from '@/hooks/manager/useSessionForm';

export function SessionTitleFields({ form }: { form: SessionForm }): ReactElement {
  const isNarrow = useIsNarrowScreen();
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
        <OptionTiles
          role="radio"
          options={sessionTypeSchema.options}
          columnCount={isNarrow ? 2 : 3}
          getLabel={(type) => SESSION_TYPE_LABELS[type]}
          isSelected={(option) => option === typeField.value}
          onPress={changeType}
        />
      </Field>
      <FormTextField control={form.control} name="details.title" label="Title" />
    </>
  );
}

import { accessSchema, settingSchema, surfaceSchema } from '@fresh-sheet/domain/rinks/rink';
import type { RinkTypeForm } from '@fresh-sheet/domain/rinks/rinkContracts';
import {
  ACCESS_LABELS,
  SETTING_LABELS,
  SURFACE_LABELS,
} from '@fresh-sheet/domain/rinks/rinkLabels';
import type { ReactElement } from 'react';
import { type Control, Controller } from 'react-hook-form';
import { SingleSelectChips } from '@/components/ui/ChipGroup';
import { Field } from '@/components/ui/Field';

const OPTION_LABELS = { ...SURFACE_LABELS, ...SETTING_LABELS, ...ACCESS_LABELS };

const FIELDS = [
  { name: 'surface', label: 'Surface', options: surfaceSchema.options },
  { name: 'setting', label: 'Setting', options: settingSchema.options },
  { name: 'access', label: 'Access', options: accessSchema.options },
] as const;

export function RinkTypeFields({ control }: { control: Control<RinkTypeForm> }): ReactElement[] {
  return FIELDS.map(({ name, label, options }) => (
    <Controller
      key={name}
      control={control}
      name={name}
      render={({ field, fieldState }) => (
        <Field label={label} errorMessage={fieldState.error?.message}>
          <SingleSelectChips
            options={options}
            getLabel={(option) => OPTION_LABELS[option]}
            value={field.value}
            onChange={(option) => field.onChange(option)}
          />
        </Field>
      )}
    />
  ));
}

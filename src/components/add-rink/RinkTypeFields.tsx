import { accessSchema, settingSchema, surfaceSchema } from '@fresh-sheet/domain/rinks/rink';
import type { RinkTypeForm } from '@fresh-sheet/domain/rinks/rinkContracts';
import {
  ACCESS_LABELS,
  SETTING_LABELS,
  SURFACE_LABELS,
} from '@fresh-sheet/domain/rinks/rinkLabels';
import type { ReactElement } from 'react';
import { type Control, Controller } from 'react-hook-form';
import { Field } from '@/components/ui/Field';
import type { IconName } from '@/components/ui/Icon';
import { OptionTiles } from '@/components/ui/OptionTiles';

const OPTION_LABELS = { ...SURFACE_LABELS, ...SETTING_LABELS, ...ACCESS_LABELS };

const OPTION_ICONS: Record<keyof typeof OPTION_LABELS, IconName> = {
  ice: 'snow-outline',
  roller: 'disc-outline',
  indoor: 'home-outline',
  outdoor: 'partly-sunny-outline',
  public: 'people-outline',
  private: 'lock-closed-outline',
};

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
          <OptionTiles
            role="radio"
            options={options}
            icons={OPTION_ICONS}
            getLabel={(option) => OPTION_LABELS[option]}
            isSelected={(option) => option === field.value}
            onPress={(option) => field.onChange(option)}
          />
        </Field>
      )}
    />
  ));
}

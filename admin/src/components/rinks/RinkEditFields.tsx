import { amenitySchema } from '@fresh-sheet/domain/rinks/rink';
import type { editableRinkSchema } from '@fresh-sheet/domain/rinks/rinkEdit';
import {
  ACCESS_LABELS,
  AMENITY_LABELS,
  SETTING_LABELS,
  SURFACE_LABELS,
} from '@fresh-sheet/domain/rinks/rinkLabels';
import { formatTimeZone, listTimeZoneChoices } from '@fresh-sheet/domain/rinks/timeZoneChoices';
import type { ReactElement } from 'react';
import { Controller, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import { SelectField } from '../ui/SelectField';
import { TextField } from '../ui/TextField';
import { HoursField } from './HoursField';

export type RinkFormValues = z.input<typeof editableRinkSchema>;

interface RinkEditFieldsProps {
  form: UseFormReturn<RinkFormValues, unknown, z.output<typeof editableRinkSchema>>;
  /** Offered even when it is not one of the usual zones. */
  storedTimeZone: string;
}

export function RinkEditFields({ form, storedTimeZone }: RinkEditFieldsProps): ReactElement {
  const { control, register } = form;
  const { errors } = form.formState;
  const timeZoneLabels = Object.fromEntries(
    listTimeZoneChoices(storedTimeZone).map((timeZone) => [timeZone, formatTimeZone(timeZone)]),
  );

  return (
    <>
      <TextField label="Name" error={errors.name} {...register('name')} />
      <div className="field-row">
        <TextField label="Street address" error={errors.address} {...register('address')} />
        <TextField label="City" error={errors.city} {...register('city')} />
      </div>
      <div className="field-row">
        <TextField
          label="Latitude"
          error={errors.location?.lat && { message: 'Enter degrees, like 43.6532.' }}
          {...register('location.lat', { valueAsNumber: true })}
        />
        <TextField
          label="Longitude"
          error={errors.location?.lng && { message: 'Enter degrees, like -79.3832.' }}
          {...register('location.lng', { valueAsNumber: true })}
        />
        <SelectField label="Time zone" labelsByValue={timeZoneLabels} {...register('timeZone')} />
      </div>
      <div className="field-row">
        <SelectField label="Surface" labelsByValue={SURFACE_LABELS} {...register('surface')} />
        <SelectField
          label="Setting"
          labelsByValue={{ '': 'Not known', ...SETTING_LABELS }}
          {...register('setting', { setValueAs: (value) => value || null })}
        />
        <SelectField label="Access" labelsByValue={ACCESS_LABELS} {...register('access')} />
      </div>
      <div className="field-row">
        <TextField label="Phone" type="tel" error={errors.phone} {...register('phone')} />
        <TextField label="Website" type="url" error={errors.website} {...register('website')} />
      </div>
      <fieldset className="chips">
        <legend className="label">Amenities</legend>
        {amenitySchema.options.map((amenity) => (
          <label key={amenity} className="chip">
            <input type="checkbox" value={amenity} {...register('amenities')} />
            {AMENITY_LABELS[amenity]}
          </label>
        ))}
      </fieldset>
      <Controller
        control={control}
        name="hours"
        render={({ field }) => (
          <HoursField
            hours={field.value}
            errorMessage={errors.hours?.message}
            onChange={field.onChange}
          />
        )}
      />
      <TextField label="Note on hours" error={errors.hoursNote} {...register('hoursNote')} />
    </>
  );
}

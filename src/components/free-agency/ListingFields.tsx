import type { ListingFormValues } from '@fresh-sheet/domain/free-agency/listing';
import { POSITION_LABELS, POSITIONS } from '@fresh-sheet/domain/free-agency/position';
import { formatRadius, RADIUS_OPTIONS_KM } from '@fresh-sheet/domain/free-agency/radius';
import { toggleItem } from '@fresh-sheet/domain/lists/toggleItem';
import type { ReactElement } from 'react';
import { type Control, useController, useFormState } from 'react-hook-form';
import { Field } from '@/components/ui/Field';
import { OptionTiles } from '@/components/ui/OptionTiles';
import { useDistanceUnit } from '@/hooks/location/useDistanceUnit';
import { AdultConfirmationField } from './AdultConfirmationField';
import { AvailabilityField } from './AvailabilityField';
import { ContactMethodsField } from './ContactMethodsField';
import { ListingTownField } from './ListingTownField';
import { SkillField } from './SkillField';

interface ListingFieldsProps {
  control: Control<ListingFormValues>;
}

export function ListingFields({ control }: ListingFieldsProps): ReactElement {
  const unit = useDistanceUnit();
  const { errors } = useFormState({ control });
  const { field: positions } = useController({ control, name: 'positions' });
  const { field: availability } = useController({ control, name: 'availability' });
  const { field: town } = useController({ control, name: 'town' });
  const { field: radiusKm } = useController({ control, name: 'radiusKm' });

  return (
    <>
      <Field
        label="Positions"
        hint="Skater means forward or defense."
        errorMessage={errors.positions?.message}
      >
        <OptionTiles
          role="checkbox"
          options={POSITIONS}
          getLabel={(position) => POSITION_LABELS[position]}
          isSelected={(position) => positions.value.includes(position)}
          onPress={(position) => positions.onChange(toggleItem(positions.value, position))}
        />
      </Field>
      <SkillField control={control} name="skill" />
      <AvailabilityField
        value={availability.value}
        onChange={availability.onChange}
        errorMessage={errors.availability?.message}
      />
      <ListingTownField
        value={town.value}
        onChange={town.onChange}
        errorMessage={errors.town?.message}
      />
      <Field label="How far you'll travel">
        <OptionTiles
          role="radio"
          options={RADIUS_OPTIONS_KM}
          getLabel={(option) => formatRadius(option, unit)}
          isSelected={(option) => option === radiusKm.value}
          onPress={radiusKm.onChange}
        />
      </Field>
      <ContactMethodsField
        hint="Any signed-in member can use the ways you choose."
        control={control}
        name="contactMethods"
      />
      <AdultConfirmationField control={control} name="isAdult" />
    </>
  );
}

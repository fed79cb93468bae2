import type { ListingFormValues } from '@fresh-sheet/domain/free-agency/listing';
import { POSITION_LABELS, POSITIONS } from '@fresh-sheet/domain/free-agency/position';
import { formatRadius, RADIUS_OPTIONS_KM } from '@fresh-sheet/domain/free-agency/radius';
import type { ReactElement } from 'react';
import { type Control, useController, useFormState } from 'react-hook-form';
import { MultiSelectChips, SingleSelectChips } from '@/components/ui/ChipGroup';
import { Field } from '@/components/ui/Field';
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
  const { field: skill } = useController({ control, name: 'skill' });
  const { field: availability } = useController({ control, name: 'availability' });
  const { field: town } = useController({ control, name: 'town' });
  const { field: radiusKm } = useController({ control, name: 'radiusKm' });
  const { field: contactMethods } = useController({ control, name: 'contactMethods' });
  const { field: isAdult } = useController({ control, name: 'isAdult' });

  return (
    <>
      <Field
        label="Positions"
        hint="Skater means forward or defense."
        errorMessage={errors.positions?.message}
      >
        <MultiSelectChips
          options={POSITIONS}
          getLabel={(position) => POSITION_LABELS[position]}
          values={positions.value}
          onChange={positions.onChange}
        />
      </Field>
      <SkillField
        value={skill.value}
        onChange={skill.onChange}
        errorMessage={errors.skill?.message}
      />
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
        <SingleSelectChips
          options={RADIUS_OPTIONS_KM}
          getLabel={(option) => formatRadius(option, unit)}
          value={radiusKm.value}
          onChange={radiusKm.onChange}
        />
      </Field>
      <ContactMethodsField
        hint="Any signed-in member can use the ways you choose."
        value={contactMethods.value}
        onChange={contactMethods.onChange}
        errors={errors.contactMethods}
      />
      <AdultConfirmationField
        value={isAdult.value}
        onChange={isAdult.onChange}
        errorMessage={errors.isAdult?.message}
      />
    </>
  );
}

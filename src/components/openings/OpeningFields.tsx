import {
  OPENING_NOTE_MAX_LENGTH,
  type OpeningFormValues,
  SPOT_COUNTS,
} from '@fresh-sheet/domain/openings/openingContracts';
import type { ReactElement } from 'react';
import { type Control, useController, useFormState } from 'react-hook-form';
import { AdultConfirmationField } from '@/components/free-agency/AdultConfirmationField';
import { ContactMethodsField } from '@/components/free-agency/ContactMethodsField';
import { SkillField } from '@/components/free-agency/SkillField';
import { Field } from '@/components/ui/Field';
import { FormTextField } from '@/components/ui/FormTextField';
import { OptionTiles } from '@/components/ui/OptionTiles';
import { PositionField } from './PositionField';
import { RinkTimeFields } from './RinkTimeFields';

interface OpeningFieldsProps {
  control: Control<OpeningFormValues>;
}

export function OpeningFields({ control }: OpeningFieldsProps): ReactElement {
  const { errors, defaultValues } = useFormState({ control });
  const { field: position } = useController({ control, name: 'position' });
  const { field: spots } = useController({ control, name: 'spots' });
  const { field: skill } = useController({ control, name: 'skill' });
  const { field: contactMethods } = useController({ control, name: 'contactMethods' });
  const { field: isAdult } = useController({ control, name: 'isAdult' });

  return (
    <>
      <RinkTimeFields control={control} />
      <FormTextField
        control={control}
        name="teamName"
        label="Team name"
        placeholder="Your team or pickup group"
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
      />
      <PositionField
        value={position.value}
        onChange={position.onChange}
        errorMessage={errors.position?.message}
      />
      <Field label="Spots to fill">
        <OptionTiles
          role="radio"
          options={SPOT_COUNTS}
          getLabel={String}
          isSelected={(option) => option === spots.value}
          onPress={spots.onChange}
        />
      </Field>
      <SkillField
        value={skill.value}
        onChange={skill.onChange}
        errorMessage={errors.skill?.message}
      />
      <FormTextField
        control={control}
        name="cost"
        label="Cost (optional)"
        placeholder="Free, or $20 at the door"
        returnKeyType="done"
      />
      <FormTextField
        control={control}
        name="note"
        label="Note (optional)"
        placeholder="Jersey color, dressing room, when to arrive…"
        multiline
        characterLimit={OPENING_NOTE_MAX_LENGTH}
      />
      <ContactMethodsField
        hint="Any signed-in member can use these while the opening is on the board."
        value={contactMethods.value}
        onChange={contactMethods.onChange}
        errors={errors.contactMethods}
      />
      {!defaultValues?.isAdult && (
        <AdultConfirmationField
          value={isAdult.value}
          onChange={isAdult.onChange}
          errorMessage={errors.isAdult?.message}
        />
      )}
    </>
  );
}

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
  const { defaultValues } = useFormState({ control });
  const { field: spots } = useController({ control, name: 'spots' });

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
      <PositionField control={control} name="position" />
      <Field label="Spots to fill">
        <OptionTiles
          role="radio"
          options={SPOT_COUNTS}
          getLabel={String}
          isSelected={(option) => option === spots.value}
          onPress={spots.onChange}
        />
      </Field>
      <SkillField control={control} name="skill" />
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
        control={control}
        name="contactMethods"
      />
      {!defaultValues?.isAdult && <AdultConfirmationField control={control} name="isAdult" />}
    </>
  );
}

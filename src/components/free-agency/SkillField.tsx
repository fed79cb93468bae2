import {
  SKILL_DESCRIPTIONS,
  SKILL_LABELS,
  SKILLS,
  type Skill,
} from '@fresh-sheet/domain/free-agency/skill';
import type { ReactElement } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { Field } from '@/components/ui/Field';
import type { FormFieldProps } from '@/components/ui/formFieldProps';
import { RowGroup } from '@/components/ui/RowGroup';

export function SkillField<Values extends FieldValues, Output>({
  control,
  name,
}: FormFieldProps<Values, Output, Skill>): ReactElement {
  const { field, fieldState } = useController({ control, name });

  return (
    <Field label="Skill level" errorMessage={fieldState.error?.message}>
      <RowGroup>
        {SKILLS.map((skill) => (
          <ChoiceRow
            key={skill}
            role="radio"
            label={SKILL_LABELS[skill]}
            description={SKILL_DESCRIPTIONS[skill]}
            isChecked={skill === field.value}
            onPress={() => field.onChange(skill)}
          />
        ))}
      </RowGroup>
    </Field>
  );
}

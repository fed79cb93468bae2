import {
  SKILL_DESCRIPTIONS,
  SKILL_LABELS,
  SKILLS,
  type Skill,
} from '@fresh-sheet/domain/free-agency/skill';
import type { ReactElement } from 'react';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { Field } from '@/components/ui/Field';
import { RowGroup } from '@/components/ui/RowGroup';

interface SkillFieldProps {
  value: Skill | null | undefined;
  onChange: (skill: Skill) => void;
  errorMessage?: string;
}

export function SkillField({ value, onChange, errorMessage }: SkillFieldProps): ReactElement {
  return (
    <Field label="Skill level" errorMessage={errorMessage}>
      <RowGroup>
        {SKILLS.map((skill) => (
          <ChoiceRow
            key={skill}
            role="radio"
            label={SKILL_LABELS[skill]}
            description={SKILL_DESCRIPTIONS[skill]}
            isChecked={skill === value}
            onPress={() => onChange(skill)}
          />
        ))}
      </RowGroup>
    </Field>
  );
}

import {
  CONTACT_KINDS,
  type ContactMethods,
  isPhoneEnabled,
} from '@fresh-sheet/domain/free-agency/contactMethods';
import { toggleItem } from '@fresh-sheet/domain/lists/toggleItem';
import type { ReactElement } from 'react';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { Field } from '@/components/ui/Field';
import { RowGroup } from '@/components/ui/RowGroup';
import { TextField } from '@/components/ui/TextField';
import { CONTACT_KIND_LABELS } from './contactKindLabels';

interface ContactMethodsFieldProps {
  value: ContactMethods;
  onChange: (value: ContactMethods) => void;
  /** Who will be able to use the chosen methods. */
  hint?: string;
  errors?: Partial<Record<keyof ContactMethods, { message?: string }>>;
}

/** The choice of methods, followed by a text field for each value that the choice needs. */
export function ContactMethodsField({
  value,
  onChange,
  hint,
  errors,
}: ContactMethodsFieldProps): ReactElement {
  const { kinds, phone, email } = value;

  return (
    <>
      <Field label="How to reach you" hint={hint} errorMessage={errors?.kinds?.message}>
        <RowGroup>
          {CONTACT_KINDS.map((kind) => (
            <ChoiceRow
              key={kind}
              role="checkbox"
              {...CONTACT_KIND_LABELS[kind]}
              description={kind === 'note' ? 'In the app. Shares no details.' : null}
              isChecked={kinds.includes(kind)}
              onPress={() => onChange({ ...value, kinds: toggleItem(kinds, kind) })}
            />
          ))}
        </RowGroup>
      </Field>
      {isPhoneEnabled(kinds) && (
        <TextField
          label="Phone number"
          placeholder="(416) 555-0123"
          keyboardType="phone-pad"
          autoComplete="tel"
          value={phone ?? ''}
          onChangeText={(text) => onChange({ ...value, phone: text })}
          errorMessage={errors?.phone?.message}
        />
      )}
      {kinds.includes('email') && (
        <TextField
          label="E-mail address"
          placeholder="name@example.com"
          keyboardType="email-address"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          value={email ?? ''}
          onChangeText={(text) => onChange({ ...value, email: text })}
          errorMessage={errors?.email?.message}
        />
      )}
    </>
  );
}

import {
  CONTACT_KINDS,
  type ContactMethods,
  isPhoneEnabled,
} from '@fresh-sheet/domain/free-agency/contactMethods';
import { toggleItem } from '@fresh-sheet/domain/lists/toggleItem';
import type { ReactElement } from 'react';
import { type FieldErrors, type FieldValues, get, useController } from 'react-hook-form';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { Field } from '@/components/ui/Field';
import type { FormFieldProps } from '@/components/ui/formFieldProps';
import { RowGroup } from '@/components/ui/RowGroup';
import { TextField } from '@/components/ui/TextField';
import { CONTACT_KIND_LABELS } from './contactKindLabels';

interface ContactMethodsFieldProps<Values extends FieldValues, Output>
  extends FormFieldProps<Values, Output, ContactMethods> {
  /** Who will be able to use the chosen methods. */
  hint: string;
}

/** The choice of methods, followed by a text field for each value that the choice needs. */
export function ContactMethodsField<Values extends FieldValues, Output>({
  control,
  name,
  hint,
}: ContactMethodsFieldProps<Values, Output>): ReactElement {
  const { field, formState } = useController({ control, name });
  const errors: FieldErrors<ContactMethods> | undefined = get(formState.errors, name);
  const value: ContactMethods = field.value;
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
              onPress={() => field.onChange({ ...value, kinds: toggleItem(kinds, kind) })}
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
          onChangeText={(text) => field.onChange({ ...value, phone: text })}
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
          onChangeText={(text) => field.onChange({ ...value, email: text })}
          errorMessage={errors?.email?.message}
        />
      )}
    </>
  );
}

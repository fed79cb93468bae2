import type { ReactElement } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { SingleSelectChips } from '@/components/ui/ChipGroup';
import { FormTextField } from '@/components/ui/FormTextField';
import type { TextFieldProps } from '@/components/ui/TextField';
import { SPACING } from '@/constants/spacing';

export interface BoundFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

interface SuggestedTextFieldProps<Values extends FieldValues, Output>
  extends BoundFieldProps<Values, Output>,
    TextFieldProps {
  suggestions: string[];
}

/** A `FormTextField` above chips that fill it in with one tap. */
export function SuggestedTextField<Values extends FieldValues, Output>({
  suggestions,
  ...fieldProps
}: SuggestedTextFieldProps<Values, Output>): ReactElement {
  const { field } = useController({ control: fieldProps.control, name: fieldProps.name });

  return (
    <View style={styles.field}>
      <FormTextField {...fieldProps} />
      {suggestions.length > 0 && (
        <SingleSelectChips<string>
          options={suggestions}
          getLabel={(suggestion) => suggestion}
          value={field.value}
          onChange={field.onChange}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
});

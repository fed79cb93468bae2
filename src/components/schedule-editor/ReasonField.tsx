import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { type BoundFieldProps, SuggestedTextField } from './SuggestedTextField';

const COMMON_REASONS = ['Maintenance', 'Tournament', 'Holiday', 'Weather'];

export function ReasonField<Values extends FieldValues, Output>(
  props: BoundFieldProps<Values, Output>,
): ReactElement {
  return (
    <SuggestedTextField
      {...props}
      label="Reason (optional)"
      placeholder="Your followers will see this"
      suggestions={COMMON_REASONS}
    />
  );
}

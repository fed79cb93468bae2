import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '@/constants/spacing';
import { AppText } from './AppText';
import { FieldError } from './FieldError';

export interface FieldProps {
  label: string;
  hint?: string;
  errorMessage?: string;
}

/** A form control with its label above, and its hint or error below. */
export function Field({
  label,
  hint,
  errorMessage,
  children,
}: PropsWithChildren<FieldProps>): ReactElement {
  return (
    <View style={styles.field}>
      <AppText variant="label" color="foregroundMuted">
        {label}
      </AppText>
      {children}
      <FieldError message={errorMessage} />
      {hint && !errorMessage ? (
        <AppText variant="secondary" color="foregroundMuted">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
});

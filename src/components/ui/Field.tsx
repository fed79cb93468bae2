import { type PropsWithChildren, type ReactElement, use, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '@/constants/spacing';
import { InvalidFieldsContext } from '@/hooks/core/useInvalidFieldScroll';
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
  const invalidFields = use(InvalidFieldsContext);
  const viewRef = useRef<View>(null);

  useEffect(() => {
    const view = viewRef.current;
    if (!errorMessage || !view) return;
    invalidFields?.add(view);
    return (): void => {
      invalidFields?.delete(view);
    };
  }, [errorMessage, invalidFields]);

  return (
    <View ref={viewRef} style={styles.field}>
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

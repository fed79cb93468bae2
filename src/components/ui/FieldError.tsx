import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '@/constants/spacing';
import { announceMessage } from '@/lib/device/announceMessage';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface FieldErrorProps {
  message?: string | null;
}

export function FieldError({ message }: FieldErrorProps): ReactElement | null {
  useEffect(() => {
    if (message) announceMessage(message);
  }, [message]);

  if (!message) return null;

  return (
    <View style={styles.row}>
      <Icon name="alert-circle" size="sm" color="danger" />
      <AppText role="alert" variant="secondary" color="danger" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  message: { flex: 1 },
});

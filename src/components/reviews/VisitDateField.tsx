import type { ReviewFormValues } from '@fresh-sheet/domain/reviews/reviewContracts';
import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { DateField } from '@/components/ui/DateField';
import { LinkButton } from '@/components/ui/LinkButton';
import { useToday } from '@/hooks/core/useToday';

interface VisitDateFieldProps {
  control: Control<ReviewFormValues>;
  timeZone: string;
}

export function VisitDateField({ control, timeZone }: VisitDateFieldProps): ReactElement {
  const { field } = useController({ control, name: 'visitedOn' });
  const today = useToday(timeZone);

  return (
    <View>
      <DateField
        label="Visit date (optional)"
        value={field.value ?? null}
        maxDate={today}
        onChange={field.onChange}
      />
      <LinkButton
        label={field.value ? 'Remove date' : 'I went today'}
        onPress={() => field.onChange(field.value ? null : today)}
        style={styles.shortcut}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  shortcut: { alignSelf: 'flex-start' },
});

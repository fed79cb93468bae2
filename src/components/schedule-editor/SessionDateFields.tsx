import { getWeekday, type LocalDate, WEEKDAYS } from '@fresh-sheet/domain/time/localDate';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { DateField } from '@/components/ui/DateField';
import { Field } from '@/components/ui/Field';
import { LinkButton } from '@/components/ui/LinkButton';
import { RowGroup } from '@/components/ui/RowGroup';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { SPACING } from '@/constants/spacing';
import type { SessionForm } from '@/hooks/manager/useSessionForm';
import { WeekdayTiles } from './WeekdayTiles';

/** The errors of these two fields also depend on the start date and on the repeat switch. */
const REPEAT_RULES = { deps: ['details.weekdays' as const, 'details.endDate' as const] };

interface SessionDateFieldsProps {
  form: SessionForm;
  today: LocalDate;
}

export function SessionDateFields({
  form: { control },
  today,
}: SessionDateFieldsProps): ReactElement {
  const date = useController({ control, name: 'details.date', rules: REPEAT_RULES });
  const repeat = useController({ control, name: 'details.repeatWeekly', rules: REPEAT_RULES });
  const weekdays = useController({ control, name: 'details.weekdays', rules: REPEAT_RULES });
  const endDate = useController({ control, name: 'details.endDate' });
  const isWeekly = repeat.field.value;
  const hasStarted = date.field.value < today;

  function changeRepeat(isOn: boolean): void {
    if (weekdays.field.value.length === 0) weekdays.field.onChange([getWeekday(date.field.value)]);
    repeat.field.onChange(isOn);
  }

  return (
    <>
      <DateField
        label={isWeekly ? 'Start date' : 'Date'}
        value={date.field.value}
        minDate={hasStarted ? date.field.value : today}
        errorMessage={date.fieldState.error?.message}
        onChange={date.field.onChange}
      />
      <RowGroup>
        <SwitchRow icon="repeat" label="Repeat weekly" isOn={isWeekly} onChange={changeRepeat} />
      </RowGroup>
      {isWeekly && (
        <>
          <Field label="Repeats on" errorMessage={weekdays.fieldState.error?.message}>
            <WeekdayTiles
              options={WEEKDAYS}
              values={weekdays.field.value}
              onChange={(values) => weekdays.field.onChange(values)}
            />
          </Field>
          <View>
            <DateField
              label="End date"
              placeholder="No end date"
              value={endDate.field.value ?? null}
              minDate={hasStarted ? today : date.field.value}
              errorMessage={endDate.fieldState.error?.message}
              onChange={endDate.field.onChange}
            />
            {endDate.field.value ? (
              <LinkButton
                label="Remove end date"
                onPress={() => endDate.field.onChange(null)}
                style={styles.link}
              />
            ) : null}
          </View>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  link: { alignSelf: 'flex-start', marginBottom: -SPACING.md },
});

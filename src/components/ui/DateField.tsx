import type { LocalDate } from '@fresh-sheet/domain/time/localDate';
import { formatLocalDate } from '@fresh-sheet/domain/time/timeFormat';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { useNow } from '@/hooks/core/useNow';
import type { FieldProps } from './Field';
import { PickerField } from './PickerField';

interface DateFieldProps extends FieldProps {
  value: LocalDate | null;
  onChange: (value: LocalDate) => void;
  minDate?: LocalDate;
  maxDate?: LocalDate;
  placeholder?: string;
}

export function DateField({
  value,
  onChange,
  minDate,
  maxDate,
  placeholder = 'Choose a date',
  ...fieldProps
}: DateFieldProps): ReactElement {
  const now = useNow();
  const initialDate = value ?? minDate ?? maxDate;

  return (
    <PickerField
      {...fieldProps}
      mode="date"
      icon="calendar-outline"
      placeholder={placeholder}
      valueText={value ? formatLocalDate(value) : null}
      initialValue={initialDate ? parseISO(initialDate) : new Date(now)}
      minimumDate={minDate ? parseISO(minDate) : undefined}
      maximumDate={maxDate ? parseISO(maxDate) : undefined}
      onChange={(date) => onChange(format(date, 'yyyy-MM-dd'))}
    />
  );
}

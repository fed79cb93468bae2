import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import type { DateTimePickerProps } from '@/lib/services/deviceServices';

const INPUT_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

export function BrowserDateTimePicker({
  mode,
  label,
  value,
  minimumDate,
  maximumDate,
  onChange,
}: DateTimePickerProps): ReactElement {
  const inputValues = {
    date: format(value, INPUT_FORMATS.date),
    time: format(value, INPUT_FORMATS.time),
  };

  function handleInput(inputValue: string): void {
    if (inputValue === '') return;
    const newValues = { ...inputValues, [mode]: inputValue };
    onChange(new Date(`${newValues.date}T${newValues.time}`));
  }

  return (
    <input
      className="system-picker"
      type={mode}
      aria-label={label}
      defaultValue={inputValues[mode]}
      min={minimumDate && format(minimumDate, INPUT_FORMATS[mode])}
      max={maximumDate && format(maximumDate, INPUT_FORMATS[mode])}
      onChange={({ target }) => target.validity.valid && handleInput(target.value)}
    />
  );
}

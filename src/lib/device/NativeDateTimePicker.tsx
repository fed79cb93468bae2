import DateTimePicker from '@react-native-community/datetimepicker';
import { type ReactElement, useCallback } from 'react';
import { Platform } from 'react-native';
import { THEME_COLORS } from '@/constants/colors';
import type { DateTimePickerProps } from '@/lib/services/deviceServices';

export function NativeDateTimePicker({
  label,
  colorScheme,
  onChange,
  ...pickerProps
}: DateTimePickerProps): ReactElement {
  // Android reopens its dialog when this callback's identity changes.
  const handleValueChange = useCallback(
    (_event: unknown, date: Date) => onChange(date),
    [onChange],
  );

  if (Platform.OS === 'android') {
    return <DateTimePicker {...pickerProps} onValueChange={handleValueChange} />;
  }

  return (
    <DateTimePicker
      {...pickerProps}
      accessibilityLabel={label}
      display={pickerProps.mode === 'date' ? 'inline' : 'spinner'}
      themeVariant={colorScheme}
      accentColor={THEME_COLORS[colorScheme].link}
      onValueChange={handleValueChange}
    />
  );
}

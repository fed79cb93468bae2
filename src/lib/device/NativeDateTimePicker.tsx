import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { THEME_COLORS } from '@/constants/colors';
import type { DateTimePickerProps } from '@/lib/services/deviceServices';

export function NativeDateTimePicker({
  label,
  colorScheme,
  onChange,
  ...pickerProps
}: DateTimePickerProps): ReactElement {
  if (Platform.OS === 'android') {
    return <DateTimePicker {...pickerProps} onValueChange={(_event, date) => onChange(date)} />;
  }

  return (
    <DateTimePicker
      {...pickerProps}
      accessibilityLabel={label}
      display={pickerProps.mode === 'date' ? 'inline' : 'spinner'}
      themeVariant={colorScheme}
      accentColor={THEME_COLORS[colorScheme].link}
      onValueChange={(_event, date) => onChange(date)}
    />
  );
}

import { TextInput } from 'react-native';
import type { DateTimePickerProps } from '@/lib/services/deviceServices';

/** Takes the chosen value as an ISO string. `pickDateTime` operates it. */
export function TestDateTimePicker({ label, value, onChange }: DateTimePickerProps) {
  return (
    <TextInput
      aria-label={`${label} picker`}
      value={value.toISOString()}
      onChangeText={(isoString) => onChange(new Date(isoString))}
    />
  );
}

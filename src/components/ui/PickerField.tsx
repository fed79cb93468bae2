import { type ReactElement, useCallback, useEffect, useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useServices } from '@/lib/providers/ServicesProvider';
import { useTheme } from '@/lib/providers/ThemeProvider';
import type { DateTimePickerProps } from '@/lib/services/deviceServices';
import { Button } from './Button';
import { SelectField, type SelectFieldProps } from './SelectField';
import { Sheet } from './Sheet';

interface PickerFieldProps
  extends Omit<SelectFieldProps, 'onPress'>,
    Pick<DateTimePickerProps, 'mode' | 'minimumDate' | 'maximumDate' | 'onChange'> {
  initialValue: Date;
}

/** Opens the platform's date or time picker: a dialog on Android, a sheet with Done on iOS. */
export function PickerField({
  mode,
  initialValue,
  minimumDate,
  maximumDate,
  onChange,
  ...fieldProps
}: PickerFieldProps): ReactElement {
  const { DateTimePicker } = useServices();
  const { colorScheme } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  const [draftValue, setDraftValue] = useState(initialValue);

  // Android reopens its dialog and drops the selection whenever a callback's identity changes.
  const onChangeRef = useRef(onChange);
  useEffect(() => {
    onChangeRef.current = onChange;
  });
  const closePicker = useCallback(() => setIsOpen(false), []);
  const confirmValue = useCallback((value: Date) => {
    setIsOpen(false);
    onChangeRef.current(value);
  }, []);

  function openPicker(): void {
    setDraftValue(initialValue);
    setIsOpen(true);
  }

  const { label } = fieldProps;
  const pickerProps = {
    mode,
    label,
    minimumDate,
    maximumDate,
    colorScheme,
    onDismiss: closePicker,
  };

  return (
    <>
      <SelectField {...fieldProps} onPress={openPicker} />
      {Platform.OS === 'android' ? (
        isOpen && <DateTimePicker {...pickerProps} value={draftValue} onChange={confirmValue} />
      ) : (
        <Sheet title={label} isOpen={isOpen} onClose={closePicker} canDragContent={false}>
          <View style={styles.picker}>
            <DateTimePicker {...pickerProps} value={draftValue} onChange={setDraftValue} />
          </View>
          <Button label="Done" onPress={() => confirmValue(draftValue)} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  picker: { alignItems: 'center' },
});

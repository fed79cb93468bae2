import DateTimePicker from '@react-native-community/datetimepicker';
import { fireEventAsync, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { NativeDateTimePicker } from '@/lib/device/NativeDateTimePicker';
import { pressButton } from '../../../../tests/support/interactions';
import { renderWithProviders } from '../../../../tests/support/renderWithProviders';
import { PickerField } from '../PickerField';

// The package requires its native module on import under the Android preset.
jest.mock('@react-native-community/datetimepicker', () => () => null);

const INITIAL_DATE = new Date(2027, 0, 9);
const CHOSEN_DATE = new Date(2027, 0, 16);

function buildField(onChange: (value: Date) => void) {
  return (
    <PickerField
      mode="date"
      label="Date"
      icon="calendar-outline"
      placeholder="Choose a date"
      valueText="Jan 9"
      initialValue={INITIAL_DATE}
      onChange={onChange}
    />
  );
}

async function openPicker() {
  const onChange = jest.fn();
  await renderWithProviders(buildField(onChange), { DateTimePicker: NativeDateTimePicker });
  await pressButton('Date: Jan 9');
  return onChange;
}

function getPicker() {
  return screen.UNSAFE_getByType(DateTimePicker);
}

async function confirmDate(date: Date): Promise<void> {
  await fireEventAsync(getPicker(), 'valueChange', {}, date);
  if (Platform.OS === 'ios') await pressButton('Done');
}

/** Android's dialog reports no selection until it is confirmed. */
async function selectDateAndCancel(date: Date): Promise<void> {
  if (Platform.OS === 'android') {
    await fireEventAsync(getPicker(), 'dismiss');
    return;
  }
  await fireEventAsync(getPicker(), 'valueChange', {}, date);
  await pressButton('Close');
}

describe('PickerField', () => {
  it('shows an inline calendar on iOS and the default dialog on Android', async () => {
    await openPicker();

    expect(getPicker().props.display).toBe(Platform.select({ ios: 'inline', android: undefined }));
  });

  it('reports the confirmed date once', async () => {
    const onChange = await openPicker();

    await confirmDate(CHOSEN_DATE);

    expect(onChange.mock.calls).toEqual([[CHOSEN_DATE]]);
  });

  it('closes the picker after the confirmation', async () => {
    await openPicker();

    await confirmDate(CHOSEN_DATE);

    expect(screen.UNSAFE_queryByType(DateTimePicker)).toBeNull();
  });

  it('discards a cancelled selection', async () => {
    const onChange = await openPicker();
    await selectDateAndCancel(CHOSEN_DATE);

    await pressButton('Date: Jan 9');

    expect(onChange).not.toHaveBeenCalled();
    expect(getPicker().props.value).toEqual(INITIAL_DATE);
  });

  it('calls the latest onChange when the form renders while the picker is open', async () => {
    await openPicker();
    const latestOnChange = jest.fn();
    await screen.rerenderAsync(buildField(latestOnChange));

    await confirmDate(CHOSEN_DATE);

    expect(latestOnChange).toHaveBeenCalledWith(CHOSEN_DATE);
  });

  // Android reopens its dialog, and loses the selection, when this callback's identity changes.
  it('keeps onValueChange stable when the form renders while the picker is open', async () => {
    await openPicker();
    const { onValueChange } = getPicker().props;

    await screen.rerenderAsync(buildField(jest.fn()));

    expect(getPicker().props.onValueChange).toBe(onValueChange);
  });
});

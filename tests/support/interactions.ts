import { fireEventAsync, screen } from '@testing-library/react-native';
import { Platform, type Role } from 'react-native';

type AccessibleName = string | RegExp;

/** Waits until the control is on screen and enabled, then presses it. */
export async function pressByRole(role: Role, name: AccessibleName): Promise<void> {
  await fireEventAsync.press(await screen.findByRole(role, { name, disabled: false }));
}

export function pressButton(name: AccessibleName): Promise<void> {
  return pressByRole('button', name);
}

export function selectSegment(label: AccessibleName): Promise<void> {
  return pressByRole('tab', label);
}

export async function fillField(label: AccessibleName, text: string): Promise<void> {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}

/** Chooses `value` in the `DateField` or `TimeField` whose label is `fieldLabel`. */
export async function pickDateTime(fieldLabel: string, value: Date): Promise<void> {
  await fireEventAsync.press(await screen.findByLabelText(`${fieldLabel}: `, { exact: false }));
  await fillField(`${fieldLabel} picker`, value.toISOString());
  if (Platform.OS === 'ios') await pressButton('Done');
}

/** The native header draws the title, so it is a prop rather than a text element. */
export function getHeaderTitle(): string | undefined {
  const headers = screen.root.findAll(({ type }) => String(type) === 'RNSScreenStackHeaderConfig');
  return headers.at(-1)?.props.title;
}

export async function setSwitch(name: AccessibleName, isOn: boolean): Promise<void> {
  await fireEventAsync(await screen.findByRole('switch', { name }), 'valueChange', isOn);
}

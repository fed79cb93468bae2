import type { ComponentProps } from 'react';
import type * as Screens from 'react-native-screens';

const { ScreenStackItem } = jest.requireActual<typeof Screens>('react-native-screens');

/** Native code hides a hidden header's buttons, so the test renderer would still find them. */
export function ScreenStackItemMock(props: ComponentProps<typeof ScreenStackItem>) {
  const headerConfig = props.headerConfig?.hidden ? { hidden: true } : props.headerConfig;
  return <ScreenStackItem {...props} headerConfig={headerConfig} />;
}

import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { IconButton } from '@/components/ui/IconButton';
import { TYPOGRAPHY } from '@/constants/typography';

function BackButton(): ReactElement {
  const navigation = useNavigation();
  return <IconButton icon="chevron-back" label="Back" onPress={navigation.goBack} />;
}

function CloseButton(): ReactElement {
  const navigation = useNavigation();
  return <IconButton icon="close" label="Close" onPress={navigation.goBack} />;
}

export const DEFAULT_SCREEN_OPTIONS: NativeStackNavigationOptions = {
  headerShadowVisible: false,
  headerTitleAlign: 'center',
  headerTitleStyle: { fontSize: TYPOGRAPHY.rowTitle.fontSize },
  headerBackVisible: false,
  headerLeft: () => <BackButton />,
};

/** Forms slide up inside the stack. A native modal would cover the app's sheets and toasts. */
export const FORM_SCREEN_OPTIONS: NativeStackNavigationOptions = {
  animation: 'slide_from_bottom',
  animationDuration: 300,
  // iOS 26 would go back on any sideways drag, including one on a form's map.
  fullScreenGestureEnabled: false,
  headerLeft: () => <CloseButton />,
};

import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from '@/App';
import { createPhoneFirebaseClient } from '@/lib/api/phoneFirebaseClient';
import { deviceAdapters } from '@/lib/device/deviceAdapters';
import { createMapboxView } from '@/lib/device/mapbox/createMapboxView';
import type { AppServices } from '@/lib/services/appServices';
import type { PermissionState } from '@/lib/services/deviceServices';
import { FakePushGateway } from '../push/FakePushGateway';
import { PushBanner } from '../push/PushBanner';
import { showPermissionPrompt } from '../push/permissionPrompt';
import { connectToEmulators } from '../stack/connectToEmulators';
import { FIREBASE_OPTIONS, getStackAddress } from '../stack/stackAddress';

const address = getStackAddress(
  Number(process.env.EXPO_PUBLIC_PORT_OFFSET),
  process.env.EXPO_PUBLIC_STACK_HOST,
);

const firebase = createPhoneFirebaseClient(FIREBASE_OPTIONS);
connectToEmulators(firebase, address);

const push = new FakePushGateway(`dev-phone-${Platform.OS}`);
push.answerPrompt = (): Promise<PermissionState> =>
  showPermissionPrompt(deviceAdapters.dialogs, 'send you notifications');

const services: AppServices = {
  ...deviceAdapters,
  firebase,
  functionsBaseUrl: address.functionsBaseUrl,
  MapView: createMapboxView(Constants.expoConfig?.extra?.mapboxAccessToken),
  push,
};

export function PhoneApp(): ReactElement {
  return (
    <SafeAreaProvider>
      <App services={services} />
      <PushBanner address={address} gateway={push} />
    </SafeAreaProvider>
  );
}

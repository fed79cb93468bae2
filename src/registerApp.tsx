import { registerRootComponent } from 'expo';
import { preventAutoHideAsync as keepSplashScreenVisible } from 'expo-splash-screen';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import type { AppServices } from '@/lib/services/appServices';
import { App } from './App';

/** Makes the app, with `services`, the root component of the phone's window. */
export function registerApp(services: AppServices): void {
  keepSplashScreenVisible();
  registerRootComponent(() => (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <App services={services} />
    </SafeAreaProvider>
  ));
}

import { NavigationContainer } from '@react-navigation/native';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect } from 'react';
import { AppEffects } from '@/components/app/AppEffects';
import { AppErrorBoundary } from '@/components/app/AppErrorBoundary';
import { SheetProvider } from '@/components/ui/SheetProvider';
import { ToastHost } from '@/components/ui/ToastHost';
import { useTheme } from '@/lib/providers/ThemeProvider';
import { LINKING } from './linking';
import { NAVIGATION_THEMES } from './navigationThemes';
import { RootNavigator } from './RootNavigator';

export function AppNavigation(): ReactElement {
  const { colorScheme } = useTheme();

  useEffect(() => {
    hideSplashScreen();
  }, []);

  return (
    <AppErrorBoundary>
      <NavigationContainer theme={NAVIGATION_THEMES[colorScheme]} linking={LINKING}>
        <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
        <SheetProvider>
          <RootNavigator />
          <AppEffects />
        </SheetProvider>
        <ToastHost />
      </NavigationContainer>
    </AppErrorBoundary>
  );
}

import Ionicons from '@expo/vector-icons/Ionicons';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { QueryClientProvider } from '@tanstack/react-query';
import { loadAsync as loadFonts } from 'expo-font';
import { Provider as AtomProvider, createStore } from 'jotai';
import { type PropsWithChildren, type ReactElement, useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { startQueryPersistence } from '@/lib/offline/queryPersistence';
import type { AppServices } from '@/lib/services/appServices';
import { deviceTimeAtom } from '@/lib/stores/device';
import { restoreStoredAtoms } from '@/lib/stores/storedAtom';
import { createQueryClient } from './queryClient';
import { ServicesProvider } from './ServicesProvider';
import { ThemeProvider } from './ThemeProvider';

interface AppProvidersProps extends PropsWithChildren {
  services: AppServices;
}

/** Renders `children` once fonts and stored state are loaded. It waits for no network request. */
export function AppProviders({ services, children }: AppProvidersProps): ReactElement | null {
  const [store] = useState(createStore);
  const [queryClient] = useState(createQueryClient);
  const [isReady, setIsReady] = useState(false);
  const { clock } = services;

  useEffect(() => {
    store.set(deviceTimeAtom, clock.now());
    Promise.allSettled([
      loadFonts({ Inter_400Regular, Inter_500Medium, Inter_600SemiBold, Inter_700Bold }),
      loadFonts(Ionicons.font),
      restoreStoredAtoms(store),
      startQueryPersistence(queryClient),
    ]).then(() => setIsReady(true));
  }, [store, queryClient, clock]);

  if (!isReady) return null;

  return (
    <ServicesProvider value={services}>
      <AtomProvider store={store}>
        <QueryClientProvider client={queryClient}>
          <ThemeProvider>
            <GestureHandlerRootView>
              <KeyboardProvider>{children}</KeyboardProvider>
            </GestureHandlerRootView>
          </ThemeProvider>
        </QueryClientProvider>
      </AtomProvider>
    </ServicesProvider>
  );
}

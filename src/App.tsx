import type { ReactElement } from 'react';
import { AppProviders } from '@/lib/providers/AppProviders';
import type { AppServices } from '@/lib/services/appServices';
import { AppNavigation } from '@/navigation/AppNavigation';

interface AppProps {
  services: AppServices;
}

/** The entry point supplies `services` and an enclosing `SafeAreaProvider`. */
export function App({ services }: AppProps): ReactElement {
  return (
    <AppProviders services={services}>
      <AppNavigation />
    </AppProviders>
  );
}

import { NavigationContainer } from '@react-navigation/native';
import { renderAsync, screen, waitFor } from '@testing-library/react-native';
import type { PropsWithChildren, ReactElement } from 'react';
import { SheetProvider } from '@/components/ui/SheetProvider';
import { AppProviders } from '@/lib/providers/AppProviders';
import type { AppServices } from '@/lib/services/appServices';
import { TestSafeArea } from './TestSafeArea';
import { createTestServices, type TestServices } from './testServices';

/** Renders a component that needs no server inside the app's providers. */
export async function renderWithProviders(
  element: ReactElement,
  overrides: Partial<AppServices> = {},
): Promise<TestServices> {
  const testServices = createTestServices();
  const services: AppServices = Object.defineProperty(
    { ...testServices, ...overrides } as AppServices,
    'firebase',
    {
      get: () => {
        throw new Error('services.firebase is unavailable in renderWithProviders; use renderApp');
      },
    },
  );

  function Providers({ children }: PropsWithChildren) {
    return (
      <TestSafeArea>
        <AppProviders services={services}>
          <NavigationContainer>
            <SheetProvider>{children}</SheetProvider>
          </NavigationContainer>
        </AppProviders>
      </TestSafeArea>
    );
  }

  await renderAsync(element, { wrapper: Providers });
  await waitFor(() => expect(screen.root).not.toBeEmptyElement());
  return testServices;
}

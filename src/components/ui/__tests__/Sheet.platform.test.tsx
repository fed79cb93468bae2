import { Portal } from '@gorhom/portal';
import { useNavigation } from '@react-navigation/native';
import { screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Text } from 'react-native';
import { RootStack } from '@/navigation/rootStack';
import { pressButton } from '../../../../tests/support/interactions';
import { renderWithProviders } from '../../../../tests/support/renderWithProviders';
import { Button } from '../Button';
import { Sheet } from '../Sheet';
import { SheetContainer } from '../SheetProvider';

function ScreenWithSheet() {
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(true);

  return (
    <Sheet title="Filters" isOpen={isOpen} onClose={() => setIsOpen(false)}>
      <Button label="Open About" onPress={() => navigation.navigate('About')} />
    </Sheet>
  );
}

async function renderOpenSheet() {
  const services = await renderWithProviders(
    <RootStack.Navigator>
      <RootStack.Screen name="Settings" component={ScreenWithSheet} />
      <RootStack.Screen name="About">{() => null}</RootStack.Screen>
    </RootStack.Navigator>,
  );
  await screen.findByRole('heading', { name: 'Filters' });
  return services;
}

describe('Sheet', () => {
  it("moves the screen reader's focus to its title", async () => {
    const { focusScreenReader } = await renderOpenSheet();

    expect(jest.mocked(focusScreenReader).mock.lastCall?.[0]).toHaveProperty(
      'props.children',
      'Filters',
    );
  });

  it('closes when another screen opens', async () => {
    await renderOpenSheet();

    await pressButton('Open About');

    expect(screen.queryByRole('heading', { name: 'Filters' })).not.toBeOnTheScreen();
  });
});

describe('SheetProvider', () => {
  function buildContent(hasSheet: boolean) {
    return (
      <>
        <Text role="heading">Events</Text>
        {hasSheet && <SheetContainer />}
      </>
    );
  }

  it('hides the screen from screen readers while a sheet is shown', async () => {
    await renderWithProviders(buildContent(true));

    expect(screen.queryByRole('heading', { name: 'Events' })).not.toBeOnTheScreen();
  });

  it('exposes the screen again once the sheet is gone', async () => {
    await renderWithProviders(buildContent(true));

    await screen.rerenderAsync(buildContent(false));

    expect(screen.getByRole('heading', { name: 'Events' })).toBeOnTheScreen();
  });
});

describe('stacked sheets', () => {
  function buildSheets(titles: string[]) {
    return titles.map((title) => (
      <Portal key={title}>
        <SheetContainer>
          <Text role="heading">{title}</Text>
        </SheetContainer>
      </Portal>
    ));
  }

  it('expose only the upper sheet to screen readers', async () => {
    await renderWithProviders(buildSheets(['Lower', 'Upper']));

    expect(await screen.findByRole('heading')).toHaveTextContent('Upper');
  });

  it('expose the lower sheet again once the upper one is gone', async () => {
    await renderWithProviders(buildSheets(['Lower', 'Upper']));

    await screen.rerenderAsync(buildSheets(['Lower']));

    expect(screen.getByRole('heading')).toHaveTextContent('Lower');
  });
});

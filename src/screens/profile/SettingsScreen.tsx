import type { ReactElement } from 'react';
import { AccountSection } from '@/components/settings/AccountSection';
import { HelpSection } from '@/components/settings/HelpSection';
import { PreferenceSections } from '@/components/settings/PreferenceSections';
import { SignOutSection } from '@/components/settings/SignOutSection';
import { Button } from '@/components/ui/Button';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { useUid } from '@/hooks/auth/useUid';
import type { RootScreenProps } from '@/navigation/routeTypes';

export function SettingsScreen({ navigation }: RootScreenProps<'Settings'>): ReactElement {
  const uid = useUid();

  return (
    <ScrollScreen>
      <AccountSection />
      <PreferenceSections />
      <HelpSection />
      {uid ? (
        <SignOutSection />
      ) : (
        <Button label="Sign in" onPress={() => navigation.navigate('SignIn')} />
      )}
    </ScrollScreen>
  );
}

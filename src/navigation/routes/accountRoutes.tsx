import { APP_PATHS } from '@fresh-sheet/domain/links/appPaths';
import type { PathConfigMap } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { RootStack } from '@/navigation/rootStack';
import { FORM_SCREEN_OPTIONS } from '@/navigation/screenOptions';
import { SignInScreen } from '@/screens/auth/SignInScreen';
import { AboutScreen } from '@/screens/profile/AboutScreen';
import { DeleteAccountScreen } from '@/screens/profile/DeleteAccountScreen';
import { EditProfileScreen } from '@/screens/profile/EditProfileScreen';
import { ReferralsScreen } from '@/screens/profile/ReferralsScreen';
import { SettingsScreen } from '@/screens/profile/SettingsScreen';

export type AccountRouteParams = {
  SignIn: { referralCode?: string } | undefined;
  EditProfile: undefined;
  Referrals: undefined;
  Settings: undefined;
  About: undefined;
  DeleteAccount: undefined;
};

export const ACCOUNT_ROUTE_PATHS: PathConfigMap<AccountRouteParams> = {
  SignIn: APP_PATHS.invitation,
};

export function renderAccountRoutes(): ReactElement {
  return (
    <RootStack.Group>
      <RootStack.Screen name="SignIn" component={SignInScreen} options={{ title: '' }} />
      <RootStack.Screen
        name="EditProfile"
        component={EditProfileScreen}
        options={{ ...FORM_SCREEN_OPTIONS, title: 'Edit profile' }}
      />
      <RootStack.Screen
        name="Referrals"
        component={ReferralsScreen}
        options={{ title: 'Invite friends' }}
      />
      <RootStack.Screen name="Settings" component={SettingsScreen} />
      <RootStack.Screen name="About" component={AboutScreen} />
      <RootStack.Screen
        name="DeleteAccount"
        component={DeleteAccountScreen}
        options={{ title: 'Delete account' }}
      />
    </RootStack.Group>
  );
}

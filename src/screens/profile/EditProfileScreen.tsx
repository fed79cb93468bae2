import type { ReactElement } from 'react';
import { ActiveUserGate } from '@/components/auth/ActiveUserGate';
import { ProfileForm } from '@/components/profile/ProfileForm';

export function EditProfileScreen(): ReactElement {
  return <ActiveUserGate>{(user) => <ProfileForm user={user} />}</ActiveUserGate>;
}

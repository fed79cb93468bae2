import type { ReactElement } from 'react';
import { ActiveUserBoundary } from '@/components/profile/ActiveUserBoundary';
import { ProfileForm } from '@/components/profile/ProfileForm';

export function EditProfileScreen(): ReactElement {
  return <ActiveUserBoundary>{(user) => <ProfileForm user={user} />}</ActiveUserBoundary>;
}

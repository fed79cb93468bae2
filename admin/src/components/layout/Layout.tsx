import { signOut } from 'firebase/auth';
import type { ReactElement } from 'react';
import { IoCloudOfflineOutline } from 'react-icons/io5';
import { Outlet, useLocation } from 'react-router';
import { useUser } from '../../api/users';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useServices } from '../../services';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Brand } from './Brand';
import { Navigation } from './Navigation';

export function Layout({ uid }: { uid: string }): ReactElement {
  const { auth } = useServices();
  const { pathname } = useLocation();
  const { data: user } = useUser(uid);
  const isOnline = useIsOnline();

  return (
    <div className="layout">
      <header className="sidebar">
        <Brand />
        <Navigation />
        <div className="account">
          <span className="secondary-text">{user?.displayName}</span>
          <Button label="Sign out" variant="link" onClick={() => signOut(auth)} />
        </div>
      </header>
      <main>
        {!isOnline && (
          <Notice icon={IoCloudOfflineOutline}>
            You're offline. This page will catch up when you reconnect.
          </Notice>
        )}
        {/* The key stops one rink's or user's data from showing while the next one loads. */}
        <Outlet key={pathname} />
      </main>
    </div>
  );
}

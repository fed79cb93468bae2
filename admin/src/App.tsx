import type { ReactElement } from 'react';
import { Navigate, Route, Routes } from 'react-router';
import { ModeratorGate } from './components/auth/ModeratorGate';
import { Layout } from './components/layout/Layout';
import { useUid } from './hooks/useUid';
import { AuditLogPage } from './pages/AuditLogPage';
import { ClaimsPage } from './pages/ClaimsPage';
import { ContentPage } from './pages/ContentPage';
import { FlagsPage } from './pages/FlagsPage';
import { NewRinksPage } from './pages/NewRinksPage';
import { RinkPage } from './pages/RinkPage';
import { RinksPage } from './pages/RinksPage';
import { SignInPage } from './pages/SignInPage';
import { UserPage } from './pages/UserPage';
import { UsersPage } from './pages/UsersPage';

export function App(): ReactElement | null {
  const uid = useUid();

  if (uid === undefined) return null;
  if (uid === null) return <SignInPage />;

  return (
    <ModeratorGate key={uid} uid={uid}>
      <Routes>
        <Route element={<Layout uid={uid} />}>
          <Route path="flags" element={<FlagsPage />} />
          <Route path="claims" element={<ClaimsPage />} />
          <Route path="new-rinks" element={<NewRinksPage />} />
          <Route path="rinks" element={<RinksPage />} />
          <Route path="rinks/:id" element={<RinkPage />} />
          <Route path="content" element={<ContentPage />} />
          <Route path="users" element={<UsersPage />} />
          <Route path="users/:id" element={<UserPage />} />
          <Route path="audit-log" element={<AuditLogPage />} />
        </Route>
        <Route path="*" element={<Navigate to="/flags" replace />} />
      </Routes>
    </ModeratorGate>
  );
}

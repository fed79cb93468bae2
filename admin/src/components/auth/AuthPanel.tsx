import type { PropsWithChildren, ReactElement } from 'react';
import { Brand } from '../layout/Brand';

interface AuthPanelProps extends PropsWithChildren {
  title: string;
  message: string;
}

/** The whole page, for a visitor who is not yet known to be a moderator. */
export function AuthPanel({ title, message, children }: AuthPanelProps): ReactElement {
  return (
    <main className="auth-panel">
      <title>Fresh Sheet moderation</title>
      <Brand />
      <hgroup>
        <h1>{title}</h1>
        <p className="muted">{message}</p>
      </hgroup>
      {children}
    </main>
  );
}

import type { PropsWithChildren, ReactElement } from 'react';
import type { IconType } from 'react-icons';

export interface EmptyStateProps extends PropsWithChildren {
  icon: IconType;
  title: string;
  message: string;
}

export function EmptyState({
  icon: Icon,
  title,
  message,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <div className="empty-state">
      <Icon aria-hidden />
      <h2>{title}</h2>
      <p className="muted">{message}</p>
      {children}
    </div>
  );
}

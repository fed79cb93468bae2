import type { PropsWithChildren, ReactElement } from 'react';
import type { IconType } from 'react-icons';

export function Notice({
  icon: Icon,
  children,
}: PropsWithChildren<{ icon: IconType }>): ReactElement {
  return (
    <p className="notice-banner">
      <Icon aria-hidden />
      <span>{children}</span>
    </p>
  );
}

import type { PropsWithChildren, ReactElement } from 'react';
import { IoOpenOutline } from 'react-icons/io5';

export function ExternalLink({
  href,
  children,
}: PropsWithChildren<{ href: string }>): ReactElement {
  return (
    <a href={href} target="_blank" rel="noreferrer" className="external-link">
      {children}
      <IoOpenOutline role="img" aria-label="(opens in a new tab)" />
    </a>
  );
}

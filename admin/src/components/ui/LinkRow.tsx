import type { PropsWithChildren, ReactElement } from 'react';
import type { IconType } from 'react-icons';
import { IoChevronForward } from 'react-icons/io5';
import { Link } from 'react-router';

interface LinkRowProps extends PropsWithChildren {
  to: string;
  icon: IconType;
  title: string;
  details: string;
}

/** `children` are the tags at the end of the row. */
export function LinkRow({ to, icon: Icon, title, details, children }: LinkRowProps): ReactElement {
  return (
    <Link to={to} className="row">
      <Icon aria-hidden className="icon-tile" />
      <span className="row-text">
        <strong>{title}</strong>
        <span className="secondary-text">{details}</span>
      </span>
      {children}
      <IoChevronForward aria-hidden className="chevron" />
    </Link>
  );
}

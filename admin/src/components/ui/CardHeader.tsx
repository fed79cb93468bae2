import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import type { IconType } from 'react-icons';

interface CardHeaderProps extends PropsWithChildren {
  icon: IconType;
  title: ReactNode;
  accessory?: ReactNode;
}

/** `children` is the line of details under the title. */
export function CardHeader({
  icon: Icon,
  title,
  accessory,
  children,
}: CardHeaderProps): ReactElement {
  return (
    <div className="row">
      <Icon aria-hidden className="icon-tile" />
      <div className="row-text">
        <h2>{title}</h2>
        <p className="secondary-text">{children}</p>
      </div>
      {accessory}
    </div>
  );
}

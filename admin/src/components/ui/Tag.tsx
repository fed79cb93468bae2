import type { PropsWithChildren, ReactElement } from 'react';

interface TagProps extends PropsWithChildren {
  tone?: 'neutral' | 'notice' | 'danger';
}

export function Tag({ tone = 'neutral', children }: TagProps): ReactElement {
  return <span className={`tag ${tone}`}>{children}</span>;
}

import type { PropsWithChildren, ReactElement } from 'react';

export function Section({ title, children }: PropsWithChildren<{ title: string }>): ReactElement {
  return (
    <section aria-label={title} className="stack">
      <h2 className="label">{title}</h2>
      {children}
    </section>
  );
}

import type { PropsWithChildren, ReactElement } from 'react';

/** One labelled value of a `<dl className="facts">`. */
export function Fact({ label, children }: PropsWithChildren<{ label: string }>): ReactElement {
  return (
    <div>
      <dt className="label">{label}</dt>
      <dd>{children || <span className="muted">Not known</span>}</dd>
    </div>
  );
}

import {
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
  useEffect,
  useRef,
} from 'react';

interface PageProps extends PropsWithChildren {
  title: string;
  subtitle?: ReactNode;
  actions?: ReactNode;
}

export function Page({ title, subtitle, actions, children }: PageProps): ReactElement {
  const headingRef = useRef<HTMLHeadingElement>(null);

  // The focus announces the page to a screen reader, and lets Tab skip the navigation.
  useEffect(() => {
    window.scrollTo(0, 0);
    headingRef.current?.focus();
  }, []);

  return (
    <>
      <title>{`${title} · Fresh Sheet moderation`}</title>
      <div className="page-header">
        <hgroup>
          <h1 ref={headingRef} tabIndex={-1}>
            {title}
          </h1>
          {subtitle && <p className="muted">{subtitle}</p>}
        </hgroup>
        {actions && <div className="actions">{actions}</div>}
      </div>
      {children}
    </>
  );
}

import type { ReactElement } from 'react';

const LOGO_URL = new URL('../../../../assets/logo.svg', import.meta.url).href;

export function Brand(): ReactElement {
  return (
    <p className="brand">
      <link rel="icon" href={LOGO_URL} />
      <img src={LOGO_URL} alt="" />
      <span>
        <strong>Fresh Sheet</strong>
        <span className="secondary-text">Moderation</span>
      </span>
    </p>
  );
}

import { html } from 'hono/html';

export const LOGO = html`
  <svg width="36" height="36" viewBox="0 0 64 64" fill="none" stroke="#5FE3FF" aria-hidden="true">
    <rect width="64" height="64" rx="16" fill="#0B1117" stroke="#2A3745" />
    <path d="M32 9a18 18 0 0 1 18 18c0 11-10 21-18 29c-8-8-18-18-18-29a18 18 0 0 1 18-18Z" fill="#5FE3FF" />
    <circle cx="32" cy="27" r="14" fill="#0B1117" />
    <circle cx="32" cy="27" r="2.4" fill="#5FE3FF" />
    <path d="M22 24.5h5v-5M42 24.5h-5v-5M22 29.5h5v5M42 29.5h-5v5" stroke-width="1.6" />
  </svg>`;

/** The drawing is in feet, on a regulation sheet of 200 by 85. */
export const RINK_ART = html`
  <svg class="hero" viewBox="0 0 190 86" preserveAspectRatio="xMinYMax slice" aria-hidden="true">
    <g transform="translate(12 32) rotate(-6)" fill="none" stroke="#E5484D" stroke-width="0.6">
      <rect width="200" height="85" rx="28" fill="#EAF7FE" stroke="#FFFFFF2E" stroke-width="7" />
      <path d="M11 36.5a6 6 0 0 1 0 12Z" fill="#9FD4F5" />
      <path d="M11 6v73" />
      <path d="M75 0v85M125 0v85" stroke="#2F7BE0" stroke-width="1.8" />
      <path d="M100 0v85" stroke-width="1.8" />
      <circle cx="100" cy="42.5" r="15" stroke="#2F7BE0" />
      <circle cx="31" cy="20.5" r="15" />
      <circle cx="31" cy="64.5" r="15" />
      <circle cx="169" cy="20.5" r="15" />
      <circle cx="169" cy="64.5" r="15" />
      <path d="M31 20.5h0M169 20.5h0M169 64.5h0" stroke-width="2.6" stroke-linecap="round" />
    </g>
  </svg>`;

/* Colors come from the app's theme, which `renderAdminView` declares as custom properties. */
:root {
  --space-xs: 4px;
  --space-sm: 8px;
  --space-md: 12px;
  --space-lg: 16px;
  --space-xl: 20px;
  --space-xxl: 24px;
  --space-xxxl: 32px;
  --radius-tag: 8px;
  --radius-control: 12px;
  --radius-card: 16px;
  --radius-sheet: 24px;
  --radius-round: 999px;
  --touch-target: 44px;
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: var(--background);
  color: var(--foreground);
  font:
    0.9375rem / 1.45 "Inter Variable",
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

h1 {
  font-size: 1.75rem;
  line-height: 1.2;
  letter-spacing: -0.02em;
}

h2,
strong {
  font-weight: 600;
}

h2 {
  font-size: 1rem;
  line-height: 1.3;
}

hgroup {
  display: grid;
  gap: var(--space-xs);
}

ul {
  padding: 0;
  list-style: none;
}

a {
  color: inherit;
  text-decoration-color: var(--switch-track-off);
  text-underline-offset: 0.2em;
}

a:hover {
  color: var(--link);
  text-decoration-color: currentColor;
}

svg {
  flex: none;
  font-size: 1.25em;
}

time {
  white-space: nowrap;
}

:focus-visible {
  outline: 2px solid var(--link);
  outline-offset: 2px;
}

h1:focus-visible {
  outline: none;
}

.label {
  color: var(--foreground-muted);
  font-size: 0.75rem;
  font-weight: 700;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}

.secondary-text {
  color: var(--foreground-muted);
  font-size: 0.8125rem;
}

.muted {
  color: var(--foreground-muted);
}

.positive {
  color: var(--positive);
}

.negative {
  color: var(--danger);
}

.user-text {
  white-space: pre-line;
  & strong {
    display: block;
  }
}

.external-link {
  color: var(--link);
  text-decoration: none;
  & svg {
    margin-left: var(--space-xs);
    font-size: 1em;
    vertical-align: -0.125em;
  }
}

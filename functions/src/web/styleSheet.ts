import { THEME_CSS } from '@fresh-sheet/domain/theme/themeCss';

/** The app's design tokens and components as CSS. Every page inlines it. */
export const STYLE_SHEET = `
${THEME_CSS}
* { box-sizing: border-box; margin: 0; }
body {
  display: flex; flex-direction: column; max-width: 640px; min-height: 100vh;
  margin: 0 auto; padding: 0 20px; background: var(--background); color: var(--foreground);
  font: 1rem/1.5 Inter, -apple-system, "Segoe UI", Roboto, Helvetica, Arial, sans-serif;
  overflow-wrap: anywhere;
}
main { display: grid; flex: 1; align-content: start; gap: 24px; }
section, form, hgroup, label { display: grid; gap: 12px; }
hgroup, label { gap: 6px; }
form { gap: 20px; }
main > hgroup:first-child { margin-top: 16px; }
h1, .centered { text-wrap: balance; }
h1 { font-size: 1.75rem; line-height: 1.2; letter-spacing: -0.02em; }
h2 { font-size: 1.125rem; line-height: 1.3; }
ul { display: grid; gap: 8px; padding-left: 20px; }
li::marker { color: var(--link); }
a { color: var(--link); }
:focus-visible { outline: 2px solid var(--link); outline-offset: 2px; }
footer {
  display: flex; flex-wrap: wrap; column-gap: 16px; margin-top: 40px; padding: 8px 0 16px;
  border-top: 1px solid var(--divider); font-size: 0.8125rem;
}
footer a { padding: 13px 0; color: var(--foreground-muted); text-decoration: none; }

.brand { display: flex; align-items: center; gap: 10px; padding: 16px 0; font-size: 1.125rem; }
.brand .secondary { margin-left: auto; }
.muted, .secondary, .label { color: var(--foreground-muted); }
.secondary { font-size: 0.8125rem; }
.label { font-size: 0.75rem; font-weight: 700; letter-spacing: 0.06em; text-transform: uppercase; }
.centered { text-align: center; }
.positive { color: var(--positive); }
.negative { color: var(--danger); }

.hero { display: block; width: 100%; aspect-ratio: 2.2; border-radius: 16px; object-fit: cover; }
svg.hero { background: linear-gradient(#17466B, #0C2135); }
.card { display: grid; gap: 12px; padding: 16px; border-radius: 16px; background: var(--card); }
.rows { gap: 0; padding-block: 0; }
.rows > * { padding: 14px 0; }
.rows > * + * { border-top: 1px solid var(--divider); }
.row { display: flex; align-items: center; gap: 14px; }
.row > :first-child { flex: none; }
.row-start { width: 4.75rem; white-space: nowrap; }
.highlight { --foreground-muted: #C5D6E3; gap: 2px; background: linear-gradient(135deg, #17466B, #0E2438); color: #F3F8FB; }
.code { font-size: 2rem; font-weight: 700; letter-spacing: 0.15em; text-align: center; }
p.code { -webkit-user-select: all; user-select: all; }
.alert, .notice { padding: 12px 16px; border-radius: 12px; }
.notice { background: var(--notice-background); }
.alert { background: var(--danger-background); color: var(--danger); }
.tags { display: flex; flex-wrap: wrap; gap: 8px; }
.tags > * { padding: 3px 8px; border-radius: 8px; background: var(--control); font-size: 0.75rem; }
.marker { display: grid; place-items: center; width: 52px; height: 52px; border-radius: 50%; color: var(--on-accent); font-size: 1.375rem; }
.marker.good { background: #35D07F; }
.marker.fair { background: #FFC23D; }
.marker.poor { background: #FF6B5E; }

.buttons { display: flex; flex-wrap: wrap; gap: 12px; }
.button {
  flex: 1 1 8rem; padding: 14px 12px; border: 0; border-radius: 12px; cursor: pointer;
  background: var(--control); color: var(--foreground);
  font: inherit; font-weight: 600; text-align: center; text-decoration: none;
}
.button:active { opacity: 0.65; }
.button.primary { background: var(--accent); color: var(--on-accent); }
.button.store { flex-basis: 6rem; background: var(--foreground); color: var(--background); }
.button.danger { background: var(--danger-background); color: var(--danger); }
input { font: inherit; accent-color: var(--link); }
.field { outline-offset: -1px; width: 100%; padding: 13px 16px; border: 1px solid var(--divider); border-radius: 12px; background: var(--card); color: inherit; }
.checkbox { width: 22px; height: 22px; }
`;

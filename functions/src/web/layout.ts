import { APP_SCHEME, buildWebUrl } from '@fresh-sheet/domain/links/webUrl';
import { html, raw } from 'hono/html';
import type { ServerConfig } from '../core/serverContext';
import { LOGO } from './artwork';
import { STYLE_SHEET } from './styleSheet';

/** Markup from the `html` tag, which escapes every interpolated value that is not itself markup. */
export type Markup = ReturnType<typeof html>;

export interface Page {
  title: string;
  /** Shown by search engines and in the link previews of chat apps. */
  description: string;
  imageUrl?: string | null;
  content: Markup;
}

const FOOTER_LINKS = [
  { path: 'support', label: 'Support' },
  { path: 'terms', label: 'Terms' },
  { path: 'privacy', label: 'Privacy' },
  { path: 'delete-account', label: 'Delete account' },
];

/** Links each store whose address is configured. */
export function renderStoreLinks({ appStoreUrl, googlePlayUrl }: ServerConfig): Markup | null {
  if (!appStoreUrl && !googlePlayUrl) return null;
  return html`
    <section class="card">
      <hgroup>
        <h2>No app yet?</h2>
        <p class="secondary">Fresh Sheet is free, and you can look around without an account.</p>
      </hgroup>
      <div class="buttons">
        ${appStoreUrl && html`<a class="button store" href="${appStoreUrl}">App Store</a>`}
        ${googlePlayUrl && html`<a class="button store" href="${googlePlayUrl}">Google Play</a>`}
      </div>
    </section>`;
}

export function renderOpenAppButton(appPath: string): Markup {
  return html`<a class="button primary" href="${APP_SCHEME}://${appPath}">Open in app</a>`;
}

export function renderSupportLink({ supportEmail }: ServerConfig): Markup {
  return html`<a href="mailto:${supportEmail}">${supportEmail}</a>`;
}

export function renderPageLink(config: ServerConfig, path: string, label: string): Markup {
  return html`<a href="${buildWebUrl(config.functionsBaseUrl, path)}">${label}</a>`;
}

export function renderPage(config: ServerConfig, page: Page): Markup {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${page.title} · Fresh Sheet</title>
        <meta name="description" content="${page.description}" />
        <meta property="og:site_name" content="Fresh Sheet" />
        <meta property="og:title" content="${page.title}" />
        <meta property="og:description" content="${page.description}" />
        ${page.imageUrl && html`<meta property="og:image" content="${page.imageUrl}" />`}
        <style>${raw(STYLE_SHEET)}</style>
      </head>
      <body>
        <header class="brand">
          ${LOGO} <b>Fresh Sheet</b> <span class="secondary">Find good ice.</span>
        </header>
        <main>${page.content}</main>
        <footer>${FOOTER_LINKS.map(({ path, label }) => renderPageLink(config, path, label))}</footer>
      </body>
    </html>`;
}

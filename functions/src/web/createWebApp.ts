import path from 'node:path';
import { APP_PATHS } from '@fresh-sheet/domain/links/appPaths';
import * as logger from 'firebase-functions/logger';
import { Hono } from 'hono';
import type { ServerContext } from '../core/serverContext';
import { createAdminRoutes } from './adminRoutes';
import { createDeletionRoutes, type WebEnvironment } from './deletionRoutes';
import { renderPage } from './layout';
import { createPageHeaders } from './pageHeaders';
import { loadInvitationPage } from './pages/invitationPage';
import { buildMessagePage } from './pages/messagePages';
import { loadOpeningPage } from './pages/openingPage';
import { buildPrivacyPage } from './pages/privacyPage';
import { loadRinkPage } from './pages/rinkPage';
import { buildSupportPage } from './pages/supportPage';
import { buildTermsPage } from './pages/termsPage';

/** Whether a request's path still starts with the function's name depends on the host before it. */
function getRoutePath(request: Request): string {
  return new URL(request.url).pathname.replace(/^\/web(\/|$)/, '/').replace(/(.)\/$/, '$1');
}

/** The public site. Its links are absolute, from `functionsBaseUrl`, so they fit any path prefix. */
export function createWebApp(context: ServerContext): Hono<WebEnvironment> {
  const { getConfig } = context;
  const app = new Hono<WebEnvironment>({ getPath: getRoutePath });

  // The admin view runs scripts, so it is routed before the headers that forbid them.
  app.route('/admin', createAdminRoutes(context, path.join(__dirname, 'admin')));

  app.use(createPageHeaders(context));
  app.get('/', ({ html }) => html(renderPage(getConfig(), buildMessagePage(getConfig(), 'home'))));
  app.get('/terms', ({ html }) => html(renderPage(getConfig(), buildTermsPage(getConfig()))));
  app.get('/privacy', ({ html }) => html(renderPage(getConfig(), buildPrivacyPage(getConfig()))));
  app.get('/support', ({ html }) => html(renderPage(getConfig(), buildSupportPage(getConfig()))));
  app.route('/delete-account', createDeletionRoutes(context));

  app.get(`/${APP_PATHS.rink}`, async ({ req, html, notFound }) => {
    const page = await loadRinkPage(context, req.param('rinkId'));
    return page ? html(renderPage(getConfig(), page)) : notFound();
  });
  app.get(`/${APP_PATHS.opening}`, async ({ req, html, notFound }) => {
    const page = await loadOpeningPage(context, req.param('openingId'));
    return page ? html(renderPage(getConfig(), page)) : notFound();
  });
  app.get(`/${APP_PATHS.invitation}`, async ({ req, html, notFound }) => {
    const page = await loadInvitationPage(context, req.param('referralCode'));
    return page ? html(renderPage(getConfig(), page)) : notFound();
  });

  app.notFound(({ html }) =>
    html(renderPage(getConfig(), buildMessagePage(getConfig(), 'notFound')), 404),
  );
  app.onError((error, { req, html }) => {
    logger.error(`${req.method} ${req.path} failed`, error);
    return html(renderPage(getConfig(), buildMessagePage(getConfig(), 'error')), 500);
  });
  return app;
}

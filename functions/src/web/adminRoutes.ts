import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { buildWebUrl } from '@fresh-sheet/domain/links/webUrl';
import type { AdminConfig } from '@fresh-sheet/domain/moderation/adminConfig';
import { type Context, Hono, type MiddlewareHandler } from 'hono';
import { secureHeaders } from 'hono/secure-headers';
import { getMimeType } from 'hono/utils/mime';
import type { ServerContext } from '../core/serverContext';

type ConfigContext = Pick<ServerContext, 'getConfig'>;

const FIREBASE_API_ORIGINS = [
  'https://firestore.googleapis.com',
  'https://identitytoolkit.googleapis.com',
  'https://securetoken.googleapis.com',
];

/** Vite puts a hash of its content in the name of each asset. */
const ASSET_CACHE_CONTROL = 'public, max-age=31536000, immutable';

function createAdminHeaders({ getConfig }: ConfigContext): MiddlewareHandler {
  function getFunctionsOrigin(): string {
    return new URL(getConfig().functionsBaseUrl).origin;
  }

  return secureHeaders({
    xFrameOptions: 'DENY',
    // An API key that is restricted to websites is checked against the origin.
    referrerPolicy: 'strict-origin',
    contentSecurityPolicy: {
      defaultSrc: ["'self'"],
      imgSrc: ["'self'", 'data:', getFunctionsOrigin],
      connectSrc: ["'self'", getFunctionsOrigin, ...FIREBASE_API_ORIGINS],
      objectSrc: ["'none'"],
      formAction: ["'none'"],
      baseUri: ["'none'"],
      frameAncestors: ["'none'"],
    },
  });
}

async function serveFile(
  { body, notFound }: Context,
  filePath: string,
  cacheControl: string,
): Promise<Response> {
  const contentType = getMimeType(filePath);
  if (!contentType || !existsSync(filePath)) return notFound();
  const headers = { 'Content-Type': contentType, 'Cache-Control': cacheControl };
  return body(await readFile(filePath), 200, headers);
}

/** Serves the admin view's build from `buildDirectory`, and its configuration. */
export function createAdminRoutes(context: ConfigContext, buildDirectory: string): Hono {
  const { getConfig } = context;
  const routes = new Hono();

  routes.use(createAdminHeaders(context));
  // The build uses relative URLs, which resolve only from a path inside its directory.
  routes.get('/', ({ redirect }) =>
    redirect(buildWebUrl(getConfig().functionsBaseUrl, 'admin/index.html')),
  );
  routes.get('/config.json', ({ json }) => {
    const { webApiKey, projectId, functionsBaseUrl } = getConfig();
    return json({ apiKey: webApiKey, projectId, functionsBaseUrl } satisfies AdminConfig);
  });
  routes.get('/index.html', (requestContext) =>
    serveFile(requestContext, path.join(buildDirectory, 'index.html'), 'no-cache'),
  );
  routes.get('/assets/:fileName{[\\w-]+\\.\\w+}', (requestContext) => {
    const filePath = path.join(buildDirectory, 'assets', requestContext.req.param('fileName'));
    return serveFile(requestContext, filePath, ASSET_CACHE_CONTROL);
  });
  return routes;
}

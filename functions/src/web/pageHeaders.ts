import { createHash } from 'node:crypto';
import type { MiddlewareHandler } from 'hono';
import { secureHeaders } from 'hono/secure-headers';
import type { ServerContext } from '../core/serverContext';
import { STYLE_SHEET } from './styleSheet';

const STYLE_SHEET_HASH = createHash('sha256').update(STYLE_SHEET).digest('base64');

/** A public page may use its own style sheet and our photos and forms. It may run no script. */
export function createPageHeaders({ getConfig }: ServerContext): MiddlewareHandler {
  function getOwnOrigin(): string {
    return new URL(getConfig().functionsBaseUrl).origin;
  }

  return secureHeaders({
    xFrameOptions: 'DENY',
    contentSecurityPolicy: {
      defaultSrc: ["'none'"],
      styleSrc: [`'sha256-${STYLE_SHEET_HASH}'`],
      imgSrc: [getOwnOrigin],
      formAction: [getOwnOrigin],
      baseUri: ["'none'"],
      frameAncestors: ["'none'"],
    },
  });
}

export const APP_SCHEME = 'freshsheet';

/** Returns the address of a public page ("privacy") or of an app path's landing page. */
export function buildWebUrl(functionsBaseUrl: string, path: string): string {
  return `${functionsBaseUrl}/web/${path}`;
}

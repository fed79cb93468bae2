import { z } from 'zod';

const MAX_URL_LENGTH = 500;
const URL_SCHEME = /^[a-z][a-z\d+-]*:/i;

const websiteSchema = z.httpUrl().max(MAX_URL_LENGTH);

/** Returns an http(s) URL without credentials, or null. A bare host name gets https. */
export function parseWebsite(text: string): string | null {
  const address = URL_SCHEME.test(text) ? text : `https://${text}`;
  if (!URL.canParse(address)) return null;
  const { username, password, href } = new URL(address);
  if (username || password) return null;
  return websiteSchema.safeParse(href).data ?? null;
}

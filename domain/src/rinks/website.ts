import { z } from 'zod';

/** Allows non-ASCII letters, because the phone's `URL` does not convert a host to Punycode. */
const DOMAIN_PATTERN = /^((?!-)[a-z\d\u00a1-\uffff-]{0,62}[a-z\d\u00a1-\uffff]\.)+[a-z]{2,}$/i;

/** Like `z.httpUrl`, but with the same result on the phone as in a browser and on the server. */
export function createHttpUrlSchema(error?: string): z.ZodURL {
  return z.url({ protocol: z.regexes.httpProtocol, hostname: DOMAIN_PATTERN, error });
}

/** Returns the host of a rink's `website` without "www.": "lakeviewarena.ca". */
export function getWebsiteHost(website: string): string {
  return new URL(website).hostname.replace(/^www\./, '');
}

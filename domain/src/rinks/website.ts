/** Returns the host of a rink's `website` without "www.": "lakeviewarena.ca". */
export function getWebsiteHost(website: string): string {
  return new URL(website).hostname.replace(/^www\./, '');
}

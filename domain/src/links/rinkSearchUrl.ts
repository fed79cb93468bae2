import { formatTownName, type TownName } from '../geo/town';

/** A web search for a rink's times, for the many rinks that list neither a phone nor a website. */
export function buildRinkSearchUrl(rink: TownName & { name: string }): string {
  const query = `${rink.name} ${formatTownName(rink)} skating hours`;
  return `https://www.google.com/search?q=${encodeURIComponent(query)}`;
}

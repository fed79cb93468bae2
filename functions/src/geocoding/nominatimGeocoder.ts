import { type Coordinates, coordinatesSchema } from '@fresh-sheet/domain/geo/coordinates';
import { SECOND_MS } from '@fresh-sheet/domain/time/durations';
import { z } from 'zod';
import type { Geocoder } from './geocoder';

const DEFAULT_TIMEOUT_MS = 8 * SECOND_MS;

interface NominatimOptions {
  /** The server that the operator chose. There is no default: when empty, every lookup rejects. */
  baseUrl: string;
  /** Sent in the User-Agent header, which Nominatim's usage policy requires to identify the app. */
  contactEmail: string;
  timeoutMs?: number;
}

const degreesSchema = z.string().min(1).transform(Number);
const searchResultsSchema = z.array(z.object({ lat: degreesSchema, lon: degreesSchema }));

function buildSearchUrl(baseUrl: string, address: string): URL {
  // Parameters already in `baseUrl`, such as a provider's API key, are kept.
  const url = new URL(baseUrl);
  url.pathname = url.pathname.replace(/\/?$/, '/search');
  url.searchParams.set('q', address);
  url.searchParams.set('format', 'jsonv2');
  url.searchParams.set('countrycodes', 'us,ca');
  url.searchParams.set('limit', '1');
  return url;
}

/** `getOptions` is called on each lookup, because parameters are unreadable at module load. */
export function createNominatimGeocoder(getOptions: () => NominatimOptions): Geocoder {
  return {
    async geocode(address): Promise<Coordinates | null> {
      const { baseUrl, contactEmail, timeoutMs = DEFAULT_TIMEOUT_MS } = getOptions();
      if (!baseUrl) throw new Error('GEOCODER_URL is not set');

      const response = await fetch(buildSearchUrl(baseUrl, address), {
        headers: { 'User-Agent': `FreshSheet/1.0 (${contactEmail})` },
        signal: AbortSignal.timeout(timeoutMs),
      });
      if (!response.ok) throw new Error(`geocoder responded with HTTP status ${response.status}`);

      const [match] = searchResultsSchema.parse(await response.json());
      return match ? coordinatesSchema.parse({ lat: match.lat, lng: match.lon }) : null;
    },
  };
}

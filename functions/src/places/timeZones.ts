import type { Coordinates } from '@fresh-sheet/domain/geo/coordinates';
import type { Country } from '@fresh-sheet/domain/geo/town';
import { find } from 'geo-tz/all';

const US_TIME_ZONES = [
  'America/Adak',
  'America/Anchorage',
  'America/Boise',
  'America/Chicago',
  'America/Denver',
  'America/Detroit',
  'America/Indiana/Indianapolis',
  'America/Indiana/Knox',
  'America/Indiana/Marengo',
  'America/Indiana/Petersburg',
  'America/Indiana/Tell_City',
  'America/Indiana/Vevay',
  'America/Indiana/Vincennes',
  'America/Indiana/Winamac',
  'America/Juneau',
  'America/Kentucky/Louisville',
  'America/Kentucky/Monticello',
  'America/Los_Angeles',
  'America/Menominee',
  'America/Metlakatla',
  'America/New_York',
  'America/Nome',
  'America/North_Dakota/Beulah',
  'America/North_Dakota/Center',
  'America/North_Dakota/New_Salem',
  'America/Phoenix',
  'America/Sitka',
  'America/Yakutat',
  'Pacific/Honolulu',
];

const CANADIAN_TIME_ZONES = [
  'America/Atikokan',
  'America/Blanc-Sablon',
  'America/Cambridge_Bay',
  'America/Creston',
  'America/Dawson',
  'America/Dawson_Creek',
  'America/Edmonton',
  'America/Fort_Nelson',
  'America/Glace_Bay',
  'America/Goose_Bay',
  'America/Halifax',
  'America/Inuvik',
  'America/Iqaluit',
  'America/Moncton',
  'America/Rankin_Inlet',
  'America/Regina',
  'America/Resolute',
  'America/St_Johns',
  'America/Swift_Current',
  'America/Toronto',
  'America/Vancouver',
  'America/Whitehorse',
  'America/Winnipeg',
];

export interface CountryTimeZone {
  country: Country;
  timeZone: string;
}

/**
 * Returns null outside the US and Canada. No zone in `geo-tz/all` spans two countries, so its
 * boundaries are also an exact national border.
 */
export function findTimeZone({ lat, lng }: Coordinates): CountryTimeZone | null {
  for (const timeZone of find(lat, lng)) {
    if (US_TIME_ZONES.includes(timeZone)) return { country: 'US', timeZone };
    if (CANADIAN_TIME_ZONES.includes(timeZone)) return { country: 'CA', timeZone };
  }
  return null;
}

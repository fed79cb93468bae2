import { REGION_NAMES } from '@fresh-sheet/domain/geo/regionNames';
import type { Country } from '@fresh-sheet/domain/geo/town';
import { foldText } from '@fresh-sheet/domain/text/foldText';

/** GeoNames identifies states by postal abbreviation, and provinces by these numbers. */
const PROVINCE_CODES_BY_ADMIN_CODE: Record<string, string> = {
  '01': 'AB',
  '02': 'BC',
  '03': 'MB',
  '04': 'NB',
  '05': 'NL',
  '07': 'NS',
  '08': 'ON',
  '09': 'PE',
  '10': 'QC',
  '11': 'SK',
  '12': 'YT',
  '13': 'NT',
  '14': 'NU',
};

const REGION_CODES_BY_FOLDED_NAME = new Map(
  Object.entries(REGION_NAMES).flatMap(([code, name]) => [
    [foldText(code), code],
    [foldText(name), code],
  ]),
);

/** Returns the postal abbreviation for "qc" or "Québec", or null for an unknown region. */
export function parseRegion(codeOrName: string): string | null {
  return REGION_CODES_BY_FOLDED_NAME.get(foldText(codeOrName)) ?? null;
}

export function getRegionCode(geoNamesAdminCode: string): string {
  return PROVINCE_CODES_BY_ADMIN_CODE[geoNamesAdminCode] ?? geoNamesAdminCode;
}

export function getRegionCountry(region: string): Country {
  return Object.values(PROVINCE_CODES_BY_ADMIN_CODE).includes(region) ? 'CA' : 'US';
}

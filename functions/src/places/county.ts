/** A US county or a Canadian census division. */
export interface County {
  region: string;
  /** The GeoNames second-level code, unique within the region. In the US it is the FIPS code. */
  code: string;
}

/** Counties that are one city, whose districts the gazetteer lists as towns of their own. */
const CITIES_BY_COUNTY: Record<string, string> = {
  'CA-075': 'San Francisco',
  'CO-031': 'Denver',
  'DC-001': 'Washington',
  'KY-067': 'Lexington',
  'MD-510': 'Baltimore',
  'MO-510': 'St. Louis',
  'NY-005': 'Bronx',
  'NY-047': 'Brooklyn',
  'NY-061': 'New York',
  'NY-081': 'Queens',
  'NY-085': 'Staten Island',
  'ON-3506': 'Ottawa',
  'ON-3520': 'Toronto',
  'ON-3553': 'Greater Sudbury',
  'PA-101': 'Philadelphia',
  'QC-13': 'Laval',
};

/**
 * The gazetteer has a neighborhood this near to every block of Toronto, but one point for each city
 * around it. Without a limit, Toronto would be the nearest county for a third of Mississauga.
 */
const LOCALITY_RADII_KM_BY_COUNTY: Record<string, number> = { 'ON-3520': 1.8 };

/** Returns the distance from a locality of the county beyond which a point is likely outside it. */
export function getLocalityRadiusKm({ region, code }: County): number {
  return LOCALITY_RADII_KM_BY_COUNTY[`${region}-${code}`] ?? Infinity;
}

export function findConsolidatedCity({ region, code }: County): string | null {
  return CITIES_BY_COUNTY[`${region}-${code}`] ?? null;
}

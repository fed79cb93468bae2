import type { Rink } from '../rinks/rink';

/** The fields of an active rink that the map, the list, search and filters need. */
export interface DirectoryRink
  extends Pick<
    Rink,
    | 'id'
    | 'name'
    | 'alternateNames'
    | 'city'
    | 'region'
    | 'country'
    | 'lat'
    | 'lng'
    | 'timeZone'
    | 'surface'
    | 'setting'
    | 'access'
    | 'amenities'
    | 'hours'
    | 'hasSchedule'
  > {
  photoUrl: string | null;
  /** Null when the rink has too few reviews. It is refreshed daily. */
  averageRating: number | null;
}

/** Leaves `averageRating` null. `buildDirectory` takes it from the ratings shard. */
export function buildDirectoryRink(rink: Rink): DirectoryRink {
  return {
    id: rink.id,
    name: rink.name,
    alternateNames: rink.alternateNames,
    city: rink.city,
    region: rink.region,
    country: rink.country,
    lat: rink.lat,
    lng: rink.lng,
    timeZone: rink.timeZone,
    surface: rink.surface,
    setting: rink.setting,
    access: rink.access,
    amenities: rink.amenities,
    hours: rink.hours,
    hasSchedule: rink.hasSchedule,
    photoUrl: rink.photoUrls[0] ?? null,
    averageRating: null,
  };
}

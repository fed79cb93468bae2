import { formatTownName, type Town } from '../geo/town';
import type { DirectoryRink } from './directoryRink';

/** A town that has rinks, located at their mean position. */
export interface DirectoryTown extends Town {
  rinks: DirectoryRink[];
}

/** Returns the towns of `rinks`, those with the most rinks first. */
export function listDirectoryTowns(rinks: DirectoryRink[]): DirectoryTown[] {
  const townsByName = new Map<string, DirectoryTown>();
  for (const rink of rinks) {
    const { city, region } = rink;
    const townName = formatTownName(rink);
    const town = townsByName.get(townName) ?? { city, region, lat: 0, lng: 0, rinks: [] };
    town.rinks.push(rink);
    town.lat += (rink.lat - town.lat) / town.rinks.length;
    town.lng += (rink.lng - town.lng) / town.rinks.length;
    townsByName.set(townName, town);
  }
  return [...townsByName.values()].sort(
    (first, second) => second.rinks.length - first.rinks.length,
  );
}

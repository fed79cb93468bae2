import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import { rinkSchema } from '@fresh-sheet/domain/rinks/rink';
import { readDocuments } from '@fresh-sheet/functions/core/documents';
import type { Firestore } from 'firebase-admin/firestore';
import type { z } from 'zod';
import { type Credit, listUniqueCredits } from '../credits';
import type { Position } from '../outline';

const LICENSE = {
  text: 'Open Database License (ODbL) 1.0',
  url: 'https://opendatacommons.org/licenses/odbl/1-0/',
};
const GEONAMES_CREDIT = {
  text: 'Town names: GeoNames, CC BY 4.0',
  url: 'https://www.geonames.org/',
};

/** An allowlist, so that a field about a user, such as `createdBy`, is never published. */
const exportedRinkSchema = rinkSchema.pick({
  id: true,
  name: true,
  alternateNames: true,
  address: true,
  city: true,
  region: true,
  country: true,
  lat: true,
  lng: true,
  timeZone: true,
  surface: true,
  setting: true,
  access: true,
  amenities: true,
  hours: true,
  hoursNote: true,
  phone: true,
  website: true,
  source: true,
});

interface DirectoryExport {
  type: 'FeatureCollection';
  license: Credit;
  credits: Credit[];
  features: {
    type: 'Feature';
    id: string;
    geometry: { type: 'Point'; coordinates: Position };
    properties: Omit<z.infer<typeof exportedRinkSchema>, 'id' | 'lat' | 'lng'>;
  }[];
}

/** Returns the active rinks as GeoJSON, with the credits of all their sources. */
export async function exportDirectory(db: Firestore): Promise<DirectoryExport> {
  const activeRinkQuery = db.collection(COLLECTIONS.rinks).where('status', '==', 'active');
  const rinks = await readDocuments(activeRinkQuery, exportedRinkSchema);
  const sourceCredits = rinks.flatMap((rink) => rink.source?.credits ?? []);

  return {
    type: 'FeatureCollection',
    license: LICENSE,
    credits: listUniqueCredits([...sourceCredits, GEONAMES_CREDIT]),
    features: rinks.map(({ id, lat, lng, ...properties }) => ({
      type: 'Feature',
      id,
      geometry: { type: 'Point', coordinates: [lng, lat] },
      properties,
    })),
  };
}

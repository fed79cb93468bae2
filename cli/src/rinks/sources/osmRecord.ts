import { OSM_CREDIT } from '../credits';
import type { RowResult } from '../sourceRecord';
import { buildRecord } from './buildRecord';
import type { MapFeature } from './mapFeature';
import {
  classifyOsmTags,
  getOsmAccess,
  getOsmSetting,
  isSeasonalVenue,
  listOsmAmenities,
} from './osmTags';

const ALTERNATE_NAME_TAGS = [
  'official_name',
  'alt_name',
  'short_name',
  'old_name',
  'name:en',
  'name:fr',
];

export function buildOsmRecord(feature: MapFeature, sourceName: string): RowResult {
  const { osmId, center, outline, properties: tags } = feature;
  const classification = classifyOsmTags(tags);
  if ('skipReason' in classification) return classification;
  if (!center) return { skipReason: 'no coordinates; query with "out geom" or "out center"' };

  const street = tags['addr:street'];
  return buildRecord({
    key: `osm:${osmId}`,
    sourceName,
    credit: OSM_CREDIT,
    coordinates: center,
    outline,
    surface: classification.surface,
    setting: getOsmSetting(tags),
    access: getOsmAccess(tags),
    amenities: listOsmAmenities(tags),
    isSeasonal: isSeasonalVenue(tags),
    text: {
      name: tags.name,
      alternateNames: ALTERNATE_NAME_TAGS.map((tagName) => tags[tagName]).join(';'),
      address: street && `${tags['addr:housenumber'] ?? ''} ${street}`.trim(),
      city: tags['addr:city'],
      region: tags['addr:state'] ?? tags['addr:province'],
      hours: tags.opening_hours,
      phone: tags.phone ?? tags['contact:phone'],
      website: tags.website ?? tags['contact:website'] ?? tags.url,
    },
  });
}

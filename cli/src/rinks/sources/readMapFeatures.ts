import { decodeText } from '@fresh-sheet/functions/tables/decodeText';
import { InputFileError } from '@fresh-sheet/functions/tables/inputFileError';
import { featureCollectionSchema, parseGeoJsonFeature } from './geoJsonFeatures';
import type { MapFeature } from './mapFeature';
import { isIncompleteReply, overpassReplySchema, parseOverpassElement } from './overpassElements';

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (cause) {
    const detail = String(cause).replace(/\s+/g, ' ');
    throw new InputFileError(`This file is not valid JSON (${detail}).`, { cause });
  }
}

/** Reads an Overpass reply or a GeoJSON FeatureCollection. A malformed entry is null. */
export function readMapFeatures(bytes: Uint8Array): (MapFeature | null)[] {
  const json = parseJson(decodeText(bytes));

  const { data: collection } = featureCollectionSchema.safeParse(json);
  if (collection) return collection.features.map(parseGeoJsonFeature);

  const { data: reply } = overpassReplySchema.safeParse(json);
  if (!reply) {
    throw new InputFileError('Expected Overpass JSON with "elements" or GeoJSON with "features".');
  }
  if (isIncompleteReply(reply)) {
    throw new InputFileError(`This Overpass reply is incomplete: ${reply.remark}`);
  }
  return reply.elements.map(parseOverpassElement);
}

import { buildImportedRink } from '../merging/buildImportedRink';
import { groupRecords } from '../merging/groupRecords';
import { collectRecords } from '../sources/collectRecords';
import { parseOverpassElement } from '../sources/overpassElements';
import { readRinkFile } from '../sources/readRinkFile';

/** Fixtures lie on one meridian in Minneapolis, at `offsetM` meters north of this point. */
const ORIGIN = { lat: 44.97, lon: -93.27 };
const METERS_PER_DEGREE = 111_195;

type Tags = Record<string, string>;
/** Text, or a value to write as JSON, by file name. */
export type Files = Record<string, unknown>;

let nextElementId = 1;

function getPoint(offsetM: number) {
  return { lat: ORIGIN.lat + offsetM / METERS_PER_DEGREE, lon: ORIGIN.lon };
}

export function buildNode(tags: Tags, offsetM = 0) {
  return {
    type: 'node',
    id: nextElementId++,
    ...getPoint(offsetM),
    tags: { leisure: 'ice_rink', ...tags },
  };
}

/** Builds a rectangle that reaches `radiusM` north and south of the origin. */
export function buildWay(tags: Tags, radiusM: number) {
  const span = radiusM / METERS_PER_DEGREE;
  const { lat, lon } = ORIGIN;
  const southWest = { lat: lat - span, lon: lon - span };
  const geometry = [
    southWest,
    { lat: lat - span, lon: lon + span },
    { lat: lat + span, lon: lon + span },
    { lat: lat + span, lon: lon - span },
    southWest,
  ];
  return { type: 'way', id: nextElementId++, geometry, tags };
}

export function buildCsv(
  ...rows: { name: string; offsetM?: number; setting?: string; address?: string }[]
): string {
  const lines = rows.map(({ name, offsetM = 0, setting, address }) => {
    const { lat, lon } = getPoint(offsetM);
    return [name, lat, lon, setting, address].join(',');
  });
  return ['Name,Latitude,Longitude,Setting,Address', ...lines].join('\n');
}

export async function readFiles(files: Files, placeElements: object[] = []) {
  const sources = await Promise.all(
    Object.entries(files).map(async ([sourceFile, content]) => {
      const bytes = Buffer.from(typeof content === 'string' ? content : JSON.stringify(content));
      const rows = await readRinkFile(bytes, { sourceName: sourceFile, credit: null });
      return { sourceFile, rows };
    }),
  );
  return collectRecords(sources, placeElements.map(parseOverpassElement));
}

/** Returns what `--dry-run --json` prints for `files`. */
export async function previewFiles(files: Files, placeElements: object[] = []) {
  const { records, skippedRows } = await readFiles(files, placeElements);
  const rinks = groupRecords(records).map((site) => buildImportedRink(site.records));
  return { rinks, skippedRows };
}

export function previewElements(elements: unknown[], placeElements: object[] = []) {
  return previewFiles({ 'osm.json': { elements } }, placeElements);
}

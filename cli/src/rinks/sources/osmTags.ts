import {
  type Access,
  type Amenity,
  amenitySchema,
  type Setting,
  type Surface,
} from '@fresh-sheet/domain/rinks/rink';
import { foldText } from '@fresh-sheet/domain/text/foldText';
import {
  CURLING_REASON,
  FIELD_HOCKEY_REASON,
  findOtherSportReason,
  inferSetting,
  inferSurface,
  isStatedOutdoor,
  NOT_A_RINK_REASON,
} from '../fields/classification';
import { splitList } from './buildRecord';

type OsmTags = Partial<Record<string, string>>;

const ICE_SPORTS = ['ice hockey', 'ice skating', 'figure skating', 'speed skating'];
const ROLLER_SPORTS = ['roller hockey', 'roller skating', 'inline hockey', 'inline skating'];
/** Deprecated values that can also mean field hockey, floor hockey or skateboarding. */
const AMBIGUOUS_SPORTS = ['hockey', 'skating'];

const CLOSED_VENUE_NAME = /\bclosed\W*$|^(future|former) /i;
const ICE_RINK_NAME = /\bice (arena|rink)\b/i;
const ICE_VENUE_NAME = /\b(ice|icetown|iceplex)\b/i;
const RINK_NAME = /\b(arena|rink)\b/i;
const ROLLER_VENUE_NAME = /\bskate(land)?\b(?! ?park| &)/i;
const ROLLER_BUSINESS_NAME = /\b(skate ?land|wheels)\b/i;
const OPEN_AIR_BUILDING = /^(no|roof|canopy|tent)\b/;

/** The tags whose value "yes" means that a rink has the amenity. */
const AMENITY_TAGS: Record<Amenity, string[]> = {
  lights: ['lit'],
  boards: ['boards'],
  nets: ['goals'],
  skate_rental: ['skate_rental', 'ice_skates:rental', 'rental:ice_skates'],
  sharpening: ['ice_skates:sharpening', 'service:sharpening'],
  locker_rooms: ['changing_room', 'locker_room', 'dressing_room'],
  pro_shop: ['pro_shop'],
  parking: ['parking'],
  food: ['food'],
  wheelchair_access: ['wheelchair'],
};

function listSports(tags: OsmTags): string[] {
  return splitList(tags.sport).map(foldText);
}

function hasSport(tags: OsmTags, sports: string[]): boolean {
  return listSports(tags).some((sport) => sports.includes(sport));
}

/** Decides by name for a sports venue that has no sport tag, or only an ambiguous one. */
function inferVenueSurface(tags: OsmTags): Surface | null {
  const { name = '', sport } = tags;
  if (ICE_RINK_NAME.test(name)) return 'ice';
  if (sport && !hasSport(tags, [...AMBIGUOUS_SPORTS, 'multi'])) return null;
  if (ICE_VENUE_NAME.test(name)) return 'ice';
  if (!hasSport(tags, AMBIGUOUS_SPORTS)) return null;
  if (RINK_NAME.test(name)) return 'ice';
  if (ROLLER_VENUE_NAME.test(name)) return 'roller';
  const isDedicated = listSports(tags).every((value) => AMBIGUOUS_SPORTS.includes(value));
  return isDedicated && name !== '' && !/skate ?park/i.test(name) ? 'ice' : null;
}

function getSurface(tags: OsmTags): Surface | null {
  // Editors have no preset for roller rinks, so many are tagged as ice rinks.
  if (inferSurface(tags.name) === 'roller') return 'roller';
  if (hasSport(tags, ICE_SPORTS)) return 'ice';
  if (hasSport(tags, ROLLER_SPORTS)) return 'roller';
  if (!splitList(tags.leisure).includes('ice_rink')) return inferVenueSurface(tags);
  return ROLLER_BUSINESS_NAME.test(tags.name ?? '') ? (inferSurface(tags.name) ?? 'roller') : 'ice';
}

function isClosedVenue({ name = '', operational_status, disused, abandoned }: OsmTags): boolean {
  const isTaggedClosed =
    operational_status === 'closed' || disused === 'yes' || abandoned === 'yes';
  return isTaggedClosed || CLOSED_VENUE_NAME.test(name);
}

/** Returns the surface of a place to skate, or the reason why the element is not one. */
export function classifyOsmTags(tags: OsmTags): { surface: Surface } | { skipReason: string } {
  const hasSkating =
    hasSport(tags, [...ICE_SPORTS, ...ROLLER_SPORTS, ...AMBIGUOUS_SPORTS]) ||
    ICE_RINK_NAME.test(tags.name ?? '');
  if (!hasSkating && hasSport(tags, ['curling'])) return { skipReason: CURLING_REASON };
  if (!hasSkating && hasSport(tags, ['field hockey'])) return { skipReason: FIELD_HOCKEY_REASON };
  if (!tags.leisure && (tags.shop || tags.route)) return { skipReason: NOT_A_RINK_REASON };
  if (isClosedVenue(tags)) return { skipReason: 'closed or not yet built' };

  const skipReason = findOtherSportReason(tags.name);
  if (skipReason && !hasSport(tags, [...ICE_SPORTS, ...ROLLER_SPORTS])) return { skipReason };

  const surface = getSurface(tags);
  return surface ? { surface } : { skipReason: NOT_A_RINK_REASON };
}

export function isEnclosedBuilding({ building }: OsmTags): boolean {
  return building !== undefined && !OPEN_AIR_BUILDING.test(building);
}

export function isSeasonalVenue({ seasonal }: OsmTags): boolean {
  return seasonal !== undefined && seasonal !== 'no';
}

/** Checks the evidence from strongest to weakest. Many arenas are seasonal, so that comes last. */
export function getOsmSetting(tags: OsmTags): Setting | null {
  if (tags.indoor) return tags.indoor === 'no' ? 'outdoor' : 'indoor';
  if (isStatedOutdoor(tags.name) || isStatedOutdoor(tags.location)) return 'outdoor';
  if (isEnclosedBuilding(tags) || tags.location === 'indoor') return 'indoor';
  if (tags.building || tags.natural || tags.covered === 'no') return 'outdoor';
  if (tags.leisure === 'sports_hall') return 'indoor';
  return inferSetting(tags.name) ?? (isSeasonalVenue(tags) ? 'outdoor' : null);
}

export function getOsmAccess({ access }: OsmTags): Access | null {
  if (!access || access === 'unknown') return null;
  return ['private', 'no', 'members'].includes(access) ? 'private' : 'public';
}

export function listOsmAmenities(tags: OsmTags): Amenity[] {
  return amenitySchema.options.filter((amenity) =>
    AMENITY_TAGS[amenity].some((tagName) => tags[tagName] === 'yes'),
  );
}

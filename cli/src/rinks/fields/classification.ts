// What a rink's name or type says about it. The patterns match folded text.
import type { Setting, Surface } from '@fresh-sheet/domain/rinks/rink';
import { foldText } from '@fresh-sheet/domain/text/foldText';

export const CURLING_REASON = 'curling-only venue';
export const FIELD_HOCKEY_REASON = 'field hockey venue';
export const NOT_A_RINK_REASON = 'not a skating rink';

const SKATING_VENUE = /\b(arenas?|hockey|skating)\b/;
const ANCILLARY_FACILITY =
  /\b(parking lot|stationnement|tennis court|ball diamond)\b|^(soccer|open space)\b/;
const TOTAL_ROW = /^(sub ?|grand )?totals?$/;
const ORGANIZATION =
  /\bhockey (league|association|club|tournament|hall of fame|ltd)$|^(tournoi|classique) |\bhockey ?sticks?\b/;

const ROLLER_SURFACE =
  /\b(roller\w*|inline|in line|(ball|dek|deck) ?hockey|hockey courts?)\b|^street hockey/;
const ICE_SURFACE = /\b(ice|glace)\b(?! roller)/;

const OUTDOOR_STATEMENT = /\b(outdoors?|outside|exterieure?)\b/;
const INDOOR_EVIDENCE = /\b(indoors?|inside|interieure?|arenas?)\b/;
const OUTDOOR_EVIDENCE = /\b(natural|lagoon|iceway|skat(e|ing) (trail|pond))\b/;

/** Returns the skip reason for a curling or field hockey venue, or null for any other. */
export function findOtherSportReason(description = ''): string | null {
  const text = foldText(description);
  if (/\bcurling\b/.test(text) && !SKATING_VENUE.test(text)) return CURLING_REASON;
  return /\bfield hockey\b/.test(text) ? FIELD_HOCKEY_REASON : null;
}

/** Lists that were compiled by keyword include an arena's parking lot and its tenants' offices. */
export function isNonRinkName(name: string): boolean {
  const text = foldText(name);
  return [ANCILLARY_FACILITY, ORGANIZATION, TOTAL_ROW].some((pattern) => pattern.test(text));
}

/** A venue that offers both surfaces counts as ice. */
export function inferSurface(description = ''): Surface | null {
  const text = foldText(description);
  if (ICE_SURFACE.test(text)) return 'ice';
  return ROLLER_SURFACE.test(text) ? 'roller' : null;
}

export function isStatedOutdoor(description = ''): boolean {
  return OUTDOOR_STATEMENT.test(foldText(description));
}

export function inferSetting(description = ''): Setting | null {
  if (isStatedOutdoor(description)) return 'outdoor';
  const text = foldText(description);
  if (INDOOR_EVIDENCE.test(text)) return 'indoor';
  return OUTDOOR_EVIDENCE.test(text) ? 'outdoor' : null;
}

import type { Access, Amenity, Rink, Setting, Surface } from './rink';

export const SURFACE_LABELS: Record<Surface, string> = { ice: 'Ice', roller: 'Roller' };

/** The noun for what people skate on, as in "How's the ice?" and "How's the surface?". */
export const SURFACE_NOUNS: Record<Surface, string> = { ice: 'ice', roller: 'surface' };

export const SETTING_LABELS: Record<Setting, string> = { indoor: 'Indoor', outdoor: 'Outdoor' };

export const ACCESS_LABELS: Record<Access, string> = { public: 'Public', private: 'Private' };

export const AMENITY_LABELS: Record<Amenity, string> = {
  lights: 'Lights',
  boards: 'Boards',
  nets: 'Nets',
  skate_rental: 'Skate rental',
  sharpening: 'Sharpening',
  locker_rooms: 'Locker rooms',
  pro_shop: 'Pro shop',
  parking: 'Parking',
  food: 'Food',
  wheelchair_access: 'Wheelchair access',
};

/** Returns "Outdoor ice" or "Indoor roller", or "Ice rink" when the setting is unknown. */
export function formatRinkType({ surface, setting }: Pick<Rink, 'surface' | 'setting'>): string {
  if (!setting) return `${SURFACE_LABELS[surface]} rink`;
  return `${SETTING_LABELS[setting]} ${SURFACE_LABELS[surface].toLowerCase()}`;
}

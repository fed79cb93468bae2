import type { Amenity } from '@fresh-sheet/domain/rinks/rink';
import type { IconName } from '@/components/ui/Icon';

export const AMENITY_ICONS: Record<Amenity, IconName> = {
  lights: 'bulb-outline',
  boards: 'tablet-landscape-outline',
  nets: 'grid-outline',
  skate_rental: 'pricetag-outline',
  sharpening: 'construct-outline',
  locker_rooms: 'shirt-outline',
  pro_shop: 'storefront-outline',
  parking: 'car-outline',
  food: 'cafe-outline',
  wheelchair_access: 'accessibility-outline',
};

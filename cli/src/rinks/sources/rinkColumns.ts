import type { Cells } from '@fresh-sheet/functions/tables/columns';

const LATITUDE_ALIASES = ['Latitude', 'Lat', 'Y'];
const LONGITUDE_ALIASES = ['Longitude', 'Lng', 'Lon', 'Long', 'X'];

/** The columns of a table. Each amenity can be a yes/no column, or an item under "Amenities". */
export const TABLE_COLUMNS = {
  name: {
    aliases: [
      'Name',
      'Public Name',
      'Rink Name',
      'Facility Name',
      'Arena Name',
      'Location Name',
      'Site Name',
      'Venue Name',
      'Rink',
      'Facility',
      'Arena',
      'Venue',
      'Title',
      'Asset Name',
      'Park Name',
      'Nom',
    ],
    isRequired: true,
  },
  lat: { aliases: LATITUDE_ALIASES, isRequired: true },
  lng: { aliases: LONGITUDE_ALIASES, isRequired: true },
  alternateNames: {
    aliases: ['Alternate Names', 'Alternate Name', 'Alt Name', 'Parent Asset Name'],
  },
  address: { aliases: ['Address', 'Street Address', 'Address 1', 'Street', 'Adresse'] },
  city: { aliases: ['City', 'Town', 'Municipality', 'Ville'] },
  region: {
    aliases: [
      'State',
      'Province',
      'State/Province',
      'Province/State',
      'Prov/Terr',
      'Prov',
      'Region',
    ],
  },
  timeZone: { aliases: ['Time Zone', 'TZ'] },
  type: {
    aliases: ['Type', 'Rink Type', 'Facility Type', 'ODRSF Facility Type', 'Ice Pad Type', 'Sport'],
  },
  surface: { aliases: ['Surface', 'Surface Type'] },
  setting: { aliases: ['Setting', 'Indoor/Outdoor'] },
  isIndoor: { aliases: ['Indoor'] },
  access: { aliases: ['Access', 'Public/Private'] },
  hours: { aliases: ['Hours', 'Opening Hours', 'Hours of Operation'] },
  phone: { aliases: ['Phone', 'Phone Number', 'Telephone', 'Tel'] },
  website: { aliases: ['Website', 'URL', 'Web', 'Homepage'] },
  amenities: { aliases: ['Amenities', 'Features'] },
  lights: { aliases: ['Lights', 'Lit', 'Lighting', 'Rink is Lit'] },
  boards: { aliases: ['Boards', 'Boards (Ice Rink)'] },
  nets: { aliases: ['Nets', 'Goals'] },
  skate_rental: { aliases: ['Skate Rental', 'Skate Rentals', 'Rentals'] },
  sharpening: { aliases: ['Sharpening', 'Skate Sharpening'] },
  locker_rooms: { aliases: ['Locker Rooms', 'Change Rooms', 'Dressing Rooms'] },
  pro_shop: { aliases: ['Pro Shop'] },
  parking: { aliases: ['Parking'] },
  food: { aliases: ['Food', 'Concession', 'Concessions', 'Snack Bar'] },
  wheelchair_access: {
    aliases: ['Wheelchair Access', 'Wheelchair Accessible', 'Wheelchair', 'Accessible'],
  },
};

/** The properties of a GeoJSON feature, whose coordinates normally come from its geometry. */
export const FEATURE_COLUMNS = {
  ...TABLE_COLUMNS,
  lat: { aliases: LATITUDE_ALIASES },
  lng: { aliases: LONGITUDE_ALIASES },
};

export type RinkCells = Cells<keyof typeof TABLE_COLUMNS>;

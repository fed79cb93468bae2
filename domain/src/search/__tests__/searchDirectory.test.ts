import { buildListedRink } from '../../../../tests/support/directoryBuilders';
import type { Coordinates } from '../../geo/coordinates';
import { formatTownName } from '../../geo/town';
import { searchDirectory } from '../searchDirectory';
import { buildSearchIndex, sortSearchIndex } from '../searchIndex';

const PAULDING = { lat: 41.14, lng: -84.58 };
const PORTLAND_MAINE = { lat: 43.66, lng: -70.26 };
const PORTLAND_OREGON = { lat: 45.52, lng: -122.68 };

const index = buildSearchIndex(
  [
    { name: 'Harbour Rink', city: "St. John's", region: 'NL' },
    { name: 'Aréna du Sacré-Cœur', city: 'Lévis', region: 'QC' },
    { name: 'Centre de glaces', city: 'Sainte-Foy', region: 'QC' },
    { name: 'Highland Arena', city: 'Saint Paul', region: 'MN' },
    { name: 'State Street Rink', city: 'Paulding', region: 'OH', ...PAULDING },
    {
      name: 'Parade Ice Garden',
      alternateNames: ['Kenwood Dome'],
      city: 'Minneapolis',
      region: 'MN',
    },
    { name: 'Riverside Arena', city: 'Portland', region: 'OR', ...PORTLAND_OREGON },
    { name: 'Memorial Coliseum', city: 'Portland', region: 'OR', ...PORTLAND_OREGON },
    { name: 'Riverside Community Skating Pond', city: 'Portland', region: 'ME', ...PORTLAND_MAINE },
    { name: 'Park Cedar Rink', city: 'Toronto', region: 'ON' },
    { name: 'Cedar Park Rink', city: 'Toronto', region: 'ON' },
  ].map(buildListedRink),
);

function searchTowns(text: string, origin: Coordinates = PAULDING): string[] {
  return searchDirectory(sortSearchIndex(index, origin), text).towns.map(formatTownName);
}

function searchRinks(text: string, origin: Coordinates = PAULDING): string[] {
  return searchDirectory(sortSearchIndex(index, origin), text).rinks.map(({ name }) => name);
}

describe('town search', () => {
  it.each([
    ['St. John’s ', "St. John's, NL"],
    ['st johns', "St. John's, NL"],
    ['saint john', "St. John's, NL"],
    ['levis', 'Lévis, QC'],
    ['st paul', 'Saint Paul, MN'],
    ['ste foy', 'Sainte-Foy, QC'],
    ['mineapolis', 'Minneapolis, MN'],
    ['mineap', 'Minneapolis, MN'],
    ['tornoto', 'Toronto, ON'],
    ['portland maine', 'Portland, ME'],
  ])('resolves "%s" to %s', (text, townName) => {
    expect(searchTowns(text)).toEqual([townName]);
  });

  it('offers both Portlands, the nearer one first', () => {
    expect(searchTowns('portland', PORTLAND_MAINE)).toEqual(['Portland, ME', 'Portland, OR']);
    expect(searchTowns('portland', PORTLAND_OREGON)).toEqual(['Portland, OR', 'Portland, ME']);
  });

  it('ranks the town with more rinks first when there is no origin', () => {
    const { towns } = searchDirectory(index, 'portland');

    expect(towns.map(({ region }) => region)).toEqual(['OR', 'ME']);
  });

  it('ranks a whole word above the start of a nearer word', () => {
    expect(searchTowns('paul')).toEqual(['Saint Paul, MN', 'Paulding, OH']);
  });

  it('ranks the exact name above a nearer name that contains it', () => {
    const twinCitiesIndex = buildSearchIndex([
      buildListedRink({ city: 'Saint Paul Park', ...PAULDING }),
      buildListedRink({ city: 'Saint Paul' }),
    ]);

    const { towns } = searchDirectory(sortSearchIndex(twinCitiesIndex, PAULDING), 'st paul');

    expect(towns.map(({ city }) => city)).toEqual(['Saint Paul', 'Saint Paul Park']);
  });

  it('restricts towns and rinks to a region code after a comma', () => {
    expect(searchTowns('portland, me')).toEqual(['Portland, ME']);
    expect(searchRinks('portland, me')).toEqual(['Riverside Community Skating Pond']);
  });
});

describe('rink search', () => {
  it.each([
    ['center', 'Centre de glaces'],
    ['centr', 'Centre de glaces'],
    ['sacre coeur', 'Aréna du Sacré-Cœur'],
    ['kenwood', 'Parade Ice Garden'],
    ['minneapolis parade', 'Parade Ice Garden'],
    ['ice rinks in levis', 'Aréna du Sacré-Cœur'],
    ['highland skating rink', 'Highland Arena'],
    ['colliseum', 'Memorial Coliseum'],
  ])('resolves "%s" to %s', (text, name) => {
    expect(searchRinks(text)).toEqual([name]);
  });

  it('ranks a rink in Saint Paul above a nearer one in Paulding for "st paul"', () => {
    expect(searchRinks('st paul')).toEqual(['Highland Arena', 'State Street Rink']);
  });

  it('ranks the nearer of two equal matches first, although its name is longer', () => {
    expect(searchRinks('riverside', PORTLAND_MAINE)).toEqual([
      'Riverside Community Skating Pond',
      'Riverside Arena',
    ]);
  });

  it('ranks words in the typed order first', () => {
    expect(searchRinks('cedar park')).toEqual(['Cedar Park Rink', 'Park Cedar Rink']);
  });

  it.each(['zamboni', 'cedar zamboni', '(*?', '🏒', 'constructor'])(
    'finds nothing for "%s"',
    (text) => {
      expect(searchRinks(text)).toEqual([]);
    },
  );

  it('suggests the nearest rink for blank text', () => {
    expect(searchRinks(' ')[0]).toBe('State Street Rink');
  });
});

import { findPlace } from '../findPlace';

describe('findPlace', () => {
  it.each([
    ['Detroit', 'MI', 'US', 'America/Detroit', 42.3316, -83.0466],
    ['Windsor', 'ON', 'CA', 'America/Toronto', 42.3166, -83.0361],
    ['Sault Ste. Marie', 'MI', 'US', 'America/Detroit', 46.4977, -84.3476],
    ['Sault Ste. Marie', 'ON', 'CA', 'America/Toronto', 46.513, -84.337],
    ['Calais', 'ME', 'US', 'America/New_York', 45.1889, -67.2786],
    ['St. Stephen', 'NB', 'CA', 'America/Moncton', 45.1946, -67.2756],
    ['Fargo', 'ND', 'US', 'America/Chicago', 46.8772, -96.7878],
    ['Moorhead', 'MN', 'US', 'America/Chicago', 46.8738, -96.7678],
    ['Kansas City', 'KS', 'US', 'America/Chicago', 39.114, -94.627],
    ['Kansas City', 'MO', 'US', 'America/Chicago', 39.082, -94.582],
    ['New York', 'NY', 'US', 'America/New_York', 40.7477, -74.0106],
    ['Hoboken', 'NJ', 'US', 'America/New_York', 40.744, -74.032],
    ['Ottawa', 'ON', 'CA', 'America/Toronto', 45.4236, -75.7009],
    ['Gatineau', 'QC', 'CA', 'America/Toronto', 45.436, -75.7225],
    ['Campbellton', 'NB', 'CA', 'America/Moncton', 48.007, -66.673],
    ['Pointe-à-la-Croix', 'QC', 'CA', 'America/Toronto', 48.02, -66.69],
  ])('puts %s, %s on its own side of the border', (city, region, country, timeZone, lat, lng) => {
    expect(findPlace({ lat, lng })).toEqual({ city, region, country, timeZone });
  });

  it.each([
    ['Central Park', 'New York', 40.7679, -73.9745],
    ['Scarborough', 'Toronto', 43.7734, -79.2576],
    ['Etobicoke', 'Toronto', 43.65, -79.58],
    ['Lincoln Park', 'Chicago', 41.9217, -87.6478],
  ])('names the city of %s as %s', (_, expectedCity, lat, lng) => {
    expect(findPlace({ lat, lng })?.city).toBe(expectedCity);
  });

  it.each([
    ['Edina', 44.88, -93.36],
    ['Mississauga', 43.589, -79.644],
    ['Mississauga', 43.556, -79.582],
    ['Jenkintown', 40.085, -75.128],
  ])('keeps the suburb %s apart from its big neighbor', (expectedCity, lat, lng) => {
    expect(findPlace({ lat, lng })?.city).toBe(expectedCity);
  });

  it('resolves a hamlet whose time zone has no listed town', () => {
    expect(findPlace({ lat: 74.697, lng: -94.83 })).toMatchObject({
      region: 'NU',
      timeZone: 'America/Resolute',
    });
  });

  it.each([
    ['Tijuana', 32.52, -117.03],
    ['the mid-Atlantic', 40, -40],
    ['the South Pole', -90, 0],
  ])('returns null for %s', (_, lat, lng) => {
    expect(findPlace({ lat, lng })).toBeNull();
  });

  it('follows statedRegion on the bank of a border river', () => {
    expect(findPlace({ lat: 46.8606, lng: -96.779 }, 'MN')).toMatchObject({
      city: 'Moorhead',
      region: 'MN',
    });
  });

  it('ignores a statedRegion that is far away', () => {
    expect(findPlace({ lat: 44.98, lng: -93.27 }, 'MI')?.region).toBe('MN');
  });

  it('ignores a statedRegion across the national border', () => {
    expect(findPlace({ lat: 42.3166, lng: -83.0361 }, 'MI')?.region).toBe('ON');
  });
});

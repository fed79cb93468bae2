import { areSimilarNames, findSimilarRinks } from '../similarRinks';

describe('areSimilarNames', () => {
  it.each([
    ['Memorial Arena', 'Memorial Ice Arena'],
    ['St. Michael’s Rink', "Saint Michael's Arena"],
    ['Maple Grove Arena', 'Maplegrove Arena'],
    ['Aréna Émile-Roy', 'Centre sportif Emile Roy'],
    ['Harry R. Lund Ice Rink', 'Harry Lund Park'],
  ])('matches "%s" and "%s"', (firstName, secondName) => {
    expect(areSimilarNames(firstName, secondName)).toBe(true);
  });

  it.each([
    ['Cedar Park Rink', 'Birch Park Rink'],
    ['North Cedar Arena', 'South Cedar Arena'],
    ['Community Arena', 'Cedar Community Arena'],
  ])('does not match "%s" and "%s"', (firstName, secondName) => {
    expect(areSimilarNames(firstName, secondName)).toBe(false);
  });
});

describe('findSimilarRinks', () => {
  const candidate = { name: 'Memorial Ice Arena', lat: 45, lng: -93 };
  const neighbor = { name: 'Memorial Arena', alternateNames: [], lat: 45.0003, lng: -93 };

  it('finds a similar name 30 m away', () => {
    expect(findSimilarRinks(candidate, [neighbor])).toEqual([neighbor]);
  });

  it('finds a rink by an alternate name', () => {
    const renamedRink = { ...neighbor, name: 'Sponsor Centre', alternateNames: ['Memorial Arena'] };

    expect(findSimilarRinks(candidate, [renamedRink])).toEqual([renamedRink]);
  });

  it('ignores a similar name 1 km away', () => {
    expect(findSimilarRinks(candidate, [{ ...neighbor, lat: 45.009 }])).toEqual([]);
  });
});

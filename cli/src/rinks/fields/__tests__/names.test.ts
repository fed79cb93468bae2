import { parseName, removeSheetNumber } from '../names';

describe('parseName', () => {
  it.each([
    ['Cedar Arena - Indoor Ice Pad ( 1)', 'Cedar Arena'],
    ['Ice Rink Natural Cedar Park', 'Cedar Park Natural Ice Rink'],
    ['CEDAR PARK ICE RINK', 'Cedar Park Ice Rink'],
    ['cedar hill', 'Cedar Hill'],
    ['Rj Lund Cc And Rink Of The North', 'RJ Lund CC and Rink of the North'],
    ['Cedar Lk Gdns Arena', 'Cedar Lk Gdns Arena'],
    ['Cedar Square (Seasonal)', 'Cedar Square'],
    ['Cedar Skating Center, Inc.', 'Cedar Skating Center'],
    ['Mcleod Arena', 'McLeod Arena'],
    ["Parc De L'Étang", "Parc de l'Étang"],
    ['King\u0092S Square', "King's Square"],
  ])('cleans "%s" to "%s"', (text, expected) => {
    expect(parseName(text)).toBe(expected);
  });

  it.each([
    'The Rink',
    'Olympic Arena',
    'Skate 3 Ice Arena',
    'Pier 8',
    'YMCA',
    'iceWorks',
    'Sk8 Town',
    'St Clair Arena',
  ])('keeps "%s"', (name) => {
    expect(parseName(name)).toBe(name);
  });

  it.each([
    '',
    'Rink 1',
    'Rink B',
    'East Rink',
    'Outdoor Skating Rink',
    'Eas2',
    'Winter Ice Rink',
    'Ice Rink (seasonal)',
    'Building 7',
  ])('finds no name in "%s"', (text) => {
    expect(parseName(text)).toBeNull();
  });
});

describe('removeSheetNumber', () => {
  it.each(['Cedar Rink 2', 'Cedar Rink (2)', 'Cedar Rink #2', 'Cedar Rink - Pad B'])(
    'removes it from "%s"',
    (name) => {
      expect(removeSheetNumber(name)).toBe('Cedar Rink');
    },
  );
});

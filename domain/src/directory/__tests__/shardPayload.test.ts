import { buildDailyHours, buildListedRink } from '../../../../tests/support/directoryBuilders';
import { decodeShardPayload, encodeShardPayload } from '../shardPayload';

describe('shard payload', () => {
  it('keeps every field through a round trip', () => {
    const rink = buildListedRink({
      name: 'Aréna "Le Nord"',
      alternateNames: ['North Arena'],
      amenities: ['lights', 'wheelchair_access'],
      hours: {
        ...buildDailyHours(360, 1320),
        sat: [{ openMinute: 480, closeMinute: 1500 }],
        sun: [],
      },
      hasSchedule: true,
      photoUrl: 'photo/p1',
      averageRating: 4.4,
    });

    expect(decodeShardPayload(encodeShardPayload([rink]))).toEqual([rink]);
  });

  it('gives the same text for the same rinks in another order', () => {
    const first = buildListedRink({ hours: buildDailyHours(360, 1320) });
    const second = buildListedRink({ hours: buildDailyHours(540, 1260) });

    expect(encodeShardPayload([second, first])).toBe(encodeShardPayload([first, second]));
  });

  it('still reads a row of format version 1, which phones have stored', () => {
    const payload =
      '{"days":[],"rows":[["r1","Pond",[],"Ely","MN","US",47.9,-91.8,"America/Chicago","ice",null,"public",1023,null,false,null,null]]}';

    expect(decodeShardPayload(payload)).toMatchObject([
      {
        name: 'Pond',
        city: 'Ely',
        lng: -91.8,
        setting: null,
        amenities: [
          'lights',
          'boards',
          'nets',
          'skate_rental',
          'sharpening',
          'locker_rooms',
          'pro_shop',
          'parking',
          'food',
          'wheelchair_access',
        ],
      },
    ]);
  });
});

import { buildListedRink } from '../../../../tests/support/directoryBuilders';
import { buildDirectory, decodeShard } from '../directory';
import { encodeRatingsPayload, encodeShardPayload } from '../shardPayload';

function decodePayload(id: string, payload: string) {
  return decodeShard({ id, formatVersion: 1, hash: 'hash', payload });
}

describe('buildDirectory', () => {
  it('takes star averages from the ratings shard', () => {
    const rinks = [buildListedRink({ id: 'r1' }), buildListedRink({ id: 'r2' })];

    const directory = buildDirectory([
      decodePayload('s', encodeShardPayload(rinks)),
      decodePayload('ratings', encodeRatingsPayload({ r2: 4.5 })),
    ]);

    expect(directory.rinks.map(({ averageRating }) => averageRating)).toEqual([null, 4.5]);
  });

  it('keeps the star average in a row that version 1.0.0 stored', () => {
    const payload =
      '{"days":[],"rows":[["r1","Pond",[],"Ely","MN","US",47.9,-91.8,"America/Chicago","ice",null,"public",0,null,false,null,4.2]]}';

    const directory = buildDirectory([decodePayload('s', payload)]);

    expect(directory.rinks).toMatchObject([{ id: 'r1', averageRating: 4.2 }]);
  });
});

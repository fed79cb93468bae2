import type { Rink } from '../rinks/rink';

/** What a session needs to know of its rink. Both a `Rink` and a directory row satisfy it. */
export type SessionRink = Pick<
  Rink,
  'id' | 'name' | 'city' | 'region' | 'lat' | 'lng' | 'timeZone'
> &
  Partial<Pick<Rink, 'address' | 'phone' | 'website'>>;

import { type FavoriteOptions, formatFavoriteOptions } from '../favorite';

describe('formatFavoriteOptions', () => {
  it.each<[FavoriteOptions, string]>([
    [{ notify: false, sessionTypes: ['league'] }, 'Muted'],
    [{ notify: true, sessionTypes: [] }, 'All updates'],
    [{ notify: true, sessionTypes: ['stick_and_puck'] }, 'Stick & puck'],
    [{ notify: true, sessionTypes: ['league', 'lessons'] }, '2 session types'],
  ])('formats %j as "%s"', (options, expected) => {
    expect(formatFavoriteOptions(options)).toBe(expected);
  });
});

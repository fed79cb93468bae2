import { buildInterval, DEFAULT_HOURS } from '../hoursEditing';
import { rinkEditSchema } from '../rinkEdit';

describe('rinkEditSchema', () => {
  it('adds no field that the edit lacks', () => {
    expect(rinkEditSchema.parse({})).toStrictEqual({});
  });

  it('reads blank text as unknown', () => {
    expect(rinkEditSchema.parse({ phone: ' ', website: '' })).toEqual({
      phone: null,
      website: null,
    });
  });

  it.each([
    ['lakeview.example.com', 'https://lakeview.example.com'],
    ['http://lakeview.example.com/ice?pad=a', 'http://lakeview.example.com/ice?pad=a'],
  ])('reads the website %s', (website, expected) => {
    expect(rinkEditSchema.parse({ website })).toEqual({ website: expected });
  });

  it.each([
    'lakeview',
    'our rink.ca',
    'info@example.com',
    'javascript:alert(1)',
    'ftp://example.com',
  ])('rejects the website %s', (website) => {
    expect(rinkEditSchema.safeParse({ website }).error?.issues[0]?.message).toBe(
      'Enter a web address, like lakeviewarena.ca.',
    );
  });

  it('names the day whose intervals overlap', () => {
    const hours = { ...DEFAULT_HOURS, wed: [buildInterval(540, 720), buildInterval(700, 900)] };

    expect(rinkEditSchema.safeParse({ hours }).error?.issues[0]?.message).toBe(
      "Some of Wednesday's hours overlap.",
    );
  });
});

describe('buildInterval', () => {
  it('closes on the next day when the closing time is the earlier one', () => {
    expect(buildInterval(18 * 60, 60)).toEqual({ openMinute: 1080, closeMinute: 1500 });
  });

  it('returns to the same day when the opening time moves before the closing time', () => {
    expect(buildInterval(30, 1500)).toEqual({ openMinute: 30, closeMinute: 60 });
  });
});

import { emailSchema } from '../email';

it('trims and lower-cases an address', () => {
  expect(emailSchema.parse('  Skater@Example.COM ')).toBe('skater@example.com');
});

it.each(['skater', 'skater@example.com?cc=other@example.com', 'a@example.com\nBcc: b@example.com'])(
  'rejects %j',
  (input) => {
    expect(emailSchema.safeParse(input).success).toBe(false);
  },
);

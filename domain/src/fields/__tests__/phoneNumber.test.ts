import { formatPhoneNumber, phoneNumberSchema } from '../phoneNumber';

it.each(['4165550123', '(416) 555-0123', ' 416.555.0123 ', '1-416-555-0123', '+1 416 555 0123'])(
  'converts "%s" to E.164',
  (input) => {
    expect(phoneNumberSchema.parse(input)).toBe('+14165550123');
  },
);

it.each(['555-0123', 'call me', ''])('rejects "%s" with a message for the user', (input) => {
  expect(phoneNumberSchema.safeParse(input).error.issues[0].message).toBe(
    'Enter a phone number with its area code.',
  );
});

it('formats a North American number without its country code', () => {
  expect(formatPhoneNumber('+14165550123')).toBe('(416) 555-0123');
});

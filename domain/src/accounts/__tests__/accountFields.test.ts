import { signUpFormSchema } from '../accountContracts';
import { getCanonicalEmail } from '../canonicalEmail';
import { extractEmailCode } from '../emailCode';

describe('extractEmailCode', () => {
  it.each([
    ['481', '481'],
    ['481 906', '481906'],
    ['48190677', '481906'],
    ['Expires in 10 minutes: 481906', '481906'],
  ])('reads "%s" as "%s"', (text, expectedCode) => {
    expect(extractEmailCode(text)).toBe(expectedCode);
  });
});

describe('getCanonicalEmail', () => {
  it.each([
    ['sam+rink@example.com', 'sam@example.com'],
    ['s.a.m+2@googlemail.com', 'sam@gmail.com'],
    ['sam.roy@example.com', 'sam.roy@example.com'],
  ])('maps %s to %s', (email, expectedEmail) => {
    expect(getCanonicalEmail(email)).toBe(expectedEmail);
  });
});

describe('displayName', () => {
  const schema = signUpFormSchema.shape.displayName;

  it.each(['Chloé O’Neil', '王芳', 'Goalie 🥅', 'é'.repeat(60)])('accepts %j', (displayName) => {
    expect(schema.safeParse(displayName).success).toBe(true);
  });

  it.each(['  ', '\u200B', 'Sam\nRoy', 'Sam\u202EyoR', 'a'.repeat(61)])(
    'rejects %j',
    (displayName) => {
      expect(schema.safeParse(displayName).success).toBe(false);
    },
  );
});

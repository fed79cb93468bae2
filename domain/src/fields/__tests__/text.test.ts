import { countCharacters, createPublicTextSchema, createTextSchema } from '../text';

it('counts an emoji as one character', () => {
  expect(countCharacters('🏒')).toBe(1);
});

it('counts a letter with a combining accent as one character', () => {
  expect(countCharacters('e\u0301')).toBe(1);
});

it('accepts 280 emoji under a limit of 280', () => {
  expect(createTextSchema({ maxLength: 280 }).safeParse('🏒'.repeat(280)).success).toBe(true);
});

it('rejects 281 emoji under a limit of 280', () => {
  expect(createTextSchema({ maxLength: 280 }).safeParse('🏒'.repeat(281)).success).toBe(false);
});

it('does not count surrounding spaces toward the minimum length', () => {
  const schema = createTextSchema({ minLength: 10, maxLength: 100 });

  expect(schema.safeParse('   short   ').success).toBe(false);
});

it('rejects abusive words in public text', () => {
  const result = createPublicTextSchema({ maxLength: 100 }).safeParse('fuck this rink');

  expect(result.error.issues[0].message).toBe('Please leave out offensive language.');
});

it('drops half of an emoji and keeps a whole one', () => {
  expect(createTextSchema({ maxLength: 10 }).parse('Go 🏒\ud83c')).toBe('Go 🏒');
});

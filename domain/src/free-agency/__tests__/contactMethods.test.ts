import { buildContactLink } from '../contactLink';
import { type ContactMethods, contactMethodsInputSchema } from '../contactMethods';

describe('contactMethodsInputSchema', () => {
  it.each(['416 555 0123', '(416) 555-0123', '1-416-555-0123', '+1 416.555.0123', ' 4165550123 '])(
    'stores %p in E.164 form',
    (phone) => {
      const methods = contactMethodsInputSchema.parse({ kinds: ['text'], phone, email: null });

      expect(methods.phone).toBe('+14165550123');
    },
  );

  it('drops the value of a disabled method without validating it', () => {
    const input = { kinds: ['email'], phone: '41', email: 'Sam@Example.com' };

    expect(contactMethodsInputSchema.parse(input)).toEqual({
      kinds: ['email'],
      phone: null,
      email: 'sam@example.com',
    });
  });

  it.each([
    ['kinds', []],
    ['phone', ['call']],
    ['email', ['email']],
  ])('reports a missing value on %s', (fieldName, kinds) => {
    const { error } = contactMethodsInputSchema.safeParse({ kinds, phone: null, email: null });

    expect(error?.issues).toMatchObject([{ path: [fieldName] }]);
  });
});

describe('buildContactLink', () => {
  const methods: ContactMethods = {
    kinds: ['call', 'text', 'email'],
    phone: '+14165550123',
    email: 'sam+hockey@example.com',
  };

  it.each([
    ['call', 'tel:+14165550123'],
    ['text', 'sms:+14165550123'],
    ['email', 'mailto:sam%2Bhockey@example.com'],
  ] as const)('links %s to %s', (kind, expectedUrl) => {
    expect(buildContactLink(methods, kind)?.url).toBe(expectedUrl);
  });

  it('gives no call link for a number that takes only texts', () => {
    expect(buildContactLink({ ...methods, kinds: ['text'] }, 'call')).toBeNull();
  });
});

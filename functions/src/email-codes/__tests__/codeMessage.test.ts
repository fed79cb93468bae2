import { buildCodeMessage } from '../codeMessage';

const email = 'sam@example.com';

describe('buildCodeMessage', () => {
  it('puts the code in the subject and in both bodies', () => {
    expect(buildCodeMessage({ purpose: 'sign_in', email }, '048190')).toEqual({
      to: 'sam@example.com',
      subject: '048190 is your Fresh Sheet code',
      text: expect.stringContaining('\n048190\n'),
      html: expect.stringContaining('>048190<'),
    });
  });

  it('escapes markup in rinkName', () => {
    const { html } = buildCodeMessage({ purpose: 'claim', email }, '048190', '<a>Arena</a>');

    expect(html).toContain('your claim to &lt;a&gt;Arena&lt;/a&gt;.');
  });
});

const GMAIL_DOMAINS = ['gmail.com', 'googlemail.com'];

/**
 * Returns one spelling for all aliases of a lower-case `email`: without a "+tag", and for Gmail
 * without dots. It identifies a person for referrals; mail and sign-in use the address as typed.
 */
export function getCanonicalEmail(email: string): string {
  const [localPart = '', domain = ''] = email.split('@');
  const untaggedLocalPart = localPart.replace(/\+.*/, '');
  if (GMAIL_DOMAINS.includes(domain)) return `${untaggedLocalPart.replaceAll('.', '')}@gmail.com`;
  return `${untaggedLocalPart}@${domain}`;
}

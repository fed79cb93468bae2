import { getWebsiteHost } from '../rinks/website';

export type DomainMatch = 'match' | 'parent_domain' | 'mismatch' | 'no_website';

/**
 * Compares a claimant's e-mail domain with a rink's website. 'parent_domain' is weaker than 'match':
 * it fits a city's staff, but also any customer of a host that gives each site a subdomain.
 */
export function compareEmailDomain(email: string, website: string | null): DomainMatch {
  if (!website) return 'no_website';
  const emailDomain = email.slice(email.lastIndexOf('@') + 1).toLowerCase();
  const websiteHost = getWebsiteHost(website);
  if (emailDomain === websiteHost || emailDomain.endsWith(`.${websiteHost}`)) return 'match';
  return websiteHost.endsWith(`.${emailDomain}`) ? 'parent_domain' : 'mismatch';
}

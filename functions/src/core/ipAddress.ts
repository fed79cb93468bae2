import type { Request } from 'firebase-functions/https';
import ipaddr from 'ipaddr.js';

/** Google's front end appends the peer's address; earlier entries come from the client. */
export function getIpAddress(request: Request): string {
  const forwardedAddress = request.get('x-forwarded-for')?.split(',').at(-1)?.trim();
  return forwardedAddress ?? request.ip ?? 'unknown';
}

/**
 * Reduces an IPv6 address to its /64 network, all of which one subscriber controls, so that its
 * addresses share a rate limit. Returns any other `address` unchanged.
 */
export function normalizeIpAddress(address: string): string {
  if (!ipaddr.IPv6.isValid(address)) return address;
  const ipv6Address = ipaddr.IPv6.parse(address);
  if (ipv6Address.isIPv4MappedAddress()) return ipv6Address.toIPv4Address().toString();
  return ipaddr.IPv6.networkAddressFromCIDR(`${ipv6Address}/64`).toString();
}

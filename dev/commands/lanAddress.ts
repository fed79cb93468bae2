import type { NetworkInterfaceInfo } from 'node:os';

/** Home networks come first, because VPNs and container bridges often use the other two. */
const PRIVATE_RANGE_PATTERNS = [/^192\.168\./, /^10\./, /^172\.(1[6-9]|2\d|3[01])\./];

/** Returns the IPv4 address at which a phone on the same network most likely reaches this host. */
export function findLanAddress(
  interfaces: NodeJS.Dict<Pick<NetworkInterfaceInfo, 'address'>[]>,
): string {
  const addresses = Object.values(interfaces).flatMap((entries) => entries ?? []);
  for (const pattern of PRIVATE_RANGE_PATTERNS) {
    const match = addresses.find(({ address }) => pattern.test(address));
    if (match) return match.address;
  }
  throw new Error('This computer has no private IPv4 address. Join a network or pass --host.');
}

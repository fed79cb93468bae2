import { findLanAddress } from '../lanAddress';

describe('findLanAddress', () => {
  it('prefers a home network to a container bridge', () => {
    const interfaces = {
      docker0: [{ address: '172.17.0.1' }],
      wlan0: [{ address: 'fe80::1' }, { address: '192.168.1.20' }],
    };

    expect(findLanAddress(interfaces)).toBe('192.168.1.20');
  });

  it('refuses loopback and public addresses', () => {
    const interfaces = { lo: [{ address: '127.0.0.1' }], eth0: [{ address: '203.0.113.7' }] };

    expect(() => findLanAddress(interfaces)).toThrow('no private IPv4 address');
  });
});

import { buildEmulatorConfig } from '../emulatorConfig';
import { getStackAddress } from '../stackAddress';

const LOOPBACK = { host: '127.0.0.1' };
const ALL_INTERFACES = { host: '0.0.0.0' };
const PHONE_ADDRESS = getStackAddress(0, '192.168.1.20');

describe('buildEmulatorConfig', () => {
  it('binds to loopback by default', () => {
    expect(buildEmulatorConfig(getStackAddress(0))).toMatchObject({
      emulators: { auth: LOOPBACK, firestore: LOOPBACK, functions: LOOPBACK },
    });
  });

  it('opens Auth, Firestore and Functions to the network for a phone', () => {
    expect(buildEmulatorConfig(PHONE_ADDRESS)).toMatchObject({
      emulators: { auth: ALL_INTERFACES, firestore: ALL_INTERFACES, functions: ALL_INTERFACES },
    });
  });

  it('keeps the services that a phone does not use on loopback', () => {
    expect(buildEmulatorConfig(PHONE_ADDRESS)).toMatchObject({
      emulators: { hub: LOOPBACK, logging: LOOPBACK, eventarc: LOOPBACK, tasks: LOOPBACK },
    });
  });
});

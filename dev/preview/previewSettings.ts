import { getDefaultStore, type WritableAtom } from 'jotai';
import { atomWithStorage } from 'jotai/utils';
import type { PermissionState } from '@/lib/services/deviceServices';
import type { SampleCity } from '../sample-data/sample';
import { getStackAddress } from '../stack/stackAddress';

export interface PreviewSettings {
  location: SampleCity | Exclude<PermissionState, 'granted'>;
  /** The phone reports a connection when 'dead' (requests fail) or 'stalled' (requests hang). */
  network: 'online' | 'offline' | 'dead' | 'stalled';
  pushPermission: PermissionState;
  /** Browser tests set the remaining ones, which have no switch. */
  pushToken: string | null;
  isCameraAllowed: boolean;
  /** Read once, at launch. */
  map: 'available' | 'noTiles' | 'noToken';
  portOffset: number;
  initialUid: string | null;
  hasSystemBars: boolean;
}

export type SettingAtom<Value> = WritableAtom<Value, [Value], void>;

/** Settings live in localStorage, whose events carry a change from the frame into the phone. */
function createSettingAtom<Name extends keyof PreviewSettings>(
  name: Name,
  defaultValue: PreviewSettings[Name],
): SettingAtom<PreviewSettings[Name]> {
  return atomWithStorage(`preview.${name}`, defaultValue, undefined, { getOnInit: true });
}

/** The app keeps its own atoms in another store. */
export const previewStore = getDefaultStore();

export const locationAtom = createSettingAtom('location', 'toronto');
export const networkAtom = createSettingAtom('network', 'online');
export const pushPermissionAtom = createSettingAtom('pushPermission', 'undetermined');
export const pushTokenAtom = createSettingAtom('pushToken', null);
export const isCameraAllowedAtom = createSettingAtom('isCameraAllowed', true);
export const mapAtom = createSettingAtom('map', 'available');
export const initialUidAtom = createSettingAtom('initialUid', null);
export const hasSystemBarsAtom = createSettingAtom('hasSystemBars', window.parent !== window);

const portOffsetAtom = createSettingAtom('portOffset', Number(process.env.EXPO_PUBLIC_PORT_OFFSET));
export const stackAddress = getStackAddress(previewStore.get(portOffsetAtom));

/** Carries a tap on a listed push from the frame into the phone. */
export const pushTapChannel = new BroadcastChannel('preview.pushTaps');

import type { Coordinates } from '@fresh-sheet/domain/geo/coordinates';
import { photoPicker as devicePhotoPicker } from '@/lib/device/photoPicker';
import type {
  LocationService,
  PermissionState,
  PhotoPicker,
  PhotoPickResult,
} from '@/lib/services/deviceServices';
import { FakePushGateway } from '../push/FakePushGateway';
import { showPermissionPrompt } from '../push/permissionPrompt';
import { CITY_CENTERS } from '../sample-data/cityCenters';
import {
  isCameraAllowedAtom,
  locationAtom,
  previewStore,
  pushPermissionAtom,
  pushTokenAtom,
} from './previewSettings';
import { dialogs } from './SystemDialog';

export const locationService: LocationService = {
  async getPermissionState(): Promise<PermissionState> {
    const location = previewStore.get(locationAtom);
    return location === 'denied' || location === 'undetermined' ? location : 'granted';
  },

  async requestPermission(): Promise<PermissionState> {
    if (previewStore.get(locationAtom) === 'undetermined') {
      const answer = await showPermissionPrompt(dialogs, 'use your location');
      previewStore.set(locationAtom, answer === 'granted' ? 'toronto' : answer);
    }
    return locationService.getPermissionState();
  },

  async getPosition(): Promise<Coordinates | null> {
    const location = previewStore.get(locationAtom);
    if (location === 'denied' || location === 'undetermined') return null;
    const { lat, lng } = CITY_CENTERS[location];
    return { lat, lng };
  },
};

/** The browser's picker never asks for the camera permission. */
export const photoPicker: PhotoPicker = {
  ...devicePhotoPicker,
  async pickPhoto(source): Promise<PhotoPickResult> {
    if (source === 'camera' && !previewStore.get(isCameraAllowedAtom)) return { status: 'denied' };
    return devicePhotoPicker.pickPhoto(source);
  },
};

/** Each browser profile is one device, whose permission follows the preview's switch. */
export function createPushGateway(): FakePushGateway {
  const token = previewStore.get(pushTokenAtom) ?? crypto.randomUUID();
  previewStore.set(pushTokenAtom, token);

  const gateway = new FakePushGateway(token);
  gateway.permission = previewStore.get(pushPermissionAtom);
  previewStore.sub(pushPermissionAtom, () => {
    gateway.permission = previewStore.get(pushPermissionAtom);
  });
  gateway.answerPrompt = async (): Promise<PermissionState> => {
    const answer = await showPermissionPrompt(dialogs, 'send you notifications');
    previewStore.set(pushPermissionAtom, answer);
    return answer;
  };
  return gateway;
}

import { browserLocalPersistence } from 'firebase/auth';
import { createFirebaseClient } from '@/lib/api/firebaseClient';
import { systemClock } from '@/lib/device/systemClock';
import type { AppServices } from '@/lib/services/appServices';
import { MapLibreMapView } from '../map/MapLibreMapView';
import { UnloadedMapView } from '../map/UnloadedMapView';
import { connectToEmulators } from '../stack/connectToEmulators';
import { FIREBASE_OPTIONS } from '../stack/stackAddress';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { filePicker, fileStore } from './fileStandIns';
import { networkMonitor } from './networkSimulation';
import { createPushGateway, locationService, photoPicker } from './permissionStandIns';
import { mapAtom, previewStore, stackAddress } from './previewSettings';
import { dialogs } from './SystemDialog';
import { calendarService, linkService, sharingService } from './systemAppStandIns';

const MAP_VIEWS = { available: MapLibreMapView, noTiles: UnloadedMapView, noToken: null };

const firebase = createFirebaseClient(FIREBASE_OPTIONS, browserLocalPersistence);
connectToEmulators(firebase, stackAddress);

export const browserServices = {
  firebase,
  functionsBaseUrl: stackAddress.functionsBaseUrl,
  MapView: MAP_VIEWS[previewStore.get(mapAtom)],
  DateTimePicker: BrowserDateTimePicker,
  calendar: calendarService,
  clock: systemClock,
  dialogs,
  filePicker,
  fileStore,
  links: linkService,
  location: locationService,
  network: networkMonitor,
  photoPicker,
  push: createPushGateway(),
  sharing: sharingService,
  focusScreenReader: (element) => element.focus(),
  setNativeTheme(theme): void {
    document.documentElement.style.colorScheme = theme === 'system' ? 'light dark' : theme;
  },
} satisfies AppServices;

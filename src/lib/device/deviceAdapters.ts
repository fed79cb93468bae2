import { AccessibilityInfo, Appearance } from 'react-native';
import type { AppServices } from '@/lib/services/appServices';
import { calendarService } from './calendarService';
import { dialogService } from './dialogService';
import { filePicker } from './filePicker';
import { fileStore } from './fileStore';
import { linkService } from './linkService';
import { locationService } from './locationService';
import { NativeDateTimePicker } from './NativeDateTimePicker';
import { networkMonitor } from './networkMonitor';
import { photoPicker } from './photoPicker';
import { sharingService } from './sharingService';
import { systemClock } from './systemClock';

type DeviceAdapters = Omit<AppServices, 'firebase' | 'functionsBaseUrl' | 'MapView' | 'push'>;

/** The services that a phone provides without any configuration. */
export const deviceAdapters: DeviceAdapters = {
  DateTimePicker: NativeDateTimePicker,
  calendar: calendarService,
  clock: systemClock,
  dialogs: dialogService,
  filePicker,
  fileStore,
  links: linkService,
  location: locationService,
  network: networkMonitor,
  photoPicker,
  sharing: sharingService,
  focusScreenReader: (element) => AccessibilityInfo.sendAccessibilityEvent(element, 'focus'),
  setNativeTheme: (theme) => Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
};

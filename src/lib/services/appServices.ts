import type { ComponentType } from 'react';
import type { HostInstance } from 'react-native';
import type { ColorScheme } from '@/constants/colors';
import type { FirebaseClient } from '@/lib/api/firebaseClient';
import type {
  CalendarService,
  Clock,
  DateTimePickerProps,
  DialogService,
  FilePicker,
  FileStore,
  LinkService,
  LocationService,
  NetworkMonitor,
  PhotoPicker,
  SharingService,
} from './deviceServices';
import type { MapViewProps } from './mapView';
import type { PushGateway } from './pushGateway';

/** Everything outside the app's own code. The entry point passes it to `App`. */
export interface AppServices {
  firebase: FirebaseClient;
  /** The address under which the HTTP functions are served, without a trailing slash. */
  functionsBaseUrl: string;
  /** Null when the build has no map token. The Map tab then shows the list. */
  MapView: ComponentType<MapViewProps> | null;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  calendar: CalendarService;
  clock: Clock;
  dialogs: DialogService;
  filePicker: FilePicker;
  fileStore: FileStore;
  links: LinkService;
  location: LocationService;
  network: NetworkMonitor;
  photoPicker: PhotoPicker;
  push: PushGateway;
  sharing: SharingService;
  /** Moves the screen reader's focus to `element`. */
  focusScreenReader(element: HostInstance): void;
  /** Makes keyboards, alerts and pickers follow the app's theme. */
  setNativeTheme(theme: ColorScheme | 'system'): void;
}

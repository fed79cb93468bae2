import type { Coordinates } from '@fresh-sheet/domain/geo/coordinates';
import type { AppServices } from '@/lib/services/appServices';
import type {
  CalendarService,
  Clock,
  DialogService,
  FilePicker,
  FileStore,
  LinkService,
  LocationService,
  NetworkMonitor,
  PermissionState,
  PhotoPicker,
  SharingService,
  Unsubscribe,
} from '@/lib/services/deviceServices';
import { FakePushGateway } from '../../dev/push/FakePushGateway';
import { createUniqueId, TORONTO } from './builders';
import { FUNCTIONS_BASE_URL } from './emulatorAddresses';
import { TestDateTimePicker } from './TestDateTimePicker';
import { TestMapView } from './TestMapView';
import { TEST_JPEG_BASE64 } from './testFiles';

/** Runs at normal speed from `startTime`, and ticks only when a test advances it. */
class TestClock implements Clock {
  private readonly listeners = new Set<() => void>();
  private offsetMs: number;

  constructor(startTime: number) {
    this.offsetMs = startTime - Date.now();
  }

  now(): number {
    return Date.now() + this.offsetMs;
  }

  subscribe(onTick: () => void): Unsubscribe {
    this.listeners.add(onTick);
    return () => this.listeners.delete(onTick);
  }

  advance(durationMs: number): void {
    this.offsetMs += durationMs;
    for (const onTick of this.listeners) onTick();
  }
}

class TestNetworkMonitor implements NetworkMonitor {
  private readonly listeners = new Set<(isConnected: boolean) => void>();
  private isConnected = true;

  subscribe(onChange: (isConnected: boolean) => void): Unsubscribe {
    this.listeners.add(onChange);
    onChange(this.isConnected);
    return () => this.listeners.delete(onChange);
  }

  setConnected(isConnected: boolean): void {
    if (isConnected === this.isConnected) return;
    this.isConnected = isConnected;
    for (const onChange of this.listeners) onChange(isConnected);
  }
}

function createMemoryFileStore(): FileStore {
  const files = new Map<string, string>();
  return {
    writeBase64: async (fileName, base64) => {
      files.set(fileName, base64);
    },
    readBase64: async (fileName) => files.get(fileName) ?? null,
    deleteFile: async (fileName) => {
      files.delete(fileName);
    },
  };
}

function createLocationService(
  position: Coordinates | null,
  initialPermission: PermissionState,
): jest.Mocked<LocationService> {
  let permission = initialPermission;
  return {
    getPermissionState: jest.fn(async () => permission),
    requestPermission: jest.fn(async () => {
      if (permission === 'undetermined') permission = 'granted';
      return permission;
    }),
    getPosition: jest.fn(async () => (permission === 'granted' ? position : null)),
  };
}

export interface DeviceOptions {
  /** Null means that the device has no position fix. */
  location?: Coordinates | null;
  /** A request turns 'undetermined' into 'granted'. */
  locationPermission?: PermissionState;
  /** The device's time at the start of the test. */
  now?: number;
}

export interface TestServices extends Omit<AppServices, 'firebase'> {
  calendar: jest.Mocked<CalendarService>;
  clock: TestClock;
  dialogs: jest.Mocked<DialogService>;
  filePicker: jest.Mocked<FilePicker>;
  links: jest.Mocked<LinkService>;
  location: jest.Mocked<LocationService>;
  network: TestNetworkMonitor;
  photoPicker: jest.Mocked<PhotoPicker>;
  push: FakePushGateway;
  sharing: jest.Mocked<SharingService>;
}

/** Creates the services of a device whose user accepts every prompt. */
export function createTestServices({
  location = TORONTO,
  locationPermission = 'granted',
  now = Date.now(),
}: DeviceOptions = {}): TestServices {
  return {
    functionsBaseUrl: FUNCTIONS_BASE_URL,
    MapView: TestMapView,
    DateTimePicker: TestDateTimePicker,
    calendar: { addEvent: jest.fn().mockResolvedValue('saved') },
    clock: new TestClock(now),
    dialogs: { confirm: jest.fn().mockResolvedValue(true), showAlert: jest.fn() },
    filePicker: { pickFile: jest.fn().mockResolvedValue(null) },
    fileStore: createMemoryFileStore(),
    links: {
      openUrl: jest.fn().mockResolvedValue(undefined),
      openSettings: jest.fn().mockResolvedValue(undefined),
    },
    location: createLocationService(location, locationPermission),
    network: new TestNetworkMonitor(),
    photoPicker: {
      pickPhoto: jest.fn().mockResolvedValue({ status: 'picked', jpegBase64: TEST_JPEG_BASE64 }),
      recoverPendingPhoto: jest.fn().mockResolvedValue({ status: 'cancelled' }),
    },
    push: new FakePushGateway(createUniqueId('token')),
    sharing: {
      shareText: jest.fn().mockResolvedValue(undefined),
      shareTextFile: jest.fn().mockResolvedValue(undefined),
      shareViewImage: jest.fn().mockResolvedValue(undefined),
    },
    focusScreenReader: jest.fn(),
    setNativeTheme: jest.fn(),
  };
}

import type { Coordinates } from '@fresh-sheet/domain/geo/coordinates';
import type { View } from 'react-native';
import type { ColorScheme } from '@/constants/colors';

export type Unsubscribe = () => void;

/** 'undetermined' means that the system will still show its prompt. */
export type PermissionState = 'granted' | 'denied' | 'undetermined';

export interface Clock {
  now(): number;
  /** Calls `onTick` at the start of each minute and when the app returns to the foreground. */
  subscribe(onTick: () => void): Unsubscribe;
}

export interface NetworkMonitor {
  /** Calls `onChange` with the current state, then on each change. A connection may be dead. */
  subscribe(onChange: (isConnected: boolean) => void): Unsubscribe;
}

export interface LocationService {
  getPermissionState(): Promise<PermissionState>;
  requestPermission(): Promise<PermissionState>;
  /** Resolves to null when the device has no position fix in time. */
  getPosition(): Promise<Coordinates | null>;
}

export interface ConfirmOptions {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface DialogService {
  confirm(options: ConfirmOptions): Promise<boolean>;
  showAlert(title: string, message: string): void;
}

export interface LinkService {
  /** Rejects when no installed app handles `url`. */
  openUrl(url: string): Promise<void>;
  openSettings(): Promise<void>;
}

export interface TextFile {
  fileName: string;
  mimeType: string;
  text: string;
}

export interface SharingService {
  shareText(message: string): Promise<void>;
  shareTextFile(file: TextFile): Promise<void>;
  /** Shares a PNG image of a mounted view. */
  shareViewImage(view: View): Promise<void>;
}

export interface CalendarEvent {
  title: string;
  startsAt: number;
  endsAt: number;
  timeZone: string;
  location: string;
  notes: string;
}

/** Android never tells whether the user saved the event, so there it is always 'closed'. */
export type CalendarResult = 'saved' | 'closed' | 'denied';

export interface CalendarService {
  addEvent(event: CalendarEvent): Promise<CalendarResult>;
}

export type PhotoSource = 'camera' | 'library';

export type PhotoPickResult =
  { status: 'picked'; jpegBase64: string } | { status: 'cancelled' } | { status: 'denied' };

/** Photos come back as JPEG, at most 1600 px on the longer side, with no metadata. */
export interface PhotoPicker {
  pickPhoto(source: PhotoSource): Promise<PhotoPickResult>;
  /** Returns the photo that was being picked when Android destroyed the activity, if any. */
  recoverPendingPhoto(): Promise<PhotoPickResult>;
}

export interface PickedFile {
  fileName: string;
  sizeBytes: number;
  readBase64(): Promise<string>;
}

export interface FilePicker {
  /** Resolves to null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
}

/** Files that the system never clears, for content too large for AsyncStorage. */
export interface FileStore {
  writeBase64(fileName: string, base64: string): Promise<void>;
  /** Resolves to null when the file does not exist. */
  readBase64(fileName: string): Promise<string | null>;
  deleteFile(fileName: string): Promise<void>;
}

/** A dialog on Android and an inline control on iOS. Dates are in the device's zone. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  label: string;
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  colorScheme: ColorScheme;
  onChange: (value: Date) => void;
  onDismiss: () => void;
}

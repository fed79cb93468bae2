import { APP_SCHEME } from '@fresh-sheet/domain/links/webUrl';
import { AppState, type AppStateStatus, DeviceEventEmitter, Linking } from 'react-native';

// The preset's mocks of these two modules discard their listeners.
jest
  .mocked(Linking.addEventListener)
  .mockImplementation((type, listener) => DeviceEventEmitter.addListener(`link:${type}`, listener));
jest
  .mocked(AppState.addEventListener)
  .mockImplementation((type, listener) => DeviceEventEmitter.addListener(`app:${type}`, listener));

/** Sets the deep link with which the app starts. */
export function setInitialLink(path: string | undefined): void {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(path ? `${APP_SCHEME}://${path}` : null);
}

export function emitLink(path: string): void {
  DeviceEventEmitter.emit('link:url', { url: `${APP_SCHEME}://${path}` });
}

export function emitAppState(appState: AppStateStatus): void {
  DeviceEventEmitter.emit('app:change', appState);
}

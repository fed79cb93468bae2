import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, cleanupAsync, renderAsync, screen, waitFor } from '@testing-library/react-native';
import { getReactNativePersistence } from 'firebase/auth';
import { disableNetwork, enableNetwork } from 'firebase/firestore';
import type { ComponentType } from 'react';
import type { AppStateStatus } from 'react-native';
import { App } from '@/App';
import * as clockOffsetApi from '@/lib/api/clockOffset';
import type { FirebaseClient } from '@/lib/api/firebaseClient';
import type { AppServices } from '@/lib/services/appServices';
import { TEST_PORTS } from './emulatorAddresses';
import { emitAppState, emitLink, setInitialLink } from './nativeEvents';
import { NetworkProxy } from './networkProxy';
import { TestSafeArea } from './TestSafeArea';
import { closeTestFirebase, openTestFirebase, signInWithUid } from './testFirebase';
import { createTestServices, type DeviceOptions, type TestServices } from './testServices';
import type { TestUser } from './testUsers';

/** In the 'dead' state the device reports a connection, but every request fails. */
type NetworkState = 'online' | 'offline' | 'dead';

export interface RenderAppOptions extends DeviceOptions {
  /** The signed-in user. Without one, the app starts for a guest. */
  user?: TestUser;
  /** A deep link without its scheme. */
  path?: string;
  network?: NetworkState;
  /** Lets the app correct its clock. Otherwise the phone's time stands for the true time. */
  isClockWrong?: boolean;
  services?: Partial<AppServices>;
  /** The port of a proxy in front of the Firestore emulator. */
  firestorePort?: number;
  /** Replaces `App`, for the test of a hook that no single screen covers. */
  RootComponent?: ComponentType<{ services: AppServices }>;
}

/** The app on one simulated phone, with the real Firebase SDK connected to the emulators. */
export class TestApp {
  readonly services: TestServices;
  firebase: FirebaseClient;
  private networkState: NetworkState = 'online';

  constructor(
    private readonly options: RenderAppOptions,
    private readonly proxy: NetworkProxy,
    private readonly proxyPort: number,
  ) {
    this.services = createTestServices(options);
    this.firebase = this.openFirebase();
  }

  /** The names of the callables that reached the server, in order. */
  get calledFunctionNames(): string[] {
    return this.proxy.calledFunctionNames;
  }

  async launch(path: string | undefined, networkState: NetworkState): Promise<void> {
    const { RootComponent = App } = this.options;
    const services = { ...this.services, firebase: this.firebase, ...this.options.services };
    setInitialLink(path);
    await this.setNetwork(networkState);
    await renderAsync(<RootComponent services={services} />, { wrapper: TestSafeArea });
    await waitFor(() => expect(screen.root).not.toBeEmptyElement());
  }

  /** A cold start: memory is lost, and storage, the clock and the network state are kept. */
  async restart({ path }: { path?: string } = {}): Promise<void> {
    await this.quit();
    this.firebase = this.openFirebase();
    await this.launch(path, this.networkState);
  }

  async setNetwork(networkState: NetworkState): Promise<void> {
    const isOnline = networkState === 'online';
    this.networkState = networkState;
    this.proxy.isReachable = isOnline;
    await (isOnline ? enableNetwork : disableNetwork)(this.firebase.firestore);
    await act(async () => this.services.network.setConnected(networkState !== 'offline'));
  }

  /** The next callable runs on the server, and its reply never arrives. */
  dropNextReply(): void {
    this.proxy.isNextReplyDropped = true;
  }

  async advanceClock(durationMs: number): Promise<void> {
    await act(async () => this.services.clock.advance(durationMs));
  }

  async openLink(path: string): Promise<void> {
    await act(async () => emitLink(path));
  }

  async setAppState(appState: AppStateStatus): Promise<void> {
    await act(async () => emitAppState(appState));
  }

  async uninstall(): Promise<void> {
    await this.quit();
    this.proxy.stop();
    await AsyncStorage.clear();
  }

  private async quit(): Promise<void> {
    await cleanupAsync();
    await this.firebase.auth.authStateReady();
    await closeTestFirebase(this.firebase);
  }

  private openFirebase(): FirebaseClient {
    const { firestorePort = TEST_PORTS.firestore } = this.options;
    return openTestFirebase({
      // The stored sign-in is keyed by this name, so it is the same after a restart.
      appName: `phone-${this.proxyPort}`,
      persistence: getReactNativePersistence(AsyncStorage),
      ports: { auth: this.proxyPort, functions: this.proxyPort, firestore: firestorePort },
    });
  }
}

let installedApp: TestApp | null = null;

async function uninstallApp(): Promise<void> {
  const app = installedApp;
  installedApp = null;
  await app?.uninstall();
}

// Server responses update components at any time, so no act() scope can enclose every update.
beforeEach(() => {
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});

afterEach(uninstallApp);

/** Renders a new installation of the app. It replaces any that the test rendered earlier. */
export async function renderApp(options: RenderAppOptions = {}): Promise<TestApp> {
  await uninstallApp();
  const clockOffsetSpy = jest.spyOn(clockOffsetApi, 'fetchClockOffsetMs').mockResolvedValue(0);
  if (options.isClockWrong) clockOffsetSpy.mockRestore();
  const proxy = new NetworkProxy();
  const app = new TestApp(options, proxy, await proxy.start());
  installedApp = app;
  if (options.user) await signInWithUid(app.firebase, options.user.id);
  await app.launch(options.path, options.network ?? 'online');
  return app;
}

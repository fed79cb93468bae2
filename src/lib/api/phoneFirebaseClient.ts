import AsyncStorage from '@react-native-async-storage/async-storage';
import type { FirebaseOptions } from 'firebase/app';
import { getReactNativePersistence } from 'firebase/auth';
import { createFirebaseClient, type FirebaseClient } from './firebaseClient';

/** Creates a client whose sign-in survives a restart of the app. */
export function createPhoneFirebaseClient(options: FirebaseOptions): FirebaseClient {
  return createFirebaseClient(options, getReactNativePersistence(AsyncStorage));
}

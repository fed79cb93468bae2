import 'react-native-gesture-handler/jestSetup';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

jest.mock('@gorhom/bottom-sheet', () => require('./bottomSheetMock'));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  '@react-native-segmented-control/segmented-control',
  () => require('./SegmentedControlMock').SegmentedControlMock,
);
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock('react-native-reanimated', () => ({
  ...require('react-native-reanimated/mock'),
  useReducedMotion: () => true,
}));
jest.mock('react-native-screens', () => ({
  ...jest.requireActual('react-native-screens'),
  ScreenStackItem: require('./ScreenStackItemMock').ScreenStackItemMock,
}));
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));

// The jestSetup of FlashList 2.0.2 mocks this module too, but leaves `FlashList` undefined.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 2000 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 2000 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 100, height: 100 }),
}));

// React records a stack trace for every element, and Jest's limit of 100 frames makes that slow.
Error.stackTraceLimit = 10;
// React reads the time for every component, and the preset's jest.fn() would record each call.
performance.now = () => Date.now();

// On a cold cache, a wait includes compiling the screen that it waits for.
configure({ asyncUtilTimeout: 40_000 });

// The preset's window has a font scale of 2, which would select the large-text layouts.
const PHONE_WINDOW = { width: 390, height: 844, scale: 2, fontScale: 1 };
Dimensions.set({ window: PHONE_WINDOW, screen: PHONE_WINDOW });

beforeEach(() => AsyncStorage.clear());

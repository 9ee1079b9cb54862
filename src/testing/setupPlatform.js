/** Replaces native modules with their libraries' own mocks, and isolates tests from each other. */
import 'react-native-gesture-handler/jestSetup';

import { cleanup, configure } from '@testing-library/react-native';

import { useNotificationStore } from '../store/notificationStore';
import { useSessionStore } from '../store/sessionStore';
import { useSyncStore } from '../store/syncStore';

jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-localization', () => ({
  getCalendars: jest.fn(() => [{ timeZone: 'UTC', uses24hourClock: true, firstWeekday: 2 }]),
  getLocales: jest.fn(() => [{ languageTag: 'en-GB', decimalSeparator: '.' }]),
}));

// FlashList renders only what fits its measured size, which is zero without a layout engine.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 56 }),
}));

require('react-native-reanimated').setUpTests();

configure({ asyncUtilTimeout: 5000 });

afterEach(async () => {
  cleanup();
  await useSessionStore.getState().session?.close();

  for (const store of [useSessionStore, useSyncStore, useNotificationStore]) {
    store.setState(store.getInitialState());
  }
});

import { randomUUID } from 'expo-crypto';

import { createFakeAppleAuth } from './fakeAppleAuth';
import { fakeAvatarPicker } from './fakeAvatarPicker';
import FakeDateTimePicker from './FakeDateTimePicker';
import { fakeFileExport } from './fakeFileExport';
import { emulateFontScale } from './fakeFontScale';
import { createFakeNotifications } from './fakeNotifications';
import { createFakePush } from './fakePush';
import { createFakeTokenStorage } from './fakeTokenStorage';
import { getServerUrl } from './serverUrl';
import { openSqliteDatabase } from '../src/services/sqliteDatabase';

const { hostname, search } = window.location;
const searchParams = new URLSearchParams(search);

/** `?api=` points the preview at another server; each browser test starts its own. */
export const baseUrl = searchParams.get('api') ?? getServerUrl(hostname);

export const adapters = {
  appleAuth: createFakeAppleAuth(),
  avatarPicker: fakeAvatarPicker,
  DateTimePicker: FakeDateTimePicker,
  fileExport: fakeFileExport,
  generateId: randomUUID,
  notifications: createFakeNotifications(window.localStorage),
  openDatabase: openSqliteDatabase,
  pushGateway: createFakePush(),
  tokenStorage: createFakeTokenStorage(window.localStorage),
};

// Inputs as on a phone: a multiline one grows with its text, and none has a focus outline.
const INPUT_CSS = 'textarea { field-sizing: content; } input, textarea { outline: none; }';
document.head.insertAdjacentHTML('beforeend', `<style>${INPUT_CSS}</style>`);

if (searchParams.has('fontScale')) emulateFontScale(Number(searchParams.get('fontScale')));

/** Browser tests and the console read what the fakes recorded from here. */
window.daytileFakes = adapters;

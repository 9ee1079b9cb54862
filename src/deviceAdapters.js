import { randomUUID } from 'expo-crypto';

import NativeDateTimePicker from './components/device/NativeDateTimePicker';
import { appleAuth } from './services/appleAuth';
import { avatarPicker } from './services/avatarPicker';
import { fileExport } from './services/fileExport';
import { notifeeNotifications } from './services/notifeeNotifications';
import { secureTokenStorage } from './services/secureTokenStorage';
import { openSqliteDatabase } from './services/sqliteDatabase';

/** The services that need a phone. Only the entry points import this module. */
export const deviceAdapters = {
  appleAuth,
  avatarPicker,
  DateTimePicker: NativeDateTimePicker,
  fileExport,
  generateId: randomUUID,
  notifications: notifeeNotifications,
  openDatabase: openSqliteDatabase,
  tokenStorage: secureTokenStorage,
};

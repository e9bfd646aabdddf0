import { createEmitter } from '@planner/core/collections/create-emitter';
import { systemClock } from '@planner/core/time/clock';
import { createHash, randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createFakeNotifications } from './create-fake-notifications.ts';
import { createFakeArchiveSaver, createFakeFilePicker } from './file-fakes.ts';
import { openNodeSqlite } from './open-node-sqlite.ts';

const temporaryDirectory = mkdtempSync(join(tmpdir(), 'planner-'));
afterAll(() => rmSync(temporaryDirectory, { recursive: true, force: true }));

function createDatabaseStorage() {
  const directory = mkdtempSync(join(temporaryDirectory, 'device-'));
  return {
    directory,
    openDatabase: async (fileName) => openNodeSqlite(join(directory, fileName)),
    deleteDatabase: async (fileName) => rmSync(join(directory, fileName), { force: true }),
  };
}

function createSecureStore() {
  const values = new Map();
  return {
    getValue: async (key) => values.get(key) ?? null,
    setValue: async (key, value) => void values.set(key, value),
    deleteValue: async (key) => void values.delete(key),
  };
}

function createDevice() {
  const region = { locale: 'en-US', timeZone: 'UTC', uses24HourClock: true, firstWeekdayIndex: 0 };
  const [foreground, background, reconnection] = [createEmitter(), createEmitter(), createEmitter()];
  return {
    getRegion: () => ({ ...region }),
    subscribeToForeground: foreground.subscribe,
    subscribeToBackground: background.subscribe,
    subscribeToReconnection: reconnection.subscribe,
    setRegion: (changes) => Object.assign(region, changes),
    emitForeground: foreground.publish,
    emitBackground: background.publish,
    emitReconnection: reconnection.publish,
  };
}

/** Returns the Services of one device under Jest: real SQLite files, and no network unless `fetch` is given. */
export function createTestServices(overrides = {}) {
  return {
    apiUrl: 'https://planner.example',
    fetch: () => Promise.reject(new TypeError('Network request failed')),
    openSocket: jest.fn(() => () => {}),
    clock: systemClock,
    createId: randomUUID,
    hashText: async (text) => createHash('sha256').update(text).digest('base64'),
    reportError: jest.fn((error) => console.error(error)),
    archiveSaver: createFakeArchiveSaver(),
    authBrowser: { getReturnUrl: (route) => `dailyplanner://${route}`, openUrl: jest.fn(async () => null) },
    changeChannel: createEmitter(),
    databaseStorage: createDatabaseStorage(),
    device: createDevice(),
    deviceCalendarStore: null,
    filePicker: createFakeFilePicker(),
    haptics: { playSuccess: jest.fn(), playSelection: jest.fn() },
    notifications: createFakeNotifications(),
    purchaseStore: null,
    requestAppleCredential: null,
    secureStore: createSecureStore(),
    ...overrides,
  };
}

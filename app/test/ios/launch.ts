import { jest } from '@jest/globals';
import { AppState, Linking } from 'react-native';
import type { Configuration, MMKV } from 'react-native-mmkv';
import { ExpoIap, ExpoMediaLibraryNext, ExpoSharing } from './standIns/expoModules';
import { newPhone, phone } from './standIns/phone';

const mockFiles = new Map<string, MMKV>();
/** MMKV's files by path. They outlast a relaunch. */
export const mmkvFiles = mockFiles;

jest.mock('react-native-nitro-modules', () => ({}));
jest.mock('react-native-mmkv', () => ({
  createMMKV(configuration: Configuration) {
    const { createMMKV } = jest.requireActual<typeof import('react-native-mmkv')>('react-native-mmkv');
    const path = `${configuration.path ?? '/documents'}/${configuration.id}`;
    if (!mockFiles.has(path)) mockFiles.set(path, createMMKV(configuration));
    return mockFiles.get(path);
  },
}));

Object.assign(globalThis.expo.modules, { ExpoMediaLibraryNext, ExpoSharing, ExpoIap });

export function relaunch() {
  type Entry = typeof import('../../src/platform/createPlatform.ios');
  return jest.requireActual<Entry>('../../src/platform/createPlatform.ios').createPlatform();
}

/** Starts the real iOS adapters on a new pretend phone. */
export function launch(state: Partial<typeof phone> = {}) {
  Object.assign(phone, newPhone(), state);
  mmkvFiles.clear();
  jest.clearAllMocks();
  return relaunch();
}

export const settled = () => new Promise((resume) => setTimeout(resume, 0));

/** As the share extension does: it opens the app's link, which also brings the app forward. */
export function openFromShareSheet() {
  jest.mocked(Linking.addEventListener).mock.calls.forEach(([, listener]) => listener({ url: 'app://expo-sharing' }));
  jest.mocked(AppState.addEventListener).mock.calls.forEach(([, listener]) => listener('active'));
  return settled();
}

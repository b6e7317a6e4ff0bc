import { randomUUID } from 'node:crypto';
import { createInMemoryCollector } from '../../dev/inMemoryCollector';
import { createStores } from '../../src/store';
import { createStorageEntries } from './gases';

function createInMemoryStorage(initialEntries = {}) {
  const entries = new Map(Object.entries(initialEntries));
  return {
    entries,
    load: jest.fn(async (key) => entries.get(key) ?? null),
    save: jest.fn(async (key, value) => entries.set(key, value)),
    clearAll: jest.fn(async () => entries.clear()),
  };
}

/** Returns a fake of every service. The storage starts with `storageEntries`. */
export function createTestServices(storageEntries = createStorageEntries()) {
  return {
    storage: createInMemoryStorage(storageEntries),
    collector: createInMemoryCollector(),
    cache: { deleteFile: jest.fn(), clearAll: jest.fn() },
    clipboard: { readText: jest.fn(async () => ''), writeText: jest.fn(async () => true) },
    connectivity: { isConnected: jest.fn(async () => true) },
    device: {
      createId: randomUUID,
      getLanguageCode: jest.fn(() => 'en'),
      getAppVersion: () => '1.2.3',
      getInfo: async () => ({ platform: 'ios', osVersion: '18.1', model: 'iPhone 15', appVersion: '1.2.3' }),
    },
    photoLibrary: { pickImage: jest.fn(async () => 'file:///cache/ImagePicker/slip.png') },
    recogniser: { isAvailable: jest.fn(() => true), recognise: jest.fn(async () => []) },
    sharing: { canSharePdf: true, shareImages: jest.fn(), sharePdf: jest.fn() },
    systemSettings: { canOpen: true, openSettings: jest.fn() },
  };
}

export async function createHydratedStores(services) {
  const stores = createStores(services);
  await stores.hydrateAll();
  return stores;
}

/** Returns the state that is saved under `key`. */
export function readStoredState({ storage }, key) {
  return JSON.parse(storage.entries.get(key)).state;
}

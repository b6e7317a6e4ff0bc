import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { File, Paths } from 'expo-file-system';
import { createDeviceServices } from '../../src/services';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

const { cache, storage } = createDeviceServices();

function createCachedFile(path) {
  const file = new File(Paths.cache, path);
  file.create({ intermediates: true, overwrite: true });
  return file;
}

test('a cached photo can be deleted by its URI', () => {
  const file = createCachedFile('Camera/photo.jpg');
  cache.deleteFile(file.uri);
  expect(file.exists).toBe(false);
});

test.each([
  ['Camera/photo.jpg', false],
  ['ImagePicker/screenshot.png', false],
  ['trinn-slides.zip', false],
  ['system/index.db', true],
])('after clearing the cache, %s exists: %s', (path, expected) => {
  const file = createCachedFile(path);
  cache.clearAll();
  expect(file.exists).toBe(expected);
});

test('clearing storage removes only the app’s keys', async () => {
  await AsyncStorage.setItem('other', '1');
  await storage.save('cases.backup.1', '{');
  await storage.clearAll();
  expect(await AsyncStorage.getAllKeys()).toEqual(['other']);
});

test('the network library’s reachability polling is off', () => {
  const [{ reachabilityShouldRun }] = NetInfo.configure.mock.calls[0];
  expect(reachabilityShouldRun()).toBe(false);
});

import { Paths } from 'expo-file-system';
import { createSecureStore } from './create-secure-store';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('react-native-keychain', () => {
  const items = new Map();
  return {
    ACCESSIBLE: {},
    STORAGE_TYPE: {},
    getGenericPassword: async ({ service }) => items.get(service) ?? false,
    setGenericPassword: async (username, password, { service }) => items.set(service, { username, password }),
  };
});

test('a value survives a restart', async () => {
  await createSecureStore().setValue('session', 'token');

  expect(await createSecureStore().getValue('session')).toBe('token');
});

test('a value does not survive an uninstall, which deletes only files', async () => {
  await createSecureStore().setValue('session', 'token');

  Paths.document.list().forEach((file) => file.delete());

  expect(await createSecureStore().getValue('session')).toBeNull();
});

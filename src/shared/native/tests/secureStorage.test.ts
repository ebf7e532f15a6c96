import {
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import { createSecureStorage } from '../secureStorage';
import { createMemoryStorage } from './support/memoryStorage';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY:
      'AccessibleAfterFirstUnlockThisDeviceOnly',
  },
  getGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

const getPassword = getGenericPassword as jest.Mock;
const setPassword = setGenericPassword as jest.Mock;
const RESULT = { service: 'session', storage: 'keychain' };

async function createStorageWithSession() {
  const storage = createSecureStorage(createMemoryStorage());
  await storage.setItem('session', 'token');
  return storage;
}

beforeEach(() => {
  jest.clearAllMocks();
  setPassword.mockResolvedValue(RESULT);
  getPassword.mockResolvedValue({
    ...RESULT,
    username: 'session',
    password: 'token',
  });
});

test('returns a stored value', async () => {
  const storage = await createStorageWithSession();

  expect(await storage.getItem('session')).toBe('token');
});

test('keeps a value on this device only', async () => {
  await createStorageWithSession();

  expect(setPassword).toHaveBeenCalledWith('session', 'token', {
    service: 'session',
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
  });
});

test('returns null when the keychain has no item', async () => {
  const storage = await createStorageWithSession();
  getPassword.mockResolvedValue(false);

  expect(await storage.getItem('session')).toBeNull();
});

test('discards an item left by an earlier installation', async () => {
  const storage = createSecureStorage(createMemoryStorage());

  expect(await storage.getItem('session')).toBeNull();
  expect(resetGenericPassword).toHaveBeenCalledWith({ service: 'session' });
});

test('rejects when the keychain denies a read', async () => {
  const storage = await createStorageWithSession();
  getPassword.mockRejectedValue(new Error('User interaction is not allowed.'));

  await expect(storage.getItem('session')).rejects.toThrow('not allowed');
});

test('rejects when the keychain stores nothing', async () => {
  setPassword.mockResolvedValue(false);

  await expect(createStorageWithSession()).rejects.toThrow(
    'Keychain did not store key session',
  );
});

import { Platform } from 'react-native';
import { check, request } from 'react-native-permissions';
import { createPermissions } from '../permissions';
import { createMemoryStorage } from './support/memoryStorage';

jest.mock('react-native-permissions', () =>
  jest.requireActual('react-native-permissions/mock'),
);

describe('on iOS', () => {
  const permissions = createPermissions(createMemoryStorage());

  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'ios');
  });

  test.each([
    ['granted', 'granted'],
    ['limited', 'granted'],
    ['denied', 'requestable'],
    ['blocked', 'denied'],
    ['unavailable', 'denied'],
  ] as const)('reports %s as %s', async (systemStatus, expectedStatus) => {
    jest.mocked(check).mockResolvedValue(systemStatus);

    expect(await permissions.getStatus('photos')).toBe(expectedStatus);
  });

  test('reports a refused prompt as denied', async () => {
    jest.mocked(request).mockResolvedValue('blocked');

    expect(await permissions.requestAccess('camera')).toBe('denied');
  });
});

describe('on Android', () => {
  async function blockCamera(storage = createMemoryStorage()) {
    const permissions = createPermissions(storage);
    jest.mocked(request).mockResolvedValue('blocked');
    await permissions.requestAccess('camera');
    return permissions;
  }

  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
    jest.mocked(check).mockResolvedValue('denied');
  });

  test('needs no permission for photos', async () => {
    const permissions = createPermissions(createMemoryStorage());

    expect(await permissions.getStatus('photos')).toBe('granted');
  });

  test('can ask again after a first refusal', async () => {
    const permissions = createPermissions(createMemoryStorage());
    jest.mocked(request).mockResolvedValue('denied');

    expect(await permissions.requestAccess('camera')).toBe('requestable');
  });

  test('remembers a blocked camera across restarts', async () => {
    const storage = createMemoryStorage();
    await blockCamera(storage);

    expect(await createPermissions(storage).getStatus('camera')).toBe('denied');
  });

  test('reports a blocked camera that was later allowed as granted', async () => {
    const permissions = await blockCamera();
    jest.mocked(check).mockResolvedValue('granted');

    expect(await permissions.getStatus('camera')).toBe('granted');
  });

  test('can ask again after Settings has been opened', async () => {
    const permissions = await blockCamera();

    await permissions.openSettings();

    expect(await permissions.getStatus('camera')).toBe('requestable');
  });

  test('rejects when no activity can show the prompt', async () => {
    const permissions = createPermissions(createMemoryStorage());
    jest
      .mocked(request)
      .mockRejectedValue(
        Object.assign(new Error(), { code: 'E_INVALID_ACTIVITY' }),
      );

    await expect(permissions.requestAccess('camera')).rejects.toMatchObject({
      code: 'E_INVALID_ACTIVITY',
    });
  });
});

import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { createFileStorage } from '../files';
import { disk, mkdir } from './support/fakeFileSystem';

jest.mock('@dr.pogodin/react-native-fs', () =>
  jest.requireActual('./support/fakeFileSystem'),
);
jest.mock('react-native-blob-util', () => ({
  config: jest.fn(),
  fs: { readFile: jest.fn(), writeFile: jest.fn() },
}));

const readFile = BlobUtil.fs.readFile as jest.Mock;
const writeFile = BlobUtil.fs.writeFile as jest.Mock;
const REQUEST = {
  url: 'https://example.com/file',
  method: 'GET',
  headers: {},
} as const;

/** react-native-blob-util writes the body to `path` whatever the outcome. */
function stubDownload(body: string, outcome: number | Error) {
  (BlobUtil.config as jest.Mock).mockImplementation(({ path }) => ({
    async fetch() {
      disk.set(path, body);
      if (outcome instanceof Error) {
        throw outcome;
      }
      return { info: () => ({ status: outcome }) };
    },
  }));
}

beforeEach(() => {
  disk.clear();
  readFile.mockImplementation(async path => disk.get(path));
  writeFile.mockImplementation(async (path, text) => disk.set(path, text));
});

test.each(['ios', 'android'] as const)('replaces text on %s', async os => {
  jest.replaceProperty(Platform, 'OS', os);
  const files = createFileStorage();

  await files.writeText('user/cache.json', 'old');
  await files.writeText('user/cache.json', 'new');

  expect(await files.readText('user/cache.json')).toBe('new');
});

test.each(['ios', 'android'] as const)(
  'replaces a file with a download on %s',
  async os => {
    jest.replaceProperty(Platform, 'OS', os);
    const files = createFileStorage();
    await files.writeText('report.pdf', 'old');
    stubDownload('%PDF', 200);

    await files.downloadFile(REQUEST, 'report.pdf');

    expect(await files.readText('report.pdf')).toBe('%PDF');
  },
);

test('keeps the previous text when a write fails on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const files = createFileStorage();
  await files.writeText('cache.json', 'old');
  writeFile.mockImplementation(async path => {
    disk.set(path, 'ne');
    throw new Error('write failed: ENOSPC (No space left on device)');
  });

  await expect(files.writeText('cache.json', 'new')).rejects.toThrow('ENOSPC');

  expect(await files.readText('cache.json')).toBe('old');
});

test.each(['readText', 'getUri'] as const)(
  '%s returns null for a missing file',
  async method => {
    expect(await createFileStorage()[method]('missing')).toBeNull();
  },
);

test('percent-encodes a URI', async () => {
  const files = createFileStorage();
  await files.writeText('Unit #2.zip', 'PK');

  expect(await files.getUri('Unit #2.zip')).toBe(
    'file:///app/Documents/storage/Unit%20%232.zip',
  );
});

test('copies from a percent-encoded URI', async () => {
  const files = createFileStorage();
  disk.set('/app/Caches/Café 100%.pdf', '%PDF');

  await files.copyFile(
    'file:///app/Caches/Caf%C3%A9%20100%25.pdf',
    'quote.pdf',
  );

  expect(await files.readText('quote.pdf')).toBe('%PDF');
});

test('ignores the removal of a missing path', async () => {
  await expect(
    createFileStorage().removePath('missing'),
  ).resolves.toBeUndefined();
});

test('excludes its directories from backups', async () => {
  await createFileStorage().writeText('user/cache.json', '[]');

  expect(mkdir).toHaveBeenLastCalledWith('/app/Documents/storage/user', {
    NSURLIsExcludedFromBackupKey: true,
  });
});

test('returns the body of a denied download without storing it', async () => {
  stubDownload('{"code":"unauthorized"}', 401);

  const response = await createFileStorage().downloadFile(
    REQUEST,
    'report.pdf',
  );

  expect(response).toEqual({
    status: 401,
    errorBody: '{"code":"unauthorized"}',
  });
  expect(disk.size).toBe(0);
});

test('leaves no file after an interrupted download', async () => {
  stubDownload('%P', new Error('Download interrupted.'));

  await expect(
    createFileStorage().downloadFile(REQUEST, 'report.pdf'),
  ).rejects.toThrow('Download interrupted.');

  expect(disk.size).toBe(0);
});

test('removes the partial file of a killed process', async () => {
  disk.set('/app/Documents/storage/.staging/partial', '%P');

  await createFileStorage().writeText('cache.json', '[]');

  expect([...disk.keys()]).toEqual(['/app/Documents/storage/cache.json']);
});

test('gives a form part the type that Android requires', async () => {
  const form = new FormData();
  const append = jest.spyOn(form, 'append');
  const file = {
    uri: 'file:///a.pdf',
    name: 'a.pdf',
    mimeType: 'application/pdf',
    sizeBytes: 4,
  };

  await createFileStorage().appendToForm(form, 'file', file);

  expect(append).toHaveBeenCalledWith('file', {
    uri: 'file:///a.pdf',
    name: 'a.pdf',
    type: 'application/pdf',
  });
});

import Share from 'react-native-share';
import { shareFile } from '../sharing';
import { disk } from './support/fakeFileSystem';

jest.mock('@dr.pogodin/react-native-fs', () =>
  jest.requireActual('./support/fakeFileSystem'),
);
jest.mock('react-native-share', () => ({ open: jest.fn() }));

const openShareSheet = Share.open as jest.Mock;
const FILE = {
  uri: 'file:///app/export.pdf',
  name: 'Repair request.pdf',
  mimeType: 'application/pdf',
};

beforeEach(() => {
  disk.clear();
  disk.set('/app/export.pdf', '%PDF');
  openShareSheet.mockResolvedValue({ success: true, message: 'OK' });
});

test('shares a named copy from the cache directory', async () => {
  await shareFile(FILE);

  expect(openShareSheet.mock.lastCall[0]).toMatchObject({
    url: 'file:///app/Caches/share/Repair%20request.pdf',
    type: 'application/pdf',
  });
});

test('replaces the copy of an earlier share', async () => {
  disk.set('/app/Caches/share/Repair request.pdf', 'old');

  await shareFile(FILE);

  expect(disk.get('/app/Caches/share/Repair request.pdf')).toBe('%PDF');
});

test("adds the file's extension to a name that has none", async () => {
  await shareFile({ ...FILE, name: 'Roof quote' });

  expect([...disk.keys()]).toContain('/app/Caches/share/Roof quote.pdf');
});

test.each([
  ['../Unit 1/2.pdf', '_._Unit 1_2.pdf'],
  [`${'🏠'.repeat(70)}.pdf`, `${'🏠'.repeat(59)}.pdf`],
])('makes a valid file name, case %#', async (name, expectedName) => {
  await shareFile({ ...FILE, name });

  expect([...disk.keys()]).toContain(`/app/Caches/share/${expectedName}`);
});

test('resolves when the share sheet is cancelled', async () => {
  openShareSheet.mockImplementation(async ({ failOnCancel = true }) => {
    if (failOnCancel) {
      throw new Error('User did not share');
    }
    return { dismissedAction: true, success: false, message: 'CANCELED' };
  });

  await expect(shareFile(FILE)).resolves.toBeUndefined();
});

test('rejects when the share sheet cannot open', async () => {
  openShareSheet.mockRejectedValue(new Error('not_available'));

  await expect(shareFile(FILE)).rejects.toThrow('not_available');
});

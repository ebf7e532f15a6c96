import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { pickers } from '../pickers';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  stat: async () => ({ size: 4096 }),
}));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error: object) => 'code' in error,
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
  types: { pdf: 'application/pdf', images: 'image/*' },
}));
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));

describe.each([
  ['takePhoto', jest.mocked(launchCamera)],
  ['pickPhoto', jest.mocked(launchImageLibrary)],
] as const)('%s', (method, launchPicker) => {
  test('returns the photo with a standard MIME type', async () => {
    launchPicker.mockResolvedValue({
      assets: [
        {
          uri: 'file:///app/tmp/1F.jpg',
          fileName: '1F.jpg',
          type: 'image/jpg',
          fileSize: 2048,
        },
      ],
    });

    expect(await pickers[method]()).toEqual({
      uri: 'file:///app/tmp/1F.jpg',
      name: '1F.jpg',
      mimeType: 'image/jpeg',
      sizeBytes: 2048,
    });
  });

  test('returns null when cancelled', async () => {
    launchPicker.mockResolvedValue({ didCancel: true });

    expect(await pickers[method]()).toBeNull();
  });

  test.each(['permission', 'camera_unavailable', 'others'] as const)(
    'rejects on error code %s',
    async errorCode => {
      launchPicker.mockResolvedValue({ errorCode });

      await expect(pickers[method]()).rejects.toThrow(errorCode);
    },
  );
});

describe('pickFile', () => {
  const sourceUri = 'content://downloads/document/7';

  function rejectPick(code: string) {
    jest.mocked(pick).mockRejectedValue(Object.assign(new Error(), { code }));
  }

  beforeEach(() => {
    (pick as jest.Mock).mockResolvedValue([
      {
        uri: sourceUri,
        name: 'My report.pdf',
        type: 'application/pdf',
        size: null,
      },
    ]);
  });

  test('returns a local copy and its measured size', async () => {
    jest.mocked(keepLocalCopy).mockResolvedValue([
      {
        status: 'success',
        sourceUri,
        localUri: 'file:///cache/My%20report.pdf',
      },
    ]);

    expect(await pickers.pickFile('pdf')).toEqual({
      uri: 'file:///cache/My%20report.pdf',
      name: 'My report.pdf',
      mimeType: 'application/pdf',
      sizeBytes: 4096,
    });
  });

  test('returns null when cancelled', async () => {
    rejectPick('OPERATION_CANCELED');

    expect(await pickers.pickFile('pdf')).toBeNull();
  });

  test('rejects when the provider denies the copy', async () => {
    jest
      .mocked(keepLocalCopy)
      .mockResolvedValue([
        { status: 'error', sourceUri, copyError: 'Permission Denial' },
      ]);

    await expect(pickers.pickFile('pdf')).rejects.toThrow('Permission Denial');
  });

  test('rejects when the picker cannot open', async () => {
    rejectPick('UNABLE_TO_OPEN_FILE_TYPE');

    await expect(pickers.pickFile('pdf')).rejects.toMatchObject({
      code: 'UNABLE_TO_OPEN_FILE_TYPE',
    });
  });
});

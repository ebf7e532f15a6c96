import { stat } from '@dr.pogodin/react-native-fs';
import {
  type DocumentPickerResponse,
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import {
  type ImagePickerResponse,
  launchCamera,
  launchImageLibrary,
  type OptionsCommon,
} from 'react-native-image-picker';
import type { FilePickers, LocalFile } from '../services';
import { sanitizeFileName, toAbsolutePath } from './fileSystem';

// Android refuses to upload a file part that has no type.
const DEFAULT_MIME_TYPE = 'application/octet-stream';
// The long side of a letter page at 300 dpi.
const MAX_PHOTO_SIDE_PIXELS = 3300;

const PHOTO_OPTIONS: OptionsCommon = {
  mediaType: 'photo',
  maxWidth: MAX_PHOTO_SIDE_PIXELS,
  maxHeight: MAX_PHOTO_SIDE_PIXELS,
  // At a quality of 1, iOS returns HEIC bytes labelled as JPEG.
  quality: 0.8,
  presentationStyle: 'fullScreen',
};

function parsePhotoResponse(response: ImagePickerResponse): LocalFile | null {
  if (response.didCancel) {
    return null;
  }
  const asset = response.assets?.[0];
  if (!asset?.uri) {
    throw new Error(`Image picker failed: ${JSON.stringify(response)}`);
  }
  const { uri, fileName, type = DEFAULT_MIME_TYPE, fileSize } = asset;
  return {
    uri,
    name: fileName ?? 'Photo',
    mimeType: type === 'image/jpg' ? 'image/jpeg' : type,
    sizeBytes: fileSize ?? 0,
  };
}

/** Android's picker returns a `content://` URI, whose read access expires. */
async function copyToCache(file: DocumentPickerResponse): Promise<LocalFile> {
  const name = file.name ?? 'Document';
  const [copy] = await keepLocalCopy({
    files: [{ uri: file.uri, fileName: sanitizeFileName(name) }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
  }
  // `file.size` is null for some cloud providers.
  const { size } = await stat(toAbsolutePath(copy.localUri));
  return {
    uri: copy.localUri,
    name,
    mimeType: file.type ?? DEFAULT_MIME_TYPE,
    sizeBytes: size,
  };
}

export const pickers: FilePickers = {
  async takePhoto() {
    return parsePhotoResponse(await launchCamera(PHOTO_OPTIONS));
  },

  async pickPhoto() {
    return parsePhotoResponse(await launchImageLibrary(PHOTO_OPTIONS));
  },

  async pickFile(accepted) {
    try {
      const [file] = await pick({
        type: accepted === 'pdf' ? [types.pdf] : [types.pdf, types.images],
      });
      return await copyToCache(file);
    } catch (error) {
      if (
        isErrorWithCode(error) &&
        error.code === errorCodes.OPERATION_CANCELED
      ) {
        return null;
      }
      throw error;
    }
  },
};
